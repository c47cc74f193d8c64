import { createPushBanners } from '@tidebell/mobile/adapters/push-banners';
import type { PushPermission, PushPorts } from '@tidebell/mobile/ports/push.port';
import { confirm } from '@tidebell/mobile/store/confirm';
import { persistedStore } from '@tidebell/mobile/store/persisted';
import { deviceSchema } from '@tidebell/shared';
import { Platform } from 'react-native';

/**
 * Pushes as banners in the app, behind a permission of its own. A dialog stands for both the system's prompt and its
 * settings: Alerts, Notification settings, "On this device" opens it.
 */
export function createPushStandIns(): PushPorts {
  const system = persistedStore<{ permission: PushPermission; token: string }>('dev.push', {
    permission: 'granted',
    token: `dev-${Math.random().toString(36).slice(2)}`,
  });

  async function askPermission(): Promise<void> {
    const allowed = await confirm({
      title: 'Allow notifications from Tidebell?',
      message: "In development, this dialog stands in for the phone's own settings.",
      confirmLabel: 'Allow',
      cancelLabel: "Don't allow",
    });
    system.setState({ permission: allowed ? 'granted' : 'denied' });
  }

  return {
    push: {
      ...createPushBanners(),
      getPermission: async () => system.getState().permission,
      requestPermission: askPermission,
      openSettings: askPermission,
      async registerDevice() {
        const { token } = system.getState();
        // Stores the token, so that a restart is the same device.
        system.setState({ token });
        return deviceSchema.parse({ token, platform: Platform.OS });
      },
    },
  };
}
