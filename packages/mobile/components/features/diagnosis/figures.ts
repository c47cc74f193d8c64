import { formatPercent } from '@tidebell/shared';

/** A share of a whole: 0.564 is 56%. */
export const formatRate = (fraction: number, decimals = 0): string => `${(fraction * 100).toFixed(decimals)}%`;

/** A gain or a loss: 0.012 is +1.20%. */
export const formatReturn = (fraction: number, decimals = 2): string => formatPercent(fraction * 100, decimals);

/** What a factor does to the score: +3.7. */
export const formatPoints = (points: number, decimals: number): string =>
  formatPercent(points, decimals).replace('%', '');

export const formatCount = (count: number): string => count.toLocaleString('en-US');

/** A percentile as people say it: 20 is "below 80%". No stock is above all stocks, being one of them. */
export const standingOf = (percentile: number) =>
  ({ side: percentile < 50 ? 'below' : 'above', share: Math.min(99, Math.max(percentile, 100 - percentile)) }) as const;
