import { z } from 'zod';
import { instantSchema } from '../common';

const TRACK_VERDICTS = ['better', 'noEdge', 'worse', 'tooFew'] as const;
export type TrackVerdict = (typeof TRACK_VERDICTS)[number];

const tradeSideSchema = z.enum(['buy', 'sell']);
export type TradeSide = z.infer<typeof tradeSideSchema>;

/** Rates and returns are fractions (0.05 is 5%), net of costs. */
const outcomeStatsSchema = z.object({
  samples: z.int(),
  winRate: z.number(),
  winRateLow: z.number().describe('The 95% Wilson interval, widened where cases share their dates.'),
  winRateHigh: z.number(),
  avgReturn: z.number(),
  medianReturn: z.number(),
  worstDrawdown: z.number().describe('The deepest setback from its best close within any one case: zero or less.'),
});
export type OutcomeStats = z.infer<typeof outcomeStatsSchema>;

/** What followed a signal: entered at the next open, and left at the close of the `holdBars`th bar. */
export const trackRecordSchema = z.object({
  verdict: z.enum(TRACK_VERDICTS).describe('How the signal compares with any day.'),
  side: tradeSideSchema.describe("For `sell`, every figure is the seller's: a fall in price is a gain."),
  holdBars: z.int(),
  cost: z.number().describe('The round-trip cost taken off each case.'),
  stocks: z.int().describe('How many stocks gave cases.'),
  from: instantSchema.nullable(),
  to: instantSchema.nullable(),
  signal: outcomeStatsSchema.nullable().describe('Null without a finished case.'),
  anyDay: outcomeStatsSchema.nullable().describe('The same trade in the same stocks, with no signal.'),
  index: outcomeStatsSchema.nullable().describe("The same trade in the market's index, on the dates of the cases."),
});
export type TrackRecord = z.infer<typeof trackRecordSchema>;

const backtestCaseSchema = z.object({
  symbol: z.string(),
  signalTs: instantSchema,
  entryTs: instantSchema,
  exitTs: instantSchema,
  entryPrice: z.number(),
  exitPrice: z.number(),
  netReturn: z.number(),
});
export type BacktestCase = z.infer<typeof backtestCaseSchema>;

/** A track record with what it takes to draw it. */
export const backtestSchema = trackRecordSchema.extend({
  histogram: z
    .array(z.object({ from: z.number(), to: z.number(), count: z.int() }))
    .describe('Equal bins of net return with an edge at zero. The outer two also hold what lies beyond them.'),
  equity: z
    .array(z.object({ ts: instantSchema, strategy: z.number(), buyAndHold: z.number() }))
    .describe('What 1 grew to, oldest first. Several stocks share the money equally.'),
  cases: z.array(backtestCaseSchema).describe('The newest 100, newest first.'),
});
export type Backtest = z.infer<typeof backtestSchema>;
