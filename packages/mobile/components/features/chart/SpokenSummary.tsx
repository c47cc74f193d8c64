import { formatPercent, formatPrice, isIntraday, type Interval, type Security } from '@tidebell/shared';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { scheduleOnUI } from 'react-native-worklets';
import { stepCrosshair } from '../../../chart/gestures/view';
import type { Chart } from '../../../chart/useChart';
import { useFormat } from '../../../hooks/useFormat';
import { themedStyles } from '../../../theme';

const SETTLE_MS = 300;

function useSettledSummary({ status }: Chart) {
  const [settled, setSettled] = useState(status.getState().summary);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = status.subscribe(({ summary }, before) => {
      if (summary === before.summary) return;
      clearTimeout(timer);
      timer = setTimeout(() => setSettled(summary), SETTLE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [status]);
  return settled;
}

/** What a screen reader finds in the canvas's place: the visible bars in a sentence, and steps from bar to bar. */
export function SpokenSummary({ chart, security, interval }: { chart: Chart; security: Security; interval: Interval }) {
  const { t } = useTranslation(['chart', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const summary = useSettledSummary(chart);
  if (!summary) return null;

  const time = (ts: number) => format.time(ts, isIntraday(interval) ? 'dateTime' : 'date', security.timeZone);
  const price = (value: number) => formatPrice(security.symbol, value);
  const label = t('summary', {
    name: format.name(security),
    period: t(`common:interval.${interval}`),
    count: summary.count,
    from: time(summary.from),
    to: time(summary.to),
    close: price(summary.close),
    change: formatPercent((summary.close / summary.open - 1) * 100),
    high: price(summary.high),
    low: price(summary.low),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="chart-summary"
      accessibilityActions={[
        { name: 'earlier', label: t('earlierBar') },
        { name: 'later', label: t('laterBar') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        scheduleOnUI(stepCrosshair, chart.view, nativeEvent.actionName === 'later' ? 1 : -1)
      }
      style={styles.behind}
    />
  );
}

const useStyles = themedStyles(() => ({ behind: { position: 'absolute', inset: 0 } }));
