import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { intervalSchema, stockMarketSchema, symbolParams, symbolSchema } from '../common';
import { indicatorEndpoints, indicatorIdSchema, signalKindSchema } from '../indicators';
import { diagnosisSchema, diagnosisSummarySchema } from './diagnosis';
import { reportCardSchema } from './report-card';
import { backtestSchema } from './track-record';

const signalRecordQuery = z
  .object({
    symbol: symbolSchema,
    interval: intervalSchema.default('day'),
    patternId: z.string().min(1).max(40).optional(),
    indicatorId: indicatorIdSchema.optional(),
    kind: signalKindSchema.optional().describe("Which of the indicator's signals. By default, its first."),
    params: indicatorEndpoints.series.query.shape.params,
    holdBars: z.coerce.number<number>().int().min(1).max(60).default(5),
  })
  .refine(({ patternId, indicatorId }) => patternId ?? indicatorId, 'Give a patternId or an indicatorId');
export type SignalRecordQuery = z.infer<typeof signalRecordQuery>;

export const diagnosisEndpoints = defineEndpoints({
  diagnosis: {
    method: 'get',
    path: '/diagnosis/:symbol',
    summary: "A stock's score, its parts and its backtest (premium)",
    access: 'user',
    params: symbolParams,
    response: diagnosisSchema,
  },
  summary: {
    method: 'get',
    path: '/diagnosis/:symbol/summary',
    summary: "A stock's trend verdicts, the model's lean and a strategy",
    access: 'public',
    params: symbolParams,
    response: diagnosisSummarySchema,
  },
  reportCard: {
    method: 'get',
    path: '/report-card',
    summary: 'How each band of scores has done in a market (premium)',
    access: 'user',
    query: z.object({ market: stockMarketSchema }),
    response: reportCardSchema,
  },
  trackRecord: {
    method: 'get',
    path: '/track-record',
    summary: "What followed an indicator's signal, or a candle pattern, on one symbol and period",
    access: 'public',
    query: signalRecordQuery,
    response: backtestSchema.extend({ source: z.string(), disclaimer: z.string() }),
  },
});
