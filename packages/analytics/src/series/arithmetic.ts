import { difference, type Primitive } from './primitive';

export const pointwise = (run: Primitive['run']): Primitive => ({ warmUp: 0, readsGaps: true, run });

// The common operators each have a loop of their own: one loop that calls them in turn is several times slower.

export const constant = (value: number): Primitive => ({
  ...pointwise((out, _inputs, from, to) => {
    for (let i = from; i < to; i++) out[i] = value;
  }),
  leavesGaps: Number.isNaN(value),
});

export const add = pointwise((out, [a, b], from, to) => {
  for (let i = from; i < to; i++) out[i] = a[i] + b[i];
});

export const subtract = pointwise((out, [a, b], from, to) => {
  for (let i = from; i < to; i++) out[i] = difference(a[i], b[i]);
});

export const multiply = pointwise((out, [a, b], from, to) => {
  for (let i = from; i < to; i++) out[i] = a[i] * b[i];
});

/** a / b, or `fallback` where b is zero. A missing `a` stays missing. */
export const divide = (fallback: number): Primitive => ({
  ...pointwise((out, [a, b], from, to) => {
    for (let i = from; i < to; i++) out[i] = b[i] === 0 ? fallback + 0 * a[i] : a[i] / b[i];
  }),
  leavesGaps: Number.isNaN(fallback),
});

export const larger = pointwise((out, [a, b], from, to) => {
  for (let i = from; i < to; i++) out[i] = Math.max(a[i], b[i]);
});

export const smaller = pointwise((out, [a, b], from, to) => {
  for (let i = from; i < to; i++) out[i] = Math.min(a[i], b[i]);
});

export const absolute = pointwise((out, [x], from, to) => {
  for (let i = from; i < to; i++) out[i] = Math.abs(x[i]);
});

/** Any rarer function of one or two values. Outside its domain it leaves a gap. */
export const mapped = (apply: (a: number, b: number) => number): Primitive => ({
  ...pointwise((out, [a, b = a], from, to) => {
    for (let i = from; i < to; i++) {
      const value = apply(a[i], b[i]);
      out[i] = Number.isFinite(value + a[i] + b[i]) ? value : NaN;
    }
  }),
  leavesGaps: true,
});
