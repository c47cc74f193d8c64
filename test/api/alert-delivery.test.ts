import { alertMetricsService } from '@tidebell/server/services/alerts/metrics.service';
import { alertEventSchema, alertSchema } from '@tidebell/shared';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { above, newInvestor } from '../support/alerts/investor';
import { startRelay } from '../support/alerts/relay';
import { newStage } from '../support/alerts/stage';
import { bar } from '../support/market';
import { startTestServer } from '../support/server';

const PHONE = { token: 'a-phone', platform: 'ios' };
let server, relay, stage, symbol, at, trade;

beforeAll(async () => {
  relay = await startRelay();
  server = await startTestServer({ now: '2026-01-01T00:00:00Z', settings: relay.settings });
});
afterAll(() => server.stop().then(relay.stop));
beforeEach(async () => {
  stage = await newStage(server);
  ({ symbol, at, trade } = stage);
});

const deliveriesOf = async (investor, alert?) => (await investor.events(alert)).map(({ delivery }) => delivery);

test("a firing reaches its owner's socket, the relay and the history, in their language", async () => {
  const [investor, other] = [await newInvestor(server, { locale: 'zh-Hant' }), await newInvestor(server)];
  const [socket, otherSocket] = [await server.connect(investor.accessToken), await server.connect(other.accessToken)];
  await investor.data('post', '/devices', PHONE);
  const alert = await investor.arm(above(symbol, 1, { note: '止賺' }));
  await trade('Mon 10:00', 3.125);

  await expect.poll(() => investor.events()).toMatchObject([{ alertId: alert.id, price: 3.125, delivered: true }]);
  const [event] = await investor.events();
  const message = `${symbol} 報 3.125，已升至你設定的 1.000 或以上。`;
  await expect.poll(() => socket.received('alertEvent')).toMatchObject([{ id: event.id, message }]);
  expect(relay.acceptedFor(investor)).toMatchObject([
    {
      webhookId: event.id,
      devices: [PHONE],
      title: '海港小輪',
      body: `${message}\n止賺`,
      data: { eventId: event.id, symbol, interval: '1m', ts: at('Mon 10:00') },
    },
  ]);
  expect([otherSocket.received('alertEvent'), await other.events()]).toEqual([[], []]);
  expect([alertSchema.parse(alert), alertEventSchema.parse(event)]).toEqual([alert, event]);

  const inEnglish = await investor.get('/alert-events').set('Accept-Language', 'en');
  expect(inEnglish.body.data[0].message).toBe(`${symbol} traded at 3.125, at or above your level of 1.000.`);
  expect(await alertMetricsService(server.context).read()).toMatchObject({
    lastSweeps: [{ market: 'HK', at: Date.parse(at('Mon 10:01')) }],
    pushBacklog: 0,
  });
});

test('with no device, an event is delivered only once an open app has shown it', async () => {
  const investor = await newInvestor(server);
  const socket = await server.connect(investor.accessToken);
  const heard = new Promise((resolve) => socket.on('alertEvent', (_event, shown) => resolve({ shown })));
  await investor.arm(above(symbol, 1));
  await trade('Mon 10:00', 2);
  await expect.poll(() => investor.events()).toMatchObject([{ delivery: 'noDevice', delivered: false }]);

  (await heard).shown();
  await expect.poll(() => deliveriesOf(investor)).toEqual(['delivered']);
});

test('a device belongs to whoever registered it last, until they sign out or remove it', async () => {
  const investors = await Promise.all([1, 2, 3, 4].map(() => newInvestor(server)));
  const [former, latest, leaver, remover] = investors;
  for (const investor of investors) await investor.arm(above(symbol, 1));
  for (const investor of [former, latest, latest]) await investor.data('post', '/devices', PHONE);
  await leaver.data('post', '/devices', { token: 'a-tablet', platform: 'android' });
  await leaver.data('post', '/auth/sign-out');
  await remover.data('post', '/devices', { token: 'a-browser', platform: 'web' });
  await remover.data('delete', '/devices');

  await trade('Mon 10:00', 2);
  const pushedTo = () => investors.flatMap((investor) => relay.acceptedFor(investor).map(({ devices }) => devices));
  await expect.poll(pushedTo).toEqual([[], [PHONE], [], []]);
});

test('push switches and quiet hours hold pushes back, and the history keeps their events', async () => {
  const investor = await newInvestor(server);
  await stage.list('HSI.FUT');
  await investor.data('post', '/devices', PHONE);
  await investor.data('patch', '/notification-settings', { push: { HK: false } });
  const quietHours = { enabled: true, start: '23:00', end: '02:00', timeZone: 'Asia/Tokyo' };
  expect(await investor.data('patch', '/notification-settings', { quietHours })).toEqual({
    push: { HK: false, US: true, FUT: true },
    quietHours,
  });
  expect((await investor.patch('/notification-settings', { quietHours: { timeZone: 'Mars' } })).status).toBe(400);

  await investor.arm(above(symbol, 1, { overrideQuietHours: true }));
  await investor.arm(above('HSI.FUT', 100));
  await investor.arm(above('HSI.FUT', 200, { overrideQuietHours: true }));
  await investor.arm(above('HSI.FUT', 300));
  await trade('Mon 10:00', 2);
  for (const [moment, price] of Object.entries({ 'Mon 22:30': 100, 'Tue 00:30': 200, 'Tue 00:59': 300 })) {
    await stage.play([bar('HSI.FUT', at(moment), price)]);
  }
  await expect.poll(() => deliveriesOf(investor)).toEqual(['muted', 'quietHours', 'delivered', 'delivered']);
  expect(relay.acceptedFor(investor)).toHaveLength(2);
});

test('history is paged and filtered, and counts what is unread', async () => {
  const investor = await newInvestor(server);
  for (const level of [1, 2, 3, 4, 5]) {
    await investor.arm(above(symbol, level));
    await trade(`Mon 10:0${level}`, level);
  }
  const page = (query) => investor.data('get', `/alert-events?${query}`);
  const newest = await page(`limit=2&symbol=${symbol}&kind=fired`);
  const older = await page(`limit=2&before=${newest[1].id}`);
  expect([...newest, ...older].map(({ price }) => price)).toEqual([5, 4, 3, 2]);
  expect([await page('market=US'), await page('symbol=AAPL'), await page('kind=paused')]).toEqual([[], [], []]);

  expect(await investor.data('get', '/alert-events/unread')).toEqual({ count: 5 });
  expect(await investor.data('post', '/alert-events/read', { upTo: newest[1].id })).toEqual({ count: 1 });
  expect((await page('limit=2')).map(({ read }) => read)).toEqual([false, true]);
  expect(await investor.data('post', '/alert-events/read')).toEqual({ count: 0 });
});

test('a deleted account leaves nothing behind, and its waiting push is never sent', async () => {
  const { db } = server.context;
  const investor = await newInvestor(server);
  await investor.data('post', '/devices', { token: 'a-private-token', platform: 'ios' });
  await investor.data('patch', '/notification-settings', { push: { US: false } });
  const alert = await investor.arm(above(symbol, 1, { note: 'a private note' }));
  relay.answer = async () => (await investor.delete('/me')) && 503;
  await trade('Mon 10:00', 2);

  const unfinished = () => db.query(`SELECT FROM pgboss.job WHERE name = 'send-push' AND state < 'completed'`);
  await expect.poll(unfinished).toEqual([]);
  expect(relay.attempts.filter(({ userId }) => userId === investor.user.id)).toHaveLength(1);

  const tables = await db.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'pgboss')`,
  );
  const traces = [investor.user.id, alert.id, 'a.private'].join('|');
  for (const { name } of tables) {
    expect(await db.query(`SELECT * FROM ${name} AS kept WHERE kept::text ~ $1`, [traces]), name).toEqual([]);
  }
});
