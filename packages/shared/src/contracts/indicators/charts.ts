import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { instantSchema } from '../common';
import { barPageQuery, symbolListSchema } from '../market';
import { indicatorDefSchema, indicatorIdSchema, indicatorParamsSchema, signalSchema } from './definitions';

const indicatorSeriesSchema = z.object({
  ts: z.array(instantSchema).describe('The same bars as the same page of candles.'),
  plots: z.record(z.string(), z.array(z.number().nullable())),
  signals: z.array(signalSchema).describe('On closed bars only.'),
});
export type IndicatorSeries = z.infer<typeof indicatorSeriesSchema>;

const patternSignalSchema = signalSchema.extend({
  patternId: z.string(),
  meaning: z.string(),
  candles: z.int().describe('How many candles make it. `ts` is the last of them.'),
});
export type PatternSignal = z.infer<typeof patternSignalSchema>;

const priceLevelSchema = z.object({
  kind: z.enum(['support', 'resistance']),
  price: z.number(),
  strength: z.int().min(1).max(100),
  touches: z.int().describe('How many swings turned here.'),
  volumePct: z.number().describe('The share of volume that traded around this price.'),
  lastTouch: instantSchema.nullable(),
});
export type PriceLevel = z.infer<typeof priceLevelSchema>;

const signalBadgeSchema = signalSchema.extend({ indicatorLabel: z.string(), barsAgo: z.int() });
export type SignalBadge = z.infer<typeof signalBadgeSchema>;

const PARAMS_FORMS = 'numbers in order, such as 12,26,9, or JSON by name, such as {"fast":12}';

const paramsText = z
  .string()
  .max(200)
  .describe(`Either ${PARAMS_FORMS}.`)
  .transform((text): unknown => {
    try {
      return JSON.parse(/^\s*[[{]/.test(text) ? text : `[${text}]`);
    } catch {
      return text;
    }
  })
  .pipe(z.union([z.array(z.number()), indicatorParamsSchema], { error: `Expected ${PARAMS_FORMS}` }));

export const indicatorEndpoints = defineEndpoints({
  list: {
    method: 'get',
    path: '/indicators',
    summary: 'The catalogue of indicators',
    access: 'public',
    response: z.array(indicatorDefSchema),
  },
  series: {
    method: 'get',
    path: '/indicators/:id/series',
    summary: "An indicator's plots and signals for a page of candles",
    access: 'public',
    params: z.object({ id: indicatorIdSchema }),
    query: barPageQuery.extend({ params: paramsText.optional() }),
    response: indicatorSeriesSchema,
  },
  patterns: {
    method: 'get',
    path: '/patterns',
    summary: 'The K-line patterns in a page of candles',
    access: 'public',
    query: barPageQuery,
    response: z.array(patternSignalSchema),
  },
  levels: {
    method: 'get',
    path: '/levels',
    summary: 'Support and resistance, highest first',
    access: 'public',
    query: barPageQuery.omit({ limit: true }),
    response: z.array(priceLevelSchema),
  },
  badges: {
    method: 'get',
    path: '/signals/latest',
    summary: "Each symbol's most recent daily signal, if it has a fresh one",
    access: 'public',
    query: z.object({ symbols: symbolListSchema }),
    response: z.array(signalBadgeSchema),
  },
});
