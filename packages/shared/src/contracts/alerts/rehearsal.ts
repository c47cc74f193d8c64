import { z } from 'zod';
import { instantSchema, intervalSchema } from '../common';
import { trackRecordSchema } from '../diagnosis/track-record';
import { alertStandingSchema } from './monitoring';

export const alertRehearsalSchema = z.object({
  ruleText: z.string(),
  standing: alertStandingSchema,
  interval: intervalSchema.describe('The period of `series` and `firings`.'),
  tradingDays: z.int().describe('How many trading days the series spans.'),
  count: z.int().describe('How often the rule would have fired. A "once" alert counts as if re-armed each day.'),
  firings: z.array(z.object({ ts: instantSchema, index: z.int().describe('In `series`.'), price: z.number() })),
  series: z.object({ ts: z.array(instantSchema), close: z.array(z.number()) }),
  outcome: trackRecordSchema
    .nullable()
    .describe('What the price did after the firings: the bullish ones, if they go both ways.'),
});
export type AlertRehearsal = z.infer<typeof alertRehearsalSchema>;
