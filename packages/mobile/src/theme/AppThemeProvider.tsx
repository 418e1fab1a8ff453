import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { usePreferences } from '@/stores/preferences.store';
import { ThemeContext, themes } from './useTheme';

export function AppThemeProvider({ children }: PropsWithChildren): ReactElement {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[choice === 'system' ? system : choice];

  // The system draws keyboards, pickers and scroll bars, so it has to hear of the choice.
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = theme.scheme;
    else Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
    void setBackgroundColorAsync(theme.colors.page);
  }, [choice, theme]);

  const navigationTheme = useMemo(() => {
    const base = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    const { accent, page, card, text, border } = theme.colors;
    return {
      ...base,
      colors: { ...base.colors, primary: accent, background: page, card, text, border },
    };
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
