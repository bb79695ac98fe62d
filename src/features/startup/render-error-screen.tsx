import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ThemePaletteProvider } from '../../ui/theme/palette-context';
import { ErrorScreen } from './error-screen';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemePaletteProvider>
      <ErrorScreen
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still on this phone."
        detail={error.message}
      >
        <Button label="Retry" onPress={() => void retry()} />
      </ErrorScreen>
    </ThemePaletteProvider>
  );
}
