import { Rect, Svg } from 'react-native-svg';
import { toneOfChange, useTheme } from '../../../../theme';

const HEIGHT = 14;
const THICKNESS = 6;

/** A bar that grows from the middle: all the way left at -1, and right at 1. */
export function BalanceBar({ value, width }: { value: number; width: number }) {
  const { colors } = useTheme();
  const middle = width / 2;
  const length = Math.min(1, Math.abs(value)) * middle;
  const bar = { y: (HEIGHT - THICKNESS) / 2, height: THICKNESS, rx: 2 };
  return (
    <Svg width={width} height={HEIGHT}>
      <Rect {...bar} width={width} fill={colors.border} />
      <Rect {...bar} x={value < 0 ? middle - length : middle} width={length} fill={colors[toneOfChange(value)].mark} />
      <Rect x={middle - 0.5} width={1} height={HEIGHT} fill={colors.outline} />
    </Svg>
  );
}
