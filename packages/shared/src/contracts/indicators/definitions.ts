import { z } from 'zod';
import { instantSchema, intervalSchema } from '../common';

export const INDICATOR_FAMILIES = [
  'tidebell',
  'averages',
  'trend',
  'momentum',
  'volatility',
  'volume',
  'classics',
  'statistics',
  'relative',
] as const;
export type IndicatorFamily = (typeof INDICATOR_FAMILIES)[number];

const SIGNAL_KINDS = ['buy', 'sell', 'reduce', 'reversalUp', 'reversalDown', 'pattern'] as const;
export const signalKindSchema = z.enum(SIGNAL_KINDS);
export type SignalKind = z.infer<typeof signalKindSchema>;

const signalDirectionSchema = z.enum(['up', 'down']);
export type SignalDirection = z.infer<typeof signalDirectionSchema>;

/** How to write a value. A `flag` is 1 on the bars where something happens, and 0 on the rest. */
export const valueUnitSchema = z.enum([
  'price',
  'percent',
  'volume',
  'pricePerVolume',
  'money',
  'multiple',
  'number',
  'flag',
]);
export type ValueUnit = z.infer<typeof valueUnitSchema>;

export const indicatorIdSchema = z.string().trim().toLowerCase().min(1).max(40);

/** Parameters by name. One that is left out takes its default. */
export const indicatorParamsSchema = z.record(z.string().max(20), z.number());
export type IndicatorParams = z.infer<typeof indicatorParamsSchema>;

const paramDefSchema = z.object({
  name: z.string(),
  label: z.string(),
  default: z.number(),
  min: z.number(),
  max: z.number(),
  step: z.number().describe('1 means whole numbers only.'),
});
export type ParamDef = z.infer<typeof paramDefSchema>;

const plotKey = z.string().describe("A key of the series' `plots`.");
const labelledKey = z.object({ key: plotKey, label: z.string() });
const toneSchema = z.enum(['up', 'down', 'neutral']);
const tone = toneSchema.optional().describe('A fixed colour. Without one, the chart takes the next of its own.');

const plotDefSchema = z.discriminatedUnion('kind', [
  labelledKey.extend({
    kind: z.literal('line'),
    tone,
    param: z.string().optional().describe('The parameter whose value follows the label, as in MA20.'),
  }),
  labelledKey.extend({ kind: z.literal('dots'), tone, trendKey: plotKey.optional() }),
  labelledKey
    .extend({ kind: z.literal('histogram'), tone, trendKey: plotKey.optional() })
    .describe('Bars from zero, coloured by `tone`, else by the sign of `trendKey`, else by their own sign.'),
  labelledKey
    .extend({ kind: z.literal('twoColour'), trendKey: plotKey })
    .describe('A line in the up colour where `trendKey` is above zero, the down colour below, and neutral at zero.'),
  z.object({ kind: z.literal('band'), upper: labelledKey, lower: labelledKey }),
  z
    .object({ kind: z.literal('strip'), rows: z.array(labelledKey) })
    .describe('Rows of cells, top first: 1 is strong, -1 weak and 0 neither.'),
]);
export type PlotDef = z.infer<typeof plotDefSchema>;

const signalDefSchema = z.object({
  kind: signalKindSchema,
  direction: signalDirectionSchema,
  label: z.string(),
  meaning: z.string(),
});
export type SignalDef = z.infer<typeof signalDefSchema>;

export const indicatorDefSchema = z.object({
  id: z.string(),
  name: z.string(),
  label: z.string().describe('A short name for legends and chips.'),
  reading: z.string().describe('How to read it.'),
  keywords: z.string().describe('Its id and its names in both languages, in lower case, to search in.'),
  family: z.enum(INDICATOR_FAMILIES),
  familyName: z.string(),
  pane: z.enum(['main', 'sub']),
  premium: z.boolean(),
  params: z.array(paramDefSchema),
  plots: z.array(plotDefSchema),
  guides: z.array(z.number()).describe('Levels at which to rule the pane.'),
  unit: valueUnitSchema,
  precision: z.int().nullable().describe("Decimals to show. Null means those of the security's price."),
  needsBenchmark: z.boolean().describe("True if it compares a stock with its market's index."),
  signals: z.array(signalDefSchema).describe('At most one of each kind. Empty if it gives none.'),
});
export type IndicatorDef = z.infer<typeof indicatorDefSchema>;

export const signalSchema = z.object({
  symbol: z.string(),
  indicatorId: z.string(),
  interval: intervalSchema,
  ts: instantSchema,
  kind: signalKindSchema,
  direction: toneSchema.describe('Only a pattern can be neutral.'),
  label: z.string(),
});
export type Signal = z.infer<typeof signalSchema>;
