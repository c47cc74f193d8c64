import { clamp } from './numbers';
import { difference, type Primitive, type Series } from './primitive';
import { meanOf } from './windows';

/** A recursive average has settled once its seed weighs less than this. */
const SETTLED_WEIGHT = 1e-8;
/** An average whose speed follows the market can be very slow for a long while. */
const ADAPTIVE_MEMORY = 1000;

const barsToSettle = (decay: number): number => Math.ceil(Math.log(SETTLED_WEIGHT) / Math.log(decay));

interface Smoothing {
  /** Each value is `decay` times the last one, plus `gain` times the input. */
  decay: number;
  gain: number;
  /** The first value is the sum of this many inputs, times `seedScale`. */
  seedBars: number;
  seedScale: number;
}

/** Takes two bars at a time, which halves the chain of multiplications that each must wait for the last. */
function smooth(out: Series, x: Series, from: number, to: number, seed: number, decay: number, gain: number): void {
  const twice = decay * decay;
  let value = +seed;
  let i = from;
  for (; i + 1 < to; i += 2) {
    const first = gain * x[i];
    const second = gain * x[i + 1];
    out[i] = decay * value + first;
    out[i + 1] = value = twice * value + (decay * first + second);
  }
  if (i < to) out[i] = decay * value + gain * x[i];
}

const recursive = ({ decay, gain, seedBars, seedScale }: Smoothing): Primitive => ({
  warmUp: seedBars - 1,
  memory: seedBars - 1 + barsToSettle(decay),
  run(out, from, to, x) {
    let value = 0;
    for (let i = from; i < from + seedBars; i++) value += x[i];
    value *= seedScale;
    out[from + seedBars - 1] = value;
    smooth(out, x, from + seedBars, to, value, decay, gain);
  },
});

/** An exponential average that gives the newest value `weight`, seeded with the mean of the first `seedBars`. */
export const exponential = (weight: number, seedBars: number): Primitive =>
  recursive({ decay: 1 - weight, gain: weight, seedBars, seedScale: 1 / seedBars });

/** Wilder's running sum, as in his directional movement. */
export const wilderSum = (period: number): Primitive =>
  recursive({ decay: 1 - 1 / period, gain: 1, seedBars: Math.max(1, period - 1), seedScale: 1 });

/** A price whose smoothed moves have faded to this share of itself has stopped moving. */
const STILL = 1e-10;

/** Wilder's RSI, as the smoothed move over the smoothed size of moves. It is 50 where the price is still. */
export const relativeStrength = (period: number): Primitive => ({
  warmUp: period,
  memory: period + barsToSettle(1 - 1 / period),
  cost: 2,
  run(out, from, to, x) {
    const decay = 1 - 1 / period;
    const seeded = from + period;
    let net = 0;
    let size = 0;
    let last = x[from];
    for (let i = from + 1; i < to; i++) {
      const value = x[i];
      const kept = i > seeded ? decay : 1;
      net = kept * net + (value - last);
      size = kept * size + Math.abs(value - last);
      out[i] = size > STILL * Math.abs(value) ? 50 + (50 * net) / size : 50;
      last = value;
    }
  },
});

/** Poulos's index: the largest rise from `low` to `high` over 2 to `period` bars, against a random walk of that length. */
export const randomWalkIndex = (period: number): Primitive => ({
  warmUp: period - 1,
  memory: period + barsToSettle(1 - 1 / period),
  cost: period,
  run(out, from, to, high, low, range) {
    out.fill(-Infinity, from, to);
    for (let bars = 2; bars <= period; bars++) {
      const first = from + bars - 1;
      let usual = meanOf(range, from, first);
      for (let i = first; i < to; i++) {
        if (i > first) usual += (range[i] - usual) / bars;
        const rise = difference(high[i], low[i - bars + 1]);
        out[i] = Math.max(out[i], usual > 0 ? rise / (usual * Math.sqrt(bars)) : 0);
      }
    }
  },
});

/** An exponential average whose weight, held between 0 and 1, is a series. It sets out from `seed`. */
export const adaptive: Primitive = {
  warmUp: 0,
  memory: ADAPTIVE_MEMORY,
  run(out, from, to, x, weight, seed) {
    let value = seed[from];
    for (let i = from; i < to; i++) out[i] = value += clamp(weight[i], 0, 1) * (x[i] - value);
  },
};

/** McGinley's average, which speeds up when the price falls away from it. It never steps past the price. */
export const mcGinley = (period: number): Primitive => ({
  warmUp: 0,
  memory: ADAPTIVE_MEMORY + barsToSettle(1 - 1 / period),
  cost: 4,
  run(out, from, to, x) {
    let value = x[from];
    for (let i = from; i < to; i++) {
      const squared = (x[i] / value) * (x[i] / value);
      out[i] = value += (x[i] - value) / Math.max(1, period * squared * squared || 1);
    }
  },
});

/** How much of a disturbance a two-pole filter keeps from bar to bar: the size of its larger pole. */
export function decayOf(first: number, second: number): number {
  const discriminant = first * first + 4 * second;
  return discriminant < 0 ? Math.sqrt(-second) : (Math.abs(first) + Math.sqrt(discriminant)) / 2;
}

/** The input, plus `first` times the last value and `second` times the one before. It sets out at rest. */
export const twoPole = (first: number, second: number): Primitive => ({
  warmUp: 0,
  // Two poles together fade more slowly than either does alone.
  memory: Math.ceil(1.5 * barsToSettle(decayOf(first, second))),
  cost: 2,
  run(out, from, to, x) {
    let last = x[from] / (1 - first - second);
    let beforeLast = last;
    for (let i = from; i < to; i++) {
      const value = x[i] + second * beforeLast + first * last;
      beforeLast = last;
      out[i] = last = value;
    }
  },
});
