import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { useTheme, type Tone } from '../../../theme';
import { pathThrough, Plot } from '../../shared';

const DOT_RADIUS = 2.5;

interface SparklineProps {
  values: number[];
  tone: Tone;
  height: number;
}

function plot(values: number[], width: number, height: number) {
  const low = Math.min(...values);
  const range = Math.max(...values) - low;
  return values.map((value, index) => ({
    x: (index / (values.length - 1)) * (width - DOT_RADIUS),
    y: DOT_RADIUS + (range ? 1 - (value - low) / range : 0.5) * (height - 2 * DOT_RADIUS),
  }));
}

function Drawing({ values, tone, height, width }: SparklineProps & { width: number }) {
  const color = useTheme().colors[tone].mark;
  const fade = useId();
  const points = plot(values, width, height);
  const end = points[points.length - 1];
  const line = pathThrough(points);

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.28} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${height}H0Z`} fill={`url(#${fade})`} />
      <Path d={line} fill="none" stroke={color} strokeWidth={1.5} strokeLinejoin="round" />
      <Circle cx={end.x} cy={end.y} r={DOT_RADIUS} fill={color} />
    </Svg>
  );
}

/** Drawn in SVG, because on the web each Skia canvas takes one of a page's few WebGL contexts. */
export function Sparkline(props: SparklineProps) {
  return (
    <Plot height={props.height}>{(width) => props.values.length > 1 && <Drawing {...props} width={width} />}</Plot>
  );
}
