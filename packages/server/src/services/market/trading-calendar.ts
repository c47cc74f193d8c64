import type { Interval } from '@tidebell/shared';
import { addDays, weekdayOf } from '../../lib/exchange-time';
import { MINUTE } from '../../lib/time';
import type { TradingHours, Venue } from '../../ports/market.port';
import { createTradingDays, type TradingDay } from './trading-days';

/** The time that one candle covers. `from` and `end` take in the auctions that fold into it. */
export interface Period {
  ts: number;
  from: number;
  end: number;
  /** For a week, its last. */
  tradeDate: string;
}

export const INTRADAY_LENGTHS = { '1m': MINUTE, '5m': 5 * MINUTE, '15m': 15 * MINUTE, '60m': 60 * MINUTE };

/** Periods start afresh with each session, so the last before lunch can be short. */
function intradayPeriod(day: TradingDay, length: number, instant: number): Period | null {
  if (instant < day.open || instant >= day.end) return null;
  const firstTrade = day.sessions[0].open;
  const folded = Math.min(Math.max(instant, firstTrade), day.close - 1);
  const session = day.sessions.find(({ open, close }) => folded >= open && folded < close);
  if (!session) return null;

  const ts = folded - ((folded - session.open) % length);
  const end = Math.min(ts + length, session.close);
  return { ts, from: ts === firstTrade ? day.open : ts, end: end === day.close ? day.end : end, tradeDate: day.date };
}

/** One venue's trading days and candle periods. */
export function createTradingCalendar(venue: Venue, hoursOn: (date: string) => TradingHours | null) {
  const days = createTradingDays(venue, hoursOn);
  const weeks = new Map<string, Period | null>();

  function weekOf(date: string): Period | null {
    const known = weeks.get(date);
    if (known !== undefined) return known;
    const dates = Array.from({ length: 7 }, (_, weekday) => addDays(date, weekday - weekdayOf(date)));
    const traded = dates.flatMap((each) => days.dayOn(each) ?? []);
    const last = traded.at(-1);
    const week = last ? { ts: traded[0].ts, from: traded[0].from, end: last.end, tradeDate: last.date } : null;
    for (const each of dates) weeks.set(each, week);
    return week;
  }

  /** Null outside trading hours. Days and weeks go by the instant's date in exchange time. */
  function periodOf(interval: Interval, instant: number): Period | null {
    if (interval === 'week') return weekOf(days.dateOf(instant));
    if (interval === 'day') {
      const day = days.dayOn(days.dateOf(instant));
      return day && { ts: day.ts, from: day.from, end: day.end, tradeDate: day.date };
    }
    const day = days.latestDay(instant);
    return day && intradayPeriod(day, INTRADAY_LENGTHS[interval], instant);
  }

  return {
    ...days,
    periodOf,
    /** When the bar that starts at `ts` closes. */
    closeTime: (interval: Interval, ts: number): number => periodOf(interval, ts)?.end ?? ts,
  };
}

export type TradingCalendar = ReturnType<typeof createTradingCalendar>;
