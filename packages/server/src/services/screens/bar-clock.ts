import { countBefore, sliceBars, type Bars } from '@tidebell/analytics/bars';
import type { Interval } from '@tidebell/shared';
import type { TradingCalendar } from '../market/trading-calendar';

/** When one market's bars close. Its stocks share their bar times, so each is looked up once. */
export function createBarClock(calendar: TradingCalendar) {
  const known: Partial<Record<Interval, Map<number, number>>> = {};

  function closeTime(interval: Interval, ts: number): number {
    const times = (known[interval] ??= new Map<number, number>());
    const time = times.get(ts) ?? calendar.closeTime(interval, ts);
    times.set(ts, time);
    return time;
  }

  function countClosed(bars: Bars, interval: Interval, time: number): number {
    if (time === Infinity) return bars.length;
    let count = countBefore(bars, time);
    while (count > 0 && closeTime(interval, bars.ts[count - 1]) > time) count--;
    return count;
  }

  function closedBy(bars: Bars, interval: Interval, time: number): Bars {
    const count = countClosed(bars, interval, time);
    return count === bars.length ? bars : sliceBars(bars, 0, count);
  }

  return { closeTime, countClosed, closedBy };
}
