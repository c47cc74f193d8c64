import { screenEndpoints, type BuiltInScreen, type StockMarket } from '@tidebell/shared';
import Clock from 'lucide-react-native/icons/clock';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../hooks/useApi';
import { invalidate } from '../../../lib/query-client';
import { Header, Screen } from '../../layout';
import { Disclaimer, GlossaryButton, PremiumBlur, QueryView } from '../../shared';
import { Banner, Chip, ChipRow, EmptyState, Text } from '../../ui';
import { BuiltInFloorSwitch } from './FloorSwitch';
import { HitList } from './HitList';
import { useBuiltIns, useScreenSettings } from './useBuiltIns';

function Hits({ screen: { id, name, market, models, hitCount, runDate, note } }: { screen: BuiltInScreen }) {
  const { t } = useTranslation('screens');
  const [model, setModel] = useState<string>();
  const liquidOnly = String(useScreenSettings((settings) => settings.liquidOnly));
  const results = useApiQuery(screenEndpoints.results, { params: { id }, query: { market, model, liquidOnly } });
  const rule = (models.length === 1 ? models[0] : models.find((each) => each.id === model))?.rule;

  return (
    <>
      {models.length > 1 && (
        <ChipRow>
          <Chip label={t('results.all', { hits: hitCount })} selected={!model} onPress={() => setModel(undefined)} />
          {models.map((each) => (
            <Chip
              key={each.id}
              label={`${each.name} ${each.hitCount}`}
              selected={each.id === model}
              onPress={() => setModel(each.id)}
            />
          ))}
        </ChipRow>
      )}
      {rule ? (
        <Text size={13} tone="secondary">
          {rule}
        </Text>
      ) : null}
      <QueryView
        query={results}
        locked={
          <PremiumBlur
            title={hitCount > 0 ? t('locked.screen', { count: hitCount }) : name}
            hint={t('locked.screenHint')}
          />
        }
      >
        {(hits) => {
          if (hits.length > 0 || (runDate && !note)) return <HitList hits={hits} emptyHint={t('results.noneToday')} />;
          if (note) return <Banner tone="amber" message={note} />;
          return <EmptyState icon={Clock} title={t('notRun.title')} hint={t('notRun.hint')} />;
        }}
      </QueryView>
      <BuiltInFloorSwitch market={market} />
    </>
  );
}

export function BuiltInResults({ id, market }: { id: string; market: StockMarket }) {
  const { t } = useTranslation(['screens', 'common']);
  const builtIns = useBuiltIns(market);
  const screen = builtIns.data?.find((each) => each.id === id);

  return (
    <Screen
      header={
        <Header
          title={screen?.name ?? t('results.matches')}
          subtitle={t(`common:market.${market}`)}
          actions={
            screen &&
            screen.models.length > 1 && (
              <GlossaryButton
                title={t('results.rules')}
                entries={screen.models.map(({ name, rule }) => ({ term: name, meaning: rule }))}
              />
            )
          }
        />
      }
      footer={<Disclaimer />}
      onRefresh={() => invalidate(screenEndpoints.list, screenEndpoints.results)}
    >
      <QueryView query={builtIns}>
        {() =>
          screen ? (
            <Hits screen={screen} />
          ) : (
            <EmptyState icon={SearchX} title={t('common:notFound.title')} hint={t('common:notFound.hint')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
