import type { Movers, Quote, StockMarket } from '@tidebell/shared';
import { defineService } from '../../context';
import { isoInstant } from '../../lib/time';
import type { Viewer } from '../viewer';
import { cutoffFor } from './delay';
import { quoteService } from './quote.service';
import { securitiesOf } from './security.service';
import { shareByView } from './shared-views';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { quotesArrived } from './topics';
import type { TradingCalendar } from './trading-calendar';

const LIST_LENGTH = 10;

/** Every listed stock's quote, for one market and one delay. */
interface Board {
  cutoff: number;
  quotes: Map<string, Quote | null>;
  /** Kept until the next tick. */
  ranking?: Ranking;
}

type Ranking = Record<'gainers' | 'losers', string[]> & Pick<Movers, 'breadth'>;

function rank(board: Board, calendar: TradingCalendar): Ranking {
  // A stock that has not traded today still shows an earlier day's change, which does not belong here.
  const all = [...board.quotes.values()].filter((quote) => quote !== null);
  const newest = all.reduce((latest, { ts }) => (ts > latest ? ts : latest), isoInstant(0));
  const dayStart = isoInstant(calendar.latestDay(Date.parse(newest) - 1)?.from ?? 0);
  const today = all.filter(({ ts }) => ts > dayStart).sort((a, b) => b.changePct - a.changePct);
  const up = today.filter(({ changePct }) => changePct > 0);
  const down = today.filter(({ changePct }) => changePct < 0).reverse();

  const top = (ranked: Quote[]) => ranked.slice(0, LIST_LENGTH).map(({ symbol }) => symbol);
  return {
    gainers: top(up),
    losers: top(down),
    breadth: { up: up.length, flat: today.length - up.length - down.length, down: down.length },
  };
}

export const moversService = defineService((context) => {
  const quotes = quoteService(context);
  const sharedBoard = shareByView<Board>();
  const boards = new Map<string, Board>();

  // Loading a board is costly, so between loads it follows the ticks.
  context.bus.subscribe(quotesArrived, (ticks) => {
    for (const board of boards.values()) {
      for (const tick of ticks) {
        const shown = board.quotes.get(tick.symbol);
        if (shown === undefined || Date.parse(tick.ts) > board.cutoff || (shown && shown.ts > tick.ts)) continue;
        board.quotes.set(tick.symbol, tick);
        board.ranking = undefined;
      }
    }
  });

  const boardFor = (viewer: Viewer, snapshot: MarketSnapshot, market: StockMarket): Promise<Board> =>
    sharedBoard(viewer, snapshot, market, async (view) => {
      const symbols = securitiesOf(snapshot, market)
        .filter(({ type, status }) => type === 'stock' && status === 'listed')
        .map(({ symbol }) => symbol);
      const loaded = await quotes.quoted(viewer, symbols);
      const board = {
        cutoff: cutoffFor(viewer, market, snapshot.now),
        quotes: new Map(loaded.map(({ symbol, quote }) => [symbol, quote])),
      };
      boards.set(view, board);
      return board;
    });

  return {
    async of(viewer: Viewer, market: StockMarket): Promise<Movers> {
      const snapshot = await snapshotService(context).take();
      const board = await boardFor(viewer, snapshot, market);
      const { gainers, losers, breadth } = (board.ranking ??= rank(board, snapshot.calendars[market]));

      const rows = await quotes.quoted(viewer, [...gainers, ...losers]);
      rows.sort((a, b) => Math.abs(b.quote?.changePct ?? 0) - Math.abs(a.quote?.changePct ?? 0));
      const rowsOf = (symbols: string[]) => rows.filter(({ symbol }) => symbols.includes(symbol));
      return { gainers: rowsOf(gainers), losers: rowsOf(losers), breadth };
    },
  };
});
