import type { Market, Quote, QuotedSecurity } from '@tidebell/shared';
import { defineService } from '../../context';
import { chunksOf, groupBy } from '../../lib/collections';
import { GUEST, type Viewer } from '../viewer';
import { cutoffFor } from './delay';
import { loadQuotes } from './load-quotes';
import { snapshotService } from './snapshot.service';

/** Keeps each turn of the event loop short when a whole market is asked for. */
const SYMBOLS_PER_TURN = 1000;

const quotesOf = (rows: QuotedSecurity[]): Quote[] => rows.flatMap(({ quote }) => quote ?? []);

/** Each method keeps the order of `symbols`, and leaves out those that are unknown. */
export const quoteService = defineService((context) => {
  async function load(symbols: readonly string[], cutoffIn: (market: Market, now: number) => number) {
    const snapshot = await snapshotService(context).take();
    const securities = [...new Set(symbols)].flatMap((symbol) => snapshot.securities.get(symbol) ?? []);
    const quotes = new Map<string, Quote>();
    for (const [cutoff, group] of groupBy(securities, ({ market }) => cutoffIn(market, snapshot.now))) {
      for (const some of chunksOf(
        group.map(({ symbol }) => symbol),
        SYMBOLS_PER_TURN,
      )) {
        for (const quote of await loadQuotes(context.db, snapshot, some, cutoff)) quotes.set(quote.symbol, quote);
      }
    }
    return securities.map((security) => ({ ...security, quote: quotes.get(security.symbol) ?? null }));
  }

  const quoted = (viewer: Viewer, symbols: readonly string[]): Promise<QuotedSecurity[]> =>
    load(symbols, (market, now) => cutoffFor(viewer, market, now));

  return {
    quoted,
    quotes: async (viewer: Viewer, symbols: readonly string[]) => quotesOf(await quoted(viewer, symbols)),
    live: async (symbols: readonly string[]) => quotesOf(await load(symbols, () => Infinity)),
    delayed: async (symbols: readonly string[]) => quotesOf(await quoted(GUEST, symbols)),
  };
});
