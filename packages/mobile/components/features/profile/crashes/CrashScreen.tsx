import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../layout/Screen';
import { EmptyState } from '../../../ui';

export function CrashScreen({ onLeave }: { onLeave(): void }) {
  const { t } = useTranslation('profile');
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="amber"
        title={t('crash.title')}
        hint={t('crash.hint')}
        action={{ label: t('crash.action'), onPress: onLeave }}
      />
    </Screen>
  );
}
