import { z } from 'zod';
import { instantSchema } from '../common';

/** One number that a rule looks at: a price, a change, an indicator's line or a condition's left side. */
export const alertReadingSchema = z.object({
  label: z.string(),
  value: z.number().nullable(),
  target: z.number().nullable().describe('What the value is compared with.'),
  met: z.boolean().nullable().describe("Null for an indicator's line, which is not a test by itself."),
});
export type AlertReading = z.infer<typeof alertReadingSchema>;

/** Where a rule stands just now. */
export const alertStandingSchema = z.object({
  price: z.number().nullable(),
  value: z.number().nullable().describe('The value of the first reading.'),
  distance: z
    .number()
    .nullable()
    .describe('The move in percent that takes the price to the level: 0 once there, null for signal rules.'),
  alreadyTrue: z.boolean(),
  readings: z.array(alertReadingSchema),
});
export type AlertStanding = z.infer<typeof alertStandingSchema>;

const ALERT_QUIET_REASONS = [
  'paused',
  'planLapsed',
  'noRealtime',
  'triggered',
  'delisted',
  'suspended',
  'firedToday',
  'marketClosed',
  'lunch',
  'feedDown',
] as const;
export type AlertQuietReason = (typeof ALERT_QUIET_REASONS)[number];

export const alertMonitoringSchema = alertStandingSchema.extend({
  lastCheckedAt: instantSchema.nullable().describe('Null until a bar has closed since it was armed.'),
  quiet: z
    .object({ reason: z.enum(ALERT_QUIET_REASONS), since: instantSchema.nullable(), until: instantSchema.nullable() })
    .nullable()
    .describe('Why it cannot fire just now. Null while it is being watched.'),
});
export type AlertMonitoring = z.infer<typeof alertMonitoringSchema>;
