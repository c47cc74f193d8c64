import type { Bar } from '@tidebell/analytics/bars';
import { cleanPrice, type Quote } from '@tidebell/shared';
import { isoInstant } from '../../lib/time';
import type { QuoteRow } from '../../repositories/market/quote.repository';
import { factorAt, type Adjustment } from './adjustments';
import type { TradingCalendar } from './trading-calendar';
import type { TradingDay } from './trading-days';

/** What is known of one symbol's latest prices. */
export interface PriceSources {
  calendar: TradingCalendar;
  /** The feed's newest quote, as given. */
  quote?: QuoteRow;
  /** The last few day bars, adjusted. */
  days: Bar[];
  adjustments: Adjustment[];
}

const distance = (a: number, b: number) => Math.abs(Math.log(a / b));

/** The close against which `day` is measured. The feed's own figure is official, except on an ex-date. */
export function previousClose({ calendar, quote, days, adjustments }: PriceSources, day: TradingDay): number | null {
  const stored = days.findLast(({ ts }) => ts < day.ts);
  const quoteDay = quote && calendar.latestDay(quote.ts);
  if (!quote || !quoteDay || quoteDay.ts > day.ts) return stored?.close ?? null;

  const sinceQuote = factorAt(adjustments, quoteDay.end);
  if (quoteDay.ts < day.ts) return stored && stored.ts >= quoteDay.ts ? stored.close : quote.last * sinceQuote;
  if (quote.prevClose === null) return stored?.close ?? null;

  const given = quote.prevClose * sinceQuote;
  const rescaled = quote.prevClose * factorAt(adjustments, day.from);
  if (rescaled === given) return given;
  if (stored && stored.ts === calendar.dayBefore(day.date)?.ts) return stored.close;
  // Some vendors adjust it and some do not. The figure nearer to the day's trading has been adjusted once.
  const traded = (quote.open ?? quote.last) * sinceQuote;
  return distance(rescaled, traded) < distance(given, traded) ? rescaled : given;
}

function dayFromQuote(quote: QuoteRow, day: TradingDay, adjustments: Adjustment[]): Bar {
  const factor = factorAt(adjustments, day.end);
  const open = quote.open ?? quote.last;
  return {
    ts: day.ts,
    open: open * factor,
    high: Math.max(quote.high ?? open, quote.last) * factor,
    low: Math.min(quote.low ?? open, quote.last) * factor,
    close: quote.last * factor,
    volume: quote.volume ?? 0,
    turnover: quote.turnover,
  };
}

/** A symbol's quote is its newest quote or bar, whichever is later. `barsThrough` is when the newest bar ended. */
export function composeQuote(symbol: string, sources: PriceSources, barsThrough = -Infinity): Quote | null {
  const { calendar, quote } = sources;
  const quoteDay = quote && calendar.latestDay(quote.ts);
  const quoted = quote && quoteDay ? dayFromQuote(quote, quoteDay, sources.adjustments) : undefined;
  const traded = sources.days.at(-1);
  const ts = Math.max(quote?.ts ?? -Infinity, barsThrough);

  const latest = ts === quote?.ts ? quoted : traded;
  const day = latest && calendar.latestDay(latest.ts);
  if (!latest || !day) return null;
  const [byQuote, byBars] = [quoted, traded].map((bar) => (bar?.ts === latest.ts ? bar : latest));

  const last = cleanPrice(latest.close);
  const open = cleanPrice(quote?.open ? byQuote.open : byBars.open);
  const prevClose = cleanPrice(previousClose(sources, day) ?? open);
  return {
    symbol,
    last,
    prevClose,
    open,
    high: cleanPrice(Math.max(byQuote.high, byBars.high)),
    low: cleanPrice(Math.min(byQuote.low, byBars.low)),
    volume: Math.round(Math.max(byQuote.volume, byBars.volume)),
    turnover: Math.max(byQuote.turnover ?? 0, byBars.turnover ?? 0) || null,
    changePct: Math.round((last / prevClose - 1) * 1e8) / 1e6,
    ts: isoInstant(ts),
    delayed: false,
  };
}
