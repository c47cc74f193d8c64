import type { AlertRule } from '@tidebell/shared';

/** A price or change rule. */
export type LevelRule = Pick<AlertRule, 'kind' | 'threshold' | 'direction'>;

interface PricedBar {
  ts: number;
  end: number;
  open: number;
  high: number;
  low: number;
  close: number;
}

/** Drops the binary noise of arithmetic, by which 10% above 100 would be 110.00000000000001. */
const asDecimal = (value: number) => Number(value.toPrecision(13));

export const percentFrom = (base: number, price: number): number => (price / base - 1) * 100;

/** The prices at and beyond which a rule is true. A side that it does not watch is infinitely far. */
function levelsOf({ kind, threshold, direction }: LevelRule, prevClose: number | null) {
  const levels = { upper: Infinity, lower: -Infinity };
  if (threshold === null) return levels;
  if (kind === 'priceAbove') levels.upper = threshold;
  if (kind === 'priceBelow') levels.lower = threshold;
  if (kind === 'changePct' && prevClose) {
    if (direction !== 'down') levels.upper = asDecimal(prevClose * (1 + threshold / 100));
    if (direction !== 'up') levels.lower = asDecimal(prevClose * (1 - threshold / 100));
  }
  return levels;
}

/** Of a bar in progress at `armedAt`, only the close is known to have come afterwards. */
function pricesSince(armedAt: number, bar: PricedBar): number[] {
  if (armedAt <= bar.ts) return [bar.open, bar.high, bar.low];
  return armedAt < bar.end ? [bar.close] : [];
}

/** A price that traded in the bar and meets the rule: the open after a gap, and otherwise the high or low. */
export function priceReached(rule: LevelRule, bar: PricedBar, prevClose: number | null, armedAt: number) {
  const { upper, lower } = levelsOf(rule, prevClose);
  return pricesSince(armedAt, bar).find((price) => price >= upper || price <= lower);
}

/** The move in percent from `price` to the rule's nearer level: 0 once there, and null if it has none. */
export function distanceToLevel(rule: LevelRule, price: number, prevClose: number | null): number | null {
  const { upper, lower } = levelsOf(rule, prevClose);
  if (price >= upper || price <= lower) return 0;
  const nearer = upper - price <= price - lower ? upper : lower;
  return Number.isFinite(nearer) ? percentFrom(price, nearer) : null;
}
