import type { Primitive } from './primitive';

/** A sliding sum is added up afresh this often, so that the rounding left by one huge value does not linger. */
const REFRESH_BARS = 512;

export const lag = (bars: number): Primitive => ({
  warmUp: bars,
  readsGaps: true,
  run(out, [x], from, to) {
    for (let i = from + bars; i < to; i++) out[i] = x[i - bars];
  },
});

/** The sum of the last `period` values, times `scale`. A window of equal values, zeros above all, is exact. */
export const movingSum = (period: number, scale = 1): Primitive => ({
  warmUp: period - 1,
  run(out, [x], from, to) {
    for (let first = from + period - 1; first < to; first += REFRESH_BARS) {
      let sum = x[first - period + 1];
      let flatAt = first;
      for (let i = first - period + 2; i <= first; i++) {
        sum += x[i];
        if (x[i] !== x[i - 1]) flatAt = i + period - 1;
      }
      out[first] = sum * scale;
      const end = Math.min(to, first + REFRESH_BARS);
      let last = x[first];
      for (let i = first + 1; i < end; i++) {
        const value = x[i];
        sum += value - x[i - period];
        if (value !== last) flatAt = i + period - 1;
        if (i >= flatAt) sum = value * period;
        out[i] = sum * scale;
        last = value;
      }
    }
  },
});

/** Population variance. Values are measured from a nearby one, so a small spread on a large price keeps its digits. */
export const movingVariance = (period: number): Primitive => ({
  warmUp: period - 1,
  run(out, [x], from, to) {
    const share = 1 / period;
    for (let first = from + period - 1; first < to; first += REFRESH_BARS) {
      const oldest = first - period + 1;
      const end = Math.min(to, first + REFRESH_BARS);
      const origin = x[first];
      let [sum, squares, last, flatAt] = [0, 0, NaN, first];
      for (let i = oldest; i < end; i++) {
        const entering = x[i] - origin;
        const leaving = i > first ? x[i - period] - origin : 0;
        sum += entering - leaving;
        squares += (entering - leaving) * (entering + leaving);
        if (entering !== last) flatAt = i + period - 1;
        last = entering;
        const variance = (squares - sum * sum * share) * share;
        if (i >= first) out[i] = i < flatAt && variance > 0 ? variance : 0;
      }
    }
  },
});
