import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemePaletteProvider, usePalette } from '../../ui/theme/palette-context';
import { ToastHost } from '../../ui/toasts';

/** Colors what lies behind and around the screens, so that no transition flashes. */
function SystemChrome({ children }: PropsWithChildren): ReactNode {
  const { isDark, colors } = usePalette();
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemePaletteProvider>
          <SystemChrome>{children}</SystemChrome>
          <ToastHost />
        </ThemePaletteProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
