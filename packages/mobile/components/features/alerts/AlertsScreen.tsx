import { MARKETS } from '@tidebell/shared';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../store/connection';
import { useUser } from '../../../store/session';
import { TabScreen } from '../../layout';
import { MarketChips, type MarketFilter } from '../../shared';
import { Column, IconButton, Row, Segmented } from '../../ui';
import { AlertsGuestPrompt } from './AlertsGuestPrompt';
import { openAlertEditor } from './editor-link';
import { History } from './history/History';
import { AlertList } from './list/AlertList';
import { useAlerts } from './useAlerts';
import { useUnreadAlertCount } from './useUnreadAlertCount';

function MemberAlerts() {
  const { t } = useTranslation(['alerts', 'common']);
  const tab = useLocalSearchParams().tab === 'history' ? 'history' : 'alerts';
  const [filter, setFilter] = useState<MarketFilter>('all');
  const market = filter === 'all' ? undefined : filter;
  const hasAlerts = useAlerts().data?.length !== 0;
  const online = useOnline();
  const unread = useUnreadAlertCount();

  const toolbar = (
    <Column gap="xs">
      <Row gap="xs">
        <Column fill>
          <Segmented
            value={tab}
            onChange={(next) => router.setParams({ tab: next })}
            options={[
              { value: 'alerts', label: t('tabs.alerts') },
              { value: 'history', label: unread > 0 ? t('tabs.historyUnread', { unread }) : t('tabs.history') },
            ]}
          />
        </Column>
        <IconButton
          variant="plain"
          icon={Settings}
          label={t('settings.title')}
          onPress={() => router.push('/alerts/settings')}
        />
      </Row>
      {(hasAlerts || tab === 'history' || market) && (
        <MarketChips markets={MARKETS} value={filter} onChange={setFilter} />
      )}
    </Column>
  );

  return (
    <TabScreen
      title={t('common:tabs.alerts')}
      scroll={false}
      toolbar={toolbar}
      action={
        <IconButton
          variant="filled"
          icon={Plus}
          label={t('add')}
          disabled={!online}
          onPress={() => openAlertEditor()}
        />
      }
    >
      {tab === 'history' ? <History market={market} /> : <AlertList market={market} />}
    </TabScreen>
  );
}

export function AlertsScreen() {
  const { t } = useTranslation();
  if (useUser()) return <MemberAlerts />;
  return (
    <TabScreen title={t('tabs.alerts')}>
      <AlertsGuestPrompt />
    </TabScreen>
  );
}
