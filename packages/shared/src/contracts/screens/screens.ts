import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { dateSchema, stockMarketSchema, type StockMarket } from '../common';
import { conditionSchema } from '../indicators/conditions';
import { screenRuleSchema } from './strategies';

/** The least average daily turnover over 20 days, in the market's currency, of a stock that counts as liquid. */
export const TURNOVER_FLOORS: Record<StockMarket, number> = { HK: 1_000_000, US: 100_000 };

const builtInScreenSchema = z.object({
  id: z.string(),
  ownerId: z.null(),
  name: z.string(),
  type: z.literal('builtin'),
  market: stockMarketSchema,
  conditions: z.array(conditionSchema).describe('Empty: a built-in finds what any one of its models finds.'),
  premium: z.boolean(),
  description: z.string(),
  runDate: dateSchema.nullable().describe('The trading day last screened. Null before the first run.'),
  hitCount: z.int(),
  models: z.array(z.object({ id: z.string(), name: z.string(), rule: z.string(), hitCount: z.int() })),
  note: z.string().nullable().describe('Why it could not be run on that day.'),
  disclaimer: z.string(),
});
export type BuiltInScreen = z.infer<typeof builtInScreenSchema>;

const screenResultSchema = z.object({
  strategyId: z.string().nullable().describe('Null for conditions that are not saved.'),
  runDate: dateSchema,
  symbol: z.string(),
  name: z.string(),
  nameZh: z.string().nullable(),
  price: z.number().describe('The last close that was screened.'),
  changePct: z.number().nullable().describe("Against the previous day's close. Null on a first day of trading."),
  reason: z.string(),
  score: z.number().describe("Its rank, up to 100: by a built-in model's own measure, or else by turnover."),
  models: z.array(z.string()).describe('The built-in models that found it.'),
});
export type ScreenResult = z.infer<typeof screenResultSchema>;

const resultsQuery = z.object({
  market: stockMarketSchema.optional().describe("By default HK, or a saved strategy's own."),
  model: z.string().max(40).optional(),
  liquidOnly: z.stringbool().optional().describe("By default true, or a saved strategy's own."),
});
export type ScreenResultsQuery = z.infer<typeof resultsQuery>;

export const screenEndpoints = defineEndpoints({
  list: {
    method: 'get',
    path: '/screens',
    summary: 'The built-in strategies, with the hit counts of their last run',
    access: 'public',
    query: resultsQuery.omit({ model: true }),
    response: z.array(builtInScreenSchema),
  },
  results: {
    method: 'get',
    path: '/screens/:id/results',
    summary: "A built-in strategy's last hits, or what a saved strategy finds now, best first",
    access: 'public',
    rate: 'compute',
    params: z.object({ id: z.string().max(40) }),
    query: resultsQuery,
    response: z.array(screenResultSchema),
  },
  run: {
    method: 'post',
    path: '/screens/run',
    summary: 'The stocks that meet every condition now, most traded first',
    access: 'public',
    rate: 'compute',
    body: screenRuleSchema,
    response: z.array(screenResultSchema),
  },
});
