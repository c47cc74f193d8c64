import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import type { Database, Sql } from '../ports/database.port';

function sqlOn(connection: pg.Pool | pg.PoolClient): Sql {
  const query = async <Row>(text: string, values?: unknown[]) => (await connection.query(text, values)).rows as Row[];
  return { query, first: async <Row>(text: string, values?: unknown[]) => (await query<Row>(text, values)).at(0) };
}

export function createDatabase(pool: pg.Pool): Database {
  return {
    ...sqlOn(pool),

    async transaction(work) {
      const client = await pool.connect();
      const followUps: (() => void)[] = [];
      let broken = false;
      let result;
      try {
        await client.query('BEGIN');
        result = await work({
          ...sqlOn(client),
          copyIn: (statement, chunks) => pipeline(chunks, client.query(copyFrom(statement))),
          afterCommit: (action) => followUps.push(action),
        });
        await client.query('COMMIT');
      } catch (error) {
        await client.query('ROLLBACK').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
      for (const action of followUps) action();
      return result;
    },
  };
}
