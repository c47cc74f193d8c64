import type { Config } from '../config';
import type { Logger } from '../lib/logger';
import { createDatabase } from './database';
import { migrate } from './migrate';
import { contractTypes, createPool } from './pool';

/** Migrates the database and connects to it. */
export async function openDatabase({ DATABASE_URL, DATABASE_POOL_SIZE }: Config, log: Logger) {
  await migrate(DATABASE_URL, log);
  const pool = createPool({ connectionString: DATABASE_URL, max: DATABASE_POOL_SIZE, types: contractTypes }, log);
  return { pool, db: createDatabase(pool) };
}
