import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Crown from 'lucide-react-native/icons/crown';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../store/session';
import { ListCard, MenuRow } from '../../ui';
import { usePushPermission } from '../alerts/notifications/usePushPermission';
import { usePlan } from './plan/usePlan';

export function AccountMenu() {
  const { t } = useTranslation(['profile', 'alerts']);
  const user = useUser();
  const { term } = usePlan();
  const { permission } = usePushPermission();

  return (
    <ListCard>
      <MenuRow
        icon={Crown}
        tone="amber"
        title={t('plan.title')}
        hint={term ?? t('plan.upgrade')}
        onPress={() => router.push('/plan')}
      />
      {user && (
        <MenuRow
          icon={permission === 'denied' ? BellOff : Bell}
          title={t('alerts:settings.title')}
          value={permission && t(`alerts:settings.permission.${permission}`)}
          onPress={() => router.push('/alerts/settings')}
        />
      )}
      {user?.role === 'editor' && (
        <MenuRow icon={SquarePen} title={t('console')} onPress={() => router.push('/console')} />
      )}
    </ListCard>
  );
}
