import { deviceSchema, pushDataSchema, type Device, type PushMessage } from '@tidebell/shared';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../i18n';
import type { PushNotification, PushPort, PushPorts } from '../ports/push.port';

const CHANNEL_ID = 'alerts';

/** Android shows its permission prompt only once the app has a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('tabs.alerts'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const deviceOf = ({ type, data }: Notifications.DevicePushToken): Device =>
  deviceSchema.parse({ platform: type, token: data });

const isRemote = ({ request: { trigger } }: Notifications.Notification): boolean =>
  trigger != null && 'type' in trigger && trigger.type === 'push';

function messageOf({ request: { content } }: Notifications.Notification): PushMessage | undefined {
  const { data } = pushDataSchema.safeParse(content.data);
  return data && { title: content.title ?? '', body: content.body ?? '', data };
}

/** An open app hears of an event by socket as well as by push, so it decides for itself which of the two to show. */
async function handleNotification(notification: Notifications.Notification) {
  const shown = !(isRemote(notification) && messageOf(notification));
  return { shouldShowBanner: shown, shouldShowList: shown, shouldPlaySound: shown, shouldSetBadge: false };
}

const push: PushPort = {
  async getPermission() {
    const { granted, status, ios } = await Notifications.getPermissionsAsync();
    if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
    return status === Notifications.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  openSettings: () => Linking.openSettings(),

  async registerDevice() {
    await ensureChannel();
    return deviceOf(await Notifications.getDevicePushTokenAsync());
  },

  async unregisterDevice() {
    await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.unregisterForNotificationsAsync()]);
  },

  onDeviceChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) => listener(deviceOf(token)));
    return () => subscription.remove();
  },

  async show({ title, body, data }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: data.eventId,
      content: { title, body, data, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  onNotification(listener) {
    function report(notification: Notifications.Notification, action: PushNotification['action']): void {
      const message = messageOf(notification);
      if (message) listener({ ...message, action });
    }
    function reportTap(response: Notifications.NotificationResponse | null): void {
      if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
      Notifications.clearLastNotificationResponse();
      report(response.notification, 'opened');
    }

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(reportTap),
      Notifications.addNotificationReceivedListener((notification) => {
        if (isRemote(notification)) report(notification, 'received');
      }),
    ];
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

/** The system's own notifications and the device's APNs or FCM token. Expo's push service plays no part. */
export function createPushPorts(): PushPorts {
  Notifications.setNotificationHandler({ handleNotification });
  return { push };
}
