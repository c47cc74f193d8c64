import { pointwise } from './arithmetic';
import { difference, scanCost, type Primitive, type Series } from './primitive';

// Truth has three values: 1, 0, and NaN for "not known", so that missing data matches neither a test nor its opposite.

export const isTrue = (value: number): boolean => Math.abs(value) > 0;

/** What a sum of gains and losses that should cancel can be left with. It has no size to be judged against. */
const LEFTOVER = 1e-11;

const excess = (a: number, b: number): number => (Math.abs(a - b) < LEFTOVER ? 0 : difference(a, b));

export const greater = pointwise((out, from, to, a, b) => {
  for (let i = from; i < to; i++) {
    const gap = excess(a[i], b[i]);
    out[i] = Number.isNaN(gap) ? NaN : +(gap > 0);
  }
});

export const equal = pointwise((out, from, to, a, b) => {
  for (let i = from; i < to; i++) {
    const gap = excess(a[i], b[i]);
    out[i] = Number.isNaN(gap) ? NaN : +(gap === 0);
  }
});

export const not = pointwise((out, from, to, x) => {
  for (let i = from; i < to; i++) out[i] = Number.isNaN(x[i]) ? NaN : +(x[i] === 0);
});

export const both = pointwise((out, from, to, a, b) => {
  for (let i = from; i < to; i++) {
    if (Number.isNaN(a[i] + b[i])) out[i] = a[i] === 0 || b[i] === 0 ? 0 : NaN;
    else out[i] = +isTrue(a[i]) & +isTrue(b[i]);
  }
});

export const either = pointwise((out, from, to, a, b) => {
  for (let i = from; i < to; i++) {
    const some = +isTrue(a[i]) | +isTrue(b[i]);
    out[i] = Number.isNaN(a[i] + b[i]) && !some ? NaN : some;
  }
});

export const choose = pointwise((out, from, to, test, yes, no) => {
  for (let i = from; i < to; i++) {
    if (Number.isNaN(test[i])) out[i] = NaN;
    else out[i] = test[i] === 0 ? no[i] : yes[i];
  }
});

/** 1 where a is above b, having been at or below it on the bar before. */
export const cross: Primitive = {
  warmUp: 1,
  run(out, from, to, a, b) {
    const minus = difference;
    let wasAbove = +(minus(a[from], b[from]) >= LEFTOVER);
    for (let i = from + 1; i < to; i++) {
      const isAbove = +(minus(a[i], b[i]) >= LEFTOVER);
      out[i] = isAbove & ~wasAbove;
      wasAbove = isAbove;
    }
  },
};

/** 1 on a rise, −1 on a fall and 0 on no change. The very first bar counts as a rise. */
export const tick: Primitive = {
  warmUp: 0,
  memory: 1,
  run(out, from, to, x) {
    out[from] = 1;
    for (let i = from + 1; i < to; i++) out[i] = Math.sign(difference(x[i], x[i - 1]));
  },
};

/** False if the `bars` bars up to `last` are like a suspended stock's. An index moves without any volume. */
export function hasTraded(high: Series, low: Series, volume: Series, last: number, bars: number): boolean {
  for (let i = last; i > last - bars; i--) {
    if (i === 0 || volume[i] > 0 || high[i] > low[i] || high[i] > high[i - 1] || low[i] < low[i - 1]) return true;
  }
  return false;
}

/** It looks back past `from`, so its inputs must be the bars' own columns. */
export const traded = (bars: number): Primitive => ({
  warmUp: 0,
  memory: bars,
  cost: scanCost(bars),
  run(out, from, to, high, low, volume) {
    for (let i = from; i < to; i++) out[i] = +hasTraded(high, low, volume, i, bars);
  },
});
