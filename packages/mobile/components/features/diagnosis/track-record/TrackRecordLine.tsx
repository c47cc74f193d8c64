import type { TrackRecord } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { Pill, Row, Text } from '../../../ui';
import { formatCount, formatRate } from '../figures';
import { VERDICT_LOOKS } from './verdict-looks';

/** A track record for a list's row. With too few cases it gives no win rate, which would only mislead. */
export function TrackRecordLine({ record: { verdict, signal, anyDay } }: { record: TrackRecord }) {
  const { t } = useTranslation('diagnosis');
  return (
    <Row wrap gap="xs" testID="track-record-line">
      <Pill {...VERDICT_LOOKS[verdict]} label={t(`record.verdict.${verdict}`)} />
      {verdict !== 'tooFew' && signal && anyDay && (
        <Text size={11} tone="secondary">
          {t('record.line', {
            rate: formatRate(signal.winRate),
            cases: formatCount(signal.samples),
            usual: formatRate(anyDay.winRate),
          })}
        </Text>
      )}
    </Row>
  );
}
