import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { themedStyles, TOUCH_TARGET, useTheme, type Tone } from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  variant?: 'bordered' | 'plain' | 'filled';
  tone?: Tone;
  /** Fills the icon's shape, as for a star that is on. */
  solid?: boolean;
}

export function IconButton({ icon: Icon, label, variant = 'bordered', tone, solid, style, ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const usual = { bordered: colors.text, plain: colors.secondary, filled: colors.onFilled }[variant];
  const color = tone ? colors[tone][solid ? 'mark' : 'text'] : usual;
  return (
    <Touchable aria-label={label} feedback="dim" {...props} style={[styles.target, style]}>
      <View style={[styles.plain, styles[variant]]}>
        <Icon size={20} color={color} fill={solid ? color : 'none'} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radius }) => ({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  plain: { width: 40, height: 40, borderRadius: radius.tile, alignItems: 'center', justifyContent: 'center' },
  bordered: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  filled: { backgroundColor: colors.filled },
}));
