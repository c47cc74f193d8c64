import { localeOf, type Locale, type StockMarket } from '@tidebell/shared';
import { getLocales } from 'expo-localization';
import type { RiseColor, Scheme } from '../theme';
import { persistedStore } from './persisted';

export interface Preferences {
  locale: Locale;
  theme: Scheme | 'system';
  riseColor: RiseColor;
  /** The market that was last looked at. */
  market: StockMarket;
}

export const usePreferences = persistedStore<Preferences>('preferences', {
  locale: localeOf(getLocales()[0].languageTag),
  theme: 'system',
  riseColor: 'green',
  market: 'HK',
});

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}

export const useLocale = (): Locale => usePreferences((preferences) => preferences.locale);
export const useMarket = (): StockMarket => usePreferences((preferences) => preferences.market);
