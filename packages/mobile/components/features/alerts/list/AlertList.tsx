import type { Alert, Market } from '@tidebell/shared';
import { useIsFocused } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { failedWith } from '../../../../lib/failures';
import { useOnline } from '../../../../store/connection';
import { useScrollProps } from '../../../layout';
import { Footnotes, QueryView, StockRow } from '../../../shared';
import { Column, EmptyState, ListCard, showFailure } from '../../../ui';
import { openAlertEditor } from '../editor-link';
import { LimitSheet } from '../LimitSheet';
import { PermissionBanner } from '../notifications/PermissionBanner';
import { useAlerts, useQuickChange } from '../useAlerts';
import { AlertRow } from './AlertRow';
import { SlotMeter } from './SlotMeter';

const MONITORING_POLL_MS = 20_000;

function groupBySymbol(alerts: Alert[]): Alert[][] {
  const groups = new Map<string, Alert[]>();
  for (const alert of alerts) groups.set(alert.symbol, [...(groups.get(alert.symbol) ?? []), alert]);
  return [...groups.values()];
}

function NoAlerts({ filtered }: { filtered: boolean }) {
  const { t } = useTranslation('alerts');
  const online = useOnline();
  return (
    <EmptyState
      icon={BellPlus}
      title={t(filtered ? 'empty.inMarket' : 'empty.title')}
      hint={t('empty.hint')}
      action={{ label: t('empty.action'), disabled: !online, onPress: () => openAlertEditor() }}
    />
  );
}

export function AlertList({ market }: { market: Market | undefined }) {
  const query = useAlerts(useIsFocused() && MONITORING_POLL_MS);
  const scrollProps = useScrollProps(query.refetch);
  const [refused, setRefused] = useState<{ alert: Alert; explaining: boolean }>();
  const change = useQuickChange({
    onRefusal: (error, alert) =>
      failedWith(error, 'ALERT_LIMIT_REACHED') ? setRefused({ alert, explaining: true }) : showFailure(error),
  });
  const setActive = (alert: Alert, on: boolean) => change(alert, { state: on ? 'active' : 'paused' });

  const alerts = query.data ?? [];
  const groups = groupBySymbol(alerts.filter((alert) => !market || alert.market === market));

  return (
    <>
      <FlatList
        {...scrollProps}
        data={groups}
        keyExtractor={([{ symbol }]) => symbol}
        initialNumToRender={5}
        windowSize={5}
        renderItem={({ item: group }) => (
          <ListCard>
            <StockRow security={{ symbol: group[0].symbol, name: group[0].name }} />
            {group.map((alert) => (
              <AlertRow key={alert.id} alert={alert} onSwitch={setActive} />
            ))}
          </ListCard>
        )}
        ListHeaderComponent={
          <Column gap="md">
            <PermissionBanner invites={alerts.length > 0} />
            {alerts.length > 0 && <SlotMeter used={alerts.filter(({ state }) => state === 'active').length} />}
          </Column>
        }
        ListEmptyComponent={<QueryView query={query}>{() => <NoAlerts filtered={alerts.length > 0} />}</QueryView>}
        ListFooterComponent={groups.length > 0 ? <Footnotes /> : null}
      />
      {refused && (
        <LimitSheet
          visible={refused.explaining}
          onClose={() => setRefused({ ...refused, explaining: false })}
          onSlotFreed={() => setActive(refused.alert, true)}
        />
      )}
    </>
  );
}
