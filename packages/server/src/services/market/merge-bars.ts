import type { Bar } from '@tidebell/analytics/bars';
import type { Interval } from '@tidebell/shared';
import type { MarketSnapshot } from './snapshot.service';
import type { Period, TradingCalendar } from './trading-calendar';
import { venueOf } from './venues';

const turnoverOf = (bar: Bar) => bar.turnover ?? bar.close * bar.volume;

function extend(candle: Bar, bar: Bar): void {
  if (candle.turnover != null || bar.turnover != null) candle.turnover = turnoverOf(candle) + turnoverOf(bar);
  candle.high = Math.max(candle.high, bar.high);
  candle.low = Math.min(candle.low, bar.low);
  candle.close = bar.close;
  candle.volume += bar.volume;
}

/** The period that a finer bar rolls up into. A night's bars belong to the next trade date. */
export function enclosingPeriod(calendar: TradingCalendar, interval: Interval, ts: number): Period | null {
  if (interval !== 'day') return calendar.periodOf(interval, ts);
  const day = calendar.latestDay(ts);
  return day && ts < day.end ? calendar.periodOf('day', day.ts) : null;
}

/** Joins finer bars, oldest first, into the candles of an interval. */
export function mergeBars(calendar: TradingCalendar, interval: Interval, bars: readonly Bar[]): Bar[] {
  const candles: Bar[] = [];
  let end = -Infinity;
  for (const bar of bars) {
    if (bar.ts < end) {
      extend(candles[candles.length - 1], bar);
      continue;
    }
    const period = enclosingPeriod(calendar, interval, bar.ts);
    if (!period) continue;
    candles.push({ ...bar, ts: period.ts });
    end = period.end;
  }
  return candles;
}

/** Whether the week of a symbol's newest closed day had closed by `cutoff`. */
export function isWeekClosed(market: MarketSnapshot, symbol: string, newestDayTs: number, cutoff = Infinity): boolean {
  const calendar = market.calendarOf(symbol);
  const week = calendar.periodOf('week', newestDayTs);
  if (!week || week.tradeDate === calendar.dateOf(newestDayTs)) return true;
  const venue = venueOf(market.security(symbol));
  const awaited = market.openPeriods.some(
    (open) => open.venue === venue && open.interval === 'week' && open.ts === week.ts,
  );
  return !awaited && week.end <= Math.min(cutoff, market.now);
}

/** Enough days to hold that many whole weeks, even on a calendar that trades every day. */
export const daysForWeeks = (weeks: number): number => (weeks + 2) * 7;
