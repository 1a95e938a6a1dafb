import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaletteContext } from '@/styles/theme';
import { dark, light } from '@/styles/tokens';

/** Follows the system's light or dark setting. */
export function SystemTheme({ children }: { children: ReactNode }) {
  const [colors, base] = useColorScheme() === 'dark' ? [dark, DarkTheme] : [light, DefaultTheme];
  const navigationTheme = useMemo(
    () => ({ ...base, colors: { ...base.colors, background: colors.ground } }),
    [base, colors],
  );
  return (
    <PaletteContext value={colors}>
      <StatusBar style="auto" />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaletteContext>
  );
}
