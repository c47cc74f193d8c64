import { cleanPrice, feedQuoteSchema, type FeedQuote, type FeedResult, type Quote } from '@tidebell/shared';
import type { Context } from '../../context';
import { SECOND } from '../../lib/time';
import type { Sql } from '../../ports/database.port';
import { advance } from '../../repositories/market/feed-state.repository';
import * as quoteStore from '../../repositories/market/quote.repository';
import { effectiveActions } from './adjustments';
import { composeQuote } from './compose-quote';
import { loadQuotes } from './load-quotes';
import { impossibleTime } from './place-bar';
import { screenRecords, unknownSymbol } from './records';
import { snapshotService, type MarketSnapshot } from './snapshot.service';
import { quotesArrived } from './topics';
import { venueStatus } from './venue-status';
import { perVenue, venueOf } from './venues';

/** How far a feed's clock may run ahead of ours. */
export const CLOCK_SKEW = 10 * SECOND;

const priceIfAny = (price?: number | null) => (price ? cleanPrice(price) : null);

function toRow(market: MarketSnapshot, quote: FeedQuote): quoteStore.QuoteRow | string {
  const { symbol } = quote;
  if (!market.securities.has(symbol)) return unknownSymbol(symbol);
  const ts = Date.parse(quote.ts);
  return (
    impossibleTime(market.calendarOf(symbol), ts, market.now + CLOCK_SKEW) ?? {
      symbol,
      ts,
      last: cleanPrice(quote.last),
      prevClose: priceIfAny(quote.prevClose),
      open: priceIfAny(quote.open),
      high: priceIfAny(quote.high),
      low: priceIfAny(quote.low),
      volume: quote.volume ?? null,
      turnover: quote.turnover ?? null,
    }
  );
}

/** A full, fresh quote on an ordinary day goes out as it came. Any other is completed from what is stored. */
async function asQuotes(sql: Sql, market: MarketSnapshot, rows: quoteStore.QuoteRow[]): Promise<Quote[]> {
  const feedDown = perVenue((venue) => venueStatus(market, venue).feedDownSince !== null);
  const incomplete = new Set<string>();
  const quotes: Quote[] = [];
  for (const row of rows) {
    const venue = venueOf(market.security(row.symbol));
    const calendar = market.calendars[venue];
    const day = calendar.latestDay(row.ts);
    const standsAlone =
      day &&
      row.prevClose &&
      row.open &&
      row.ts >= market.progress[venue].bars &&
      effectiveActions(market, row.symbol, day.from).length === 0;
    const quote = standsAlone && composeQuote(row.symbol, { calendar, quote: row, days: [], adjustments: [] });
    if (quote) quotes.push({ ...quote, delayed: feedDown[venue] });
    else incomplete.add(row.symbol);
  }
  return [...quotes, ...(await loadQuotes(sql, market, [...incomplete], Infinity))];
}

export async function takeQuotes(context: Context, records: unknown[]): Promise<FeedResult> {
  const { db, bus } = context;
  const market = await snapshotService(context).take();
  const { rows, result } = screenRecords(feedQuoteSchema, records, (quote) => toRow(market, quote));
  if (rows.length === 0) return result;

  rows.sort((a, b) => a.ts - b.ts);
  const newest = new Map(rows.map(({ symbol, ts }) => [venueOf(market.security(symbol)), ts]));
  await quoteStore.upsert(db, rows);
  await advance(
    db,
    [...newest].map(([venue, through]) => ({ venue, kind: 'quotes', through })),
  );

  for (const [venue, ts] of newest) market.progress[venue].quotes = Math.max(market.progress[venue].quotes, ts);
  bus.publish(quotesArrived, await asQuotes(db, market, rows));
  return result;
}
