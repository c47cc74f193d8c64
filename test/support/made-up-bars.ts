import { barsFromRows } from '@tidebell/analytics/bars';
import { randomLcg, randomNormal } from 'd3-random';

export const DAY = 86_400_000;
const FIRST_DAY = Date.parse('2020-01-01T00:00:00+08:00');

/** One bar a day. Each row is a close, or [open, high, low, close, volume]. */
export const barsOf = (rows, { start = FIRST_DAY, step = DAY } = {}) =>
  barsFromRows(
    rows.map((row, index) => {
      const [open, high = open, low = open, close = open, volume = 1000] = [row].flat();
      return { ts: start + index * step, open, high, low, close, volume };
    }),
  );

/** Seeded rows for `barsOf`, with gaps between bars and a drift that changes now and then. */
export function walkRows(length, seed, price = 50) {
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();
  let drift = 0;
  return Array.from({ length }, () => {
    if (random() < 0.04) drift = 0.003 * normal();
    const open = price * Math.exp(0.006 * normal());
    price = open * Math.exp(drift + 0.015 * normal());
    const high = Math.max(open, price) * Math.exp(0.008 * Math.abs(normal()));
    const low = Math.min(open, price) * Math.exp(-0.008 * Math.abs(normal()));
    const volume = Math.round(1e6 * Math.exp(0.6 * normal()));
    return [...[open, high, low, price].map((value) => Number(value.toPrecision(6))), volume];
  });
}

export const randomWalk = (length, seed, price?) => barsOf(walkRows(length, seed, price));

/** A series as a plain list, with null where it has no value. */
export const listed = (series) =>
  Array.from(series, (value: number) => (Number.isNaN(value) ? null : Number(value.toFixed(9)) + 0));
