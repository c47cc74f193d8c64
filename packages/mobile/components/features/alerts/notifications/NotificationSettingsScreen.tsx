import {
  MARKETS,
  notificationEndpoints,
  type NotificationSettings,
  type NotificationSettingsChange,
} from '@tidebell/shared';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '../../../../hooks/useApi';
import { invalidate, setCached } from '../../../../lib/query-client';
import { useOnline } from '../../../../store/connection';
import { useUser } from '../../../../store/session';
import { Header, Screen } from '../../../layout';
import { GuestPrompt, QueryView, SectionHeader } from '../../../shared';
import { ListCard, MenuRow, showFailure, SwitchRow, Text } from '../../../ui';
import { QuietHours } from './QuietHours';
import { usePushPermission } from './usePushPermission';

function PermissionRow() {
  const { t } = useTranslation('alerts');
  const { permission = 'undetermined', enable } = usePushPermission();
  const granted = permission === 'granted';
  return (
    <ListCard>
      <MenuRow
        icon={granted ? Bell : BellOff}
        tone={granted ? 'green' : 'amber'}
        title={t('settings.device')}
        value={t(`settings.permission.${permission}`)}
        onPress={() => void enable()}
      />
    </ListCard>
  );
}

function Switches({ settings }: { settings: NotificationSettings }) {
  const { t } = useTranslation(['alerts', 'common']);
  const online = useOnline();
  const update = useApiMutation(notificationEndpoints.updateSettings, {
    scope: { id: 'notification-settings' },
    onError(error) {
      showFailure(error);
      void invalidate(notificationEndpoints.settings);
    },
  });

  function change(body: NotificationSettingsChange): void {
    setCached(
      notificationEndpoints.settings,
      {},
      {
        push: { ...settings.push, ...body.push },
        quietHours: { ...settings.quietHours, ...body.quietHours },
      },
    );
    update.mutate({ body }, { onError: () => setCached(notificationEndpoints.settings, {}, settings) });
  }

  return (
    <>
      <SectionHeader title={t('settings.markets')} icon={Globe} tone="blue" />
      <ListCard>
        {MARKETS.map((market) => (
          <SwitchRow
            key={market}
            title={t(`common:market.${market}`)}
            disabled={!online}
            value={settings.push[market]}
            onChange={(on) => change({ push: { [market]: on } })}
          />
        ))}
      </ListCard>
      <QuietHours value={settings.quietHours} disabled={!online} onChange={(quietHours) => change({ quietHours })} />
      <Text size={13} tone="secondary">
        {t('settings.stillRecorded')}
      </Text>
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useTranslation('alerts');
  const user = useUser();
  const query = useApiQuery(notificationEndpoints.settings, {}, { offline: true });

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <PermissionRow />
      {user ? <QueryView query={query}>{(settings) => <Switches settings={settings} />}</QueryView> : <GuestPrompt />}
    </Screen>
  );
}
