import { barsFromRows, sliceBars, type Bar, type Bars } from '@tidebell/analytics/bars';
import { cleanPrice, type BarPage, type Candle, type Interval } from '@tidebell/shared';
import { defineService } from '../../context';
import { DAY, isoInstant } from '../../lib/time';
import { listPieces, listRanges } from '../../repositories/market/bar-read.repository';
import type { Viewer } from '../viewer';
import { barWindowService, rowsOf } from './bar-window.service';
import { cutoffFor } from './delay';
import { daysForWeeks, isWeekClosed, mergeBars } from './merge-bars';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { asRows, copyBars, emptyBars, withAdjustments } from './stored-bars';

/** One symbol's prices as far as a viewer may see them. */
interface View {
  market: MarketSnapshot;
  symbol: string;
  level: Exclude<Interval, 'week'>;
  cutoff: number;
}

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

  async function loadForming({ market, symbol, level, cutoff }: View, since: number | null): Promise<Bar[]> {
    const pieces = await listPieces(db, level, [{ symbol, since }], cutoff);
    const [stored] = await withAdjustments(db, market, [{ symbol }], pieces);
    return mergeBars(market.calendarOf(symbol), level, asRows(stored));
  }

  async function loadPage(view: View, before: number | undefined, limit: number): Promise<History<Bar[]>> {
    const ranges = [{ symbol: view.symbol, level: view.level, before, limit }];
    const found = await listRanges(db, [...ranges, { ...ranges[0], before: undefined, limit: 1 }], view.cutoff);
    const [stored] = await withAdjustments(db, view.market, ranges, [found[0]]);
    const closed = asRows(stored);
    const forming = found[0].end === found[1].end ? await loadForming(view, found[0].end) : [];
    return { bars: [...closed, ...forming], closed: closed.length };
  }

  return {
    async page(viewer: Viewer, { symbol, interval, limit, ...page }: BarPage): Promise<Candle[]> {
      const view = await viewOf(viewer, symbol, interval);
      const before = page.before ? Date.parse(page.before) : undefined;
      const { bars, closed } =
        interval === 'week'
          ? asWeeks(view, await loadPage(view, before && before + 7 * DAY, daysForWeeks(limit)))
          : await loadPage(view, before, limit);

      const end = bars.findLastIndex(({ ts }) => ts < (before ?? Infinity)) + 1;
      const start = Math.max(0, end - limit);
      return bars.slice(start, end).map((bar, index) => ({
        symbol,
        interval,
        ts: isoInstant(bar.ts),
        open: cleanPrice(bar.open),
        high: cleanPrice(bar.high),
        low: cleanPrice(bar.low),
        close: cleanPrice(bar.close),
        volume: Math.round(bar.volume),
        turnover: bar.turnover ?? null,
        closed: start + index < closed,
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
      const forming = await loadForming(view, closed > 0 ? endOf(closed) : null);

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
