import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { REQUEST_LIMITS } from '../../limits';
import { dateSchema, instantSchema, intervalSchema, marketSchema, stockMarketSchema, symbolSchema } from '../common';
import { cbbcTermsSchema, SECURITY_STATUSES, SECURITY_TYPES } from './data';

export const LARGEST_PRICE = 1e12;
export const LARGEST_QUANTITY = 1e18;

const price = z.number().min(1e-6, 'Expected a price above zero').max(LARGEST_PRICE);
const quantity = z.number().min(0).max(LARGEST_QUANTITY);
/** Vendors send 0 for a price that does not exist yet, such as the open before the first trade. */
const priceIfAny = z.number().min(0).max(LARGEST_PRICE).nullish();
const label = z
  .string()
  .trim()
  .max(200)
  .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'Expected text without control characters')
  .transform((text) => text || null);
const likelyDate = dateSchema.regex(/^(19|20|21)/, 'Expected a date from 1900 to 2199');

export const recordFields = { price, priceIfAny, quantity, label, likelyDate };

/** A field that is left out keeps its stored value. For a new security it follows from the symbol. */
export const feedSecuritySchema = z.object({
  symbol: symbolSchema,
  market: marketSchema.nullish(),
  name: label.nullish(),
  nameZh: label.nullish(),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Expected a code such as HKD')
    .nullish(),
  lotSize: z.int32().min(0).nullish(),
  type: z.enum(SECURITY_TYPES).nullish(),
  sector: label.nullish(),
  status: z.enum(SECURITY_STATUSES).nullish(),
  cbbc: cbbcTermsSchema.extend({ underlying: symbolSchema }).nullish(),
});
export type FeedSecurity = z.infer<typeof feedSecuritySchema>;

/** `open`, `high`, `low`, `volume` and `turnover` are the trading day's so far. */
export const feedQuoteSchema = z.object({
  symbol: symbolSchema,
  ts: instantSchema,
  last: price,
  prevClose: priceIfAny,
  open: priceIfAny,
  high: priceIfAny,
  low: priceIfAny,
  volume: quantity.nullish(),
  turnover: quantity.nullish(),
});
export type FeedQuote = z.infer<typeof feedQuoteSchema>;

export const feedBarSchema = z.object({
  symbol: symbolSchema,
  interval: intervalSchema.default('1m'),
  ts: instantSchema.describe("The bar's start. A day bar's falls on its trade date in exchange time."),
  open: price,
  high: price,
  low: price,
  close: price,
  volume: quantity.nullish(),
  turnover: quantity.nullish(),
});
export type FeedBar = z.input<typeof feedBarSchema>;

const action = z.object({ symbol: symbolSchema, exDate: likelyDate });

export const feedActionSchema = z.discriminatedUnion('kind', [
  action.extend({ kind: z.literal('split'), ratio: z.number().min(1e-6).max(1e6).describe('4 for a 4-for-1 split.') }),
  action.extend({ kind: z.literal('dividend'), amount: price }),
  action.extend({ kind: z.literal('delisting') }),
]);
export type FeedAction = z.infer<typeof feedActionSchema>;

/** A day that departs from a market's usual week. `open` restores a full day. */
export const calendarDaySchema = z.object({
  market: stockMarketSchema,
  date: likelyDate,
  kind: z.enum(['closed', 'half', 'open']),
  closeTime: z.iso.time({ precision: -1 }).nullish(),
});
export type CalendarDay = z.infer<typeof calendarDaySchema>;

const feedResultSchema = z.object({
  accepted: z.int(),
  rejected: z.array(z.object({ index: z.int(), reason: z.string() })),
});
export type FeedResult = z.infer<typeof feedResultSchema>;

/** The body admits any record, as each is judged by itself. `record` tells the API reference what a good one is. */
export const feedEndpoint = (path: string, summary: string, record: z.ZodType) =>
  ({
    method: 'post',
    path,
    summary,
    access: 'feed',
    body: z.array(z.unknown()).max(REQUEST_LIMITS.feedRecords),
    record,
    response: feedResultSchema,
  }) as const;

export const feedEndpoints = defineEndpoints({
  securities: feedEndpoint('/feed/securities', 'Add or update securities', feedSecuritySchema),
  quotes: feedEndpoint('/feed/quotes', 'Send quotes', feedQuoteSchema),
  bars: feedEndpoint('/feed/bars', 'Send closed bars', feedBarSchema),
  actions: feedEndpoint('/feed/actions', 'Send splits, dividends and delistings', feedActionSchema),
});
