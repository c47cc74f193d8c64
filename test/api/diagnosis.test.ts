import { dailyService } from '@tidebell/server/services/diagnosis/daily.service';
import { diagnosisSchema, diagnosisSummarySchema, reportCardSchema } from '@tidebell/shared';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { hkSymbol, marketRows } from '../support/made-up-market';
import { hk } from '../support/market';
import { startTestServer } from '../support/server';
import { storedMarket } from '../support/stored-market';

const STOCKS = 16;
const DAYS = 700;
const [YOUNG, NEW, SUSPENDED] = [13, 14, 15].map(hkSymbol);
const rows = marketRows({ stocks: STOCKS, days: DAYS, seed: 11, reversal: 0.25 });
const noteCodes = ({ notes }) => notes.map(({ code }) => code);

let server, premium, free, dates, beforeFirstRun;
const diagnosisOf = (symbol) => premium.data('get', `/diagnosis/${symbol}`);

beforeAll(async () => {
  server = await startTestServer({ now: hk('2026-11-02 16:12') });
  [premium, free] = await Promise.all([server.signUp({ premium: true }), server.signUp()]);
  const market = await storedMarket(server, rows, '2026-11-02');
  dates = market.dates;
  const spans = { [YOUNG]: [DAYS - 260, DAYS], [NEW]: [DAYS - 30, DAYS], [SUSPENDED]: [0, DAYS - 10] };
  await market.sendDays((symbol) => spans[symbol] ?? [0, DAYS]);
  await market.sendIndex();
  const reports = [0, 1, 2, 3, 4, 5].map((stock) => ({
    symbol: hkSymbol(stock),
    publishedAt: '2026-08-20',
    roe: 30 - stock,
  }));
  await server.feed('fundamentals', reports);
  beforeFirstRun = await diagnosisOf('0001.HK');
  await dailyService(server.context).run('HK');
});
afterAll(() => server.stop());

describe('the premium diagnosis', () => {
  test('gives verdicts, a score with its parts, a backtest and the small print', async () => {
    const diagnosis = await diagnosisOf('hk.00001');
    expect(diagnosisSchema.parse(diagnosis)).toEqual(diagnosis);
    expect(diagnosis).toMatchObject({
      symbol: '0001.HK',
      asOf: hk('2026-11-02 16:10'),
      close: rows[0][DAYS - 1][3],
      midTrend: rows[0][DAYS - 1][3] > rows[0][DAYS - 61][3] ? 'up' : 'down',
      // The best of six.
      fundamental: 92,
      technical: expect.any(Number),
      capitalFlow: expect.any(Number),
      modelEdge: 'shown',
      marketRank: { of: 14 },
      sectorRank: { sector: 'Banks', of: 7 },
      source: 'Exchange feed',
      disclaimer: expect.stringContaining('not investment advice'),
    });
    expect(noteCodes(diagnosis)).toEqual(['flowEstimated', 'fundamentalsNotBacktested']);
    expect(diagnosis.scoreHistory.at(-1)).toEqual({ date: '2026-11-02', score: diagnosis.score });
    expect(diagnosis.factors).toContainEqual(expect.objectContaining({ id: 'roe', value: '30.0%' }));
    expect(diagnosis.backtest.index.samples).toBe(diagnosis.samples);
  });

  test('its cases are days that scored alike, bought at the next open and sold five closes on', async () => {
    const { backtest, scoreHistory, score, winRate, samples } = await diagnosisOf('0002.HK');
    expect(backtest.cases).toHaveLength(samples);
    expect(winRate).toBe(backtest.cases.filter(({ netReturn }) => netReturn > 0).length / samples);
    for (const { signalTs, netReturn } of backtest.cases) {
      const day = dates.findIndex((date) => hk(`${date} 00:00`) === signalTs);
      expect(netReturn).toBeCloseTo(rows[1][day + 5][3] / rows[1][day + 1][0] - 1.003, 9);
      const scoreThen = scoreHistory.find(({ date }) => date === dates[day])?.score ?? score;
      expect(scoreThen >= backtest.scoreFrom && scoreThen <= backtest.scoreTo).toBe(true);
    }
  });

  test('a stock with too few cases of its own borrows those of similar stocks, and says so', async () => {
    const diagnosis = await diagnosisOf(YOUNG);
    expect(diagnosis).toMatchObject({ fundamental: null, backtest: { pooled: true } });
    expect(diagnosis.backtest.stocks).toBeGreaterThan(5);
    expect(noteCodes(diagnosis)).toEqual(['flowEstimated', 'noFundamentals', 'pooled']);
  });

  test.each([
    [NEW, 'shortHistory'],
    [SUSPENDED, 'notTrading'],
    ['HSI.IDX', 'notAStock'],
  ])('%s gets an explanation in place of a score: %s', async (symbol, code) => {
    const diagnosis = diagnosisSchema.parse(await diagnosisOf(symbol));
    expect(diagnosis).toMatchObject({
      score: null,
      technical: null,
      winRate: null,
      samples: 0,
      shortTrend: expect.any(String),
    });
    expect(noteCodes(diagnosis)).toEqual([code]);
  });

  test('before the first run it says that the model is pending', () => {
    expect(beforeFirstRun).toMatchObject({ score: null, notes: [{ code: 'modelPending' }] });
  });

  test('the report card shows better bands doing better, and no issued outcome yet', async () => {
    const { outOfSample, issued } = reportCardSchema.parse(await premium.data('get', '/report-card?market=HK'));
    const beatRates = outOfSample.short.bands.map(({ beatRate }) => beatRate);
    expect(beatRates).toHaveLength(5);
    expect(beatRates).toEqual(beatRates.toSorted());
    expect(issued).toEqual({ short: null, mid: null });
    expect(await premium.data('get', '/report-card?market=US')).toMatchObject({ modelVersion: null });
  });
});

describe('the free diagnosis', () => {
  test('holds the verdicts, the lean and the strategy, and nothing else', async () => {
    const summary = await free.data('get', '/diagnosis/0001.HK/summary');
    expect(summary).toEqual({ ...diagnosisSummarySchema.parse(await diagnosisOf('0001.HK')), notes: [] });
    expect(summary.strategyText).toContain(summary.strategy.resistance.price.toFixed(2));
  });

  test.each(['/diagnosis/0001.HK', '/report-card?market=HK'])('%s is refused without a teaser', async (path) => {
    const { status, body } = await free.get(path);
    expect([status, body.error, body.details]).toEqual([403, 'PREMIUM_REQUIRED', undefined]);
    expect((await server.guest.get(path)).status).toBe(401);
  });

  test('each level of the strategy makes an alert', async () => {
    const { strategy } = await free.data('get', '/diagnosis/0001.HK/summary');
    for (const { alertKind, price } of [strategy.entry, strategy.invalidation, strategy.resistance]) {
      const alert = { symbol: '0001.HK', kind: alertKind, threshold: price, repeat: 'once' };
      expect(await free.data('post', '/alerts', alert)).toMatchObject(alert);
    }
  });

  test('a guest learns nothing of a close that is under 15 minutes old', async () => {
    expect(await server.guest.data('get', '/diagnosis/0001.HK/summary')).toMatchObject({
      asOf: hk('2026-10-30 16:10'),
      close: rows[0][DAYS - 2][3],
      lean: null,
    });
  });

  test('speaks Traditional Chinese', async () => {
    const { body } = await free.get('/diagnosis/0001.HK/summary').set('Accept-Language', 'zh-HK');
    expect(body.data.strategyText).toMatch(/^短線趨勢[^a-z]+$/);
    expect(body.data.disclaimer).toContain('並非投資建議');
  });

  test('an unknown symbol is not found', async () => {
    expect((await free.get('/diagnosis/9999.HK/summary')).body.error).toBe('UNKNOWN_SYMBOL');
  });
});

describe("a chart marker's track record", () => {
  test.each([
    ['indicatorId=macd&params=5,35,5', '/indicators/macd/series?params=5,35,5&'],
    ['patternId=bearish-engulfing', '/patterns?'],
  ])('%s replays the markers that the chart draws', async (query, chartPath) => {
    const chart = await free.data('get', `${chartPath}symbol=0001.HK&limit=1000`);
    const markers = (chart.signals ?? chart.filter(({ patternId }) => query.endsWith(`=${patternId}`))).filter(
      ({ direction, ts }) => direction === 'down' && ts < hk('2026-11-02 00:00'),
    );
    const record = await free.data('get', `/track-record?symbol=0001.HK&holdBars=1&kind=${markers[0].kind}&${query}`);
    expect(record).toMatchObject({ side: 'sell', cost: 0.003, index: { samples: markers.length } });
    expect(record.cases.map(({ signalTs }) => signalTs).reverse()).toEqual(markers.map(({ ts }) => ts));
  });

  test('a period without bars has too few cases', async () => {
    const record = await server.guest.data('get', '/track-record?symbol=0001.HK&interval=5m&indicatorId=rsi');
    expect(record).toMatchObject({ verdict: 'tooFew', signal: null });
  });

  test.each([
    ['indicatorId=trading-king', 'PREMIUM_REQUIRED'],
    ['indicatorId=nonesuch', 'UNKNOWN_INDICATOR'],
    ['indicatorId=atr', 'VALIDATION_FAILED'],
    ['patternId=nonesuch', 'VALIDATION_FAILED'],
    ['indicatorId=rsi&holdBars=0', 'VALIDATION_FAILED'],
    ['', 'VALIDATION_FAILED'],
  ])('"%s" is refused with %s', async (query, error) => {
    expect((await free.get(`/track-record?symbol=0001.HK&${query}`)).body.error).toBe(error);
  });
});
