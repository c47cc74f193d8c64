import { priceDecimals, type AlertKind, type AlertRule } from '@tidebell/shared';

export const isPriceKind = (kind: AlertKind): boolean => kind === 'priceAbove' || kind === 'priceBelow';

/** The move in percent that takes `last` to a price alert's level, and 0 once it is there or beyond. */
export function distanceToLevel(
  { kind, threshold }: Pick<AlertRule, 'kind' | 'threshold'>,
  last: number,
): number | null {
  if (!isPriceKind(kind) || !threshold || threshold < 0) return null;
  const move = (threshold / last - 1) * 100;
  return kind === 'priceAbove' ? Math.max(move, 0) : Math.min(move, 0);
}

/** The alert that waits for the price to get from `last` to `level`. */
export const kindTowards = (level: number, last: number): AlertKind => (level >= last ? 'priceAbove' : 'priceBelow');

export const roundLevel = (symbol: string, level: number): number =>
  Number(level.toFixed(priceDecimals(symbol, level)));
