import type { Movers, Quote, StockMarket } from '@tidebell/shared';
import { defineService } from '../../context';
import { keepLatest } from '../../lib/latest';
import { isoInstant, MINUTE } from '../../lib/time';
import { LEVELS } from '../../repositories/market/bar-levels';
import { seesRealTime, type Viewer } from '../viewer';
import { cutoffFor, DELAYED_STEP } from './delay';
import { quoteService } from './quote.service';
import { securitiesOf } from './security.service';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { quotesArrived } from './topics';

const LIST_LENGTH = 10;

/** Every listed stock's quote, for one market and one delay. */
interface Board {
  cutoff: number;
  quotes: Map<string, Quote>;
}

export const moversService = defineService((context) => {
  const quotes = quoteService(context);
  const loaders = new Map<string, ReturnType<typeof keepLatest<Board>>>();
  const boards = new Map<string, Board>();

  // Loading a board is costly, so between loads it follows the ticks.
  context.bus.subscribe(quotesArrived, (ticks) => {
    for (const board of boards.values()) {
      for (const tick of ticks) {
        const shown = board.quotes.get(tick.symbol);
        if (Date.parse(tick.ts) <= board.cutoff && (!shown || shown.ts <= tick.ts)) board.quotes.set(tick.symbol, tick);
      }
    }
  });

  function boardFor(viewer: Viewer, snapshot: MarketSnapshot, market: StockMarket, symbols: string[]): Promise<Board> {
    const lifetime = seesRealTime(viewer, market) ? MINUTE : DELAYED_STEP;
    const name = `${market} ${lifetime}`;
    const keep = loaders.get(name) ?? keepLatest<Board>();
    loaders.set(name, keep);
    const revisions = [
      snapshot.revision('securities'),
      ...LEVELS.map((level) => snapshot.revision(`${market} ${level}`)),
    ];
    return keep(`${Math.floor(snapshot.now / lifetime)} ${revisions.join()}`, async () => {
      const loaded = await quotes.quotes(viewer, symbols);
      const board = {
        cutoff: cutoffFor(viewer, market, snapshot.now),
        quotes: new Map(loaded.map((quote) => [quote.symbol, quote])),
      };
      boards.set(name, board);
      return board;
    });
  }

  return {
    async of(viewer: Viewer, market: StockMarket): Promise<Movers> {
      const snapshot = await snapshotService(context).take();
      const symbols = securitiesOf(snapshot, market)
        .filter(({ type, status }) => type === 'stock' && status === 'listed')
        .map(({ symbol }) => symbol);
      const board = await boardFor(viewer, snapshot, market, symbols);

      // A stock that has not traded today still shows an earlier day's change, which does not belong here.
      const all = symbols.flatMap((symbol) => board.quotes.get(symbol) ?? []);
      const newest = all.reduce((latest, { ts }) => (ts > latest ? ts : latest), isoInstant(0));
      const dayStart = isoInstant(snapshot.calendars[market].latestDay(Date.parse(newest) - 1)?.from ?? 0);
      const today = all.filter(({ ts }) => ts > dayStart).sort((a, b) => b.changePct - a.changePct);
      const up = today.filter(({ changePct }) => changePct > 0);
      const down = today.filter(({ changePct }) => changePct < 0).reverse();

      const top = (ranked: Quote[]) =>
        quotes.quoted(
          viewer,
          ranked.slice(0, LIST_LENGTH).map(({ symbol }) => symbol),
        );
      const [gainers, losers] = await Promise.all([top(up), top(down)]);
      for (const rows of [gainers, losers])
        rows.sort((a, b) => Math.abs(b.quote?.changePct ?? 0) - Math.abs(a.quote?.changePct ?? 0));
      return {
        gainers,
        losers,
        breadth: { up: up.length, flat: today.length - up.length - down.length, down: down.length },
      };
    },
  };
});
