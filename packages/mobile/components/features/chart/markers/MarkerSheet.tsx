import { isIntraday, type AlertEvent } from '@tidebell/shared';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { Disclaimer } from '../../../shared';
import { Button, Card, Chip, ChipRow, Row, Sheet, Text } from '../../../ui';
import { openAlertEditor } from '../../alerts/editor-link';
import { SignalTrackRecord } from '../../diagnosis/track-record';
import type { Marked, MarkedSignal } from './marked';
import { SignalPill } from './SignalPill';

function SignalDetails({ signal, source, meaning }: MarkedSignal) {
  const { t } = useTranslation('chart');
  return (
    <>
      <Row>
        <SignalPill signal={signal} label={t(`marker.${signal.kind === 'pattern' ? signal.direction : signal.kind}`)} />
        <Text size={13} weight={600} tone="secondary">
          {source ?? t('marker.pattern')}
        </Text>
      </Row>
      <Text>{meaning}</Text>
    </>
  );
}

function FiringDetails({ event }: { event: AlertEvent }) {
  return (
    <>
      <Text>{event.message}</Text>
      <Card tone="amber">
        <Text size={13} weight={600}>
          {event.ruleText}
        </Text>
        {event.note ? <Text size={13}>{event.note}</Text> : null}
      </Card>
    </>
  );
}

interface MarkerSheetProps {
  /** More than one where markers had no room to stand apart. */
  marked: Marked[];
  timeZone: string;
  onClose(): void;
}

export function MarkerSheet({ marked, timeZone, onClose }: MarkerSheetProps) {
  const { t } = useTranslation(['chart', 'common']);
  const format = useFormat();
  const [shown, setShown] = useState(marked[0]);

  const titleOf = (item: Marked) => ('event' in item ? t('marker.fired') : item.signal.label);
  function timeOf(item: Marked): string {
    if ('event' in item) return format.time(item.event.firedAt, 'dateTime', timeZone);
    const { ts, interval } = item.signal;
    return `${format.time(ts, isIntraday(interval) ? 'dateTime' : 'date', timeZone)} · ${t(`common:interval.${interval}`)}`;
  }

  function alertNextTime({ alert }: MarkedSignal): void {
    onClose();
    openAlertEditor(alert);
  }

  return (
    <Sheet
      visible
      title={titleOf(shown)}
      subtitle={timeOf(shown)}
      onClose={onClose}
      footer={
        'signal' in shown && (
          <Button icon={BellPlus} label={t('marker.alertNext')} onPress={() => alertNextTime(shown)} />
        )
      }
    >
      {marked.length > 1 && (
        <ChipRow>
          {marked.map((item, at) => (
            <Chip key={at} label={titleOf(item)} selected={item === shown} onPress={() => setShown(item)} />
          ))}
        </ChipRow>
      )}
      {'event' in shown ? <FiringDetails {...shown} /> : <SignalDetails {...shown} />}
      {'record' in shown && <SignalTrackRecord query={shown.record} timeZone={timeZone} />}
      <Disclaimer />
    </Sheet>
  );
}
