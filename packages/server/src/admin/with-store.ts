import { exchangeCalendar } from '../adapters/exchange-calendar';
import type { Store } from '../context';
import { openDatabase } from '../db/open';
import { createLogger } from '../lib/logger';
import { loadAdminConfig } from './admin-config';

/** Like `withContext`, without the alerts, jobs and sockets, which take most of the time that a process needs to start. */
export async function withStore(work: (store: Store) => Promise<void>): Promise<void> {
  const config = loadAdminConfig();
  const { pool, db } = await openDatabase(config, createLogger(config.LOG_LEVEL));
  await work({ db, clock: { now: Date.now }, calendar: exchangeCalendar }).finally(() => pool.end());
}
