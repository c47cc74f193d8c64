import { hasBrokerQueue, type SecurityDetail } from '@tidebell/shared';
import Clock from 'lucide-react-native/icons/clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useUser } from '../../../store/session';
import { Header, Screen } from '../../layout';
import { GuestPrompt, LivePrice } from '../../shared';
import { EmptyState, SearchInput } from '../../ui';
import { SecurityView } from '../stock/SecurityView';
import { useRouteSecurity } from '../stock/useRouteSecurity';
import { Queue } from './Queue';

export function BrokerQueueScreen() {
  const { t } = useTranslation('brokers');
  const format = useFormat();
  const user = useUser();
  const { symbol, query } = useRouteSecurity();
  const [followed, setFollowed] = useState('');

  function refusalFor(security: SecurityDetail) {
    if (!hasBrokerQueue(security))
      return <EmptyState icon={ListOrdered} title={t('none', { symbol })} hint={t('noneHint')} />;
    if (!user) return <GuestPrompt icon={ListOrdered} title={t('guest.title')} hint={t('guest.hint')} />;
    if (security.marketStatus.realtime) return null;
    return <EmptyState icon={Clock} tone="blue" title={t('realtime')} hint={t('realtimeHint')} />;
  }

  const { data } = query;
  const header = (
    <Header
      title={t('title')}
      subtitle={data ? `${symbol} · ${format.name(data)}` : symbol}
      actions={data && <LivePrice symbol={symbol} quote={data.quote} />}
    />
  );
  const search = data && !refusalFor(data) && (
    <SearchInput label={t('filter')} value={followed} onChangeText={setFollowed} />
  );

  return (
    <Screen scroll={false} header={header} toolbar={search}>
      <SecurityView symbol={symbol} query={query}>
        {(security) => refusalFor(security) ?? <Queue security={security} followed={followed} onFollow={setFollowed} />}
      </SecurityView>
    </Screen>
  );
}
