import { sliceBars, type Bars } from '@tidebell/analytics/bars';
import type { Interval, Market, Security, StockMarket } from '@tidebell/shared';
import { LRUCache } from 'lru-cache';
import { defineService } from '../../context';
import { chunksOf } from '../../lib/collections';
import { keepLatest } from '../../lib/latest';
import { VENUES } from '../../ports/market.port';
import { listRanges } from '../../repositories/market/bar-read.repository';
import { effectiveActions } from './adjustments';
import { barWindowService } from './bar-window.service';
import { securitiesOf } from './security.service';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { asBars, withAdjustments } from './stored-bars';
import { MARKET_OF } from './venues';

/** `bars[n]` belongs to `securities[n]`. */
export interface MarketBars {
  securities: Security[];
  bars: Bars[];
}

/** Narrows a stream to some symbols, or to the last `limit` days that start before `before`. */
interface StreamRange {
  symbols?: ReadonlySet<string>;
  before?: number;
  limit?: number;
}

const SYMBOLS_PER_TURN = 250;
/** Weeks are joined from several times as many days. */
const WEEKLY_SYMBOLS_PER_TURN = 25;
const HISTORIES_PER_QUERY = 16;

function revisionOf(snapshot: MarketSnapshot, market: Market, interval: Interval): string {
  const venues = VENUES.filter((venue) => MARKET_OF[venue] === market);
  let adjustedAt = 0;
  for (const symbol of snapshot.actions.keys()) {
    if (snapshot.securities.get(symbol)?.market !== market) continue;
    adjustedAt = Math.max(adjustedAt, effectiveActions(snapshot, symbol, -Infinity, 1).at(0)?.openAt ?? 0);
  }
  return JSON.stringify([
    snapshot.revision('securities'),
    snapshot.revision('calendar'),
    venues.map((venue) => snapshot.revision(`${venue} ${interval === 'week' ? 'day' : interval}`)),
    interval === 'week' && snapshot.openPeriods.filter((open) => open.interval === 'week'),
    adjustedAt,
  ]);
}

/** A whole market's closed, adjusted bars. */
export const marketBarsService = defineService((context) => {
  const { db } = context;
  const snapshots = snapshotService(context);
  const copies = new LRUCache<string, ReturnType<typeof keepLatest<MarketBars>>>({
    max: 12,
    memoMethod: () => keepLatest(),
  });

  async function build(snapshot: MarketSnapshot, market: Market, interval: Interval, length: number) {
    const copy: MarketBars = { securities: [], bars: [] };
    const perTurn = interval === 'week' ? WEEKLY_SYMBOLS_PER_TURN : SYMBOLS_PER_TURN;
    for (const securities of chunksOf(securitiesOf(snapshot, market), perTurn)) {
      const windows = securities.map(({ symbol }) => ({ symbol, interval, length }));
      (await barWindowService(context).read(db, windows, snapshot)).forEach((bars, index) => {
        if (bars.length === 0) return;
        copy.securities.push(securities[index]);
        copy.bars.push(bars.length > length ? sliceBars(bars, -length) : bars);
      });
      await new Promise(setImmediate);
    }
    return copy;
  }

  const loadDays = (securities: Security[], limit: number, before?: number) =>
    listRanges(
      db,
      securities.map(({ symbol }) => ({ symbol, level: 'day', limit, before })),
    );

  return {
    /** The last `length` bars of every security that has any. It is the same object until something changes. */
    async recent(market: Market, interval: Interval, length: number): Promise<MarketBars> {
      const snapshot = await snapshots.take();
      const keep = copies.memo(`${market} ${interval} ${length}`);
      return keep(revisionOf(snapshot, market, interval), () => build(snapshot, market, interval, length));
    },

    /** Every security's whole daily history, a few at a time and without keeping any. */
    async *stream(
      market: Market,
      { symbols, before, limit = Infinity }: StreamRange = {},
    ): AsyncGenerator<{ security: Security; bars: Bars }> {
      const snapshot = await snapshots.take();
      const wanted = securitiesOf(snapshot, market).filter(({ symbol }) => symbols?.has(symbol) ?? true);
      for (const securities of chunksOf(wanted, 3 * HISTORIES_PER_QUERY)) {
        const queries = [...chunksOf(securities, HISTORIES_PER_QUERY)].map((some) => loadDays(some, limit, before));
        const stored = await withAdjustments(db, snapshot, securities, (await Promise.all(queries)).flat());
        for (const [index, security] of securities.entries()) {
          const bars = asBars(stored[index]);
          if (bars.length > 0) yield { security, bars };
        }
      }
    },

    /** The date of the newest closed day bar among the market's stocks. */
    async lastTradeDate(market: StockMarket): Promise<string | null> {
      const snapshot = await snapshots.take();
      const newest = await loadDays(
        securitiesOf(snapshot, market).filter(({ type }) => type === 'stock'),
        1,
      );
      const end = newest.reduce((latest, found) => Math.max(latest, found.end ?? -Infinity), -Infinity);
      return end === -Infinity ? null : snapshot.calendars[market].dateOf(end - 1);
    },
  };
});
