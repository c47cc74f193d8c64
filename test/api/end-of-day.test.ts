import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { productionPorts } from '@tidebell/server/adapters/production-ports';
import { openRuntime } from '@tidebell/server/runtime';
import { dailyService } from '@tidebell/server/services/diagnosis/daily.service';
import { runInModelProcess } from '@tidebell/server/services/diagnosis/model-process';
import { marketBarsService } from '@tidebell/server/services/market/market-bars.service';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { runAdmin } from '../support/admin';
import { marketRows } from '../support/made-up-market';
import { bar, hk, marketOf } from '../support/market';
import { startTestServer } from '../support/server';
import { storedMarket } from '../support/stored-market';

const DAYS = 380;
let server, premium, market, february;

const diagnosis = () => premium.data('get', '/diagnosis/0001.HK');
const runIfDue = ({ context } = server) => dailyService(context).runIfDue('HK');
const admin = (...words) => runAdmin(server.database.url, words);
const daysThrough = (date) => market.dates.indexOf(date) + 1;

/** The tests do the waking themselves, so that the minute on the wall makes no difference. */
const unschedule = () =>
  server.context.db.query(`DELETE FROM pgboss.schedule WHERE name LIKE 'end-of-day-%' RETURNING name`);

// Each test goes on from where the one before left the market.
beforeAll(async () => {
  server = await startTestServer({ now: hk('2024-02-15 16:20') });
  expect(await unschedule()).toHaveLength(2);
  premium = await server.signUp({ premium: true });
  market = await storedMarket(server, marketRows({ stocks: 12, days: DAYS, seed: 21, reversal: 0.2 }), '2024-03-22');
});
afterAll(() => server.stop());

test('nothing is due without bars, nor until 15 minutes after the close', async () => {
  expect(await runIfDue()).toBeUndefined();
  await market.sendDays((symbol) => [0, symbol <= '0005.HK' ? daysThrough('2024-02-15') : 0]);
  expect(await runIfDue()).toBeUndefined();
});

test('five stocks give an explanation, not an error', async () => {
  server.clock.set(hk('2024-02-15 16:25'));
  expect(await runIfDue()).toEqual({ date: '2024-02-15', model: null });
  expect(await diagnosis()).toMatchObject({ score: null, strategy: {}, notes: [{ code: 'smallMarket' }] });
});

test('of two servers woken together one does the work, and it is not done again', async () => {
  const { config, clock } = server.context;
  const other = await openRuntime(config, { ...productionPorts(config), clock });
  onTestFinished(() => other.close());
  await market.sendDays(() => [0, daysThrough('2024-02-15')]);

  const outcomes = await Promise.all([runIfDue(), runIfDue(other)]);
  expect(outcomes.filter(Boolean)).toMatchObject([{ date: '2024-02-15', model: { diagnosed: 12 } }]);
  expect(await runIfDue(other)).toBeUndefined();
  february = await diagnosis();
  expect(february.modelVersion).toMatch(/^HK-\d+-20240215-/);
});

test('after downtime the old diagnosis is marked as such, and the first wake catches up', async () => {
  server.clock.set(hk('2024-03-23 10:00'));
  premium = await server.signUp({ premium: true });
  await market.sendDays(() => [daysThrough('2024-02-15'), DAYS]);
  expect(await diagnosis()).toMatchObject({
    asOf: february.asOf,
    notes: expect.arrayContaining([expect.objectContaining({ code: 'newerPrices' })]),
  });

  expect(await runIfDue()).toMatchObject({ date: '2024-03-22' });
  const { asOf, scoreHistory } = await diagnosis();
  expect(asOf).toBe(hk('2024-03-22 16:10'));
  expect(scoreHistory.slice(-30).map(({ date }) => date)).toEqual(market.dates.slice(-30));
});

test('the days that were missed do not count as issued', async () => {
  const { issued, outOfSample } = await premium.data('get', '/report-card?market=HK');
  expect(issued.short).toMatchObject({ days: 1, from: '2024-02-15' });
  expect(outOfSample.short.days).toBeGreaterThan(30);
});

test("December's results, published on 20 March, and a later dividend leave the score of 15 February as it was", async () => {
  const { feedAll } = marketOf(server);
  await feedAll(
    'fundamentals',
    [1, 2, 3, 4, 5, 6].map((code) => ({ symbol: `${code}.HK`, publishedAt: '2024-03-20', roe: code })),
  );
  await feedAll('actions', [{ symbol: '0002.HK', exDate: '2024-03-21', kind: 'dividend', amount: 15 }]);

  const { stdout, stderr } = await admin('daily', '--market', 'HK', '--date', '2024-02-15');
  expect(stdout).toContain('HK 2024-02-15: 12 stocks diagnosed');
  expect(stderr).toContain('Loading stocks: 100%');
  const { score, chance, factors, scoreHistory, modelVersion } = february;
  expect(await diagnosis()).toMatchObject({ score, chance, factors, scoreHistory, modelVersion, fundamental: null });
});

test('admin evaluate reports, and writes the very scores that users saw', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'tidebell-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const { stdout } = await runAdmin(
    server.database.url,
    ['evaluate', '--market', 'hk', '--scores', 'scores.csv'],
    folder,
  );
  expect(stdout).toMatch(/5 days: IC 0\.\d+ \(t \d/);

  const lines = (await readFile(path.join(folder, 'scores.csv'), 'utf8')).split('\n');
  expect(lines[0]).toBe('date,symbol,score,short,mid');
  const figures = lines
    .find((line) => line.startsWith('2024-02-15,0001.HK,'))
    .split(',')
    .slice(2)
    .map(Number);
  expect(figures).toEqual([
    february.score,
    expect.closeTo(february.chance.short, 5),
    expect.closeTo(february.chance.mid, 5),
  ]);
});

test('an operator is told of a market without bars, and of a date past them', async () => {
  const daily = dailyService(server.context);
  await expect(daily.run('US')).rejects.toThrow('No US stock has daily bars');
  await expect(daily.run('HK', { date: '2024-04-02' })).rejects.toThrow('end on 2024-03-22');
});

test('a day that arrives just as a run begins gets a run of its own', async () => {
  server.clock.set(hk('2024-03-26 18:00'));
  const sendDay = (date) => marketOf(server).feedAll('bars', [bar('0001.HK', date, 50, 1000, 'day')]);
  await sendDay('2024-03-25');
  const bars = marketBarsService(server.context);
  const { lastTradeDate } = bars;
  vi.spyOn(bars, 'lastTradeDate').mockImplementationOnce((name) =>
    lastTradeDate(name).finally(() => sendDay('2024-03-26')),
  );

  expect(await runIfDue()).toMatchObject({ date: '2024-03-25' });
  expect(await runIfDue()).toMatchObject({ date: '2024-03-26' });
});

test('a model process that is stopped fails the run instead of hanging it', async () => {
  const stopping = new AbortController();
  async function* stocks() {
    stopping.abort();
    yield* [];
  }
  await expect(runInModelProcess(stocks(), { kind: 'study', issues: [] }, stopping.signal)).rejects.toThrow('aborted');
});
