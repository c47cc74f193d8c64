import { barsFromRows, sliceBars, type Bar, type Bars } from '@tidebell/analytics/bars';
import { cleanPrice, type BarPage, type Candle, type Interval } from '@tidebell/shared';
import { defineService } from '../../context';
import { DAY, isoInstant } from '../../lib/time';
import { findStartBeyond, listRanges } from '../../repositories/market/bar-read.repository';
import type { Viewer } from '../viewer';
import { barWindowService, rowsOf } from './bar-window.service';
import { cutoffFor } from './delay';
import { formingBarService, type View } from './forming-bars';
import { daysForWeeks, isWeekClosed, mergeBars } from './merge-bars';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { asRows, copyBars, emptyBars, withAdjustments } from './stored-bars';

/** The first `closed` bars are final, and any after them are forming. */
interface History<Series> {
  bars: Series;
  closed: number;
}

function asWeeks({ market, symbol, cutoff }: View, days: History<Bar[]>): History<Bar[]> {
  const bars = mergeBars(market.calendarOf(symbol), 'week', days.bars);
  if (days.closed === 0) return { bars, closed: 0 };
  const newest = days.bars[days.closed - 1].ts;
  const earlier = bars.findLastIndex(({ ts }) => ts <= newest);
  return { bars, closed: earlier + Number(isWeekClosed(market, symbol, newest, cutoff)) };
}

export const candleService = defineService((context) => {
  const { db } = context;

  async function viewOf(viewer: Viewer, symbol: string, interval: Interval, snapshot?: MarketSnapshot): Promise<View> {
    const market = snapshot ?? (await snapshotService(context).take());
    const cutoff = cutoffFor(viewer, market.security(symbol).market, market.now);
    return { market, symbol, level: interval === 'week' ? 'day' : interval, cutoff };
  }

  async function loadPage(view: View, before: number | undefined, limit: number): Promise<History<Bar[]>> {
    const ranges = [{ symbol: view.symbol, level: view.level, before, limit }];
    const found = await listRanges(db, [...ranges, { ...ranges[0], before: undefined, limit: 1 }], view.cutoff);
    const [stored] = await withAdjustments(db, view.market, ranges, [found[0]]);
    const closed = asRows(stored);
    const forming = found[0].end === found[1].end ? await formingBarService(context).load(view, found[0].end) : [];
    return { bars: [...closed, ...forming], closed: closed.length };
  }

  function endOfLast({ market, symbol, level }: View, bars: Bars): number | null {
    const ts = bars.ts.at(-1);
    return ts === undefined ? null : market.calendarOf(symbol).closeTime(level, ts);
  }

  async function loadClosed(view: View): Promise<Bars> {
    const whole = { symbol: view.symbol, interval: view.level, length: Infinity };
    let [bars] = await barWindowService(context).read(db, [whole], view.market);
    while ((endOfLast(view, bars) ?? -Infinity) > view.cutoff) bars = sliceBars(bars, 0, -1);
    return bars;
  }

  return {
    /** The newest `limit` candles before `before` or, given `after`, the oldest that follow it. */
    async page(viewer: Viewer, { symbol, interval, limit, ...page }: BarPage & { after?: string }): Promise<Candle[]> {
      const view = await viewOf(viewer, symbol, interval);
      const [after, before] = [page.after, page.before].map((time) => (time ? Date.parse(time) : undefined));
      const size = interval === 'week' ? daysForWeeks(limit) : limit;
      let until = interval === 'week' && before !== undefined ? before + 7 * DAY : before;
      if (after !== undefined) until = await findStartBeyond(db, { ...view, after, limit: size });
      const loaded = await loadPage(view, until, size);
      const { bars, closed } = interval === 'week' ? asWeeks(view, loaded) : loaded;

      const inRange = bars.filter(({ ts }) => ts > (after ?? -Infinity) && ts < (before ?? Infinity));
      const firstForming = bars.at(closed)?.ts ?? Infinity;
      return (after === undefined ? inRange.slice(-limit) : inRange.slice(0, limit)).map((bar) => ({
        symbol,
        interval,
        ts: isoInstant(bar.ts),
        open: cleanPrice(bar.open),
        high: cleanPrice(bar.high),
        low: cleanPrice(bar.low),
        close: cleanPrice(bar.close),
        volume: Math.round(bar.volume),
        turnover: bar.turnover ?? null,
        closed: bar.ts < firstForming,
      }));
    },

    /** Every adjusted day whose close the viewer may see, from memory. */
    closedDays: async (viewer: Viewer, symbol: string, snapshot: MarketSnapshot): Promise<Bars> =>
      loadClosed(await viewOf(viewer, symbol, 'day', snapshot)),

    /** The whole adjusted history, from memory. */
    async history(
      viewer: Viewer,
      symbol: string,
      interval: Interval,
      snapshot?: MarketSnapshot,
    ): Promise<History<Bars>> {
      const view = await viewOf(viewer, symbol, interval, snapshot);
      let bars = await loadClosed(view);
      const closed = bars.length;
      const forming = await formingBarService(context).load(view, endOfLast(view, bars));
      if (forming.length > 0) {
        const joined = emptyBars(closed + forming.length);
        copyBars(bars, joined, 0);
        copyBars(barsFromRows(forming), joined, closed);
        bars = joined;
      }
      if (interval !== 'week') return { bars, closed };
      const weeks = asWeeks(view, { bars: rowsOf(bars), closed });
      return { bars: barsFromRows(weeks.bars), closed: weeks.closed };
    },
  };
});
