import { router, useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../../../store/session';
import { Header, Screen } from '../../../layout';
import { QueryView, SkeletonRows } from '../../../shared';
import { EmptyState } from '../../../ui';
import { AlertsGuestPrompt } from '../AlertsGuestPrompt';
import { useAlerts } from '../useAlerts';
import { AlertEditor } from './AlertEditor';

export function EditAlertScreen() {
  const { t } = useTranslation('alerts');
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useUser();
  const query = useAlerts();
  const listed = query.data?.find((each) => each.id === id);
  // The editor outlives its alert, so that a deletion on another phone does not take the typed text with it.
  const [alert, setAlert] = useState(listed);
  if (listed && listed !== alert) setAlert(listed);

  if (user && alert?.id === id) return <AlertEditor key={id} start={alert} alert={listed} />;

  const gone = (
    <EmptyState
      icon={BellOff}
      tone="neutral"
      title={t('gone.title')}
      hint={t('gone.hint')}
      action={{ label: t('gone.action'), onPress: () => router.dismissTo('/alerts') }}
    />
  );
  return (
    <Screen header={<Header title={t('editor.edit')} />}>
      {user ? (
        <QueryView query={query}>{() => (query.isFetching ? <SkeletonRows /> : gone)}</QueryView>
      ) : (
        <AlertsGuestPrompt />
      )}
    </Screen>
  );
}
