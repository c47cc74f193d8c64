import { View, type ViewProps } from 'react-native';
import { themedStyles, type space as spaces } from '../../theme';

type Gap = keyof typeof spaces | 'none';
type Align = 'flex-start' | 'center' | 'flex-end' | 'baseline' | 'stretch';
type Justify = 'flex-start' | 'center' | 'flex-end' | 'space-between';

interface FlexProps extends ViewProps {
  gap?: Gap;
  align?: Align;
  justify?: Justify;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'none',
  align = 'stretch',
  justify = 'flex-start',
  fill = false,
  wrap = false,
  style,
  ...props
}: FlexProps) {
  const styles = useStyles(gap, align, justify, fill, wrap);
  return <View {...props} style={[styles.box, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: FlexProps) {
  const styles = useRowStyles();
  return <Column {...props} gap={gap} align={align} style={[styles.row, style]} />;
}

const useRowStyles = themedStyles(() => ({ row: { flexDirection: 'row' } }));

const useStyles = themedStyles(({ space }, gap: Gap, align: Align, justify: Justify, fill: boolean, wrap: boolean) => ({
  box: {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
    ...(fill && { flex: 1, minWidth: 0 }),
    ...(wrap && { flexWrap: 'wrap' }),
  },
}));
