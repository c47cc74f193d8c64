import { z } from 'zod';
import { inLocale, type Locale } from '../../locale';
import { instantSchema, intervalSchema } from '../common';
import { DISCLAIMER } from '../diagnosis';
import { isSignalKind } from './draft';
import type { AlertEvent } from './events';

/** What a push carries for the app, so that a tap opens the chart at the bar. A notice has no bar. */
export const pushDataSchema = z.object({
  eventId: z.string(),
  alertId: z.string(),
  symbol: z.string(),
  interval: intervalSchema.optional(),
  ts: instantSchema.optional(),
});
export type PushData = z.infer<typeof pushDataSchema>;

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

/** An event as a notification, the same whether the relay brings it or an open app shows it. */
export function pushMessageOf(event: AlertEvent, locale: Locale): PushMessage {
  const { id, alertId, symbol, bar } = event;
  const disclaimer = bar && isSignalKind(event.rule.kind) && inLocale(DISCLAIMER, locale);
  return {
    title: event.title,
    body: [event.message, event.note, disclaimer].filter(Boolean).join('\n'),
    data: { eventId: id, alertId, symbol, ...(bar && { interval: bar.interval, ts: bar.ts }) },
  };
}
