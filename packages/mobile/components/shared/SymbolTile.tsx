import { View } from 'react-native';
import { themedStyles, type Tone } from '../../theme';
import { Text } from '../ui';

const SUFFIX_TONES: Record<string, Tone> = { HK: 'accent', IDX: 'neutral', FUT: 'amber' };

/** A symbol's code on a tile in its market's colour. */
export function SymbolTile({ symbol }: { symbol: string }) {
  const [code, suffix] = symbol.split('.');
  const tone = SUFFIX_TONES[suffix] ?? 'blue';
  const styles = useStyles(tone);
  return (
    <View aria-hidden style={styles.tile}>
      <Text size={11} weight={800} tone={tone} allowFontScaling={false} style={styles.code}>
        {suffix === 'HK' ? code : code.slice(0, 4)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius }, tone: Tone) => ({
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors[tone].tint,
  },
  code: { letterSpacing: -0.6 },
}));
