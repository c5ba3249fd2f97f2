import { useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { installAuthInterceptors } from './interceptors';
import {
  type AccountStore,
  createSessionController,
  type SessionController,
} from './sessionController';
import { useToast } from '../../components/ui/Toast';
import { useAccountId } from '../../store/session';
import { describeError } from '../api/errors';
import { reportError } from '../crashReports';
import { useDeviceServices } from '../device/DeviceServices';
import { restoreOutbox } from '../outbox/outbox';

const SessionContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  const controller = use(SessionContext);
  if (!controller) throw new Error('useSessionController requires a SessionProvider');
  return controller;
}

type SessionProviderProps = { accountStores: readonly AccountStore[]; children: ReactNode };

/** Renders its children once the stored session and outbox are loaded. */
export function SessionProvider({ accountStores, children }: SessionProviderProps) {
  const services = useDeviceServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [isRestored, setIsRestored] = useState(false);
  const [controller] = useState(() =>
    createSessionController({
      services,
      queryClient,
      accountStores,
      onSignInError(error, retry) {
        reportError(error);
        const action = { label: 'Try again', onPress: retry };
        showToast({ tone: 'error', message: describeError(error), action });
      },
    }),
  );

  useEffect(() => {
    void controller
      .restoreSession()
      .then(restoreOutbox)
      .catch(reportError)
      .then(() => setIsRestored(true));
    return installAuthInterceptors(controller.tokenManager);
  }, [controller]);

  // Sign-out empties the cache. A parent's effect runs last, once the private queries are disabled.
  const isGuest = useAccountId() === null;
  useEffect(() => {
    if (isGuest) void queryClient.refetchQueries({ type: 'active' });
  }, [isGuest, queryClient]);

  return <SessionContext value={controller}>{isRestored && children}</SessionContext>;
}
