import { randomLcg } from 'd3-random';
import { describe, expect, test } from 'vitest';
import { barsOf, DAY } from '../../../../test/support/made-up-bars';
import { marketRows } from '../../../../test/support/made-up-market';
import { backtest, trackRecord } from '.';

const HK_COST = 0.003;
const US_COST = 0.001;
const range = (length, step = 1) => Array.from({ length }, (_, index) => index * step);
const suspended = (price) => [price, price, price, price, 0];
const move = (open, close) => [open, Math.max(open, close), Math.min(open, close), close];

const run = (rows, signals, holdBars, { delisted = false, firstBar = 0, ...rules } = {}) =>
  backtest([{ symbol: 'A', bars: barsOf(rows), signals, delisted, firstBar }], { market: 'US', holdBars, ...rules });

describe('trades', () => {
  test('enter at the next open, not at the close that gave the signal', () => {
    const rows = [10, 11, move(12, 11.4)];
    expect(run(rows, [1], 1).cases).toMatchObject([{ entryPrice: 12, exitPrice: 11.4 }]);
    expect(run(rows, [1], 1).signal.avgReturn).toBeCloseTo(-0.05 - US_COST, 12);
    expect(run(rows, [1], 1, { market: 'HK' }).signal.avgReturn).toBeCloseTo(-0.05 - HK_COST, 12);
  });

  test('a seller gains from the fall, and pays the same costs', () => {
    const { signal } = run([10, 11, move(12, 11.4)], [1], 1, { side: 'sell' });
    expect(signal).toMatchObject({ winRate: 1, avgReturn: expect.closeTo(0.05 - US_COST, 12), worstDrawdown: 0 });
  });

  test('a gain smaller than the costs is a loss', () => {
    expect(run([100, move(100, 100.2)], [0], 1, { market: 'HK' }).signal.winRate).toBe(0);
  });

  test('a signal true for ten days and held for five gives two samples', () => {
    expect(run(Array(30).fill(10), range(10), 5).signal.samples).toBe(2);
  });

  test('an unfinished case is left out', () => {
    expect(run(Array(6).fill(10), [0], 5).signal.samples).toBe(1);
    expect(run(Array(6).fill(10), [1], 5)).toMatchObject({ verdict: 'tooFew', signal: null, cases: [], equity: [] });
  });

  test('nothing is bought on a suspended day, and a sale waits for trading to resume', () => {
    expect(run([10, suspended(10), 20, 20], [0], 2).signal).toBeNull();
    expect(run([10, 10, suspended(10), suspended(10), 6], [0], 2).cases).toMatchObject([{ exitPrice: 6 }]);
    expect(run([10, 10, suspended(10), suspended(10)], [0], 2).signal).toBeNull();
  });

  test('a future that moves without volume can be traded', () => {
    expect(run([10, [10, 11, 10, 11, 0]], [0], 1).signal.samples).toBe(1);
  });

  test('a delisted stock keeps its last loss', () => {
    const { signal } = run([10, 10, 2, suspended(2)], [0], 5, { delisted: true });
    expect(signal.avgReturn).toBeCloseTo(-0.8 - US_COST, 12);
  });

  test('no bars and no stocks give an empty record', () => {
    const empty = { verdict: 'tooFew', from: null, signal: null, anyDay: null, index: null, histogram: [] };
    expect(run([], [], 5)).toMatchObject(empty);
    expect(backtest([], { market: 'HK', holdBars: 5 })).toMatchObject(empty);
  });
});

describe('figures', () => {
  const sevenInTen = [100, ...[101, 102, 103, 104, 105, 106, 107, 99, 98, 90].map((close) => move(100, close))];

  test('7 wins in 10 are 70%, with a Wilson interval of 40–89%', () => {
    expect(run(sevenInTen, range(10), 1).signal).toEqual({
      samples: 10,
      winRate: 0.7,
      winRateLow: expect.closeTo(0.3968, 4),
      winRateHigh: expect.closeTo(0.8922, 4),
      avgReturn: expect.closeTo(0.015 - US_COST, 12),
      medianReturn: expect.closeTo(0.025 - US_COST, 12),
      worstDrawdown: expect.closeTo(-0.1, 12),
    });
  });

  test('ten cases are too few for a verdict, and the histogram parts wins from losses', () => {
    const { verdict, histogram } = run(sevenInTen, range(10), 1);
    const total = (bins) => bins.reduce((sum, { count }) => sum + count, 0);
    expect(verdict).toBe('tooFew');
    expect(total(histogram.filter(({ from }) => from >= 0))).toBe(7);
    expect(total(histogram.filter(({ to }) => to <= 0))).toBe(3);
  });

  test('the drawdown runs from the best close of a case', () => {
    expect(run([10, 10, 20, 15, 18], [0], 4).signal.worstDrawdown).toBeCloseTo(-0.25, 12);
  });

  test('any day starts where the rule could, and the index takes the dates of the cases', () => {
    const index = barsOf([50, 50, 50, move(50, 51)]);
    const record = run([10, move(10, 30), 10, move(10, 11), move(10, 9), move(10, 12)], [2, 4], 1, {
      firstBar: 2,
      index,
    });
    expect(record.signal).toMatchObject({ samples: 2, avgReturn: expect.closeTo(0.15 - US_COST, 12) });
    expect(record.anyDay).toMatchObject({ samples: 3, avgReturn: expect.closeTo(0.2 / 3 - US_COST, 12) });
    expect(record.index).toMatchObject({ samples: 1, avgReturn: expect.closeTo(0.02 - US_COST, 12) });
  });

  test('the equity curve compounds the cases beside buying and holding', () => {
    const { equity, cases } = run([10, move(10, 11), 5, move(5, 6)], [0, 2], 1);
    expect(equity[0]).toMatchObject({ strategy: 1, buyAndHold: 1 });
    expect(equity.at(-1)).toMatchObject({ strategy: expect.closeTo(1.099 * 1.199, 12), buyAndHold: 0.6 });
    expect(cases.map(({ entryPrice }) => entryPrice)).toEqual([5, 10]);
    expect(Date.parse(cases[0].entryTs) - Date.parse(cases[0].signalTs)).toBe(DAY);
  });
});

describe('verdicts', () => {
  const rules = { market: 'US', holdBars: 5 } as const;
  const afterFalls = (rows) => {
    const bars = barsOf(rows);
    return {
      symbol: 'A',
      bars,
      signals: range(bars.length).filter((bar) => bars.close[bar] < 0.96 * bars.close[bar - 5]),
    };
  };
  const shareReading = (verdict, market, more = {}) =>
    market.filter((rows) => trackRecord([afterFalls(rows)], { ...rules, ...more }).verdict === verdict).length /
    market.length;

  test('at most 5% of random walks read better', () => {
    const walks = range(400).flatMap((seed) => marketRows({ stocks: 1, days: 1250, seed: 7919 * (seed + 1) }));
    expect(shareReading('better', walks)).toBeLessThanOrEqual(0.05);
    expect(shareReading('noEdge', walks)).toBeGreaterThan(0.9);
  });

  test('at least 80% read better with an edge planted, and worse for whoever bets against it', () => {
    const planted = marketRows({ stocks: 100, days: 2500, seed: 2, reversal: 0.3 });
    expect(shareReading('better', planted)).toBeGreaterThanOrEqual(0.8);
    expect(shareReading('worse', planted, { side: 'sell' })).toBeGreaterThanOrEqual(0.8);
  });

  test('a signal that is always true has no edge over any day, even in a soaring stock', () => {
    const soaring = range(300).map((day) => move(1.01 ** day, 1.01 ** (day + 1)));
    const record = run(soaring, range(300), 5);
    expect(record).toMatchObject({ verdict: 'noEdge', signal: { ...record.anyDay, winRate: 1 } });
  });

  test('fifty copies of a stock are no more evidence than one', () => {
    const subject = afterFalls(marketRows({ stocks: 1, days: 1000, seed: 3 })[0]);
    const one = trackRecord([subject], rules);
    const fifty = trackRecord(Array(50).fill(subject), rules);
    expect(fifty).toMatchObject({ verdict: one.verdict, stocks: 50, signal: { samples: 50 * one.signal.samples } });
    expect(fifty.signal.winRateLow).toBeCloseTo(one.signal.winRateLow, 2);
  });

  test('hundreds of cases from one week are too few', () => {
    const subjects = marketRows({ stocks: 300, days: 30, seed: 4 }).map((rows, stock) => ({
      symbol: 'A',
      bars: barsOf(rows),
      signals: [10 + (stock % 5)],
    }));
    expect(trackRecord(subjects, rules)).toMatchObject({ verdict: 'tooFew', signal: { samples: 300 } });
  });

  test('pooled stocks that signal on about the same random dates seldom read better', () => {
    const random = randomLcg(5);
    const verdicts = range(100).map((seed) => {
      const dates = range(390).filter(() => random() < 0.15);
      const subjects = marketRows({ stocks: 12, days: 400, seed: 104729 * (seed + 1) }).map((rows, stock) => ({
        symbol: 'A',
        bars: barsOf(rows),
        signals: dates.map((date) => date + (stock % 3)),
      }));
      return trackRecord(subjects, rules).verdict;
    });
    expect(verdicts).not.toContain('tooFew');
    expect(verdicts.filter((verdict) => verdict === 'better').length).toBeLessThanOrEqual(5);
  });
});
