import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Platform, type TextStyle } from 'react-native';

export const fontFiles = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

const FAMILIES = {
  400: 'Inter_400Regular',
  600: 'Inter_600SemiBold',
  700: 'Inter_700Bold',
  800: 'Inter_800ExtraBold',
} satisfies Record<number, keyof typeof fontFiles>;

export const LINE_HEIGHTS = { 11: 16, 13: 18, 15: 22, 16: 22, 18: 24, 20: 26, 22: 28, 24: 30, 28: 34, 32: 38 };

export type FontWeight = keyof typeof FAMILIES;
export type FontSize = keyof typeof LINE_HEIGHTS;

// For Chinese in an input, or before our own face has loaded. A phone falls back unasked; a browser needs the list.
const FALLBACKS = Platform.select({
  web: ', "PingFang HK", "Noto Sans HK", "Noto Sans CJK HK", "Microsoft JhengHei", sans-serif',
  default: '',
});

export const fontFamily = (weight: FontWeight): string => FAMILIES[weight] + FALLBACKS;

/** A browser's fallback face takes its weight from the style. On Android, naming a weight would lose Inter. */
export const font = (weight: FontWeight): TextStyle => ({
  fontFamily: fontFamily(weight),
  ...(Platform.OS === 'web' && { fontWeight: weight }),
});
