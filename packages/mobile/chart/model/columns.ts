import type { Candle } from '@tidebell/shared';
import { barOfTime } from '../scales/time-scale';
import type { Bar, BarColumns, BarField } from '../types';

export const barOf = ({ ts, open, high, low, close, volume }: Candle): Bar => ({
  ts: Date.parse(ts),
  open,
  high,
  low,
  close,
  volume,
});

/** Joins pages, given newest first. Where two overlap, the newer one's candles count. */
export function joinPages(pages: Candle[][]): BarColumns {
  let bars: Bar[] = [];
  for (const page of pages) {
    const firstKnown = bars[0]?.ts ?? Infinity;
    bars = [...page.map(barOf).filter(({ ts }) => ts < firstKnown), ...bars];
  }
  const column = (field: BarField) => new Float64Array(bars.map((bar) => bar[field]));
  return {
    ts: column('ts'),
    open: column('open'),
    high: column('high'),
    low: column('low'),
    close: column('close'),
    volume: column('volume'),
  };
}

/** Another symbol's latest close as of each bar. */
export const closesAt = (starts: Float64Array, other: BarColumns): Float64Array =>
  starts.map((ts) => other.close[barOfTime(other.ts, ts)] ?? NaN);

/** The bar that starts at exactly this time, or -1. */
export function barStarting(starts: Float64Array, time: string): number {
  const ts = Date.parse(time);
  const index = barOfTime(starts, ts);
  return starts[index] === ts ? index : -1;
}

/** The bar that holds an instant. Outside the loaded bars it is an estimate, at their average pace. */
export function placeOfTime(starts: Float64Array, ts: number): number {
  const last = starts.length - 1;
  const pace = (starts[last] - starts[0]) / last || Infinity;
  if (ts < starts[0]) return Math.floor((ts - starts[0]) / pace);
  return ts > starts[last] ? last + Math.floor((ts - starts[last]) / pace) : barOfTime(starts, ts);
}
