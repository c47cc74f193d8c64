import type { Backtest } from '@tidebell/shared';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../../../theme';
import { Plot, PlotLabel } from '../../../shared';
import { Row, Text } from '../../../ui';
import { formatCount, formatReturn } from '../figures';
import { TitledCard } from '../TitledCard';

const HEIGHT = 150;
const LABEL_ROOM = 18;
const FLOOR = HEIGHT - LABEL_ROOM;
const GAP = 4;

type Bins = Backtest['histogram'];

const isLoss = ({ to }: Bins[number]) => to <= 0;
const casesIn = (bins: Bins) => formatCount(bins.reduce((sum, { count }) => sum + count, 0));

function Drawing({ bins, width }: { bins: Bins; width: number }) {
  const { colors } = useTheme();
  const step = width / bins.length;
  const tallest = Math.max(...bins.map(({ count }) => count));
  const zero = bins.filter(isLoss).length * step;

  return (
    <Svg width={width} height={HEIGHT}>
      <Line x1={0} x2={width} y1={FLOOR} y2={FLOOR} stroke={colors.border} />
      <Line x1={zero} x2={zero} y1={0} y2={FLOOR} stroke={colors.outline} strokeDasharray="3 3" />
      {bins.map((bin, index) => {
        const left = index * step;
        const height = (bin.count / tallest) * (FLOOR - LABEL_ROOM);
        const fill = colors[isLoss(bin) ? 'fall' : 'rise'].mark;
        return (
          <Fragment key={bin.from}>
            {bin.count > 0 && (
              <>
                <Rect x={left + GAP / 2} y={FLOOR - height} width={step - GAP} height={height} rx={3} fill={fill} />
                <PlotLabel x={left + step / 2} y={FLOOR - height - GAP}>
                  {bin.count}
                </PlotLabel>
              </>
            )}
            {index > 0 && index % 2 === 0 && (
              <PlotLabel x={left} y={HEIGHT - 2}>
                {formatReturn(bin.from, 1).replace('.0', '')}
              </PlotLabel>
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}

export function Histogram({ bins }: { bins: Bins }) {
  const { t } = useTranslation('diagnosis');
  return (
    <TitledCard title={t('histogram.title')} icon={ChartColumn} caption={t('histogram.caption')}>
      <Row justify="space-between">
        <Text size={13} weight={700} tone="fall">
          {t('histogram.lost', { cases: casesIn(bins.filter(isLoss)) })}
        </Text>
        <Text size={13} weight={700} tone="rise">
          {t('histogram.gained', { cases: casesIn(bins.filter((bin) => !isLoss(bin))) })}
        </Text>
      </Row>
      <Plot height={HEIGHT} label={t('histogram.spoken')}>
        {(width) => <Drawing bins={bins} width={width} />}
      </Plot>
    </TitledCard>
  );
}
