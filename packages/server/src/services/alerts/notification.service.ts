import { tz } from '@date-fns/tz';
import type { AlertDelivery, Device, Market, NotificationSettings, NotificationSettingsChange } from '@tidebell/shared';
import { format } from 'date-fns/format';
import { defineService } from '../../context';
import * as deliveries from '../../repositories/alerts/delivery.repository';
import * as owners from '../../repositories/alerts/owner.repository';
import type { Member } from '../viewer';

/** Each reinstall leaves a dead token behind, so the oldest give way. */
const MOST_DEVICES = 20;

export const withDefaults = (changes: NotificationSettingsChange = {}): NotificationSettings => ({
  push: { HK: true, US: true, FUT: true, ...changes.push },
  quietHours: { enabled: false, start: '23:00', end: '07:00', timeZone: 'Asia/Hong_Kong', ...changes.quietHours },
});

function isQuietTime({ enabled, start, end, timeZone }: NotificationSettings['quietHours'], now: number): boolean {
  if (!enabled) return false;
  const time = format(now, 'HH:mm', { in: tz(timeZone) });
  return start <= end ? time >= start && time < end : time >= start || time < end;
}

/** Why an alert's push is held back just now, if it is. */
export function mutedBy(
  settings: NotificationSettings,
  alert: { market: Market; overrideQuietHours: boolean },
  now: number,
): AlertDelivery | undefined {
  if (!settings.push[alert.market]) return 'muted';
  return !alert.overrideQuietHours && isQuietTime(settings.quietHours, now) ? 'quietHours' : undefined;
}

/** Where a user's pushes go, and when. */
export const notificationService = defineService(({ db }) => {
  const settings = async (userId: string) => withDefaults((await owners.listSettings(db, [userId])).at(0));

  return {
    settings,

    async updateSettings(userId: string, change: NotificationSettingsChange): Promise<NotificationSettings> {
      await owners.mergeSettings(db, userId, change);
      return settings(userId);
    },

    async registerDevice({ user, sessionId }: Member, device: Device): Promise<Device> {
      await deliveries.saveDevice(db, sessionId, device);
      await deliveries.keepNewestDevices(db, user.id, MOST_DEVICES);
      return device;
    },

    unregisterDevices: ({ sessionId }: Member) => deliveries.removeDevices(db, sessionId),
  };
});
