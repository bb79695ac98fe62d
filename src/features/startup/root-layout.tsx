import { hide as hideSplashScreen } from 'expo-splash-screen';
import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '../../dependencies';
import { StartupStore } from '../../stores/startup-store';
import { StoresContext } from '../../stores/store-context';
import { useAppFonts } from '../../ui/theme/use-app-fonts';
import { AppProviders } from './app-providers';
import { DatabaseErrorScreen } from './database-error-screen';
import { RootStack } from './root-stack';
import { useThemeSetting } from './use-theme-setting';

export const RootLayout = observer(function RootLayout(): ReactNode {
  const dependencies = useDependencies();
  const [startup] = useState(() => new StartupStore(dependencies));
  const areFontsReady = useAppFonts();
  useThemeSetting(startup);
  const { state } = startup;
  const isReady = areFontsReady && state.status !== 'opening';

  useEffect(() => {
    void startup.openDatabase();
  }, [startup]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      {state.status === 'failed' ? (
        <DatabaseErrorScreen startup={startup} failure={state.failure} detail={state.detail} />
      ) : (
        <StoresContext value={state.stores}>
          <RootStack startup={startup} />
        </StoresContext>
      )}
    </AppProviders>
  );
});
