import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Context } from '../context';
import type { Job } from '../jobs/job';
import type { Logger } from '../lib/logger';
import { SECOND } from '../lib/time';
import type { Sql } from '../ports/database.port';
import type { JobQueue } from '../ports/job-queue.port';

const POLL_INTERVAL = 2 * SECOND;

async function declareQueues(boss: PgBoss, jobs: Job[]): Promise<void> {
  for (const { queue } of jobs) {
    const options = {
      name: queue.name,
      retryLimit: queue.retries?.limit ?? 0,
      retryDelay: queue.retries?.firstDelaySeconds ?? 1,
      retryBackoff: true,
      expireInSeconds: queue.timeoutSeconds ?? 900,
    };
    await boss.createQueue(queue.name, options);
    await boss.updateQueue(queue.name, options);
  }
}

/** Servers that start together would deadlock in creating the same queue's table. */
async function inTurn(pool: pg.Pool, work: () => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('job queues'))");
    await work();
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}

export async function createPgBossQueue(pool: pg.Pool, jobs: Job[], log: Logger) {
  let statementsInHand = 0;
  const db: PgBoss.Db = {
    executeSql(text, values) {
      statementsInHand++;
      return pool.query(text, values).finally(() => statementsInHand--);
    },
  };
  const boss = new PgBoss({ db, maintenanceIntervalSeconds: 30 });
  const warn = (error: unknown) => log.warn('The job queue failed to reach the database', { error });
  boss.on('error', warn);
  await inTurn(pool, () => boss.start().then(() => declareQueues(boss, jobs)));

  const wakeUps = new EventEmitter();
  const wakeAll = () => jobs.forEach(({ queue }) => wakeUps.emit(queue.name));
  const poll = setInterval(wakeAll, POLL_INTERVAL);
  let workers: Promise<void>[] = [];
  let stopping = false;

  const within = (sql: Sql): PgBoss.Db => ({
    executeSql: async (text, values) => ({ rows: await sql.query(text, values) }),
  });

  const queue: JobQueue = {
    async enqueue({ name }, payloads, transaction) {
      if (payloads.length === 0) return;
      const wakeWorker = () => wakeUps.emit(name);
      await boss.insert(
        payloads.map((data) => ({ name, data })),
        { db: transaction ? within(transaction) : db },
      );
      if (transaction) transaction.afterCommit(wakeWorker);
      else wakeWorker();
    },
  };

  /** Gives whether there was anything to do. */
  async function workBatch(context: Context, { queue: { name }, concurrency = 1, run }: Job): Promise<boolean> {
    const batch = await boss.fetch<object>(name, { batchSize: concurrency });
    const done: string[] = [];
    const attempts = batch.map(async ({ id, data }) => {
      try {
        await run(context, data);
        done.push(id);
      } catch (error) {
        log.warn('A job failed', { queue: name, error });
        await boss.fail(name, id, { message: String(error) }).catch(warn);
      }
    });
    await Promise.all(attempts);
    if (done.length > 0) await boss.complete(name, done);
    return batch.length > 0;
  }

  // pg-boss's own workers do not wait for a job's completion to be stored, so a cut connection would end the process.
  async function work(context: Context, job: Job): Promise<void> {
    while (!stopping) {
      const woken = once(wakeUps, job.queue.name);
      while (!stopping && (await workBatch(context, job).catch(warn)));
      await woken;
    }
  }

  return {
    queue,
    async startWorking(context: Context) {
      for (const { queue, schedule } of jobs) if (schedule) await boss.schedule(queue.name, schedule, {});
      workers = jobs.map((job) => work(context, job));
    },
    async close() {
      stopping = true;
      clearInterval(poll);
      wakeAll();
      await Promise.all(workers);
      await boss.stop({ graceful: false });
      // It does not wait for its own scheduler, which must not find the pool closed.
      while (statementsInHand > 0) await sleep(10);
    },
  };
}
