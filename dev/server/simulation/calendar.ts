import { exchangeCalendar, HOLIDAYS_OF } from '@tidebell/server/adapters/exchange-calendar';
import { addDays, instantAt, utcDate } from '@tidebell/server/lib/exchange-time';
import { DAY } from '@tidebell/server/lib/time';
import { VENUE_TIME_ZONES, type Calendar } from '@tidebell/server/ports/market.port';
import type { StockMarket } from '@tidebell/shared';

export const HISTORY_DAYS = 1250;

const midnight = (home: StockMarket, date: string) => instantAt(VENUE_TIME_ZONES[home], date, '00:00');

function localDate(home: StockMarket, instant: number): string {
  let date = addDays(utcDate(instant), 1);
  while (midnight(home, date) > instant) date = addDays(date, -1);
  return date;
}

/**
 * History keeps the exchanges' real hours. From the day of `startedAt`, which is day 0, every market trades from
 * midnight to midnight, every day.
 */
export function simulatedCalendar(startedAt: number) {
  const firstDate = { HK: localDate('HK', startedAt), US: localDate('US', startedAt) };

  const hoursOn: Calendar['hoursOn'] = (venue, date, added) => {
    const home = HOLIDAYS_OF[venue];
    const real = date < firstDate[home] ? exchangeCalendar.hoursOn(venue, date, added) : null;
    return real ?? { sessions: [{ open: midnight(home, date), close: midnight(home, addDays(date, 1)) }] };
  };

  function datesBefore(home: StockMarket): string[] {
    const dates = [];
    for (let date = addDays(firstDate[home], -1); dates.length < HISTORY_DAYS; date = addDays(date, -1)) {
      if (hoursOn(home, date, [])?.sessions.length) dates.push(date);
    }
    return dates;
  }
  const history = { HK: datesBefore('HK'), US: datesBefore('US') };

  return {
    hoursOn,
    dateOf: (home: StockMarket, day: number) => (day < 0 ? history[home][-day - 1] : addDays(firstDate[home], day)),
    /** The number of the latest trading day that has begun. */
    dayAt(home: StockMarket, instant: number): number {
      const date = localDate(home, instant);
      if (date < firstDate[home]) return -1 - history[home].findIndex((earlier) => earlier <= date);
      return Math.round((Date.parse(date) - Date.parse(firstDate[home])) / DAY);
    },
  };
}
