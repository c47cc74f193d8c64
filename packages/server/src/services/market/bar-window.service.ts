import { barsFromRows, sliceBars, type Bar, type Bars } from '@tidebell/analytics/bars';
import type { Interval } from '@tidebell/shared';
import { defineService } from '../../context';
import type { Sql } from '../../ports/database.port';
import { createBarCache, type CachedBars } from './bar-cache';
import { daysForWeeks, isWeekClosed, mergeBars } from './merge-bars';
import { snapshotService, type MarketSnapshot } from './snapshot.service';

export interface BarWindow {
  symbol: string;
  interval: Interval;
  /** Infinity for the whole history. */
  length: number;
}

const MEGABYTE = 1024 * 1024;

export function rowsOf({ length, ts, open, high, low, close, volume, turnover }: Bars): Bar[] {
  const rows = [];
  for (let at = 0; at < length; at++) {
    rows.push({
      ts: ts[at],
      open: open[at],
      high: high[at],
      low: low[at],
      close: close[at],
      volume: volume[at],
      turnover: turnover[at],
    });
  }
  return rows;
}

const weeksOfDays = new WeakMap<Bars, Bars>();

function closedWeeks(market: MarketSnapshot, { symbol, length }: BarWindow, days: Bars): Bars {
  const weeks = weeksOfDays.get(days) ?? barsFromRows(mergeBars(market.calendarOf(symbol), 'week', rowsOf(days)));
  weeksOfDays.set(days, weeks);
  const isForming = weeks.length > 0 && !isWeekClosed(market, symbol, days.ts[days.length - 1]);
  const closed = weeks.length - Number(isForming);
  return sliceBars(weeks, Math.max(0, closed - length), closed);
}

const seriesOf = ({ symbol, interval, length }: BarWindow) =>
  interval === 'week'
    ? { symbol, level: 'day' as const, length: daysForWeeks(length) }
    : { symbol, level: interval, length };

/** Closed, adjusted bars from memory. They are shared between callers, who must not write to them. */
export const barWindowService = defineService((context) => {
  // Apart, so that people paging through charts never push out the windows that alerts and screens read.
  const readRecent = createBarCache(1024 * MEGABYTE);
  const readWhole = createBarCache(192 * MEGABYTE);

  /** At least `length` bars for each window, where that many are stored. A transaction sees its own writes. */
  async function readWithLineage(
    sql: Sql,
    windows: readonly BarWindow[],
    snapshot?: MarketSnapshot,
  ): Promise<CachedBars[]> {
    const market = snapshot ?? (await snapshotService(context).take(sql));
    const isWhole = ({ length }: BarWindow) => length === Infinity;
    const whole = await readWhole(sql, market, windows.filter(isWhole).map(seriesOf));
    const recent = await readRecent(sql, market, windows.filter((window) => !isWhole(window)).map(seriesOf));

    let wholeTaken = 0;
    return windows.map((window, index) => {
      const { bars, lineage } = isWhole(window) ? whole[wholeTaken++] : recent[index - wholeTaken];
      return { bars: window.interval === 'week' ? closedWeeks(market, window, bars) : bars, lineage };
    });
  }

  return {
    readWithLineage,
    read: async (...request: Parameters<typeof readWithLineage>) =>
      (await readWithLineage(...request)).map(({ bars }) => bars),
  };
});
