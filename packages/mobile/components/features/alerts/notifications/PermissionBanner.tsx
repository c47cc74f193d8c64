import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui';
import { usePushPermission } from './usePushPermission';

/** Before the user has been asked, the banner shows only if it `invites`: there is then an alert to be told about. */
export function PermissionBanner({ invites = false }: { invites?: boolean }) {
  const { t } = useTranslation('alerts');
  const { permission, enable } = usePushPermission();
  if (permission !== 'denied' && !(permission === 'undetermined' && invites)) return null;

  return (
    <Banner
      tone="amber"
      icon={BellOff}
      title={t('push.off')}
      message={t('push.offHint')}
      action={{ label: t(permission === 'denied' ? 'push.openSettings' : 'push.turnOn'), onPress: () => void enable() }}
    />
  );
}
