import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewProps } from 'react-native';
import { themedStyles, useTheme, type Tone } from '../../theme';
import { Text } from './Text';

export interface PillProps extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  size?: 11 | 13;
}

/** A tinted label. For one that can be pressed, see `Chip`. */
export function Pill({ label, tone = 'neutral', icon: Icon, size = 11, style, ...props }: PillProps) {
  const { colors } = useTheme();
  const styles = useStyles(tone);
  return (
    <View {...props} style={[styles.pill, style]}>
      {Icon && <Icon size={size + 1} color={colors[tone].text} strokeWidth={2.5} />}
      <Text size={size} weight={600} tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }, tone: Tone) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors[tone].tint,
  },
  label: { flexShrink: 1 },
}));
