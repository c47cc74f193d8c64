import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../../store/session';
import { Header, Screen } from '../../../layout';
import { AlertsGuestPrompt } from '../AlertsGuestPrompt';
import { alertLinkSchema } from '../editor-link';
import { AlertEditor } from './AlertEditor';

export function NewAlertScreen() {
  const { t } = useTranslation('alerts');
  const link = useLocalSearchParams();
  if (useUser()) return <AlertEditor start={alertLinkSchema.parse(link)} />;
  return (
    <Screen header={<Header title={t('editor.new')} />}>
      <AlertsGuestPrompt />
    </Screen>
  );
}
