import { ApiError } from '../../lib/errors';
import { instantAt, utcDate } from '../../lib/exchange-time';
import { DAY } from '../../lib/time';
import { VENUE_TIME_ZONES, type Session, type TradingHours, type Venue } from '../../ports/market.port';

export interface TradingDay {
  date: string;
  /** Midnight in exchange time, which is the day bar's `ts`. */
  ts: number;
  /** When the trade date begins: midnight, or the start of the night session before it. */
  from: number;
  /** The start and end of trading, auctions included. */
  open: number;
  end: number;
  /** The end of continuous trading. */
  close: number;
  sessions: Session[];
  mayBeQuiet: boolean;
}

const LONGEST_CLOSURE_DAYS = 30;
const dayNumberOf = (date: string) => Date.parse(date) / DAY;

function perDayNumber<Value>(build: (date: string) => Value): (dayNumber: number) => Value {
  const built = new Map<number, Value>();
  return (dayNumber) => {
    let value = built.get(dayNumber);
    if (value === undefined) built.set(dayNumber, (value = build(utcDate(dayNumber * DAY))));
    return value;
  };
}

/** One venue's days. Each is worked out once, so that looking up a bar's day needs no time-zone arithmetic. */
export function createTradingDays(venue: Venue, hoursOn: (date: string) => TradingHours | null) {
  const dateAt = perDayNumber((date) => ({ date, midnight: instantAt(VENUE_TIME_ZONES[venue], date, '00:00') }));
  const midnight = (date: string) => dateAt(dayNumberOf(date)).midnight;

  const entryAt = perDayNumber((date): TradingDay | 'closed' | 'unknown' => {
    const hours = hoursOn(date);
    if (!hours) return 'unknown';
    const { sessions, mayBeQuiet = false } = hours;
    if (sessions.length === 0) return 'closed';
    const ts = midnight(date);
    const open = hours.auctionOpen ?? sessions[0].open;
    const { close } = sessions[sessions.length - 1];
    return { date, ts, from: Math.min(ts, open), open, close, end: hours.auctionClose ?? close, sessions, mayBeQuiet };
  });

  function localDayNumber(ts: number): number {
    let dayNumber = Math.floor(ts / DAY) + 1;
    while (dateAt(dayNumber).midnight > ts) dayNumber--;
    return dayNumber;
  }

  function nearest(dayNumber: number, step: 1 | -1): TradingDay | null {
    for (let distance = 0; distance <= LONGEST_CLOSURE_DAYS; distance++) {
      const entry = entryAt(dayNumber + distance * step);
      if (entry === 'unknown') break;
      if (entry !== 'closed') return entry;
    }
    return null;
  }

  function latestDay(ts: number): TradingDay | null {
    const today = localDayNumber(ts);
    const next = nearest(today + 1, 1);
    return next && next.from <= ts ? next : nearest(today, -1);
  }

  const dateOf = (ts: number) => dateAt(localDayNumber(ts)).date;
  const endedMessage = (ts: number) =>
    `The ${venue} calendar does not reach ${dateOf(ts)}: add that year's holidays with "admin import calendar"`;

  return {
    midnight,
    /** The date in exchange time. */
    dateOf,
    covers: (ts: number) => entryAt(localDayNumber(ts)) !== 'unknown',
    endedMessage,
    /** The latest trading day that has begun, or null past the calendar's end. */
    latestDay,
    /** The same, for callers that cannot go on without it. */
    dayAt(ts: number): TradingDay {
      const day = latestDay(ts);
      if (!day) throw new ApiError('CALENDAR_ENDED', endedMessage(ts));
      return day;
    },
    dayOn(date: string): TradingDay | null {
      const entry = entryAt(dayNumberOf(date));
      return typeof entry === 'string' ? null : entry;
    },
    dayBefore: (date: string) => nearest(dayNumberOf(date) - 1, -1),
    dayAfter: (date: string) => nearest(dayNumberOf(date) + 1, 1),
  };
}
