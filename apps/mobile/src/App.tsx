import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './navigation/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { DeviceServices } from './services/device/DeviceServices';
import { createQueryClient } from './services/query/queryClient';
import { useAppFonts } from './theme/useAppFonts';

export function App({ services }: { services: DeviceServices }) {
  const [queryClient] = useState(createQueryClient);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <ErrorBoundary>
      <StatusBar style="light" />
      <AppProviders services={services} queryClient={queryClient}>
        <RootNavigator />
      </AppProviders>
    </ErrorBoundary>
  );
}
