import { useTranslation } from 'react-i18next';
import { Card, Text } from '../../../ui';
import { NoteBanners } from '../NoteBanners';
import { TrackRecordView } from '../track-record';
import type { ScoredDiagnosis } from '../useDiagnosis';
import { Cases } from './Cases';
import { EquityCurve } from './EquityCurve';
import { Histogram } from './Histogram';

export function BacktestTab({
  diagnosis: { backtest, notes },
  timeZone,
}: {
  diagnosis: ScoredDiagnosis;
  timeZone: string;
}) {
  const { t } = useTranslation('diagnosis');
  const { scoreFrom, scoreTo, histogram, equity, signal } = backtest;
  return (
    <>
      <Text size={13} tone="secondary">
        {t('backtest.intro', { scoreFrom, scoreTo })}
      </Text>
      <Card>
        <TrackRecordView record={backtest} subject={t('backtest.subject')} timeZone={timeZone} />
      </Card>
      <NoteBanners place="backtest" notes={notes} />
      {histogram.length > 0 && <Histogram bins={histogram} />}
      {equity.length > 1 && <EquityCurve backtest={backtest} timeZone={timeZone} />}
      {signal && <Cases cases={backtest.cases} total={signal.samples} pooled={backtest.pooled} timeZone={timeZone} />}
    </>
  );
}
