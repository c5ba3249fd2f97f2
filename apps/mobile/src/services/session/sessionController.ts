import type { QueryClient } from '@tanstack/react-query';

import { createSignInFlow } from './signInFlow';
import { createTokenManager, SESSION_STORAGE_KEY } from './tokenManager';
import { useSessionStore } from '../../store/session';
import { api } from '../api/client';
import type { Schema } from '../api/types';
import { reportError } from '../crashReports';
import type { DeviceServices } from '../device/DeviceServices';
import type { SecureStorage } from '../device/secureStorage';
import { clearCache } from '../query/persistence';

/** Data on the device, outside the query cache, that belongs to the signed-in account. */
export type AccountStore = {
  /** Empties the store and its stored copy. */
  clear: (secureStorage: SecureStorage) => void | Promise<void>;
  /** The number of changes that `clear` would lose. */
  countUnsynced?: () => number;
};

type SessionControllerOptions = {
  services: Pick<DeviceServices, 'secureStorage' | 'signInBrowser'>;
  queryClient: QueryClient;
  accountStores: readonly AccountStore[];
  onSignInError: (error: unknown, retry: () => void) => void;
};

export function createSessionController({
  services,
  queryClient,
  accountStores,
  onSignInError,
}: SessionControllerOptions) {
  const tokenManager = createTokenManager(services.secureStorage);

  /** Removes the account's tokens and data from the device. */
  async function clearSession(): Promise<void> {
    useSessionStore.setState({ accountId: null, tokens: null, pendingAction: null });
    await Promise.all([
      clearCache(queryClient),
      ...accountStores.map((store) => store.clear(services.secureStorage)),
    ]);
    // Last, so that a crash cannot leave the data for the next account to inherit.
    await services.secureStorage.removeItem(SESSION_STORAGE_KEY);
  }

  async function startSession(tokens: Schema<'TokenPair'>): Promise<void> {
    const { accountId } = useSessionStore.getState();
    if (accountId !== null && accountId !== tokens.user_id) await clearSession();
    await tokenManager.saveTokens(tokens);
    // Public results depend on the account too: it may have blocked a seller.
    void queryClient.invalidateQueries();
  }

  /** Signs out at once. Offline, the server's session is left to expire. */
  async function signOut(): Promise<void> {
    const { tokens } = useSessionStore.getState();
    if (tokens) {
      const body = { refresh_token: tokens.refreshToken };
      api.post('/auth/sign-out', { body }).catch(reportError);
    }
    await clearSession();
  }

  function countUnsyncedChanges(): number {
    return accountStores.reduce((count, store) => count + (store.countUnsynced?.() ?? 0), 0);
  }

  const signInFlow = createSignInFlow({
    browser: services.signInBrowser,
    startSession,
    onError: onSignInError,
  });

  return { ...signInFlow, tokenManager, signOut, clearSession, countUnsyncedChanges };
}

export type SessionController = ReturnType<typeof createSessionController>;
