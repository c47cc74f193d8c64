import { createPgBossQueue } from './adapters/pg-boss-queue';
import { createPostgresBus } from './adapters/postgres-bus';
import type { Config } from './config';
import type { Context } from './context';
import { openDatabase } from './db/open';
import { jobs } from './jobs';
import { createLogger } from './lib/logger';
import type { Ports } from './ports';
import { createSocketServer } from './realtime/socket-server';

/** Migrates the database and connects to it, without serving or working. Admin commands need no more than this. */
export async function openRuntime(config: Config, ports: Ports) {
  const log = createLogger(config.LOG_LEVEL);
  const { pool, db } = await openDatabase(config, log);
  const io = createSocketServer(config);
  const messages = await createPostgresBus(io, config.DATABASE_URL, log);
  const work = await createPgBossQueue(pool, jobs, log);

  const cleanUps: (() => unknown)[] = [() => pool.end(), messages.close];
  const context: Context = {
    ...ports,
    config,
    log,
    db,
    bus: messages.bus,
    jobs: work.queue,
    onStop: (cleanUp) => cleanUps.push(cleanUp),
  };

  return {
    context,
    io,
    startJobs: () => work.startWorking(context),
    async close() {
      await work.close();
      while (cleanUps.length > 0) await cleanUps.pop()?.();
    },
  };
}
