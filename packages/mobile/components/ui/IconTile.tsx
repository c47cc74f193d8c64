import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { themedStyles, useTheme, type Tone } from '../../theme';

const ICON_SIZES = { 26: 14, 36: 18, 40: 20, 56: 26, 72: 32 };

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon: Icon, tone = 'accent', size = 36 }: IconTileProps) {
  const { colors } = useTheme();
  const styles = useStyles(tone, size);
  return (
    <View style={styles.tile} aria-hidden>
      <Icon size={ICON_SIZES[size]} color={colors[tone].text} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }, tone: Tone, size: number) => ({
  tile: {
    width: size,
    height: size,
    borderRadius: Math.round(size * 0.3),
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors[tone].tint,
  },
}));
