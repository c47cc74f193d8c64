import { formatLevel, formatPrice, type AlertRehearsal, type Security } from '@tidebell/shared';
import { useTranslation } from 'react-i18next';
import { Line, Path, Svg } from 'react-native-svg';
import { useFormat } from '../../../../hooks/useFormat';
import { useTheme } from '../../../../theme';
import { pathThrough, Plot, PlotLabel } from '../../../shared';
import { Column, Row, Text } from '../../../ui';

const HEIGHT = 132;
const INSET = 8;
const LABEL_SIZE = 11;
const DIGIT_WIDTH = 6.8;
const CROWDED = 60;

interface RehearsalChartProps {
  security: Security;
  rehearsal: AlertRehearsal;
  /** A price alert's level. */
  level: number | undefined;
}

/** A level far outside the prices would flatten the line, so it is left off. */
function rangeOf(prices: number[], level: number | undefined) {
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  const reach = (high - low) / 2;
  if (level === undefined || level < low - reach || level > high + reach) return { low, high };
  return { low: Math.min(low, level), high: Math.max(high, level), level };
}

function Drawing({
  security: { symbol },
  rehearsal: { series, firings },
  width,
  ...props
}: RehearsalChartProps & { width: number }) {
  const { colors } = useTheme();
  const { low, high, level } = rangeOf([...series.close, ...firings.map(({ price }) => price)], props.level);
  const yOf = (price: number) => INSET + (high > low ? (high - price) / (high - low) : 0.5) * (HEIGHT - 2 * INSET);
  const labels = [...new Set([high, low])]
    .filter((price) => level === undefined || Math.abs(yOf(price) - yOf(level)) > LABEL_SIZE)
    .map((price) => ({ price, text: formatPrice(symbol, price), color: colors.secondary }));
  if (level !== undefined) labels.push({ price: level, text: formatLevel(symbol, level), color: colors.amber.text });

  const right = width - INSET - Math.max(...labels.map(({ text }) => text.length)) * DIGIT_WIDTH;
  const xOf = (index: number) => INSET / 2 + (index / (series.close.length - 1)) * (right - INSET / 2);
  const pointAt = (price: number, index: number) => ({ x: xOf(index), y: yOf(price) });
  const line = pathThrough(series.close.map(pointAt));
  // Round caps on strokes of no length draw hundreds of dots as one shape.
  const dots = firings.map(({ price, index }) => `${pathThrough([pointAt(price, index)])}h0.01`).join('');
  const dotSize = firings.length > CROWDED ? 3 : 6;

  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={`${line}V${HEIGHT}H${xOf(0)}Z`} fill={colors.accent.tint} />
      <Path d={line} fill="none" stroke={colors.accent.mark} strokeWidth={1.25} strokeLinejoin="round" />
      {level !== undefined && (
        <Line x1={0} x2={right} y1={yOf(level)} y2={yOf(level)} stroke={colors.amber.mark} strokeDasharray="4 4" />
      )}
      {firings.length > 0 && (
        <>
          <Path d={dots} stroke={colors.card} strokeWidth={dotSize + 2} strokeLinecap="round" />
          <Path d={dots} stroke={colors.amber.mark} strokeWidth={dotSize} strokeLinecap="round" />
        </>
      )}
      {labels.map(({ price, text, color }) => (
        <PlotLabel key={price} x={width} y={yOf(price) + 4} textAnchor="end" fontSize={LABEL_SIZE} fill={color}>
          {text}
        </PlotLabel>
      ))}
    </Svg>
  );
}

/** The closing prices, with a dot wherever the rule would have fired. */
export function RehearsalChart(props: RehearsalChartProps) {
  const { t } = useTranslation(['alerts', 'common']);
  const format = useFormat();
  const { series, interval } = props.rehearsal;
  if (series.ts.length < 2) return null;
  const dateAt = (index: number) => format.time(series.ts[index], 'date', props.security.timeZone);
  const captions = [dateAt(0), t(`common:interval.${interval}`), dateAt(series.ts.length - 1)];

  return (
    <Column gap="xs" accessible role="img" aria-label={t('rehearsal.chart')}>
      <Plot height={HEIGHT}>{(width) => <Drawing {...props} width={width} />}</Plot>
      <Row justify="space-between">
        {captions.map((caption, index) => (
          <Text key={index} size={11} tone="secondary">
            {caption}
          </Text>
        ))}
      </Row>
    </Column>
  );
}
