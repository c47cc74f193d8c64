import { dailyService } from '@tidebell/server/services/diagnosis/daily.service';
import { screenEndpoints } from '@tidebell/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runAdmin } from '../support/admin';
import { hk, marketOf } from '../support/market';
import { importDays, symbolsOf } from '../support/screens';
import { startTestServer } from '../support/server';

let server, market, free, premium;

const flat = (row, days = 70) => Array.from({ length: days }, () => row);
/** Without its one dip, each step of a straight line would be an unusual move. */
const rising = (by) => Array.from({ length: 71 }, (_, day) => 100 + day * by - (day === 60 ? 5 : 0));
const results = (id, query = '', caller = premium) => caller.data('get', `/screens/${id}/results?market=HK&${query}`);
const listed = async (id, query = '', caller = free) =>
  (await caller.data('get', `/screens?${query}`)).find((screen) => screen.id === id);
const runDaily = (date?) => dailyService(server.context).run('HK', { date });

const bull = (symbol, expiry) => ({
  symbol,
  type: 'cbbc',
  cbbc: { underlying: '0001.HK', side: 'bull', strike: 150, callPrice: 153, ratio: 100, expiry },
});

beforeAll(async () => {
  server = await startTestServer();
  market = marketOf(server);
  [free, premium] = await Promise.all([server.signUp(), server.signUp({ premium: true })]);
  await importDays(server, 'HSI.IDX', rising(0.5));
  await importDays(server, '0001.HK', rising(1));
  await importDays(server, '0002.HK', rising(0.2));
  await importDays(server, '0003.HK', [...flat(10), [9, 5e6]]);
  await importDays(server, '0004.HK', [...flat(10), [10, 4e6]]);
  await importDays(server, '8001.HK', [...flat([0.013, 1000]), [0.013, 9000]]);
  await importDays(server, '0006.HK', [...flat(10), [10, 4e6]], '2026-10-30');
  await importDays(server, '0007.HK', [...rising(1), [170, 0]]);
  await market.feedAll('securities', [bull('55001.HK', '2027-06-30'), bull('55002.HK', '2026-11-02')]);
  for (const symbol of ['55001.HK', '55002.HK']) await importDays(server, symbol, [...flat([0.2, 1e7]), [0.2, 9e7]]);
  await runDaily();
});
afterAll(() => server.stop());

test('lists the six built-ins with their hit counts, in a market too small for a model', async () => {
  const screens = screenEndpoints.list.response.parse(await server.guest.data('get', '/screens'));
  expect(screens.map(({ id, premium: paid, hitCount }) => [id, paid, hitCount])).toEqual([
    ['dual-trend', true, 1],
    ['abnormal-movement', false, 3],
    ['medium-term', false, 0],
    ['daily-picks', false, 0],
    ['breakout', false, 0],
    ['bottom-fishing', false, 0],
  ]);
  expect(screens[1]).toMatchObject({
    runDate: '2026-11-02',
    note: null,
    disclaimer: expect.stringContaining('advice'),
  });
  expect(screens[1].models.map(({ hitCount }) => hitCount)).toEqual([2, 1, 0, 1]);
  expect(await listed('breakout', 'market=US')).toMatchObject({ runDate: null, hitCount: 0 });
});

test('the dual trend gives subscribers its hits, and everyone else only their number', async () => {
  expect(screenEndpoints.results.response.parse(await results('dual-trend'))).toMatchObject([
    {
      strategyId: 'dual-trend',
      runDate: '2026-11-02',
      symbol: '0001.HK',
      price: 170,
      changePct: 0.5917,
      reason: '+13.33% in 20 days against +8.00% for the index, with MA20 and MA60 rising',
    },
  ]);
  for (const caller of [free, server.guest]) {
    const { status, body } = await caller.get('/screens/dual-trend/results?market=HK');
    expect(status).toBe(403);
    expect(body).toEqual({
      ok: false,
      error: 'PREMIUM_REQUIRED',
      message: expect.any(String),
      details: { hitCount: 1 },
    });
  }
});

test('a stock that two models pick is listed once, and each model can be picked out', async () => {
  const all = await results('abnormal-movement', '', server.guest);
  expect(all.map(({ symbol, models, score }) => [symbol, models, score])).toEqual([
    ['0003.HK', ['unusual-volume', 'unusual-price'], 100],
    ['55001.HK', ['cbbc'], 100],
    ['0004.HK', ['unusual-volume'], 50],
  ]);
  const { body } = await free
    .get('/screens/abnormal-movement/results?model=unusual-volume')
    .set('Accept-Language', 'zh-HK');
  expect(body.data.map(({ reason }) => reason)).toEqual([
    '成交量 500萬，平日 100萬，達 5 倍',
    '成交量 400萬，平日 100萬，達 4 倍',
  ]);
});

test('the turnover floor can be switched off', async () => {
  const query = 'liquidOnly=false';
  expect(symbolsOf(await results('abnormal-movement', `model=unusual-volume&${query}`))).toEqual([
    '8001.HK',
    '0003.HK',
    '0004.HK',
  ]);
  expect((await listed('abnormal-movement', query)).hitCount).toBe(4);
});

test.each([
  ['/screens/nothing/results', 404],
  ['/screens/breakout/results?model=nothing', 400],
  ['/screens/breakout/results?market=FUT', 400],
])('%s is refused', async (path, status) => {
  expect((await premium.get(path)).status).toBe(status);
});

test('a stock that is suspended after the run drops out', async () => {
  await market.feedAll('securities', [{ symbol: '0004.HK', status: 'suspended' }]);
  expect(symbolsOf(await results('abnormal-movement'))).toEqual(['0003.HK', '55001.HK']);
});

test('a run for an earlier date sees nothing after it, and a Sunday means the Friday before', async () => {
  await runDaily('2026-11-01');
  expect(await results('abnormal-movement', 'model=unusual-volume')).toMatchObject([
    { symbol: '0006.HK', runDate: '2026-10-30' },
  ]);
});

test('a close that passed while the server was down is caught up, and a missing index is explained', async () => {
  await server.restart(() => server.clock.set(hk('2026-11-03 18:00')));
  await importDays(server, '0001.HK', [[171, 9e6]], '2026-11-03');
  await dailyService(server.context).runIfDue('HK');
  await expect
    .poll(() => listed('dual-trend'))
    .toMatchObject({ runDate: '2026-11-03', hitCount: 0, note: expect.stringContaining('index') });
  expect(symbolsOf(await results('breakout'))).toEqual(['0001.HK']);
});

test('guests see a run only once its close is 15 minutes old', async () => {
  server.clock.set(hk('2026-11-04 16:12'));
  await importDays(server, '0001.HK', [[180, 9e6]], '2026-11-04');
  await runDaily();
  expect(await results('breakout', '', await server.signUp())).toMatchObject([{ price: 180 }]);
  expect(await results('breakout', '', server.guest)).toEqual([]);
  server.clock.set(hk('2026-11-04 16:30'));
  expect(await results('breakout', '', server.guest)).toMatchObject([{ price: 180 }]);
});

test('an operator runs them for a date with admin daily', async () => {
  const { code } = await runAdmin(server.database.url, ['daily', '--market', 'HK', '--date', '2026-11-02']);
  expect(code).toBe(0);
  expect(await listed('dual-trend', '', server.guest)).toMatchObject({ runDate: '2026-11-02', hitCount: 1 });
});
