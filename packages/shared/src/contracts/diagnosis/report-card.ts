import { z } from 'zod';
import { dateSchema, stockMarketSchema } from '../common';
import { modelEdgeSchema } from './diagnosis';

const scoreBandSchema = z.object({
  scoreFrom: z.int(),
  scoreTo: z.int(),
  samples: z.int().describe('Stock-days, which overlap.'),
  beatRate: z.number().describe("The share that beat the market's median stock."),
  avgReturn: z.number().describe('From the next open, before costs.'),
  avgExcess: z.number().describe("Over the market's average stock."),
});

export const HORIZONS = ['short', 'mid'] as const;
export type Horizon = (typeof HORIZONS)[number];

const horizonRecordSchema = z.object({
  holdDays: z.int(),
  days: z.int().describe('Trading days with a finished outcome.'),
  from: dateSchema,
  to: dateSchema,
  rankCorrelation: z.number().describe('The mean daily rank correlation between score and return.'),
  tStatistic: z.number().nullable(),
  edge: modelEdgeSchema,
  bands: z.array(scoreBandSchema).describe('Lowest scores first.'),
});
export type HorizonRecord = z.infer<typeof horizonRecordSchema>;

/** A horizon is null until some outcome has finished. */
const scoreRecordSchema = z.object({ short: horizonRecordSchema.nullable(), mid: horizonRecordSchema.nullable() });
export type ScoreRecord = z.infer<typeof scoreRecordSchema>;

export const reportCardSchema = z.object({
  market: stockMarketSchema,
  date: dateSchema.nullable(),
  modelVersion: z.string().nullable(),
  outOfSample: scoreRecordSchema.describe('Each past day, scored by a model fitted on earlier days only.'),
  issued: scoreRecordSchema.describe('Only the scores that were published before the next open.'),
  source: z.string(),
  disclaimer: z.string(),
});
export type ReportCard = z.infer<typeof reportCardSchema>;
