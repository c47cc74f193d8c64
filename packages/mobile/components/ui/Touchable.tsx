import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Rows and cards change their background when pressed; coloured things dim. */
  feedback?: 'highlight' | 'dim';
}

export function Touchable({ style, feedback = 'highlight', ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles[feedback], props.disabled && styles.disabled]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  highlight: { backgroundColor: colors.pressed },
  dim: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
}));
