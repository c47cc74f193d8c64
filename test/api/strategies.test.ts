import { userService } from '@tidebell/server/services/user.service';
import { strategySchema } from '@tidebell/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { importDays, symbolsOf } from '../support/screens';
import { startTestServer } from '../support/server';

let server, owner;

const above = (value, field = 'close') => [{ field, op: 'gt', value, interval: 'day' }];
const draft = (more = {}) => ({
  name: 'Dear shares',
  type: 'indicator',
  market: 'HK',
  conditions: above(15),
  premium: false,
  ...more,
});
const save = (more?, caller = owner) => caller.data('post', '/strategies', draft(more));

beforeAll(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  await importDays(server, '0001.HK', [10, [10, 5e6], 10, 10, 10, 10, 11, 11]);
  await importDays(server, '0002.HK', [20, 20, 20, 20, 20, 20, 20, 20]);
  await importDays(server, '0003.HK', [10, [10, 5e6], 10, 8], '2026-10-27');
  await server.feed('securities', [{ symbol: '0003.HK', status: 'delisted' }]);
});
afterAll(() => server.stop());

test('a strategy is saved, run, edited and deleted', async () => {
  const created = await owner.post('/strategies', draft({ name: "  <b>Tom's</b> 策略 ", liquidOnly: true }));
  const saved = strategySchema.parse(created.body.data);
  expect(created.status).toBe(201);
  expect(saved).toMatchObject({ ...draft({ name: "<b>Tom's</b> 策略" }), ownerId: owner.user.id, trackRecord: null });
  expect(await owner.data('get', '/strategies')).toEqual([saved]);
  const results = `/screens/${saved.id}/results`;
  expect(await owner.data('get', results)).toMatchObject([{ strategyId: saved.id, symbol: '0002.HK' }]);

  const path = `/strategies/${saved.id}`;
  expect(await owner.data('patch', path, { conditions: above(5) })).toEqual({ ...saved, conditions: above(5) });
  expect(symbolsOf(await owner.data('get', results))).toEqual(['0002.HK', '0001.HK']);

  await owner.data('delete', path);
  expect([(await owner.get(path)).status, (await owner.get(results)).status]).toEqual([404, 404]);
});

test.each([
  { name: ' ' },
  { name: 'a\0b' },
  { market: 'FUT' },
  { type: 'builtin' },
  { conditions: above(1, 'nonsense') },
])('%j is refused, and changes nothing', async (wrong) => {
  const saved = await save();
  expect((await owner.post('/strategies', draft(wrong))).status).toBe(400);
  expect((await owner.patch(`/strategies/${saved.id}`, wrong)).status).toBe(400);
  expect((await owner.data('get', '/strategies'))[0]).toEqual(saved);
});

test('nobody else can see, run or change it', async () => {
  const [{ id }, other] = await Promise.all([save(), server.signUp()]);
  const path = `/strategies/${id}`;
  const replies = await Promise.all([
    other.get(path),
    other.patch(path, { name: 'Mine' }),
    other.delete(path),
    other.get(`${path}/track-record`),
    other.get(`/screens/${id}/results`),
    server.guest.get(`/screens/${id}/results`),
    server.guest.get('/strategies'),
    server.guest.post('/strategies', draft()),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404, 401, 401]);
  expect(await other.data('get', '/strategies')).toEqual([]);
});

test('the limit holds when saves arrive together, and the strategies go with the account', async () => {
  const eager = await server.signUp();
  const replies = await Promise.all(Array.from({ length: 16 }, () => eager.post('/strategies', draft())));
  expect(replies.filter(({ body }) => body.error === 'STRATEGY_LIMIT_REACHED')).toHaveLength(6);
  expect(await eager.data('get', '/strategies')).toHaveLength(10);
  await eager.data('delete', '/me');
  expect(await server.context.db.query('SELECT id FROM strategies WHERE owner_id = $1', [eager.user.id])).toEqual([]);
});

test('one that uses a premium indicator needs the plan to be saved and run, but outlasts it', async () => {
  const paid = { conditions: above(0, 'signal.trading-king.buy') };
  expect((await owner.post('/strategies', draft(paid))).body.error).toBe('PREMIUM_REQUIRED');
  const subscriber = await server.signUp({ premium: true });
  const { id } = await save(paid, subscriber);
  await userService(server.context).update(subscriber.user.id, { premiumUntil: '2026-01-01T00:00:00Z' });
  expect((await subscriber.get(`/screens/${id}/results`)).body.error).toBe('PREMIUM_REQUIRED');
  expect(await subscriber.data('patch', `/strategies/${id}`, { name: 'Later' })).toMatchObject({ premium: true });
});

test('its track record counts delisted stocks, is kept for the list and is dropped by an edit', async () => {
  const path = `/strategies/${(await save({ conditions: above(2e6, 'volume') })).id}`;
  const record = await owner.data('get', `${path}/track-record`);
  // Both are bought at 10. One is sold at 11 and the other leaves the market at 8, each less 0.3% in costs.
  expect(record).toMatchObject({ verdict: 'tooFew', stocks: 2, holdBars: 5, signal: { samples: 2, winRate: 0.5 } });
  expect(record.signal.avgReturn).toBeCloseTo(-0.053, 9);
  expect((await owner.data('get', path)).trackRecord).toEqual(record);

  expect((await owner.data('patch', path, { conditions: above(99) })).trackRecord).toBeNull();
  expect((await owner.data('get', `${path}/track-record`)).signal).toBeNull();
});
