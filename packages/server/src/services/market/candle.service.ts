import { barsFromRows, sliceBars, type Bar, type Bars } from '@tidebell/analytics/bars';
import { cleanPrice, type BarPage, type Candle, type Interval } from '@tidebell/shared';
import { defineService } from '../../context';
import { DAY, isoInstant } from '../../lib/time';
import { findStartBeyond, listRanges } from '../../repositories/market/bar-read.repository';
import type { Viewer } from '../viewer';
import { barWindowService, rowsOf } from './bar-window.service';
import { cutoffFor } from './delay';
import { loadForming, type View } from './forming-bars';
import { daysForWeeks, isWeekClosed, mergeBars } from './merge-bars';
import { snapshotService } from './snapshot.service';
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

  async function viewOf(viewer: Viewer, symbol: string, interval: Interval): Promise<View> {
    const market = await snapshotService(context).take();
    const cutoff = cutoffFor(viewer, market.security(symbol).market, market.now);
    return { market, symbol, level: interval === 'week' ? 'day' : interval, cutoff };
  }

  async function loadPage(view: View, before: number | undefined, limit: number): Promise<History<Bar[]>> {
    const ranges = [{ symbol: view.symbol, level: view.level, before, limit }];
    const found = await listRanges(db, [...ranges, { ...ranges[0], before: undefined, limit: 1 }], view.cutoff);
    const [stored] = await withAdjustments(db, view.market, ranges, [found[0]]);
    const closed = asRows(stored);
    const forming = found[0].end === found[1].end ? await loadForming(db, view, found[0].end) : [];
    return { bars: [...closed, ...forming], closed: closed.length };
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

    /** The whole adjusted history, from memory. */
    async history(viewer: Viewer, symbol: string, interval: Interval): Promise<History<Bars>> {
      const view = await viewOf(viewer, symbol, interval);
      const { market, level } = view;
      const [stored] = await barWindowService(context).read(
        db,
        [{ symbol, interval: level, length: Infinity }],
        market,
      );
      const endOf = (count: number) => {
        const ts = stored.ts[count - 1];
        return market.calendarOf(symbol).periodOf(level, ts)?.end ?? ts;
      };

      let closed = stored.length;
      while (closed > 0 && endOf(closed) > view.cutoff) closed--;
      const forming = await loadForming(db, view, closed > 0 ? endOf(closed) : null);

      let bars = sliceBars(stored, 0, closed);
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
