import type { FeedSeat, Seat } from '@tidebell/shared';
import type { Sql } from '../../ports/database.port';

export async function upsert(sql: Sql, seats: FeedSeat[]): Promise<void> {
  await sql.query(
    `INSERT INTO broker_seats (id, name, name_zh)
     SELECT * FROM json_to_recordset($1) AS seats (id text, name text, "nameZh" text) ORDER BY id
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, name_zh = excluded.name_zh`,
    [JSON.stringify(seats)],
  );
}

export const list = (sql: Sql, ids: string[]) =>
  sql.query<Seat>('SELECT id, name, name_zh AS "nameZh" FROM broker_seats WHERE id = ANY ($1)', [ids]);
