import { instantAt, utcDate } from '../../../lib/exchange-time';
import { DAY, HOUR, isoInstant } from '../../../lib/time';
import type { TradingCalendar } from '../../market/trading-calendar';
import type { Moment } from '../table/dates';

export const hasTimeOfDay = ({ wallClock }: Moment): boolean => wallClock % DAY !== 0;

/** Turns moments into instants. One that states no offset is on the clocks of `timeZone`. */
export function instantsIn(timeZone: string): (moment: Moment) => number {
  const offsetsByHour = new Map<number, number>();
  return ({ wallClock, offset }) => {
    const hour = Math.floor(wallClock / HOUR) * HOUR;
    offset ??= offsetsByHour.get(hour);
    if (offset === undefined) {
      offset = hour - instantAt(timeZone, utcDate(hour), isoInstant(hour).slice(11, 16));
      offsetsByHour.set(hour, offset);
    }
    return wallClock - offset;
  };
}

/** The files of a folder repeat the same few thousand dates. */
const midnightsByDay = new WeakMap<TradingCalendar, Map<number, number>>();

function midnightOn(calendar: TradingCalendar, { wallClock }: Moment): number {
  const day = Math.floor(wallClock / DAY);
  const midnights = midnightsByDay.get(calendar) ?? new Map<number, number>();
  let midnight = midnights.get(day);
  if (midnight === undefined) {
    midnight = calendar.midnight(utcDate(wallClock));
    midnightsByDay.set(calendar, midnights.set(day, midnight));
  }
  return midnight;
}

/**
 * The start of a day row's trade date. Midnight means the date as written, in whatever zone: converting
 * 2024-03-08T00:00Z to New York time would move the whole history back a day.
 */
export function dayStart(calendar: TradingCalendar, moment: Moment): number {
  if (moment.offset === undefined || !hasTimeOfDay(moment)) return midnightOn(calendar, moment);
  const instant = moment.wallClock - moment.offset;
  // A future's day is often stamped with its open, on the evening before.
  return calendar.midnight(calendar.periodOf('1m', instant)?.tradeDate ?? calendar.dateOf(instant));
}
