import { isIntraday, type Interval, type Quote } from '@tidebell/shared';
import type { Bar } from '../types';

const MINUTE = 60_000;
const MINUTES = { '1m': 1, '5m': 5, '15m': 15, '60m': 60, day: 24 * 60, week: 7 * 24 * 60 };

export const longestBar = (interval: Interval): number => MINUTES[interval] * MINUTE;

/** The forming bar after a tick. Only the server knows the calendar, so only it ever starts a new bar. */
export function withTick(bar: Bar, interval: Interval, { ts, last, volume }: Quote): Bar {
  const age = Date.parse(ts) - bar.ts;
  // A futures night trades before the midnight at which its day's bar is stamped.
  if (age >= longestBar(interval) || (age < 0 && isIntraday(interval))) return bar;
  return {
    ...bar,
    high: Math.max(bar.high, last),
    low: Math.min(bar.low, last),
    close: last,
    volume: interval === 'day' ? Math.max(bar.volume, volume) : bar.volume,
  };
}
