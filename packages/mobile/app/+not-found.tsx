import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../components/layout';
import { EmptyState } from '../components/ui';

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon={Compass}
        title={t('notFound.title')}
        hint={t('notFound.hint')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
