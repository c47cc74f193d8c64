import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import { themedStyles, useTheme, type Tone } from '../../../../theme';
import { pathThrough, Plot, PlotLabel } from '../../../shared';
import { Column, Row, Text } from '../../../ui';

const HEIGHT = 150;
const INSET = 8;
const AXIS_WIDTH = 48;
const DOT_RADIUS = 3.5;
/** A finger must go this far sideways before it reads the chart, so that the page still scrolls. */
const SCRUB_SLOP = 8;

interface LineChartProps {
  label: string;
  /** The last is drawn on top. Each has the same two or more points. */
  lines: { name: string; tone: Tone; values: number[] }[];
  /** The scale takes in all of these, and all the values. */
  ticks: number[];
  formatValue(value: number): string;
  dateAt(point: number): string;
}

interface DrawingProps extends LineChartProps {
  width: number;
  point: number;
  onPoint(point: number | undefined): void;
}

function Drawing({ lines, ticks, formatValue, width, point, onPoint }: DrawingProps) {
  const { colors } = useTheme();
  const last = lines[0].values.length - 1;
  const levels = [...ticks, ...lines.flatMap(({ values }) => values)];
  const [low, high] = [Math.min(...levels), Math.max(...levels)];
  const span = width - AXIS_WIDTH - DOT_RADIUS;
  const xOf = (index: number) => DOT_RADIUS + (index / last) * span;
  const yOf = (value: number) => INSET + ((high - value) / (high - low || 1)) * (HEIGHT - 2 * INSET);
  const pathOf = (values: number[]) => pathThrough(values.map((value, index) => ({ x: xOf(index), y: yOf(value) })));

  const scrub = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_SLOP, SCRUB_SLOP])
    .onUpdate(({ x }) => onPoint(Math.min(last, Math.max(0, Math.round(((x - DOT_RADIUS) / span) * last)))))
    .onFinalize(() => onPoint(undefined));

  return (
    <GestureDetector gesture={scrub} touchAction="pan-y">
      <View collapsable={false}>
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <Fragment key={tick}>
              <Line
                x1={0}
                x2={xOf(last)}
                y1={yOf(tick)}
                y2={yOf(tick)}
                stroke={tick ? colors.border : colors.outline}
              />
              <PlotLabel x={width} y={yOf(tick) + 4} textAnchor="end">
                {formatValue(tick)}
              </PlotLabel>
            </Fragment>
          ))}
          {point < last && <Line x1={xOf(point)} x2={xOf(point)} y1={0} y2={HEIGHT} stroke={colors.outline} />}
          {lines.map(({ name, tone, values }) => (
            <Fragment key={name}>
              <Path
                d={pathOf(values)}
                fill="none"
                stroke={colors[tone].mark}
                strokeWidth={1.75}
                strokeLinejoin="round"
              />
              <Circle cx={xOf(point)} cy={yOf(values[point])} r={DOT_RADIUS} fill={colors[tone].mark} />
            </Fragment>
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

function Reading({ name, tone, value }: { name: string; tone: Tone; value: string }) {
  const styles = useKeyStyles(tone);
  return (
    <Column>
      <Row gap="xs">
        <View style={styles.key} />
        <Text size={11} tone="secondary">
          {name}
        </Text>
      </Row>
      <Text size={16} weight={700}>
        {value}
      </Text>
    </Column>
  );
}

/** Lines over time. The figures above them are the latest, or those under a finger that slides across. */
export function LineChart(props: LineChartProps) {
  const { label, lines, formatValue, dateAt } = props;
  const styles = useStyles();
  const last = lines[0].values.length - 1;
  const [touched, setTouched] = useState<number>();
  const point = touched ?? last;

  return (
    <Column gap="xs">
      <Row gap="lg" align="flex-start" wrap>
        {lines.map(({ name, tone, values }) => (
          <Reading key={name} name={name} tone={tone} value={formatValue(values[point])} />
        ))}
        <Text size={11} tone="secondary" align="right" style={styles.date}>
          {dateAt(point)}
        </Text>
      </Row>
      <Plot height={HEIGHT} label={label}>
        {(width) => <Drawing {...props} width={width} point={point} onPoint={setTouched} />}
      </Plot>
      <Row justify="space-between" style={styles.timeAxis}>
        {[0, last].map((end) => (
          <Text key={end} size={11} tone="secondary">
            {dateAt(end)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useKeyStyles = themedStyles(({ colors }, tone: Tone) => ({
  key: { width: 10, height: 3, borderRadius: 2, backgroundColor: colors[tone].mark },
}));

const useStyles = themedStyles(() => ({ date: { flexGrow: 1 }, timeAxis: { paddingRight: AXIS_WIDTH } }));
