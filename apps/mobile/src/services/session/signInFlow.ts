import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { calculateCodeChallenge, createCodeVerifier } from './pkce';
import {
  captureNavigation,
  type NavigationSnapshot,
  restoreNavigation,
} from '../../navigation/navigationSnapshot';
import { type PendingAction, useSessionStore } from '../../store/session';
import { api, getServerUrl } from '../api/client';
import type { Schema } from '../api/types';
import type { SignInBrowser } from '../device/signInBrowser';
import { defineStoredValue } from '../storedValue';

/** Stored before the browser opens, because the system may kill the app behind it. */
type SignInAttempt = {
  state: string;
  codeVerifier: string;
  action: PendingAction | null;
  navigation: NavigationSnapshot;
};

const storedAttempt = defineStoredValue<SignInAttempt>('haulyard.sign-in-attempt', { version: 1 });

type SignInFlowOptions = {
  browser: SignInBrowser;
  startSession: (tokens: Schema<'TokenPair'>) => Promise<void>;
  onError: (error: unknown, retry: () => void) => void;
};

export function createSignInFlow({ browser, startSession, onError }: SignInFlowOptions) {
  let isBrowserOpen = false;
  let stateStartedInThisProcess: string | null = null;
  let handledState: string | null = null;

  async function openBrowser(action: PendingAction | null): Promise<string | null> {
    const attempt: SignInAttempt = {
      state: randomUUID(),
      codeVerifier: createCodeVerifier(),
      action,
      navigation: captureNavigation(),
    };
    await storedAttempt.write(AsyncStorage, attempt);
    stateStartedInThisProcess = attempt.state;
    const query = new URLSearchParams({
      redirect_uri: browser.redirectUri,
      code_challenge: await calculateCodeChallenge(attempt.codeVerifier),
      state: attempt.state,
    });
    return browser.open(`${getServerUrl()}/accounts/authorize?${query}`);
  }

  /** Opens the hosted pages. The attempt stays stored after a cancel: its link may yet arrive. */
  async function signIn(action: PendingAction | null = null): Promise<void> {
    if (isBrowserOpen) return;
    isBrowserOpen = true;
    try {
      const redirectUrl = await openBrowser(action);
      if (redirectUrl) void handleRedirect(redirectUrl);
    } catch (error) {
      onError(error, () => void signIn(action));
    } finally {
      isBrowserOpen = false;
    }
  }

  /** Removes and returns the stored attempt, unless `state` is unknown or was handled before. */
  async function takeAttempt(state: string | null): Promise<SignInAttempt | null> {
    const attempt = await storedAttempt.read(AsyncStorage);
    if (attempt?.state !== state || handledState === state) return null;
    handledState = state;
    await storedAttempt.remove(AsyncStorage);
    return attempt;
  }

  async function handleRedirect(redirectUrl: string): Promise<void> {
    const query = new URL(redirectUrl).searchParams;
    const attempt = await takeAttempt(query.get('state'));
    if (!attempt) return;
    useSessionStore.setState({ isExchangingCode: true });
    try {
      if (attempt.state !== stateStartedInThisProcess) restoreNavigation(attempt.navigation);
      const body = { code: query.get('code') ?? '', code_verifier: attempt.codeVerifier };
      await startSession(await api.post('/auth/exchange', { body }));
      useSessionStore.setState({ pendingAction: attempt.action });
    } catch (error) {
      onError(error, () => void signIn(attempt.action));
    } finally {
      useSessionStore.setState({ isExchangingCode: false });
    }
  }

  return { signIn, handleRedirect };
}
