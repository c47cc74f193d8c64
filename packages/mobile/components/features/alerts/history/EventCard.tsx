import type { AlertDelivery, AlertEvent } from '@tidebell/shared';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import BellOff from 'lucide-react-native/icons/bell-off';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Split from 'lucide-react-native/icons/split';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { openStock } from '../../../../lib/navigation';
import { themedStyles, useTheme, type Tone } from '../../../../theme';
import { Card, Column, IconTile, Pill, Row, Text } from '../../../ui';
import { openAlert } from '../editor-link';
import { Readings } from '../Readings';
import { RULE_LOOKS } from '../rule-looks';

const NOTICE_LOOKS = {
  rescaled: { icon: Split, tone: 'blue' },
  paused: { icon: Pause, tone: 'amber' },
  expired: { icon: Ban, tone: 'neutral' },
} as const;

const DELIVERY_LOOKS: Record<AlertDelivery, { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Clock, tone: 'neutral' },
  delivered: { icon: CheckCheck, tone: 'neutral' },
  muted: { icon: BellOff, tone: 'neutral' },
  quietHours: { icon: Moon, tone: 'neutral' },
  noDevice: { icon: BellOff, tone: 'amber' },
  failed: { icon: CircleAlert, tone: 'red' },
};

function openEvent({ symbol, bar, rule, alertId }: AlertEvent): void {
  if (bar) openStock(symbol, { interval: bar.interval, at: bar.ts }, rule);
  else openAlert(alertId);
}

export function EventCard({ event }: { event: AlertEvent }) {
  const { t } = useTranslation('alerts');
  const { colors } = useTheme();
  const format = useFormat();
  const styles = useStyles();
  // Looking at History marks everything as read, but what was new stays marked while the user reads it.
  const [isNew] = useState(!event.read);
  const { icon: DeliveryIcon, tone } = DELIVERY_LOOKS[event.delivery];

  return (
    <Card testID="alert-event" onPress={() => openEvent(event)} style={styles.card}>
      <IconTile {...(event.kind === 'fired' ? RULE_LOOKS[event.rule.kind] : NOTICE_LOOKS[event.kind])} />
      <Column fill gap="xs">
        <Row>
          <Row fill>
            <Text weight={700} numberOfLines={1} style={styles.shrinking}>
              {event.title}
            </Text>
            {isNew && <Pill tone="accent" label={t('history.new')} />}
          </Row>
          <Text size={11} tone="secondary">
            {format.time(event.firedAt, 'time')}
          </Text>
        </Row>
        <Text size={13}>{event.message}</Text>
        {event.note ? (
          <Text size={13} tone="secondary">
            {t('quoted', { note: event.note })}
          </Text>
        ) : null}
        {event.rule.kind === 'indicatorReversal' && <Readings readings={event.readings} />}
        <Row wrap gap="xs" justify="space-between" style={styles.foot}>
          <Row gap="xs" style={styles.shrinking}>
            <DeliveryIcon size={13} color={colors[tone].text} />
            <Text size={11} tone={tone} style={styles.shrinking}>
              {t(`delivery.${event.delivery}`)}
            </Text>
          </Row>
          <Row gap="xs">
            <Text size={11} weight={600} tone="accent">
              {t(event.bar ? 'history.openChart' : 'history.openAlert')}
            </Text>
            <ChevronRight size={13} color={colors.accent.text} />
          </Row>
        </Row>
      </Column>
    </Card>
  );
}

const useStyles = themedStyles(({ space }) => ({
  card: { flexDirection: 'row', padding: space.md },
  shrinking: { flexShrink: 1 },
  foot: { marginTop: space.xs },
}));
