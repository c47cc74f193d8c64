import { afterAll, beforeAll, expect, test } from 'vitest';
import { hk, marketOf, minutes } from '../support/market';
import { importDays, symbolsOf, when } from '../support/screens';
import { startTestServer } from '../support/server';

let server, market, free;

const flat = (row, days = 30) => Array.from({ length: days }, () => row);
const typed = (formula) => when('formula', 'gt', 0, { formula });
const CROSS = when('close', 'crossUp', 'MA20');
const run = (conditions, rest = {}, caller = free) =>
  caller.data('post', '/screens/run', { market: 'HK', conditions, ...rest });
const found = async (...conditions) => symbolsOf(await run(conditions));
const refusal = async (conditions) => (await free.post('/screens/run', { market: 'HK', conditions })).body;

beforeAll(async () => {
  server = await startTestServer();
  market = marketOf(server);
  free = await server.signUp();
  await importDays(server, 'HSI.IDX', [...flat(100), 115]);
  await importDays(server, '0001.HK', [...flat(10), 11]);
  await importDays(server, '0002.HK', [...flat(20), 24]);
  await importDays(server, '0003.HK', [[29, 9e8], ...flat(30, 700)]);
  await importDays(server, '8001.HK', [...flat([0.013, 1000]), [0.014, 1000]]);
  await importDays(server, '0004.HK', [...flat(10), 11], '2026-10-30');
  await importDays(server, '0005.HK', [...flat(10), 11]);
  await market.feedAll('securities', [{ symbol: '0005.HK', status: 'suspended' }]);
  await market.feedAll('fundamentals', [
    { symbol: '0001.HK', publishedAt: '2026-08-20', pe: 8, roe: 15 },
    { symbol: '0003.HK', publishedAt: '2026-08-20', pe: 12 },
  ]);
});
afterAll(() => server.stop());

test('finds the trading stocks that meet a condition, most traded first, with their own numbers', async () => {
  const results = await run([CROSS], { type: 'indicator', name: 'Ignored', premium: false });
  expect(symbolsOf(results)).toEqual(['0002.HK', '0001.HK', '8001.HK']);
  expect(results[1]).toMatchObject({
    runDate: '2026-11-02',
    price: 11,
    changePct: 10,
    reason: 'Close 11 crosses above MA20 10.05 (daily)',
  });
  expect(symbolsOf(await run([CROSS], { liquidOnly: true }))).toEqual(['0002.HK', '0001.HK']);
  expect(await run([CROSS], { market: 'US' })).toEqual([]);
});

test('a stock without a figure matches neither a test of it nor the opposite, until a report gives one', async () => {
  expect(await found(when('pe', 'between', 8, { value2: 12 }))).toEqual(['0003.HK', '0001.HK']);
  expect(await found(when('roe', 'gt', 10))).toEqual(['0001.HK']);
  expect(await found(when('roe', 'lt', 10))).toEqual([]);
  await market.feedAll('fundamentals', [{ symbol: '0003.HK', publishedAt: '2026-11-03', roe: 4 }]);
  expect(await found(when('roe', 'lt', 10))).toEqual(['0003.HK']);
});

test('mixes fields of both kinds, periods and typed formulas', async () => {
  expect(await found(CROSS, when('pe', 'lt', 20))).toEqual(['0001.HK']);
  // Monday's 24 is in a week that has not closed.
  expect(await found(CROSS, when('close', 'between', 19, { value2: 21, interval: 'week' }))).toEqual(['0002.HK']);
  expect(await found(typed('C/REF(C,1) > INDEXC/REF(INDEXC,1);'))).toEqual(['0002.HK']);
});

test('running totals and long periods read the whole history, as the chart does', async () => {
  expect(await found(when('obv', 'gt', 9e8))).toEqual(['0003.HK']);
  expect(await found(typed('REF(C,700)=29'))).toEqual(['0003.HK']);
});

test('says which condition is wrong, and where in a formula', async () => {
  expect(await refusal([CROSS, when('nonsense', 'gt', 1)])).toMatchObject({
    error: 'VALIDATION_FAILED',
    details: [{ path: 'conditions.1.field' }],
  });
  expect(await refusal([typed('C > NOPE(C,5)')])).toMatchObject({
    error: 'INVALID_FORMULA',
    details: [{ path: 'conditions.0.formula', position: 4 }],
  });
  for (const count of [0, 11]) expect((await refusal(flat(CROSS, count))).error).toBe('VALIDATION_FAILED');
});

test('premium indicators stay premium', async () => {
  const conditions = [when('signal.trading-king.buy', 'lt', 1)];
  expect((await refusal(conditions)).error).toBe('PREMIUM_REQUIRED');
  expect(symbolsOf(await run(conditions, {}, await server.signUp({ premium: true })))).toContain('0003.HK');
});

test('on minutes, a guest screens the market as it stood 15 minutes ago', async () => {
  await market.play(minutes('0001.HK', hk('2026-11-03 09:30'), 30, (minute) => (minute < 15 ? 12.1 : 13.2)));
  const above = (level) => [when('close', 'gt', level, { interval: '1m' })];
  expect(await run(above(12))).toMatchObject([
    { symbol: '0001.HK', runDate: '2026-11-03', price: 13.2, changePct: 20 },
  ]);
  expect(await run(above(12), {}, server.guest)).toMatchObject([{ price: 12.1, changePct: 10 }]);
  expect(await run(above(13), {}, server.guest)).toEqual([]);
});
