import { BENCHMARKS, formatPrice, type StockMarket } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LEGEND_LINE } from '../../../chart/model/panes';
import type { Chart } from '../../../chart/useChart';
import { NO_VALUE } from '../../../lib/format';
import { themedStyles } from '../../../theme';
import { Row } from '../../ui';
import type { LabelledScene } from './data/build-scene';
import type { ChartData } from './data/useChartData';
import { LegendText, PaneLegend } from './PaneLegend';

function ComparisonLegend({ chart, market, top }: { chart: Chart; market: StockMarket; top: number }) {
  const { t } = useTranslation('chart');
  const styles = useStyles();
  const level = useStore(chart.status, ({ readout }) => readout?.comparison);
  return (
    <Row gap="xs" testID="legend-comparison" style={[styles.comparison, { top }]}>
      <View style={styles.swatch} />
      <LegendText weight={600}>
        {`${t(`index.${market}`)} ${level ? formatPrice(BENCHMARKS[market], level) : NO_VALUE}`}
      </LegendText>
    </Row>
  );
}

export function Legends({ chart, data, scene, legends }: LabelledScene & { chart: Chart; data: ChartData }) {
  const { panes, comparison } = scene.model;
  const market = comparison && data.annotations.comparedMarket;
  return (
    <>
      {panes.map((pane, at) => (
        <PaneLegend
          key={pane.id}
          chart={chart}
          pane={pane}
          legend={legends[at]}
          band={scene.layout.panes[at]}
          failed={data.studies.some(({ def, failed }) => failed && def.id === pane.id)}
        />
      ))}
      {market && <ComparisonLegend chart={chart} market={market} top={panes[0].legendHeight - LEGEND_LINE - 1} />}
    </>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  comparison: { position: 'absolute', left: space.gutter, pointerEvents: 'none' },
  swatch: { width: 12, height: 2, borderRadius: 1, backgroundColor: colors.text },
}));
