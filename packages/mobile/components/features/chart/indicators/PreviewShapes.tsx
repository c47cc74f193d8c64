import type { IndicatorDef } from '@tidebell/shared';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../../theme';

const COLUMNS = Array.from({ length: 24 }, (_, column) => column);

const wave = (column: number) => Math.sin(column / 2.6) * 0.7 + Math.sin(column / 1.1) * 0.15;

/** The outline of an indicator, to go under the blur. It is drawn from a wave, and tells nothing of any stock. */
export function PreviewShapes({ def }: { def: IndicatorDef }) {
  const { colors } = useTheme();
  const strip = def.plots.find((plot) => plot.kind === 'strip');

  function cellsOf(column: number): { y: number; height: number; rising: boolean }[] {
    const level = wave(column);
    if (strip) return strip.rows.map((_, row) => ({ y: 1 + row * 2, height: 1.3, rising: wave(column - row) > 0 }));
    if (def.pane === 'main') return [{ y: 5.5 - level * 5, height: 2.5, rising: level > wave(column - 1) }];
    return [{ y: 6.5 - Math.max(0, level) * 6, height: Math.abs(level) * 6, rising: level > 0 }];
  }

  return (
    <Svg width="100%" height="100%" viewBox="0 0 24 13" preserveAspectRatio="none">
      {COLUMNS.flatMap((column) =>
        cellsOf(column).map(({ rising, ...cell }) => (
          <Rect
            key={`${column} ${cell.y}`}
            x={column}
            width={0.7}
            {...cell}
            fill={colors[rising ? 'rise' : 'fall'].mark}
          />
        )),
      )}
    </Svg>
  );
}
