import { z } from 'zod';
import { REQUEST_LIMITS } from '../../limits';
import { dateSchema, instantSchema, intervalSchema, marketSchema, pageSize, symbolSchema } from '../common';

export const SECURITY_TYPES = ['stock', 'warrant', 'cbbc', 'index', 'future'] as const;
export const SECURITY_STATUSES = ['listed', 'suspended', 'delisted'] as const;

/** The terms of a callable bull/bear contract. `ratio` is contracts per unit of the underlying. */
export const cbbcTermsSchema = z.object({
  underlying: z.string(),
  side: z.enum(['bull', 'bear']),
  strike: z.number().positive(),
  callPrice: z.number().positive(),
  ratio: z.number().positive(),
  expiry: dateSchema,
});
export type CbbcTerms = z.infer<typeof cbbcTermsSchema>;

export const securitySchema = z.object({
  symbol: z.string(),
  market: marketSchema,
  name: z.string(),
  nameZh: z.string().nullable(),
  currency: z.string(),
  lotSize: z.int(),
  type: z.enum(SECURITY_TYPES),
  sector: z.string().nullable(),
  status: z.enum(SECURITY_STATUSES),
  timeZone: z.string(),
  cbbc: cbbcTermsSchema.nullable(),
});
export type Security = z.infer<typeof securitySchema>;

export const quoteSchema = z.object({
  symbol: z.string(),
  last: z.number(),
  prevClose: z.number(),
  open: z.number(),
  high: z.number(),
  low: z.number(),
  volume: z.number(),
  turnover: z.number().nullable(),
  changePct: z.number(),
  ts: instantSchema,
  delayed: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;

export const candleSchema = z.object({
  symbol: z.string(),
  interval: intervalSchema,
  ts: instantSchema,
  open: z.number(),
  high: z.number(),
  low: z.number(),
  close: z.number(),
  volume: z.number(),
  turnover: z.number().nullable(),
  closed: z.boolean().describe('False while the period is still forming.'),
});
export type Candle = z.infer<typeof candleSchema>;

/** A row of any list of securities. */
export const quotedSecuritySchema = securitySchema.extend({ quote: quoteSchema.nullable() });
export type QuotedSecurity = z.infer<typeof quotedSecuritySchema>;

export const marketStatusSchema = z.object({
  market: marketSchema,
  phase: z.enum(['preOpen', 'open', 'lunch', 'closingAuction', 'closed']),
  nextOpen: instantSchema.nullable(),
  feedDownSince: instantSchema.nullable(),
  calendarEnded: z.boolean().optional().describe("True once today is past the last year of the market's calendar."),
  realtime: z.boolean().describe('False when this caller sees prices 15 minutes late.'),
  source: z.string().describe("The feed's name, shown beside prices and backtests."),
  now: instantSchema,
});
export type MarketStatus = z.infer<typeof marketStatusSchema>;

export const securityDetailSchema = quotedSecuritySchema.extend({
  yearHigh: z.number().nullable(),
  yearLow: z.number().nullable(),
  marketStatus: marketStatusSchema,
});
export type SecurityDetail = z.infer<typeof securityDetailSchema>;

export const priceAdjustmentSchema = z.object({
  at: instantSchema.describe('The open of the ex-date.'),
  factor: z.number().describe('What earlier prices are multiplied by.'),
});
export type PriceAdjustment = z.infer<typeof priceAdjustmentSchema>;

export const marketOverviewSchema = z.object({
  indices: z.array(quotedSecuritySchema.extend({ sparkline: z.array(z.number()) })),
  futures: z.array(quotedSecuritySchema),
});
export type MarketOverview = z.infer<typeof marketOverviewSchema>;

export const moversSchema = z.object({
  gainers: z.array(quotedSecuritySchema),
  losers: z.array(quotedSecuritySchema),
  breadth: z.object({ up: z.int(), flat: z.int(), down: z.int() }),
});
export type Movers = z.infer<typeof moversSchema>;

/** Comma-separated symbols in a query string. */
export const symbolListSchema = z
  .string()
  .transform((text) => text.split(',').filter((part) => part.trim()))
  .pipe(z.array(z.string()).min(1).max(REQUEST_LIMITS.symbolsPerRequest))
  .pipe(z.array(symbolSchema));

/** A page of one symbol's bars: the newest `limit` that start before `before`. */
export const barPageQuery = z.object({
  symbol: symbolSchema,
  interval: intervalSchema.default('day'),
  before: instantSchema.optional(),
  limit: pageSize(300, REQUEST_LIMITS.candlesPerPage),
});
export type BarPage = z.infer<typeof barPageQuery>;
