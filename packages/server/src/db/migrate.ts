import { runner } from 'node-pg-migrate';
import type { Logger } from '../lib/logger';
import { MIGRATIONS_FOLDER } from '../paths';
import { connect } from './pool';

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const dbClient = await connect(databaseUrl);
  try {
    await runner({
      dbClient,
      dir: MIGRATIONS_FOLDER,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: (message) => log.debug(message),
    });
  } finally {
    await dbClient.end();
  }
}
