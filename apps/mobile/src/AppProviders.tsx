import type { InitialState } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { accountStores } from './accountStores';
import { AppEffects } from './AppEffects';
import { ConfirmationProvider } from './components/ui/Confirmation';
import { ToastProvider } from './components/ui/Toast';
import { NavigationProvider } from './navigation/NavigationProvider';
import { type DeviceServices, DeviceServicesContext } from './services/device/DeviceServices';
import { QueryProvider } from './services/query/QueryProvider';
import { SessionProvider } from './services/session/SessionProvider';
import { colors } from './theme/theme';

type AppProvidersProps = {
  services: DeviceServices;
  queryClient: QueryClient;
  initialNavigationState?: InitialState;
  children: ReactNode;
};

/** Everything that a screen expects above it, in the app and in tests. */
export function AppProviders({
  services,
  queryClient,
  initialNavigationState,
  children,
}: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesContext value={services}>
            <QueryProvider client={queryClient}>
              <ConfirmationProvider>
                <ToastProvider>
                  <SessionProvider accountStores={accountStores}>
                    <NavigationProvider initialState={initialNavigationState}>
                      {children}
                      <AppEffects />
                    </NavigationProvider>
                  </SessionProvider>
                </ToastProvider>
              </ConfirmationProvider>
            </QueryProvider>
          </DeviceServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
