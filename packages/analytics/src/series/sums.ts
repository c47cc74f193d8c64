import type { Primitive, Series } from './primitive';

/** A sliding sum is added up afresh this often, so that the rounding left by one huge value does not linger. */
const REFRESH_BARS = 512;

/** Writes the windows that end on the bars from `first` up to `end`. */
type Block = (out: Series, x: Series, first: number, end: number, period: number, scale: number) => void;

export const lag = (bars: number): Primitive => ({
  warmUp: bars,
  readsGaps: true,
  run(out, from, to, x) {
    for (let i = from + bars; i < to; i++) out[i] = x[i - bars];
  },
});

const sumBlock: Block = (out, x, first, end, period, factor) => {
  const scale = +factor;
  let sum = 0;
  let i = first - period + 1;
  for (; i <= first; i++) sum += x[i];
  out[first] = scale * sum;
  for (; i + 3 < end; i += 4) {
    const leaving = i - period;
    out[i] = scale * (sum += x[i] - x[leaving]);
    out[i + 1] = scale * (sum += x[i + 1] - x[leaving + 1]);
    out[i + 2] = scale * (sum += x[i + 2] - x[leaving + 2]);
    out[i + 3] = scale * (sum += x[i + 3] - x[leaving + 3]);
  }
  for (; i < end; i++) out[i] = scale * (sum += x[i] - x[i - period]);
};

/** Values are measured from a nearby one, so that a small spread on a large price keeps its digits. */
const deviationBlock: Block = (out, x, first, end, period) => {
  const share = 1 / period;
  const origin = x[first];
  let sum = 0;
  let squares = 0;
  for (let i = first - period + 1; i < first; i++) {
    const value = x[i] - origin;
    sum += value;
    squares += value * value;
  }
  for (let i = first, leaving = 0; i < end; i++) {
    const entering = x[i] - origin;
    sum += entering - leaving;
    squares += (entering - leaving) * (entering + leaving);
    out[i] = Math.sqrt(Math.abs(squares - sum * sum * share) * share);
    leaving = x[i - period + 1] - origin;
  }
};

/**
 * Gives each window of equal values exactly `factor` times that value, so that no rounding is left to divide by.
 * A run that long must hold one of the pairs tested here.
 */
function settleFlatWindows(out: Series, x: Series, from: number, to: number, period: number, factor: number): void {
  for (let i = from + period - 1; i < to; i += period - 1) {
    const value = x[i];
    if (value !== x[i - 1]) continue;
    let start = i - 1;
    while (start > from && x[start - 1] === value) start--;
    while (i + 1 < to && x[i + 1] === value) i++;
    for (let flat = start + period - 1; flat <= i; flat++) out[flat] = factor * value;
  }
}

const sliding = (block: Block, period: number, scale: number): Primitive => ({
  warmUp: period - 1,
  run(out, from, to, x) {
    for (let first = from + period - 1; first < to; first += REFRESH_BARS) {
      block(out, x, first, Math.min(to, first + REFRESH_BARS), period, scale);
    }
    if (period > 1) settleFlatWindows(out, x, from, to, period, period * scale);
    else for (let i = from; i < to; i++) out[i] = scale * x[i];
  },
});

/** The sum of the last `period` values, times `scale`. */
export const movingSum = (period: number, scale = 1): Primitive => sliding(sumBlock, period, scale);

/** The population standard deviation, which is zero for equal values. */
export const movingDeviation = (period: number): Primitive => sliding(deviationBlock, period, 0);
