import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Band } from '../../../chart/geometry/layout';
import { LEGEND_MARGIN, type Legend } from '../../../chart/model/panes';
import type { Pane } from '../../../chart/types';
import type { Chart } from '../../../chart/useChart';
import { themedStyles, toneOfChange, useTheme } from '../../../theme';
import { Text, type TextProps } from '../../ui/Text';

const ARROWS: Record<number, string | undefined> = { 1: '▲', [-1]: '▼' };

/** The panes are laid out for this size, so it does not follow the system's. The spoken summary stands in. */
export const LegendText = (props: TextProps) => (
  <Text size={11} allowFontScaling={false} numberOfLines={1} {...props} />
);

interface PaneLegendProps {
  chart: Chart;
  pane: Pane;
  legend: Legend;
  band: Band;
  failed: boolean;
}

/** A pane's name and its values at the crosshair, or else at the last bar. */
export function PaneLegend({ chart, pane, legend, band, failed }: PaneLegendProps) {
  const { t } = useTranslation('chart');
  const { colors } = useTheme();
  const styles = useStyles();
  const values = useStore(
    chart.status,
    useShallow(({ readout }) => readout?.values[pane.id] ?? {}),
  );

  return (
    <View testID={`legend-${pane.id}`} style={[styles.pane, { top: band.top, height: band.bottom - band.top }]}>
      <View style={[styles.words, { height: pane.legendHeight }]}>
        {legend.title !== '' && (
          <LegendText weight={600} tone="secondary">
            {legend.title}
          </LegendText>
        )}
        {failed && <LegendText tone="amber">{t('notLoaded')}</LegendText>}
        {!failed &&
          legend.entries.map(({ key, label, color, trend }) => (
            <LegendText key={key} style={{ color: trend ? colors[toneOfChange(values[trend])].text : color }}>
              {`${label} ${legend.write(values[key])}`.trim()}
            </LegendText>
          ))}
      </View>
      <LegendText tone="secondary" style={styles.unit}>
        {legend.unit}
      </LegendText>
      {legend.rows.map(({ key, label }) => (
        <View key={key} style={styles.stripRow}>
          <LegendText tone={toneOfChange(values[key])} style={styles.stripLabel}>
            {`${ARROWS[Math.sign(values[key])] ?? '●'} ${label}`}
          </LegendText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  pane: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: space.sm,
    paddingTop: LEGEND_MARGIN + 1,
    paddingHorizontal: space.gutter,
    overflow: 'hidden',
  },
  unit: { position: 'absolute', top: LEGEND_MARGIN, right: 6, fontSize: 10 },
  stripRow: {
    flex: 1,
    minHeight: 0,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingLeft: space.gutter,
    paddingRight: space.sm,
    backgroundColor: colors.page,
  },
  stripLabel: { fontSize: 10, lineHeight: 13, flexShrink: 0 },
}));
