import type { Locale } from '@tidebell/shared';
import { Platform } from 'react-native';
import type { Scheme } from '../theme';

/** Lets a browser choose Hong Kong glyphs, a reading voice and scroll bars to match. */
export function describePage(locale: Locale, scheme: Scheme): void {
  if (Platform.OS !== 'web') return;
  document.documentElement.lang = locale === 'en' ? 'en' : 'zh-Hant-HK';
  document.documentElement.style.colorScheme = scheme;
  // Each weight of Inter is a file of its own, which must not be made bolder still.
  document.documentElement.style.fontSynthesis = 'none';
}
