import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles, withOpacity, type Tone } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  tone?: Tone;
  onPress?(): void;
}

export function Card({ tone, onPress, style, ...props }: CardProps) {
  const styles = useStyles(tone ?? 'none');
  const cardStyle = [styles.surface, styles.card, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={cardStyle} /> : <View {...props} style={cardStyle} />;
}

export function Divider() {
  return <View style={useStyles('none').divider} />;
}

/** A card of rows, with a line between them. */
export function ListCard({ children, style, ...props }: ViewProps) {
  const styles = useStyles('none');
  return (
    <View {...props} style={[styles.surface, styles.list, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }, tone: Tone | 'none') => ({
  surface: {
    borderWidth: 1,
    borderColor: tone === 'none' ? colors.border : withOpacity(colors[tone].mark, 0.3),
    backgroundColor: tone === 'none' ? colors.card : colors[tone].tint,
  },
  card: { padding: space.lg, gap: space.md, borderRadius: radius.card },
  list: { borderRadius: radius.list, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.border },
}));
