import PgBoss from 'pg-boss';
import type { Context } from '../context';
import type { Job } from '../jobs/job';
import type { Logger } from '../lib/logger';
import type { Sql } from '../ports/database.port';
import type { JobQueue } from '../ports/job-queue.port';

export async function createPgBossQueue(db: PgBoss.Db, jobs: Job[], log: Logger) {
  const boss = new PgBoss({ db, maintenanceIntervalSeconds: 30 });
  boss.on('error', (error) => log.warn('The job queue failed to reach the database', { error }));
  await boss.start();
  const workers = new Map<string, string>();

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

  const within = (sql: Sql): PgBoss.Db => ({
    executeSql: async (text, values) => ({ rows: await sql.query(text, values) }),
  });

  const queue: JobQueue = {
    async enqueue({ name }, payloads, transaction) {
      if (payloads.length === 0) return;
      const wakeWorker = () => {
        const worker = workers.get(name);
        if (worker) boss.notifyWorker(worker);
      };
      await boss.insert(
        payloads.map((data) => ({ name, data })),
        { db: transaction ? within(transaction) : db },
      );
      if (transaction) transaction.afterCommit(wakeWorker);
      else wakeWorker();
    },
  };

  async function work(context: Context, job: Job) {
    const { name } = job.queue;
    const batchSize = job.concurrency ?? 1;
    const worker: string = await boss.work<object>(name, { batchSize }, async (batch) => {
      const attempts = batch.map(({ id, data }) =>
        job.run(context, data).catch((error: Error) => {
          log.warn('A job failed', { queue: name, error });
          return boss.fail(name, id, { message: error.message });
        }),
      );
      await Promise.all(attempts);
      if (batch.length === batchSize) boss.notifyWorker(worker);
    });
    workers.set(name, worker);
    if (job.schedule) await boss.schedule(name, job.schedule, {});
  }

  return {
    queue,
    startWorking: (context: Context) => Promise.all(jobs.map((job) => work(context, job))),
    close: () => boss.stop({ graceful: workers.size > 0, wait: true }),
  };
}
