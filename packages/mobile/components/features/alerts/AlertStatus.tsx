import type { Alert, AlertQuietReason } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useServerNow } from '../../../hooks/useMarketStatus';
import { themedStyles, type Tone } from '../../../theme';
import { Row, Text } from '../../ui';

const TONES: Record<AlertQuietReason, Tone> = {
  paused: 'neutral',
  marketClosed: 'neutral',
  lunch: 'neutral',
  triggered: 'accent',
  firedToday: 'accent',
  planLapsed: 'amber',
  noRealtime: 'amber',
  suspended: 'amber',
  feedDown: 'amber',
  delisted: 'red',
};

/** Says that an alert is being watched and when it was last checked, or else why it is quiet. */
export function AlertStatus({ alert }: { alert: Alert }) {
  const { t } = useTranslation('alerts');
  const format = useFormat();
  const now = useServerNow();
  const moment = (instant: string) => format.near(instant, now);
  const { quiet, lastCheckedAt } = alert.monitoring;
  const tone = quiet ? TONES[quiet.reason] : 'green';
  const styles = useStyles(tone);

  function detail(): string | null {
    if (!quiet) return lastCheckedAt ? t('status.checked', { time: moment(lastCheckedAt) }) : t('status.firstCheck');
    if (quiet.until) return t('status.until', { time: moment(quiet.until) });
    if (quiet.reason === 'triggered') return alert.lastFiredAt && moment(alert.lastFiredAt);
    return quiet.since && t('status.since', { time: moment(quiet.since) });
  }
  const when = detail();

  return (
    <Row align="flex-start" style={styles.status}>
      <View style={styles.dot} />
      <Text size={11} tone="secondary" style={styles.words}>
        <Text size={11} weight={600} tone={tone}>
          {t(quiet ? `quiet.${quiet.reason}` : 'status.watching')}
        </Text>
        {when && ` · ${when}`}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles(({ colors }, tone: Tone) => ({
  status: { gap: 6 },
  dot: { width: 6, height: 6, marginTop: 5, borderRadius: 3, backgroundColor: colors[tone].mark },
  words: { flex: 1 },
}));
