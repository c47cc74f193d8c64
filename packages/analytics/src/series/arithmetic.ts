import { difference, type Primitive, type Series } from './primitive';

export const pointwise = (run: Primitive['run']): Primitive => ({ warmUp: 0, readsGaps: true, run });

// The common operators each have a loop of their own: one loop that calls them in turn is several times slower.

export const constant = (value: number): Primitive => ({
  ...pointwise((out, from, to) => void out.fill(value, from, to)),
  leavesGaps: Number.isNaN(value),
});

/** Four bars to a turn, because V8 checks each array and imported function again on every turn of a loop. */
function subtractScaled(out: Series, a: Series, b: Series, factor: number, from: number, to: number): void {
  const scale = +factor;
  const minus = difference;
  let i = from;
  for (; i + 3 < to; i += 4) {
    out[i] = minus(a[i], scale * b[i]);
    out[i + 1] = minus(a[i + 1], scale * b[i + 1]);
    out[i + 2] = minus(a[i + 2], scale * b[i + 2]);
    out[i + 3] = minus(a[i + 3], scale * b[i + 3]);
  }
  for (; i < to; i++) out[i] = minus(a[i], scale * b[i]);
}

/** a + factor × b in one pass: every sum, difference and band. */
export const addScaled = (factor: number): Primitive =>
  pointwise((out, from, to, a, b) => subtractScaled(out, a, b, -factor, from, to));

export const multiply = pointwise((out, from, to, a, b) => {
  for (let i = from; i < to; i++) out[i] = a[i] * b[i];
});

/** a / b, or `fallback` where b is zero. A missing `a` stays missing. */
export const divide = (fallback: number): Primitive => ({
  ...pointwise((out, from, to, a, b) => {
    for (let i = from; i < to; i++) out[i] = b[i] === 0 ? fallback + 0 * a[i] : a[i] / b[i];
  }),
  leavesGaps: Number.isNaN(fallback),
});

export const absolute = pointwise((out, from, to, x) => {
  for (let i = from; i < to; i++) out[i] = Math.abs(x[i]);
});

/** The range from low to high, stretched to take in the last close. */
export const trueRange: Primitive = {
  warmUp: 1,
  run(out, from, to, high, low, close) {
    for (let i = from + 1; i < to; i++) {
      const top = high[i];
      const bottom = low[i];
      const last = close[i - 1];
      // Half the distances between three points is the span of them, with no branch to mispredict.
      out[i] = (top - bottom + Math.abs(top - last) + Math.abs(bottom - last)) / 2;
    }
  },
};

/** Any rarer function of one or two values. Outside its domain it leaves a gap. */
export const mapped = (apply: (a: number, b: number) => number): Primitive => ({
  ...pointwise((out, from, to, a, b) => {
    for (let i = from; i < to; i++) {
      const value = apply(a[i], b[i]);
      out[i] = Number.isFinite(value + a[i] + b[i]) ? value : NaN;
    }
  }),
  leavesGaps: true,
});
