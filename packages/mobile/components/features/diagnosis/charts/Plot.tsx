import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text as SvgText, type TextProps } from 'react-native-svg';
import { fontFamily, themedStyles, useTheme } from '../../../../theme';

interface PlotProps {
  height: number;
  /** What the picture shows, for screen readers. */
  label: string;
  children(width: number): ReactNode;
}

/** Holds a drawing's place until its width is known. */
export function Plot({ height, label, children }: PlotProps) {
  const styles = useStyles(height);
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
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

const useStyles = themedStyles((_, height: number) => ({ frame: { height, overflow: 'hidden' } }));
