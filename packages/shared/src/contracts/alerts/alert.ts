import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { idParams, instantSchema, marketSchema, symbolSchema } from '../common';
import { conditionSchema } from '../indicators';
import { ALERT_REPEATS, alertChangeSchema, alertDraftSchema, alertRuleSchema } from './draft';
import { alertMonitoringSchema } from './monitoring';
import { alertRehearsalSchema } from './rehearsal';

const ALERT_STATES = ['active', 'paused', 'triggered', 'expired'] as const;

export const alertSchema = alertRuleSchema.extend({
  id: z.uuid(),
  userId: z.uuid(),
  symbol: z.string(),
  market: marketSchema,
  name: z.string().describe("The security's name."),
  repeat: z.enum(ALERT_REPEATS),
  state: z.enum(ALERT_STATES).describe('A daily alert stays active after it fires.'),
  note: z.string().nullable(),
  overrideQuietHours: z.boolean(),
  lastFiredAt: instantSchema.nullable(),
  createdAt: instantSchema,
  ruleText: z.string().describe('The rule as a sentence.'),
  monitoring: alertMonitoringSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export const alertFilterSchema = z.object({ symbol: symbolSchema.optional(), market: marketSchema.optional() });
export type AlertFilter = z.infer<typeof alertFilterSchema>;

const alertPresetSchema = z.object({
  id: z.string(),
  name: z.string(),
  conditions: z.array(conditionSchema),
  repeat: z.enum(ALERT_REPEATS),
});
export type AlertPreset = z.infer<typeof alertPresetSchema>;

export const alertEndpoints = defineEndpoints({
  list: {
    method: 'get',
    path: '/alerts',
    summary: "The user's alerts with their monitoring, newest first",
    access: 'user',
    query: alertFilterSchema,
    response: z.array(alertSchema),
  },
  create: {
    method: 'post',
    path: '/alerts',
    summary: 'Save and arm an alert',
    access: 'user',
    status: 201,
    body: alertDraftSchema,
    response: alertSchema,
  },
  presets: {
    method: 'get',
    path: '/alert-presets',
    summary: 'Ready-made condition alerts',
    access: 'public',
    response: z.array(alertPresetSchema),
  },
  rehearse: {
    method: 'post',
    path: '/alerts/rehearsal',
    summary: 'How often and where a draft would have fired',
    access: 'user',
    rate: 'compute',
    body: alertDraftSchema,
    response: alertRehearsalSchema,
  },
  get: {
    method: 'get',
    path: '/alerts/:id',
    summary: 'One alert',
    access: 'user',
    params: idParams,
    response: alertSchema,
  },
  update: {
    method: 'patch',
    path: '/alerts/:id',
    summary: 'Edit, pause or resume an alert',
    access: 'user',
    params: idParams,
    body: alertChangeSchema,
    response: alertSchema,
  },
  remove: {
    method: 'delete',
    path: '/alerts/:id',
    summary: 'Delete an alert, keeping its events',
    access: 'user',
    params: idParams,
    response: z.null(),
  },
});
