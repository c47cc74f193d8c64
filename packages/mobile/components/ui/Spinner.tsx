import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

export function Spinner({ size = 22 }: { size?: number }) {
  const { t } = useTranslation();
  return <ActivityIndicator size={size} aria-label={t('loading')} />;
}
