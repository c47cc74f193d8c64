import { FORMULA_LIMITS } from '@tidebell/shared';
import type { Side } from './extremes';
import { scanCost, type Primitive, type Series } from './primitive';

/** One figure from the bars `first` to `last`, both included. `y` is the second input, where there is one. */
export type Statistic = (x: Series, first: number, last: number, y: Series) => number;

/** A statistic of the last `period` bars, worked out afresh on each. */
export const overWindow = (period: number, statistic: Statistic, cost = scanCost(period)): Primitive => ({
  warmUp: period - 1,
  cost,
  run(out, from, to, x, y) {
    for (let i = from + period - 1; i < to; i++) out[i] = statistic(x, i - period + 1, i, y);
  },
});

/** A statistic whose period is a series. A period under one, or longer than the limit or the history, leaves a gap. */
export const overVaryingWindow = (statistic: Statistic, warmUp: number): Primitive => ({
  warmUp,
  memory: warmUp + FORMULA_LIMITS.varyingWindow,
  cost: scanCost(FORMULA_LIMITS.varyingWindow),
  readsGaps: true,
  leavesGaps: true,
  run(out, from, to, x, periods) {
    for (let i = from + warmUp; i < to; i++) {
      const period = Math.floor(periods[i]);
      const fits = period >= 1 && period <= Math.min(FORMULA_LIMITS.varyingWindow, i - from + 1);
      out[i] = fits ? statistic(x, i - period + 1, i, x) : NaN;
    }
  },
});

export const oldestOf = (x: Series, first: number): number => x[first];

export function sumOf(x: Series, first: number, last: number): number {
  let sum = 0;
  for (let i = first; i <= last; i++) sum += x[i];
  return sum;
}

export const meanOf = (x: Series, first: number, last: number): number => sumOf(x, first, last) / (last - first + 1);

export const extremeOf =
  (side: Side, report: 'value' | 'age'): Statistic =>
  (x, first, last) => {
    let best = first;
    for (let i = first; i <= last; i++) {
      if (Number.isNaN(x[i])) return NaN;
      if (side * x[i] >= side * x[best]) best = i;
    }
    return report === 'age' ? last - best : x[best];
  };

/** A weighted mean. `weightAt` is given each place in the window, from 0 for the oldest. */
export function weighted(period: number, weightAt: (place: number) => number): Primitive {
  const weights = Float64Array.from({ length: period }, (_, place) => weightAt(place));
  const total = sumOf(weights, 0, period - 1);
  return overWindow(period, (x, first) => {
    let sum = 0;
    for (let place = 0; place < period; place++) sum += weights[place] * x[first + place];
    return sum / total;
  });
}
