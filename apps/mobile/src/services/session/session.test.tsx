import { act, screen, waitFor } from '@testing-library/react-native';
import type { AxiosRequestConfig } from 'axios';
import { createHash } from 'node:crypto';

import { useSignInAction } from './useSignInAction';
import { Button } from '../../components/ui/Button';
import { getIsSignedIn, useSessionStore } from '../../store/session';
import {
  acceptSignIn,
  createProfile,
  createRedirectUrl,
  createTokenPair,
  storeSession,
} from '../../testing/accounts';
import { createFakeServices, type FakeServices } from '../../testing/fakeServices';
import { killApp } from '../../testing/killApp';
import { getSentBodies, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { httpClient } from '../api/client';

const handleAction = jest.fn();

function ActionButton() {
  const runAction = useSignInAction<{ id: string }>('save', handleAction);
  return <Button label="Save" onPress={() => runAction({ id: 'listing-1' })} />;
}

function getRequests(url: string) {
  return mockApi.history.filter((request) => request.url === url);
}

function getAuthorizeUrl(services: FakeServices): string {
  return services.signInBrowser.open.mock.lastCall![0];
}

async function deliverLink(services: FakeServices, url: string) {
  await act(async () => services.signInBrowser.subscribe.mock.lastCall![0](url));
}

describe('sign-in', () => {
  async function pressSaveAsGuest(services = createFakeServices()) {
    const { user } = await renderWithProviders(<ActionButton />, { services });
    await user.press(screen.getByRole('button', { name: 'Save' }));
    return services;
  }

  it('runs the action at once for a signed-in user', async () => {
    const { user, services } = await renderWithProviders(<ActionButton />, {
      signedInAs: createProfile(),
    });

    await user.press(screen.getByRole('button', { name: 'Save' }));

    expect(handleAction).toHaveBeenCalledWith({ id: 'listing-1' });
    expect(services.signInBrowser.open).not.toHaveBeenCalled();
  });

  it('runs a guest’s action after sign-in', async () => {
    const services = createFakeServices();
    acceptSignIn(services.signInBrowser);

    await pressSaveAsGuest(services);

    await waitFor(() => expect(handleAction.mock.calls).toEqual([[{ id: 'listing-1' }]]));
  });

  it('exchanges the code with the verifier of its challenge', async () => {
    const services = createFakeServices();
    acceptSignIn(services.signInBrowser);

    await pressSaveAsGuest(services);

    await waitFor(() => expect(getIsSignedIn()).toBe(true));
    const { code_verifier } = getSentBodies('post', '/auth/exchange')[0];
    expect(new URL(getAuthorizeUrl(services)).searchParams.get('code_challenge')).toBe(
      createHash('sha256').update(code_verifier).digest('base64url'),
    );
  });

  it('does nothing when the browser is cancelled', async () => {
    await pressSaveAsGuest();

    expect(handleAction).not.toHaveBeenCalled();
    expect(screen.queryByText('Try again')).toBeNull();
  });

  it('completes the action when the app was killed behind the browser', async () => {
    const redirectUrl = createRedirectUrl(getAuthorizeUrl(await pressSaveAsGuest()));
    killApp();
    const { services } = await renderWithProviders(<ActionButton />);
    acceptSignIn(services.signInBrowser);

    await deliverLink(services, redirectUrl);

    await waitFor(() => expect(handleAction.mock.calls).toEqual([[{ id: 'listing-1' }]]));
  });

  it('reopens the screen that began the sign-in after a restart', async () => {
    const firstLaunch = await renderWithProviders({ name: 'NotificationSettings' });
    await firstLaunch.user.press(screen.getByRole('button', { name: 'Sign in or register' }));
    killApp();
    const { services } = await renderWithProviders({ name: 'Home' });
    acceptSignIn(services.signInBrowser);

    await deliverLink(services, createRedirectUrl(getAuthorizeUrl(firstLaunch.services)));

    expect(await screen.findByText('Price drops')).toBeOnTheScreen();
  });

  it('exchanges once when the same redirect arrives twice', async () => {
    const services = await pressSaveAsGuest();
    acceptSignIn(services.signInBrowser);
    const redirectUrl = createRedirectUrl(getAuthorizeUrl(services));
    const [listener] = services.signInBrowser.subscribe.mock.lastCall!;

    await act(async () => [redirectUrl, redirectUrl].forEach((url) => listener(url)));

    await waitFor(() => expect(getIsSignedIn()).toBe(true));
    expect(getRequests('/auth/exchange')).toHaveLength(1);
  });

  it('ignores a redirect with another state', async () => {
    const services = await pressSaveAsGuest();

    await deliverLink(services, 'app.haulyard://sign-in?code=other&state=other');

    expect(getRequests('/auth/exchange')).toHaveLength(0);
  });

  it('offers another attempt when the exchange fails', async () => {
    const services = createFakeServices();
    acceptSignIn(services.signInBrowser);
    mockApi.onPost('/auth/exchange').networkError();

    await pressSaveAsGuest(services);

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('token refresh', () => {
  const newTokens = createTokenPair();

  function replyUnlessTokenIsOld({ headers }: AxiosRequestConfig): [number] {
    return [headers?.Authorization === 'Bearer stored-access' ? 401 : 200];
  }

  async function renderSignedIn() {
    mockApi.onGet('/resource').reply(replyUnlessTokenIsOld);
    return renderWithProviders(<ActionButton />, { signedInAs: createProfile() });
  }

  async function requestResource(requestCount = 1) {
    const requests = Array.from({ length: requestCount }, () => httpClient.get('/resource'));
    const results = await act(() => Promise.allSettled(requests));
    return results.map((result) => result.status);
  }

  it('refreshes once for five requests with an expired token, and stays signed in', async () => {
    mockApi.onPost('/auth/refresh').reply(200, newTokens);
    await renderSignedIn();

    expect(await requestResource(5)).toEqual(Array(5).fill('fulfilled'));
    expect(getRequests('/auth/refresh')).toHaveLength(1);
    expect(getIsSignedIn()).toBe(true);
  });

  it('refreshes before sending a token that is about to expire', async () => {
    mockApi.onPost('/auth/refresh').reply(200, newTokens);
    const services = createFakeServices();
    await storeSession(services.secureStorage, { refreshAt: 0 });

    await renderWithProviders(<ActionButton />, { services });

    await waitFor(() => expect(getRequests('/me')).toHaveLength(1));
    expect(getRequests('/me')[0]?.headers?.Authorization).toBe(`Bearer ${newTokens.access_token}`);
    expect(getRequests('/auth/refresh')).toHaveLength(1);
  });

  it('drops a request whose refresh outlasted its account’s session', async () => {
    mockApi.onPost('/auth/refresh').reply(() => {
      const tokens = {
        accessToken: 'other-access',
        refreshToken: 'other-refresh',
        refreshAt: Infinity,
      };
      useSessionStore.setState({ accountId: 'user-2', tokens });
      return [200, newTokens];
    });
    await renderSignedIn();
    act(() => useSessionStore.setState(({ tokens }) => ({ tokens: { ...tokens!, refreshAt: 0 } })));

    await requestResource();

    expect(getRequests('/resource')).toEqual([]);
  });

  it('retries with the same refresh token after a lost response', async () => {
    mockApi.onPost('/auth/refresh').timeoutOnce().onPost('/auth/refresh').reply(200, newTokens);
    await renderSignedIn();
    await requestResource();

    expect(await requestResource()).toEqual(['fulfilled']);
    expect(getSentBodies('post', '/auth/refresh')).toEqual([
      { refresh_token: 'stored-refresh' },
      { refresh_token: 'stored-refresh' },
    ]);
  });

  it('stays signed in when the refresh gets a server fault', async () => {
    mockApi.onPost('/auth/refresh').reply(503);
    await renderSignedIn();

    await requestResource();

    expect(getIsSignedIn()).toBe(true);
  });

  it('asks for sign-in when the refresh is refused', async () => {
    mockApi.onPost('/auth/refresh').reply(401);
    await renderSignedIn();

    await requestResource();

    expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  });

  it('repeats a public request as a guest when the refresh is refused', async () => {
    mockApi.onPost('/auth/refresh').reply(401);
    await renderSignedIn();

    expect(await requestResource()).toEqual(['fulfilled']);
    expect(getRequests('/resource').at(-1)?.headers?.Authorization).toBeUndefined();
  });

  it('expires the session when the new token is refused too', async () => {
    mockApi.onPost('/auth/refresh').reply(200, newTokens);
    await renderSignedIn();
    mockApi.onGet('/resource').reply(401);

    await requestResource();

    expect(getRequests('/auth/refresh')).toHaveLength(1);
    expect(useSessionStore.getState()).toMatchObject({ accountId: 'user-1', tokens: null });
  });
});
