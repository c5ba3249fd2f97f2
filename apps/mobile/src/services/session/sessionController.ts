import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { queueRevocation } from './revocation';
import { createSignInFlow } from './signInFlow';
import { createTokenManager, storedSession } from './tokenManager';
import { useSessionStore } from '../../store/session';
import type { Schema } from '../api/types';
import { reportError } from '../crashReports';
import type { DeviceServices } from '../device/DeviceServices';
import type { SecureStorage } from '../device/secureStorage';
import { clearCache } from '../query/persistence';
import { defineStoredValue } from '../storedValue';

/** Stored beside the account's data, because a device backup holds that data but not the session. */
const storedOwnerId = defineStoredValue<string>('haulyard.data-owner', { version: 1 });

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

  /** Data without a readable session counts as an expired session's, so only its owner gets it. */
  async function restoreSession(): Promise<void> {
    await tokenManager.restoreSession().catch(reportError);
    const { accountId } = useSessionStore.getState();
    if (accountId === null) {
      useSessionStore.setState({ accountId: await storedOwnerId.read(AsyncStorage) });
    } else {
      // iOS keeps the session, and nothing else, when the app is reinstalled.
      await storedOwnerId.write(AsyncStorage, accountId).catch(reportError);
    }
  }

  /** Removes the account's tokens and data from the device. */
  async function clearSession(): Promise<void> {
    useSessionStore.setState(({ clearCount }) => ({
      accountId: null,
      tokens: null,
      pendingAction: null,
      clearCount: clearCount + 1,
    }));
    await Promise.all([
      clearCache(queryClient),
      ...accountStores.map((store) => store.clear(services.secureStorage)),
    ]);
    // Last, so that a crash cannot leave the data for the next account to inherit.
    await storedSession.remove(services.secureStorage);
    await storedOwnerId.remove(AsyncStorage);
  }

  async function startSession(tokens: Schema<'TokenPair'>): Promise<void> {
    const { accountId } = useSessionStore.getState();
    if (accountId !== null && accountId !== tokens.user_id) await clearSession();
    await storedOwnerId.write(AsyncStorage, tokens.user_id).catch(reportError);
    await tokenManager.saveTokens(tokens);
    // Public results depend on the account too: it may have blocked a seller.
    void queryClient.invalidateQueries();
  }

  /** Signs out at once. useSessionEffects tells the server, when there is a connection. */
  async function signOut(): Promise<void> {
    const { tokens } = useSessionStore.getState();
    if (tokens)
      await queueRevocation(services.secureStorage, tokens.refreshToken).catch(reportError);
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

  return {
    ...signInFlow,
    tokenManager,
    restoreSession,
    signOut,
    clearSession,
    countUnsyncedChanges,
  };
}

export type SessionController = ReturnType<typeof createSessionController>;
