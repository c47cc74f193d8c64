import { FORMULA_LIMITS } from '@tidebell/shared';
import { pointwise } from './arithmetic';
import { difference, type Primitive, type Series } from './primitive';

/** 1 looks for highs and −1 for lows. */
export type Side = 1 | -1;

// On prices, which of two is larger is a coin toss, and a mispredicted branch costs more than the arithmetic below.
// The test that remains is all but always true: it catches the pairs for which that arithmetic would round.

const largerOf = (a: number, b: number): number => {
  const gap = b - a;
  return a + gap === b ? a + (gap + Math.abs(gap)) * 0.5 : Math.max(a, b);
};

const smallerOf = (a: number, b: number): number => {
  const gap = b - a;
  return a + gap === b ? a + (gap - Math.abs(gap)) * 0.5 : Math.min(a, b);
};

export const larger = pointwise((out, from, to, a, b) => {
  for (let i = from; i < to; i++) out[i] = largerOf(a[i], b[i]);
});

export const smaller = pointwise((out, from, to, a, b) => {
  for (let i = from; i < to; i++) out[i] = smallerOf(a[i], b[i]);
});

type RangeReport = 'top' | 'bottom' | 'place';

const earlier = { highs: new Float64Array(FORMULA_LIMITS.window), lows: new Float64Array(FORMULA_LIMITS.window) };

/** Every window in a block of `period` bars spans the block's first, so one scan back from it and one forward serve all. */
function scanRanges(
  out: Series,
  x: Series,
  high: Series,
  low: Series,
  from: number,
  to: number,
  period: number,
  report: RangeReport,
): void {
  const { highs, lows } = earlier;
  for (let first = from + period - 1; first < to; first += period) {
    let top = high[first];
    let bottom = low[first];
    for (let ahead = period - 1, i = first; ahead >= 0; ahead--, i--) {
      highs[ahead] = top = largerOf(top, high[i]);
      lows[ahead] = bottom = smallerOf(bottom, low[i]);
    }
    top = high[first];
    bottom = low[first];
    for (let i = first, end = Math.min(to, first + period); i < end; i++) {
      top = largerOf(top, high[i]);
      bottom = smallerOf(bottom, low[i]);
      const highest = largerOf(top, highs[i - first]);
      const lowest = smallerOf(bottom, lows[i - first]);
      const range = difference(highest, lowest);
      if (report === 'place') out[i] = range === 0 ? 50 : (100 * (x[i] - lowest)) / range;
      else out[i] = report === 'top' ? highest : lowest;
    }
  }
}

/** The top or the bottom of the last `period` bars' range, or a value's place in it from 0 to 100 (50 if it is flat). */
export const movingRange = (period: number, report: RangeReport): Primitive => ({
  warmUp: period - 1,
  cost: 3,
  run: (out, from, to, x, high, low) => scanRanges(out, x, high, low, from, to, period, report),
});
