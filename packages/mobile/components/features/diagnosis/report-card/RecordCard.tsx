import type { HorizonRecord, ModelEdge, TrackVerdict } from '@tidebell/shared';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { NO_VALUE } from '../../../../lib/format';
import { Divider, Text } from '../../../ui';
import { TitledCard } from '../TitledCard';
import { Verdict } from '../track-record/Verdict';
import { BandTable } from './BandTable';

const ICONS = { outOfSample: FlaskConical, issued: ClipboardCheck };
const VERDICTS: Record<ModelEdge | 'empty', TrackVerdict> = {
  shown: 'better',
  none: 'noEdge',
  untested: 'tooFew',
  empty: 'tooFew',
};

interface RecordCardProps {
  kind: keyof typeof ICONS;
  record: HorizonRecord | null;
  score: number;
}

export function RecordCard({ kind, record, score }: RecordCardProps) {
  const { t } = useTranslation('diagnosis');
  const format = useFormat();
  const edge = record?.edge ?? 'empty';
  const caption = record
    ? t('report.caption', {
        days: t('record.hold.day', { count: record.days }),
        from: format.time(record.from, 'date'),
        to: format.time(record.to, 'date'),
        correlation: record.rankCorrelation.toFixed(3),
        tStatistic: record.tStatistic?.toFixed(1) ?? NO_VALUE,
      })
    : undefined;

  return (
    <TitledCard title={t(`report.${kind}.title`)} icon={ICONS[kind]} caption={caption} testID={`report-${kind}`}>
      <Text size={13} tone="secondary">
        {t(`report.${kind}.hint`)}
      </Text>
      <Divider />
      <Verdict
        verdict={VERDICTS[edge]}
        title={t(`report.edge.${edge}.title`)}
        meaning={t(`report.edge.${edge}.meaning`)}
      />
      {record && <BandTable bands={record.bands} score={score} />}
    </TitledCard>
  );
}
