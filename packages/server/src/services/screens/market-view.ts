import { NO_BARS, type Bars } from '@tidebell/analytics/bars';
import type { ConditionSet, ConditionSource } from '@tidebell/analytics/conditions';
import { BENCHMARKS, type Interval, type Security, type StockMarket } from '@tidebell/shared';
import type { Context } from '../../context';
import { chunksOf } from '../../lib/collections';
import { marketReportsService } from '../fundamentals/market-reports.service';
import { barWindowService } from '../market/bar-window.service';
import { cutoffFor } from '../market/delay';
import { marketBarsService, type MarketBars } from '../market/market-bars.service';
import { securitiesOf } from '../market/security.service';
import { snapshotService } from '../market/snapshot.service';
import type { Viewer } from '../viewer';
import { createBarClock } from './bar-clock';

export interface Stock extends ConditionSource {
  security: Security;
  bars(interval: Interval): Bars;
}

/** Where each period's bars come from: a copy of the market's last so many, or each stock's whole history. */
export interface Reading {
  copies: { interval: Interval; length: number }[];
  whole: Interval[];
}

type Shelf = Partial<Record<Interval, Map<string, Bars>>>;

const HISTORIES_PER_READ = 8;

const bySymbol = new WeakMap<MarketBars, Map<string, Bars>>();

function indexed(copy: MarketBars): Map<string, Bars> {
  const found = bySymbol.get(copy) ?? new Map(copy.securities.map(({ symbol }, place) => [symbol, copy.bars[place]]));
  bySymbol.set(copy, found);
  return found;
}

/** What some conditions read of a market's stocks, as far as the viewer may see. */
export async function openMarket(
  context: Context,
  viewer: Viewer,
  market: StockMarket,
  set: ConditionSet,
  reading: Reading,
) {
  const snapshot = await snapshotService(context).take();
  const calendar = snapshot.calendars[market];
  const clock = createBarClock(calendar);
  const cutoff = cutoffFor(viewer, market, snapshot.now);
  const reports = set.needsFundamentals ? await marketReportsService(context).of(market) : undefined;

  const copied: Shelf = {};
  for (const { interval, length } of reading.copies) {
    copied[interval] = indexed(await marketBarsService(context).recent(market, interval, length));
  }

  async function shelfFor(symbols: string[]): Promise<Shelf> {
    const shelf = { ...copied };
    for (const interval of reading.whole) {
      const windows = symbols.map((symbol) => ({ symbol, interval, length: Infinity }));
      const histories = await barWindowService(context).read(context.db, windows, snapshot);
      shelf[interval] = new Map(symbols.map((symbol, place) => [symbol, histories[place]]));
    }
    return shelf;
  }

  const barsOn = (shelf: Shelf, symbol: string, interval: Interval) =>
    clock.closedBy(shelf[interval]?.get(symbol) ?? NO_BARS, interval, cutoff);

  const index = BENCHMARKS[market];
  const indexShelf = await shelfFor(snapshot.securities.has(index) ? [index] : []);
  const benchmark = (interval: Interval) => barsOn(indexShelf, index, interval);

  return {
    calendar,
    clock,
    benchmark,
    stocks: securitiesOf(snapshot, market).filter(({ type }) => type === 'stock'),

    /** The start of the newest bar that any of these stocks has in the copy, or −Infinity. */
    newestBar(securities: Security[], interval: Interval): number {
      return securities.reduce((newest, { symbol }) => {
        const bars = copied[interval]?.get(symbol) ?? NO_BARS;
        return Math.max(newest, bars.ts[clock.countClosed(bars, interval, cutoff) - 1] ?? newest);
      }, -Infinity);
    },

    /** Whole histories are too large to hold at once, so they come a few stocks at a time. */
    async *read(securities: Security[]): AsyncGenerator<Stock[]> {
      for (const some of reading.whole.length > 0 ? chunksOf(securities, HISTORIES_PER_READ) : [securities]) {
        const shelf = await shelfFor(some.map(({ symbol }) => symbol));
        yield some.map((security) => ({
          security,
          bars: barsOn.bind(undefined, shelf, security.symbol),
          benchmark,
          fundamentals: reports?.get(security.symbol),
          closeTime: clock.closeTime,
        }));
      }
    },
  };
}
