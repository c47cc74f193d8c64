import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { describePage } from '../../lib/page';
import { useLocale, usePreferences } from '../../store/preferences';
import { ThemeContext, themes } from '../../theme';
import { loadChineseFace } from '../../theme/chinese-face';
import { navigationTheme, paperTheme } from '../../theme/library-themes';

/** Hands the chosen theme to our components, to Paper, to the navigator and to the system's bars. */
export function Appearance({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferences((chosen) => themes[chosen.theme === 'system' ? system : chosen.theme][chosen.riseColor]);
  const locale = useLocale();
  const [paper, navigation] = useMemo(() => [paperTheme(theme), navigationTheme(theme)] as const, [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
    describePage(locale, theme.scheme);
  }, [theme, locale]);
  useEffect(() => {
    if (locale === 'zh-Hant') void loadChineseFace();
  }, [locale]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paper}>
        <NavigationThemeProvider value={navigation}>{children}</NavigationThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
