import type { PushMessage } from '@tidebell/shared';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { i18n } from '../i18n';
import { createListeners } from '../lib/listeners';
import type { PushNotification } from '../ports/push.port';
import { hideToast, showToast } from '../store/toast';

/** Notifications as banners inside the app, for where the system draws none. */
export function createPushBanners() {
  const taps = createListeners<PushNotification>();
  const open = (message: PushMessage): void => void taps.notify({ ...message, action: 'opened' });

  return {
    open,
    onNotification: taps.add,
    unregisterDevice: async () => hideToast(),
    show: async (message: PushMessage) =>
      showToast({
        icon: BellRing,
        title: message.title,
        message: message.body,
        action: { label: i18n.t('push.view', { ns: 'alerts' }), onPress: () => open(message) },
      }),
  };
}
