import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { dateSchema, symbolSchema } from './common';
import { feedEndpoint, LARGEST_QUANTITY } from './market/feed';

/** Ratios are plain multiples. `roe`, `netMargin`, the growth rates and `dividendYield` are in percent. */
export const FUNDAMENTAL_FIELDS = [
  'pe',
  'pb',
  'ps',
  'eps',
  'roe',
  'netMargin',
  'revenueGrowth',
  'earningsGrowth',
  'debtToEquity',
  'dividendYield',
  'marketCap',
  'ebitda',
] as const;
export type FundamentalField = (typeof FUNDAMENTAL_FIELDS)[number];

/** A company's figures as they became known on `publishedAt`, a date. A figure that was not given is absent. */
export type Fundamentals = { symbol: string; publishedAt: string } & Partial<Record<FundamentalField, number>>;

/** One day's buyer-initiated less seller-initiated turnover: of all orders, and of large ones. */
export interface CapitalFlow {
  symbol: string;
  date: string;
  netInflow: number;
  mainNetInflow?: number;
}

const amount = z.number().min(-LARGEST_QUANTITY).max(LARGEST_QUANTITY);
/** Feeds send null for a figure that they lack. */
const amountIfAny = amount.nullish().transform((value) => value ?? undefined);
const figures = Object.fromEntries(FUNDAMENTAL_FIELDS.map((field) => [field, amountIfAny]));

export const feedFundamentalsSchema = z
  .object({
    symbol: symbolSchema,
    publishedAt: dateSchema.describe('The day on which the figures became public, not the end of their period.'),
    ...(figures as Record<FundamentalField, typeof amountIfAny>),
  })
  .refine((report) => FUNDAMENTAL_FIELDS.some((field) => report[field] !== undefined), 'No figures');

export const feedFlowSchema = z.object({
  symbol: symbolSchema,
  date: dateSchema,
  netInflow: amount,
  mainNetInflow: amountIfAny,
});

export const fundamentalEndpoints = defineEndpoints({
  fundamentals: feedEndpoint('/feed/fundamentals', "Send companies' published figures", feedFundamentalsSchema),
  flows: feedEndpoint('/feed/flows', "Send each day's capital flow", feedFlowSchema),
});
