import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fontFamily } from './fonts';
import type { Theme } from './theme';

export function paperTheme({ scheme, colors }: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fontFamily(400), fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent.mark,
      onPrimary: colors.onFilled,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.pressed,
      onSurfaceVariant: colors.secondary,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.neutral.mark,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.red.text,
      backdrop: colors.scrim,
    },
  };
}

export function navigationTheme({ scheme, colors }: Theme): NavigationTheme {
  const { card, text, border } = colors;
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: { card, text, border, primary: colors.accent.text, background: colors.page, notification: colors.danger },
  };
}
