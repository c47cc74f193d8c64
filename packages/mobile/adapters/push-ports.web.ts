import { i18n } from '../i18n';
import type { PushPorts } from '../ports/push.port';
import { showToast } from '../store/toast';
import { createPushBanners } from './push-banners';

/** A browser has no push address, so it is notified only while the page is open. */
export function createPushPorts(): PushPorts {
  const { open, ...banners } = createPushBanners();
  const supported = 'Notification' in globalThis;

  return {
    push: {
      ...banners,
      registerDevice: async () => null,
      async getPermission() {
        // Safari on a phone has no notifications, and a banner needs nobody's leave.
        if (!supported) return 'granted';
        return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
      },
      async requestPermission() {
        await Notification.requestPermission();
      },
      openSettings: async () => showToast({ tone: 'amber', message: i18n.t('push.browserSettings', { ns: 'alerts' }) }),
      async show(message) {
        await banners.show(message);
        if (!supported || document.hasFocus()) return;
        const notification = new Notification(message.title, { body: message.body, tag: message.data.eventId });
        notification.onclick = () => {
          window.focus();
          open(message);
        };
      },
    },
  };
}
