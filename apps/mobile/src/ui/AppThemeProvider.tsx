import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, FONT_FILES, LIGHT_THEME, ThemeContext } from './theme';

export function AppThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <ThemeContext value={theme}>
      <StatusBar style="auto" />
      {(areFontsLoaded || fontError !== null) && children}
    </ThemeContext>
  );
}
