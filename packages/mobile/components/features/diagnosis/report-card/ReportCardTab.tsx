import { diagnosisEndpoints, HORIZONS, type ScoreRecord, type StockMarket } from '@tidebell/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../../hooks/useApi';
import { QueryView } from '../../../shared';
import { Chip, Row, Skeleton, Text } from '../../../ui';
import { LockedScore } from '../overview/LockedScore';
import { RecordCard } from './RecordCard';

export function ReportCardTab({ market, score }: { market: StockMarket; score: number }) {
  const { t } = useTranslation('diagnosis');
  const query = useApiQuery(diagnosisEndpoints.reportCard, { query: { market } }, { offline: true });
  const [horizon, setHorizon] = useState<keyof ScoreRecord>('short');

  return (
    <>
      <Text size={13} tone="secondary">
        {t(`report.intro.${market}`)}
      </Text>
      <Row wrap>
        {HORIZONS.map((each) => (
          <Chip key={each} label={t(`report.${each}`)} selected={each === horizon} onPress={() => setHorizon(each)} />
        ))}
      </Row>
      <QueryView query={query} skeleton={<Skeleton height={420} />} locked={<LockedScore />}>
        {({ outOfSample, issued }) => (
          <>
            <RecordCard kind="outOfSample" record={outOfSample[horizon]} score={score} />
            <RecordCard kind="issued" record={issued[horizon]} score={score} />
          </>
        )}
      </QueryView>
    </>
  );
}
