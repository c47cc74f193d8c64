import { z } from 'zod';
import { defineEndpoints } from '../../endpoint';
import { isTimeZone } from '../common';

const clockTime = z.iso.time({ precision: -1, error: 'Expected a time such as 23:00' });

const pushSwitchesSchema = z.object({ HK: z.boolean(), US: z.boolean(), FUT: z.boolean() });

/** From `start` up to `end`, across midnight if `end` is the earlier. */
const quietHoursSchema = z.object({
  enabled: z.boolean(),
  start: clockTime,
  end: clockTime,
  timeZone: z.string().max(60).refine(isTimeZone, 'Expected a time zone such as Asia/Hong_Kong'),
});

const notificationSettingsSchema = z.object({ push: pushSwitchesSchema, quietHours: quietHoursSchema });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const notificationSettingsChangeSchema = z
  .object({ push: pushSwitchesSchema.partial(), quietHours: quietHoursSchema.partial() })
  .partial();
export type NotificationSettingsChange = z.infer<typeof notificationSettingsChangeSchema>;

export const deviceSchema = z.object({
  token: z
    .string()
    .min(1)
    .max(2000)
    .regex(/^[ -~]*$/, 'Expected ASCII text'),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.infer<typeof deviceSchema>;

export const notificationEndpoints = defineEndpoints({
  settings: {
    method: 'get',
    path: '/notification-settings',
    summary: 'Push switches and quiet hours',
    access: 'user',
    response: notificationSettingsSchema,
  },
  updateSettings: {
    method: 'patch',
    path: '/notification-settings',
    summary: 'Change push switches or quiet hours',
    access: 'user',
    body: notificationSettingsChangeSchema,
    response: notificationSettingsSchema,
  },
  registerDevice: {
    method: 'post',
    path: '/devices',
    summary: 'Send pushes to this device until this session ends',
    access: 'user',
    status: 201,
    body: deviceSchema,
    response: deviceSchema,
  },
  unregisterDevice: {
    method: 'delete',
    path: '/devices',
    summary: 'Stop pushes to the devices that this session registered',
    access: 'user',
    response: z.null(),
  },
});
