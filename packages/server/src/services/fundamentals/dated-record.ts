import { impossibleTime } from '../market/place-bar';
import { unknownSymbol } from '../market/records';
import type { MarketSnapshot } from '../market/snapshot.service';

/** Why there can be no record of this symbol on this date, if that is so. */
export function refusalOf(market: MarketSnapshot, symbol: string, date: string): string | undefined {
  if (!market.securities.has(symbol)) return unknownSymbol(symbol);
  const calendar = market.calendarOf(symbol);
  // Hong Kong's date is ahead of New York's for half of each day.
  const today = calendar.midnight(market.calendars.HK.dateOf(market.now));
  return impossibleTime(calendar, calendar.midnight(date), today);
}
