import { DefaultTheme, ThemeProvider as NavigationThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { THEME_COLORS, type ThemeName } from '../../constants/theme';
import { ThemeColorsContext } from '../../hooks/useThemeColors';
import { useThemeStore } from '../../store/theme.store';
import { ThemeScope } from '../ui/ThemeScope';

function createNavigationTheme(themeName: ThemeName): Theme {
  const colors = THEME_COLORS[themeName];
  return {
    ...DefaultTheme,
    dark: themeName === 'dark',
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.surface,
      text: colors.primary,
      border: colors.hairline,
      notification: colors['accent-fill'],
    },
  };
}

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useThemeStore((state) => state.preference);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = preference === 'system' ? systemThemeName : preference;
  const colors = THEME_COLORS[themeName];

  // Applies the preference to system UI, such as the keyboard and the photo picker.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return (
    <ThemeColorsContext value={colors}>
      <NavigationThemeProvider value={createNavigationTheme(themeName)}>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        <ThemeScope>{children}</ThemeScope>
      </NavigationThemeProvider>
    </ThemeColorsContext>
  );
}
