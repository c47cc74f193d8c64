import { userInfo } from 'node:os';
import pg from 'pg';
import { SetupError } from '../lib/errors';
import type { Logger } from '../lib/logger';
import { SECOND } from '../lib/time';

// As psql does: an address without a user means the account that runs the process.
pg.defaults.user ??= userInfo().username;

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Reads columns as the contracts spell them. */
export const contractTypes = new pg.TypeOverrides();
contractTypes.setTypeParser(INT8, Number);
contractTypes.setTypeParser(NUMERIC, Number);
contractTypes.setTypeParser(DATE, String);
contractTypes.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

export function createPool(options: pg.PoolConfig, log: Logger): pg.Pool {
  // Look-ups over thousands of symbols pass the JIT's cost threshold, and would take longer to compile than to run.
  const pool = new pg.Pool({ options: '-c jit=off', connectionTimeoutMillis: 30 * SECOND, ...options });
  // A cut connection raises an event on the client, and on the pool too if it was idle. Unheard, it ends the process.
  pool.on('connect', (client) => client.on('error', (error) => log.warn('Database connection lost', { error })));
  pool.on('error', (error) => log.debug('Idle connection dropped from the pool', { error }));
  return pool;
}

export async function connect(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10 * SECOND });
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot reach PostgreSQL (${message || code}): set DATABASE_URL, as in postgres://user:password@localhost:5432/database`,
    );
  }
}
