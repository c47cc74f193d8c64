import { INTERVALS, screenEndpoints, strategyEndpoints, type Strategy } from '@tidebell/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApi';
import { invalidate } from '../../../lib/query-client';
import { Header, Screen } from '../../layout';
import { Disclaimer, GuestPrompt, QueryView, SourceLabel } from '../../shared';
import { Card, IconButton, Segmented, Skeleton } from '../../ui';
import { TrackRecordView } from '../diagnosis/track-record';
import { openBuilder } from './links';
import { Matches } from './Matches';

function Findings({ id, conditions }: Strategy) {
  const { t } = useTranslation('screens');
  const [tab, setTab] = useState<'matches' | 'record'>('matches');
  const matches = useApiQuery(screenEndpoints.results, { params: { id }, query: {} });
  const trackRecord = useApiQuery(strategyEndpoints.trackRecord, { params: { id } });
  const shortest = INTERVALS.find((interval) => conditions.some((condition) => condition.interval === interval));

  return (
    <>
      <Segmented
        options={(['matches', 'record'] as const).map((value) => ({ value, label: t(`results.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'record' ? (
        <QueryView query={trackRecord} skeleton={<Skeleton height={280} />}>
          {(record) => (
            <Card>
              <TrackRecordView record={record} interval={shortest} />
              <SourceLabel />
            </Card>
          )}
        </QueryView>
      ) : (
        <Matches query={matches} />
      )}
    </>
  );
}

export function StrategyResults({ id }: { id: string }) {
  const { t } = useTranslation(['screens', 'common']);
  const query = useApiQuery(strategyEndpoints.get, { params: { id } });
  const strategy = query.data;

  return (
    <Screen
      header={
        <Header
          title={strategy?.name ?? t('results.matches')}
          subtitle={strategy && t(`common:market.${strategy.market}`)}
          actions={strategy && <IconButton icon={Pencil} label={t('builder.edit')} onPress={() => openBuilder(id)} />}
        />
      }
      footer={<Disclaimer />}
      onRefresh={() => invalidate(screenEndpoints.results)}
    >
      {query.isEnabled ? <QueryView query={query}>{(saved) => <Findings {...saved} />}</QueryView> : <GuestPrompt />}
    </Screen>
  );
}
