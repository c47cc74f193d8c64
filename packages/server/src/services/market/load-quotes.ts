import type { Quote } from '@tidebell/shared';
import { MINUTE } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import { listPieces, listRanges } from '../../repositories/market/bar-read.repository';
import { mapNewest, type QuoteRow } from '../../repositories/market/quote.repository';
import { composeQuote } from './compose-quote';
import { mergeBars } from './merge-bars';
import type { MarketSnapshot } from './snapshot.service';
import { asRows, withAdjustments } from './stored-bars';
import { venueStatus } from './venue-status';
import { perVenue, venueOf } from './venues';

/** A quote's previous close dates from before its day began, so adjustments from then on bear on it. */
const ownersOf = (market: MarketSnapshot, symbols: string[], quotes: Map<string, QuoteRow>) =>
  symbols.map((symbol) => {
    const quote = quotes.get(symbol);
    return { symbol, since: quote && market.calendarOf(symbol).latestDay(quote.ts)?.from };
  });

/** The quotes of known symbols as they stood at `cutoff`. A symbol that had no price by then is left out. */
export async function loadQuotes(
  sql: Sql,
  market: MarketSnapshot,
  symbols: string[],
  cutoff: number,
): Promise<Quote[]> {
  if (symbols.length === 0) return [];
  const quotes = await mapNewest(sql, symbols, cutoff);
  const owners = ownersOf(market, symbols, quotes);
  const closed = await listRanges(
    sql,
    symbols.map((symbol) => ({ symbol, level: 'day', limit: 2 })),
    cutoff,
  );
  const pieces = await listPieces(
    sql,
    'day',
    symbols.map((symbol, index) => ({ symbol, since: closed[index].end })),
    cutoff,
  );
  const storedDays = await withAdjustments(sql, market, owners, closed);
  const storedPieces = await withAdjustments(sql, market, owners, pieces);
  const delayed = perVenue((venue) => cutoff < Infinity || venueStatus(market, venue).feedDownSince !== null);

  return symbols.flatMap((symbol, index) => {
    const calendar = market.calendarOf(symbol);
    const days = [...asRows(storedDays[index]), ...mergeBars(calendar, 'day', asRows(storedPieces[index]))];
    const barsEnd = pieces[index].tradedThrough ?? closed[index].tradedThrough ?? -Infinity;
    // A bar that was sent before its end must not hide the quotes that follow it.
    const barsThrough = barsEnd > market.now ? Math.min(market.now, barsEnd - MINUTE) : barsEnd;
    const { adjustments } = storedDays[index];
    const quote = composeQuote(symbol, { calendar, quote: quotes.get(symbol), days, adjustments }, barsThrough);
    return quote ? { ...quote, delayed: delayed[venueOf(market.security(symbol))] } : [];
  });
}
