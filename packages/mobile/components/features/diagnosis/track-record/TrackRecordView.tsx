import { isIntraday, type Interval, type TrackRecord } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { Column, Text } from '../../../ui';
import { formatRate } from '../figures';
import { OutcomeTable } from './OutcomeTable';
import { Verdict } from './Verdict';

interface TrackRecordViewProps {
  record: TrackRecord;
  /** The period of the bars that were counted. */
  interval?: Interval;
  /** Heads the first column in place of "Signal". */
  subject?: string;
  timeZone?: string;
}

/** What followed a signal: a verdict in plain words, the figures behind it, and how they were counted. */
export function TrackRecordView({ record, interval = 'day', subject, timeZone }: TrackRecordViewProps) {
  const { t } = useTranslation('diagnosis');
  const format = useFormat();
  const { verdict, signal, side, from, to } = record;
  const baseline = interval === 'day' ? 'day' : 'time';
  const unit = isIntraday(interval) ? 'bar' : interval;

  const method = t(`record.method.${side}`, {
    hold: t(`record.hold.${unit}`, { count: record.holdBars }),
    cost: formatRate(record.cost, 2),
  });
  const dateOf = (instant: string) => format.time(instant, 'date', timeZone);
  const scope = record.stocks > 1 ? 'record.spanOfMany' : 'record.span';
  const span = from && to ? t(scope, { from: dateOf(from), to: dateOf(to), stocks: record.stocks }) : '';

  return (
    <Column gap="md" testID="track-record">
      <Verdict
        verdict={verdict}
        title={t(`record.verdict.${verdict}`)}
        meaning={t(`record.meaning.${signal ? verdict : 'none'}`, { baseline: t(`record.baseline.${baseline}`) })}
      />
      {signal && (
        <>
          <OutcomeTable
            record={record}
            headings={{
              signal: subject ?? t(`record.signal.${side}`),
              anyDay: t(`record.any.${baseline}`),
              index: t('record.index'),
            }}
          />
          <Text size={11} tone="secondary">
            {`${method} ${span}`}
          </Text>
        </>
      )}
    </Column>
  );
}
