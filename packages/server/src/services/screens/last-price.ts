import { hasTraded } from '@tidebell/analytics/backtest';
import { countBefore, type Bars } from '@tidebell/analytics/bars';
import { cleanPrice, type ScreenResult } from '@tidebell/shared';

/** False for a suspended stock, whether its vendor leaves the days out or fills them in. */
export const tradedOn = (days: Bars, dayTs: number): boolean =>
  days.ts[days.length - 1] === dayTs && hasTraded(days, days.length - 1);

/** The last close of `bars`, which falls on the day that starts at `dayTs`, and its change from the day before. */
export function lastPrice(bars: Bars, days: Bars, dayTs: number): Pick<ScreenResult, 'price' | 'changePct'> {
  const price = cleanPrice(bars.close[bars.length - 1]);
  const previous = days.close[countBefore(days, dayTs) - 1];
  return { price, changePct: previous ? Number((100 * (price / cleanPrice(previous) - 1)).toFixed(4)) : null };
}
