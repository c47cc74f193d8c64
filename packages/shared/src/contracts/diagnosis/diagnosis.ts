import { z } from 'zod';
import { dateSchema, instantSchema, marketSchema } from '../common';
import { backtestSchema } from './track-record';

const trendSchema = z.enum(['up', 'flat', 'down']);
export type Trend = z.infer<typeof trendSchema>;

const leanSchema = z.enum(['positive', 'neutral', 'negative']);
export type Lean = z.infer<typeof leanSchema>;

export const modelEdgeSchema = z
  .enum(['shown', 'none', 'untested'])
  .describe("Whether this market's scores have predicted returns out of sample.");
export type ModelEdge = z.infer<typeof modelEdgeSchema>;

export const STANCES = ['accumulate', 'buyDips', 'wait', 'reduce', 'avoid'] as const;
export type Stance = (typeof STANCES)[number];

export const FACTOR_GROUPS = ['technical', 'capitalFlow', 'fundamental'] as const;
export type FactorGroup = (typeof FACTOR_GROUPS)[number];

const DIAGNOSIS_NOTES = [
  'notAStock',
  'shortHistory',
  'smallMarket',
  'modelPending',
  'newerPrices',
  'notTrading',
  'thinlyTraded',
  'noEdge',
  'untested',
  'flowEstimated',
  'noFundamentals',
  'fundamentalsNotBacktested',
  'pooled',
] as const;
export type DiagnosisNoteCode = (typeof DIAGNOSIS_NOTES)[number];

/** A price of the strategy, with the kind of alert that watches for it. */
const planLevelSchema = z.object({ price: z.number(), alertKind: z.enum(['priceAbove', 'priceBelow']) });

const tradePlanSchema = z.object({
  stance: z.enum(STANCES),
  entry: planLevelSchema.extend({ low: z.number(), high: z.number() }).describe("`price` is the zone's nearer edge."),
  invalidation: planLevelSchema.describe('The level that would prove the stance wrong.'),
  resistance: planLevelSchema,
});
export type TradePlan = z.infer<typeof tradePlanSchema>;

export const diagnosisSummarySchema = z.object({
  symbol: z.string(),
  market: marketSchema,
  asOf: instantSchema.describe('The close of the last trading day that the diagnosis has seen.'),
  close: z.number().nullable(),
  shortTrend: trendSchema.nullable(),
  midTrend: trendSchema.nullable(),
  lean: z.object({ short: leanSchema, mid: leanSchema }).nullable().describe("Against the market's median stock."),
  modelEdge: modelEdgeSchema,
  strategy: tradePlanSchema.nullable(),
  strategyText: z.string(),
  notes: z
    .array(z.object({ code: z.enum(DIAGNOSIS_NOTES), text: z.string() }))
    .describe('Why something is null, and what to bear in mind about the rest.'),
  source: z.string(),
  disclaimer: z.string(),
});
export type DiagnosisSummary = z.infer<typeof diagnosisSummarySchema>;

const factorReadingSchema = z.object({
  id: z.string(),
  group: z.enum(FACTOR_GROUPS),
  name: z.string(),
  value: z.string().nullable().describe('Ready to show, such as "+4.2%". Null means no data.'),
  percentile: z.int().nullable().describe('0–100 in the market or, for a fundamental, in the sector.'),
  effect: z.number().describe('About how many points it adds to the score or takes off it.'),
});
export type FactorReading = z.infer<typeof factorReadingSchema>;

const scoreSchema = z.int().min(0).max(100);
const rankSchema = z.object({ position: z.int(), of: z.int() });
const reasonSchema = z.object({ factorId: z.string(), text: z.string() });

export const diagnosisSchema = diagnosisSummarySchema.extend({
  score: scoreSchema.nullable().describe("The share of the market's stocks that the model ranks below this one."),
  fundamental: scoreSchema.nullable(),
  technical: scoreSchema.nullable(),
  capitalFlow: scoreSchema.nullable(),
  winRate: z.number().nullable().describe('This and the next two repeat `backtest.signal`.'),
  avgReturn: z.number().nullable(),
  samples: z.int(),
  chance: z
    .object({ short: z.number(), mid: z.number() })
    .nullable()
    .describe("Of beating the market's median stock over 5 and 20 trading days, from 0 to 1."),
  factors: z.array(factorReadingSchema).describe('Strongest effect first.'),
  reasonsFor: z.array(reasonSchema),
  reasonsAgainst: z.array(reasonSchema),
  marketRank: rankSchema.nullable(),
  sectorRank: rankSchema.extend({ sector: z.string() }).nullable(),
  scoreHistory: z.array(z.object({ date: dateSchema, score: scoreSchema })).describe('Up to 120 days, oldest first.'),
  backtest: backtestSchema
    .extend({ scoreFrom: scoreSchema, scoreTo: scoreSchema, pooled: z.boolean() })
    .nullable()
    .describe("Days when the stock's score was in the same band as today. `pooled` adds similar stocks' days."),
  modelVersion: z.string().nullable(),
});
export type Diagnosis = z.infer<typeof diagnosisSchema>;
