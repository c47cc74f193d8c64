import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { font, LARGEST_TEXT_SCALE, themedStyles, TOUCH_TARGET, useTheme, type Theme } from '../../theme';
import { useChineseRuns } from './useChineseRuns';

const WEIGHT = 600;

const looks = ({ colors }: Theme) =>
  ({
    filled: { mode: 'contained', buttonColor: colors.filled, textColor: colors.onFilled },
    tonal: { mode: 'contained', buttonColor: colors.accent.tint, textColor: colors.accent.text },
    danger: { mode: 'contained', buttonColor: colors.danger, textColor: colors.onFilled },
    outline: { mode: 'outlined', textColor: colors.text },
    text: { mode: 'text', textColor: colors.accent.text },
  }) as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof ReturnType<typeof looks>;
  icon?: ComponentType<{ color: string; size: number }>;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon: Icon,
  compact = false,
  style,
  ...props
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles(compact, Boolean(Icon || props.loading));
  const runs = useChineseRuns(label, WEIGHT);
  return (
    <PaperButton
      accessibilityLabel={label}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      {...looks(theme)[variant]}
      compact={compact}
      icon={Icon && (({ color }) => <Icon color={color} size={compact ? 16 : 18} />)}
      onPress={() => props.loading || onPress()}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {runs}
    </PaperButton>
  );
}

const useStyles = themedStyles(({ radius, space }, compact: boolean, withIcon: boolean) => ({
  // Paper gives only an outlined button a border, which would make it taller than a filled one beside it.
  button: compact ? { borderRadius: radius.tile } : { borderRadius: radius.control, borderWidth: 1 },
  content: { minHeight: compact ? TOUCH_TARGET : 50, paddingHorizontal: compact ? space.xs : 0 },
  label: { ...font(WEIGHT), fontSize: compact ? 13 : 15, ...(compact && withIcon && { marginLeft: 6 }) },
}));
