import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { GuestPrompt } from '../../shared';

export function AlertsGuestPrompt() {
  const { t } = useTranslation('alerts');
  return <GuestPrompt icon={BellRing} title={t('guest.title')} hint={t('guest.hint')} />;
}
