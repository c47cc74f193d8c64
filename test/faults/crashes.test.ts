import { createPushRelay } from '@tidebell/server/adapters/push-relay';
import { pushService } from '@tidebell/server/services/alerts/push.service';
import PgBoss from 'pg-boss';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startRelay } from '../support/alerts/relay';
import { startServerProcess } from '../support/alerts/server-process';
import { startTestServer } from '../support/server';
import { inMidSweep, newScene } from './scene';

const accept = async () => 204;
const stall = () => new Promise(() => {});
let server, relay, scene, patience;

beforeAll(async () => {
  relay = await startRelay();
  const { PUSH_RELAY_URL, PUSH_RELAY_SECRET } = relay.settings;
  const push = { send: (each) => createPushRelay(PUSH_RELAY_URL, PUSH_RELAY_SECRET, patience).send(each) };
  server = await startTestServer({ now: '2026-01-01T00:00:00Z', ports: { push } });
});
afterAll(() => server.stop().then(relay.stop));
beforeEach(async () => {
  scene = await newScene(server, relay);
});

const attempts = () => relay.attempts.filter(({ userId }) => userId === scene.investor.user.id);

async function startDoomedServer() {
  const doomed = await startServerProcess(server.database, Date.parse(scene.at('Mon 10:10')), relay.settings);
  onTestFinished(doomed.kill);
  return doomed;
}

test('a server killed in mid-sweep leaves nothing half done, and the bars sent again fire once', async () => {
  const doomed = await startDoomedServer();
  expect(await inMidSweep(server.database, () => doomed.feed('bars', scene.tape), doomed.kill)).toBe('failed');
  expect(await scene.investor.events()).toEqual([]);

  await scene.play(scene.tape);
  await scene.expectEachEventOnce();
});

test('on SIGTERM in mid-sweep, the batch is committed and answered, and the process exits with 0', async () => {
  const doomed = await startDoomedServer();
  let exited;
  async function terminate() {
    exited = doomed.terminate();
    await expect.poll(() => doomed.guest.get('/health').then(() => 'open', String)).toContain('ECONNREFUSED');
  }

  const reply = await inMidSweep(server.database, () => doomed.feed('bars', scene.tape), terminate);
  expect(reply).toEqual({ accepted: scene.tape.length, rejected: [] });
  expect(await exited).toEqual([0, null]);
  await scene.expectEachEventOnce();
});

test('the pushes of a server killed while sending them are sent by another, under the same ids', async () => {
  await server.restart(async () => {
    const doomed = await startDoomedServer();
    relay.answer = stall;
    await doomed.feed('bars', scene.tape);
    await expect.poll(attempts).toHaveLength(8);
    await doomed.kill();
    relay.answer = accept;
  });

  // Stands for the minute that the queue takes to notice.
  const { db } = server.context;
  await db.query(`UPDATE pgboss.job SET started_on = started_on - interval '1 minute' WHERE state = 'active'`);
  await new PgBoss({ db: { executeSql: async (text, values) => ({ rows: await db.query(text, values) }) } }).expire();

  await scene.play(scene.tape);
  await scene.expectEachEventOnce();
  expect(new Set(attempts().map(({ webhookId }) => webhookId)).size).toBe(8);
});

test('connections cut in mid-sweep lose nothing, and leave no trace in the windows', async () => {
  await scene.play(scene.tape.slice(0, 3));
  const neverKept = scene.bars('Mon 10:03', 30, 31, 32);
  const cutOwnDatabase = (client) =>
    client.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`);
  server.context.log.silent = true;
  expect(await inMidSweep(server.database, () => scene.play(neverKept), cutOwnDatabase)).toBe('failed');

  await expect.poll(() => server.feed('bars', scene.tape.slice(0, 3))).toMatchObject({ accepted: 3 });
  server.context.log.silent = false;
  for (const minute of scene.tape) await scene.play([minute]);
  await scene.expectEachEventOnce();
});

test('a relay that is down and then too slow gets every push once it recovers', async () => {
  await relay.stop();
  const socket = await server.connect(scene.investor.accessToken);
  await scene.play(scene.tape);
  await expect.poll(() => socket.received('alertEvent')).toHaveLength(8);
  await expect.poll(() => server.context.db.query(`SELECT FROM pgboss.job WHERE state = 'retry'`)).toHaveLength(8);

  [relay.answer, patience] = [stall, 500];
  await relay.reopen();
  await expect.poll(() => attempts().length).toBeGreaterThanOrEqual(8);
  expect(await scene.investor.events()).toMatchObject(Array(8).fill({ delivered: false, delivery: 'pending' }));

  await server.context.db.query(`UPDATE alert_events SET queued_at = now() - interval '2 hours'`);
  await pushService(server.context).giveUpOverdue();
  expect(await scene.investor.events()).toMatchObject(Array(8).fill({ delivered: false, delivery: 'failed' }));

  [relay.answer, patience] = [accept, undefined];
  await scene.expectEachEventOnce();
});
