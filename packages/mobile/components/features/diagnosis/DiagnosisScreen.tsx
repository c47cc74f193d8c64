import type { DiagnosisSummary, SecurityDetail } from '@tidebell/shared';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDated } from '../../../hooks/useDated';
import { useFormat } from '../../../hooks/useFormat';
import { Header, Screen, useScrollProps } from '../../layout';
import { Disclaimer, FinePrint, GlossaryButton, QueryView, SourceLabel } from '../../shared';
import { Column, Skeleton } from '../../ui';
import { SecurityView } from '../stock/SecurityView';
import { useRouteSecurity } from '../stock/useRouteSecurity';
import { BacktestTab } from './backtest/BacktestTab';
import { DiagnosisTabs, type DiagnosisTab } from './DiagnosisTabs';
import { FactorsTab } from './factors/FactorsTab';
import { OverviewTab } from './overview/OverviewTab';
import { ReportCardTab } from './report-card/ReportCardTab';
import { useDiagnosis } from './useDiagnosis';

const TERMS = ['score', 'trend', 'lean', 'winRate', 'baselines', 'median', 'drawdown', 'correlation'] as const;
const SKELETON = [200, 150, 300].map((height) => <Skeleton key={height} height={height} />);

function Provenance({ summary: { asOf, source }, timeZone }: { summary: DiagnosisSummary; timeZone: string }) {
  const { t } = useTranslation('diagnosis');
  const format = useFormat();
  return (
    <Column gap="xs">
      <FinePrint icon={Clock} text={t('asOf', { time: format.time(asOf, 'dateTime', timeZone) })} />
      <SourceLabel source={source} />
    </Column>
  );
}

export function DiagnosisScreen() {
  const { t } = useTranslation('diagnosis');
  const format = useFormat();
  const dated = useDated();
  const route = useRouteSecurity();
  const { query, scored } = useDiagnosis(route.symbol);
  const scrollProps = useScrollProps(query.refetch);
  const [tab, setTab] = useState<DiagnosisTab>('overview');

  function contentOf(security: SecurityDetail, summary: DiagnosisSummary) {
    if (scored && tab === 'factors') return <FactorsTab diagnosis={scored} />;
    if (scored && tab === 'backtest') return <BacktestTab diagnosis={scored} timeZone={security.timeZone} />;
    if (scored && tab === 'reportCard' && scored.market !== 'FUT') {
      return <ReportCardTab market={scored.market} score={scored.score} />;
    }
    return <OverviewTab security={security} summary={summary} scored={scored} onOpen={setTab} />;
  }

  const glossary = TERMS.map((term) => t(`glossary.${term}`, { returnObjects: true }));
  const known = route.query.data;
  const day = known && query.data && dated(query.data.asOf, 'day', known.timeZone);

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={known ? format.name(known) : route.symbol}
          subtitle={`${route.symbol} · ${day ? t('titleAsOf', { day }) : t('title')}`}
          actions={<GlossaryButton title={t('glossary.title')} entries={glossary} />}
        />
      }
      toolbar={scored && <DiagnosisTabs value={tab} onChange={setTab} />}
      footer={<Disclaimer />}
    >
      {/* The key starts each tab at its top. */}
      <ScrollView key={tab} {...scrollProps}>
        <SecurityView {...route}>
          {(security) => (
            <QueryView<DiagnosisSummary> query={query} skeleton={SKELETON}>
              {(summary) => (
                <>
                  {contentOf(security, summary)}
                  <Provenance summary={summary} timeZone={security.timeZone} />
                </>
              )}
            </QueryView>
          )}
        </SecurityView>
      </ScrollView>
    </Screen>
  );
}
