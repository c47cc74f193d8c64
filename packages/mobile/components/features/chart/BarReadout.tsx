import { formatPercent, formatPrice, isIntraday, type Interval, type Security } from '@tidebell/shared';
import { selectionAsync } from 'expo-haptics';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Chart } from '../../../chart/useChart';
import { useFormat } from '../../../hooks/useFormat';
import { formatChange } from '../../../lib/format';
import { themedStyles, toneOfChange } from '../../../theme';
import { Column, IconButton, Row } from '../../ui';
import { LegendText } from './PaneLegend';

const PRICES = ['open', 'high', 'low', 'close'] as const;

/** The bar under the crosshair. It covers the row above the chart, where no finger hides it and it hides no bar. */
export function BarReadout({ chart, security, interval }: { chart: Chart; security: Security; interval: Interval }) {
  const { t } = useTranslation(['chart', 'common']);
  const format = useFormat();
  const styles = useStyles();
  const readout = useStore(chart.status, (status) => (status.aiming ? status.readout : null));
  const ts = readout?.bar.ts;
  useEffect(() => {
    if (ts) void selectionAsync();
  }, [ts]);
  if (!readout) return null;

  const { symbol, timeZone } = security;
  const { bar, previousClose } = readout;
  const change = formatChange({ symbol, last: bar.close, prevClose: previousClose });
  return (
    <Row gap="none" style={styles.cover}>
      <Column fill accessible aria-live="polite" testID="bar-readout">
        <Row>
          <LegendText size={13} weight={700} testID="bar-time">
            {format.time(bar.ts, isIntraday(interval) ? 'dayTime' : 'date', timeZone)}
          </LegendText>
          <LegendText tone="secondary">{t(`common:interval.${interval}`)}</LegendText>
          <LegendText size={13} weight={600} tone={toneOfChange(bar.close - previousClose)}>
            {`${change}  ${formatPercent((bar.close / previousClose - 1) * 100)}`}
          </LegendText>
        </Row>
        <Row>
          {PRICES.map((field) => (
            <LegendText key={field} tone="secondary">
              {t(`bar.${field}`)}{' '}
              <LegendText weight={600} testID={`bar-${field}`}>
                {formatPrice(symbol, bar[field])}
              </LegendText>
            </LegendText>
          ))}
        </Row>
      </Column>
      <IconButton variant="plain" icon={X} label={t('hideCrosshair')} onPress={() => chart.view.crosshair.set(null)} />
    </Row>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    paddingLeft: space.gutter,
    paddingRight: space.xs,
    backgroundColor: colors.pressed,
  },
}));
