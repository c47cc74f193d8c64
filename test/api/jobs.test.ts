import { setTimeout } from 'node:timers/promises';
import { createPgBossQueue } from '@tidebell/server/adapters/pg-boss-queue';
import { createPool } from '@tidebell/server/db/pool';
import { createLogger } from '@tidebell/server/lib/logger';
import PgBoss from 'pg-boss';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../support/server';

const database = await createTestDatabase();
const log = createLogger('error');
const pool = createPool({ connectionString: database.url }, log);
const db = { executeSql: (text, values) => pool.query(text, values) };
afterAll(() => pool.end().then(database.drop));

const EVERY_MINUTE = '* * * * *';

/** As an earlier run leaves it. Servers look at schedules when they start, and then only every half minute. */
async function storeSchedule(name) {
  const boss = await new PgBoss({ db, schedule: false, supervise: false }).start();
  await boss.createQueue(name);
  await boss.schedule(name, EVERY_MINUTE);
  await boss.stop({ graceful: false });
}

test('two servers share the queued jobs and a scheduled one, and run each once', async () => {
  const runs = { queued: [], scheduled: [] };
  const job = (name, more) => ({
    queue: { name },
    run: (server, payload) => setTimeout(20, runs[name].push({ server, ...payload })),
    ...more,
  });
  const jobs = [job('queued', { concurrency: 5 }), job('scheduled', { schedule: EVERY_MINUTE })];
  const numbers = [...Array(100).keys()];

  await storeSchedule('scheduled');
  const servers = await Promise.all([0, 1].map(() => createPgBossQueue(pool, jobs, log)));
  await Promise.all(
    servers.map(async ({ startWorking, queue }, server) => {
      await startWorking(server);
      await queue.enqueue(
        { name: 'queued' },
        numbers.filter((number) => number % 2 === server).map((number) => ({ number })),
      );
    }),
  );
  await expect.poll(() => runs.queued.length >= numbers.length && runs.scheduled.length > 0).toBe(true);
  await Promise.all(servers.map(({ close }) => close()));

  expect(runs.queued.map(({ number }) => number).sort((a, b) => a - b)).toEqual(numbers);
  expect(new Set(runs.queued.map(({ server }) => server))).toEqual(new Set([0, 1]));
  expect(runs.scheduled).toHaveLength(1);
  expect(await new PgBoss({ db }).getQueueSize('scheduled')).toBe(0);
});
