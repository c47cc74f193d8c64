import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text as SvgText, type TextProps } from 'react-native-svg';
import { fontFamily, themedStyles, useTheme } from '../../theme';

interface PlotProps {
  height: number;
  /** What the picture shows, for screen readers. Without it they pass the picture over. */
  label?: string;
  children(width: number): ReactNode;
}

/** Holds a drawing's place until its width is known. */
export function Plot({ height, label, children }: PlotProps) {
  const styles = useStyles(height);
  const [width, setWidth] = useState(0);
  return (
    <View
      {...(label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && children(width)}
    </View>
  );
}

export function PlotLabel(props: TextProps) {
  const { colors } = useTheme();
  return <SvgText fontSize={11} fontFamily={fontFamily(400)} fill={colors.secondary} textAnchor="middle" {...props} />;
}

/** An SVG path through these points. */
export const pathThrough = (points: { x: number; y: number }[]): string =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;

const useStyles = themedStyles((_, height: number) => ({ frame: { height, overflow: 'hidden' } }));
