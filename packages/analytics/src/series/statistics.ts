import { quantileSorted } from 'simple-statistics';
import { difference, scanCost, type Primitive } from './primitive';
import { placeIn } from './search';
import { meanOf, type Statistic } from './windows';

export const meanDeviationOf: Statistic = (x, first, last) => {
  const mean = meanOf(x, first, last);
  let sum = 0;
  for (let i = first; i <= last; i++) sum += Math.abs(difference(x[i], mean));
  return sum / (last - first + 1);
};

/** The third or fourth moment about the mean. */
export const momentOf =
  (order: 3 | 4): Statistic =>
  (x, first, last) => {
    const mean = meanOf(x, first, last);
    let sum = 0;
    for (let i = first; i <= last; i++) {
      const gap = difference(x[i], mean);
      sum += gap * gap * gap * (order === 4 ? gap : 1);
    }
    return sum / (last - first + 1);
  };

export const covarianceOf: Statistic = (x, first, last, y) => {
  const meanX = meanOf(x, first, last);
  const meanY = meanOf(y, first, last);
  let sum = 0;
  for (let i = first; i <= last; i++) sum += difference(x[i], meanX) * difference(y[i], meanY);
  return sum / (last - first + 1);
};

/** The percentage of the earlier values that are below the last one. */
export const percentRankOf: Statistic = (x, first, last) => {
  let below = 0;
  for (let i = first; i < last; i++) below += +(difference(x[last], x[i]) > 0);
  return (100 * below) / (last - first);
};

/** The value below which `share` of the window lies. The window is kept sorted as it slides. */
export const movingQuantile = (period: number, share: number): Primitive => ({
  warmUp: period - 1,
  cost: 20 + scanCost(period),
  run(out, from, to, x) {
    const sorted: number[] = [];
    for (let i = from; i < to; i++) {
      if (sorted.length === period) sorted.splice(placeIn(sorted, x[i - period]), 1);
      sorted.splice(placeIn(sorted, x[i]), 0, x[i]);
      out[i] = quantileSorted(sorted, share);
    }
  },
});
