import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { instantSchema, intervalSchema, marketSchema, pageSize } from '../common';
import { alertFilterSchema } from './alert';
import { alertRuleSchema } from './draft';
import { alertReadingSchema } from './monitoring';

/** A firing, or a notice that the server changed the alert: for a split or dividend, a lapsed plan, a delisting. */
const ALERT_EVENT_KINDS = ['fired', 'rescaled', 'paused', 'expired'] as const;

/** What became of the push. `muted`: its market's switch is off. `noDevice`: no device, or no relay, to take it. */
const ALERT_DELIVERIES = ['pending', 'delivered', 'muted', 'quietHours', 'noDevice', 'failed'] as const;
export type AlertDelivery = (typeof ALERT_DELIVERIES)[number];

export const alertEventSchema = z.object({
  id: z.uuid().describe("Also its push's id, by which repeats are dropped."),
  alertId: z.uuid().describe('The alert may since have been edited or deleted.'),
  kind: z.enum(ALERT_EVENT_KINDS),
  symbol: z.string(),
  market: marketSchema,
  firedAt: instantSchema,
  price: z.number().nullable().describe('A price that traded. Null on a notice.'),
  title: z.string(),
  message: z.string(),
  rule: alertRuleSchema,
  ruleText: z.string(),
  note: z.string().nullable(),
  readings: z.array(alertReadingSchema),
  bar: z
    .object({
      interval: intervalSchema,
      ts: instantSchema,
      open: z.number(),
      high: z.number(),
      low: z.number(),
      close: z.number(),
    })
    .nullable(),
  delivered: z.boolean(),
  delivery: z.enum(ALERT_DELIVERIES),
  read: z.boolean(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

const alertEventPageSchema = alertFilterSchema.extend({
  alertId: z.uuid().optional(),
  kind: z.enum(ALERT_EVENT_KINDS).optional(),
  before: z.uuid().optional().describe('The id of the last event of the page before.'),
  limit: pageSize(100, 1000),
});
export type AlertEventPage = z.infer<typeof alertEventPageSchema>;

const unreadSchema = z.object({ count: z.int() });

export const alertEventEndpoints = defineEndpoints({
  list: {
    method: 'get',
    path: '/alert-events',
    summary: 'Firings and notices, newest first',
    access: 'user',
    query: alertEventPageSchema,
    response: z.array(alertEventSchema),
  },
  unread: {
    method: 'get',
    path: '/alert-events/unread',
    summary: 'How many events are unread',
    access: 'user',
    response: unreadSchema,
  },
  markRead: {
    method: 'post',
    path: '/alert-events/read',
    summary: 'Mark as read the event `upTo` and all before it, or every event',
    access: 'user',
    body: z.object({ upTo: z.uuid().optional() }).default({}),
    response: unreadSchema,
  },
});

export interface AlertServerEvents {
  /** An app that has shown the event as a notification calls `shown`, which marks it delivered. */
  alertEvent: (event: AlertEvent, shown: () => void) => void;
}
