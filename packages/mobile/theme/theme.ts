import { formatPercent } from '@tidebell/shared';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';
import { radius, space } from './metrics';

export type Scheme = 'dark' | 'light';
export type RiseColor = 'green' | 'red';
export type Tone = 'neutral' | 'accent' | 'green' | 'red' | 'amber' | 'blue' | 'rise' | 'fall';

function buildTheme(scheme: Scheme, riseColor: RiseColor) {
  const base = scheme === 'dark' ? darkColors : lightColors;
  const colors = { ...base, rise: base[riseColor], fall: riseColor === 'green' ? base.red : base.green };
  return { scheme, riseColor, colors, space, radius };
}

export type Theme = ReturnType<typeof buildTheme>;

export const themes: Record<Scheme, Record<RiseColor, Theme>> = {
  dark: { green: buildTheme('dark', 'green'), red: buildTheme('dark', 'red') },
  light: { green: buildTheme('light', 'green'), red: buildTheme('light', 'red') },
};

export const ThemeContext = createContext(themes.dark.green);
export const useTheme = (): Theme => useContext(ThemeContext);

export function toneOfChange(change: number | null | undefined): Tone {
  if (!change) return 'neutral';
  return change > 0 ? 'rise' : 'fall';
}

/** A change that rounds to nothing has no sign, and so no colour. */
export const toneOfPercent = (percent: number | null | undefined): Tone =>
  toneOfChange(percent && parseFloat(formatPercent(percent)));

/**
 * A hook for a style sheet that is built once per theme. Further arguments, such as a tone, make variants of it:
 * they should have few values, as each combination is kept.
 */
export function themedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
  Variant extends (string | number | boolean)[] = [],
>(define: (theme: Theme, ...variant: Variant) => Styles): (...variant: Variant) => Styles {
  const sheets = new Map<string, Styles>();

  function sheetFor(theme: Theme, variant: Variant): Styles {
    const key = [theme.scheme, theme.riseColor, ...variant].join();
    const sheet = sheets.get(key) ?? StyleSheet.create(define(theme, ...variant));
    sheets.set(key, sheet);
    return sheet;
  }

  return function useStyles(...variant) {
    return sheetFor(useTheme(), variant);
  };
}
