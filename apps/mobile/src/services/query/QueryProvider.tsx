import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createPersistOptions } from './persistence';
import { useDeviceServices } from '../device/DeviceServices';

type QueryProviderProps = { client: QueryClient; children: ReactNode };

/** Restores the persisted cache, and refetches on reconnect and on return to the foreground. */
export function QueryProvider({ client, children }: QueryProviderProps) {
  const { connectivity } = useDeviceServices();
  const [persistOptions] = useState(createPersistOptions);

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    // iOS reports `inactive` under a system prompt or Control Centre, which needs no refetch.
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
