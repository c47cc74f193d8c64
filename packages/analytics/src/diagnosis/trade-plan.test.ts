import { STANCES } from '@tidebell/shared';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { barsOf, randomWalk } from '../../../../test/support/made-up-bars';
import { leanOf, stanceOf, tradePlan, trendsAt } from '.';

const line = (length, start, step) => Array.from({ length }, (_, day) => start + day * step);

describe('trends', () => {
  test.each([
    ['a steady rise', line(61, 10, 0.1), 'up', 'up'],
    ['a steady fall', line(61, 20, -0.1), 'down', 'down'],
    ['flat prices', line(61, 0.1, 0), 'flat', 'flat'],
    // MA20 goes from 14.95 to 14.975, with the close below it.
    ['a dip under a rising average', [...line(60, 10, 0.1), 14.5], 'flat', 'up'],
    ['a bounce over a falling average', [...line(60, 20, -0.1), 15.5], 'flat', 'down'],
    ['a rally within a longer fall', [...line(40, 30, -0.5), ...line(21, 10, 0.1)], 'up', 'down'],
    ['too few bars for MA60 to have moved', line(60, 10, 0.1), 'up', null],
    ['too few bars for MA20 to have moved', line(20, 10, 0.1), null, null],
    ['no bars', [], null, null],
  ])('%s', (_, closes, shortTrend, midTrend) => {
    expect(trendsAt(barsOf(closes))).toEqual({ shortTrend, midTrend });
  });
});

describe('the stance', () => {
  test('the model leans only where it has shown an edge', () => {
    expect([0.55, 0.51, 0.45].map((chance) => leanOf(chance, 'shown'))).toEqual(['positive', 'neutral', 'negative']);
    expect([leanOf(0.55, 'none'), leanOf(0.45, 'untested')]).toEqual(['neutral', 'neutral']);
  });

  test.each([
    ['up', 'up', 'positive', 'accumulate'],
    ['up', 'up', null, 'buyDips'],
    ['up', 'up', 'negative', 'wait'],
    ['up', 'down', 'neutral', 'wait'],
    ['down', 'down', null, 'reduce'],
    ['down', 'down', 'negative', 'avoid'],
  ] as const)('%s and %s with a lean of %s: %s', (shortTrend, midTrend, lean, stance) => {
    expect(stanceOf({ shortTrend, midTrend }, lean && { short: lean, mid: lean })).toBe(stance);
  });
});

describe('the plan', () => {
  test('takes its levels from where the stock has turned', () => {
    const swing = [100, 102, 104, 106, 108, 110, 108, 106, 104, 102];
    const closes = [...Array(12).fill(swing).flat(), 100, 102, 104];
    const bars = barsOf(closes.map((close) => [close, Math.min(110, close + 1), Math.max(100, close - 1), close]));
    expect(tradePlan('AAPL', bars, 'wait')).toMatchObject({ entry: { low: 100 }, resistance: { price: 110 } });
  });

  test('its levels are in order, and none makes an alert that is already true', () => {
    const stock = [
      fc.integer({ min: 1, max: 1e6 }),
      fc.constantFrom(0.05, 0.8, 12, 600),
      fc.constantFrom(...STANCES),
    ] as const;
    fc.assert(
      fc.property(...stock, (seed, price, stance) => {
        const bars = randomWalk(120, seed, price);
        const { entry, invalidation, resistance } = tradePlan('0001.HK', bars, stance);
        expect(entry.low).toBeLessThanOrEqual(entry.high);
        expect(invalidation.price < entry.low || invalidation.price > resistance.price).toBe(true);
        for (const level of [entry, invalidation, resistance]) {
          expect(level.price).toBeGreaterThan(0);
          expect(level.alertKind).toBe(level.price > bars.close[119] ? 'priceAbove' : 'priceBelow');
        }
      }),
      { seed: 1 },
    );
  });

  test('a price that never moves has no plan', () => {
    expect(tradePlan('0001.HK', barsOf(Array(30).fill(0.25)), 'wait')).toBeNull();
  });
});
