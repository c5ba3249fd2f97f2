import { jwtDecode } from 'jwt-decode';

import { type Session, useSessionStore } from '../../store/session';
import { api } from '../api/client';
import { hasStatus, isNetworkError } from '../api/errors';
import type { Schema } from '../api/types';
import type { SecureStorage } from '../device/secureStorage';
import { defineStoredValue } from '../storedValue';

export const storedSession = defineStoredValue<Session>('haulyard.session', { version: 1 });
const REFRESH_MARGIN_MS = 60_000;

/** Uses the token's lifetime rather than its `exp` alone, because the device's clock may be wrong. */
function calculateRefreshAt(accessToken: string): number {
  const { exp, iat } = jwtDecode<{ exp: number; iat: number }>(accessToken);
  return Date.now() + (exp - iat) * 1000 - REFRESH_MARGIN_MS;
}

const getTokens = () => useSessionStore.getState().tokens;

/** Keeps the session store and its copy in secure storage, and refreshes one request at a time. */
export function createTokenManager(secureStorage: SecureStorage) {
  let runningRefresh: Promise<void> | null = null;

  async function saveSession(session: Session): Promise<void> {
    useSessionStore.setState(session);
    await storedSession.write(secureStorage, session);
  }

  async function restoreSession(): Promise<void> {
    const session = await storedSession.read(secureStorage);
    if (session) useSessionStore.setState(session);
  }

  function saveTokens(pair: Schema<'TokenPair'>): Promise<void> {
    return saveSession({
      accountId: pair.user_id,
      tokens: {
        accessToken: pair.access_token,
        refreshToken: pair.refresh_token,
        refreshAt: calculateRefreshAt(pair.access_token),
      },
    });
  }

  function expireSession(): Promise<void> {
    return saveSession({ accountId: useSessionStore.getState().accountId, tokens: null });
  }

  async function requestTokens(refreshToken: string): Promise<void> {
    // The user may sign out while the request is in flight.
    const isSameSession = () => getTokens()?.refreshToken === refreshToken;
    try {
      const pair = await api.post('/auth/refresh', { body: { refresh_token: refreshToken } });
      if (isSameSession()) await saveTokens(pair);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (isSameSession()) await expireSession();
    }
  }

  /**
   * Replaces `accessToken`, unless that has happened already. Only a 401 expires the session: any
   * other failure rejects and keeps the tokens.
   */
  async function replaceAccessToken(accessToken: string): Promise<void> {
    const tokens = getTokens();
    if (tokens?.accessToken !== accessToken) return;
    runningRefresh ??= requestTokens(tokens.refreshToken).finally(() => {
      runningRefresh = null;
    });
    await runningRefresh;
  }

  /** Resolves to the token to send, refreshed first if it is about to expire, or to null. */
  async function getAccessToken(): Promise<string | null> {
    const tokens = getTokens();
    if (tokens && Date.now() >= tokens.refreshAt) {
      await replaceAccessToken(tokens.accessToken).catch((error: unknown) => {
        // After a server fault the current token may still work.
        if (isNetworkError(error)) throw error;
      });
    }
    return getTokens()?.accessToken ?? null;
  }

  return { restoreSession, saveTokens, expireSession, replaceAccessToken, getAccessToken };
}

export type TokenManager = ReturnType<typeof createTokenManager>;
