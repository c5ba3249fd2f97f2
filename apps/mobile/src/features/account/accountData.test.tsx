import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { enqueueProfileChanges } from './queries';
import { openDrawerScreen } from '../../navigation/navigationRef';
import { getOutboxEntries } from '../../services/outbox/outbox';
import { storedSession } from '../../services/session/tokenManager';
import { setSearchOrigin } from '../../store/searchOrigin';
import { getIsSignedIn } from '../../store/session';
import { acceptSignIn, createProfile } from '../../testing/accounts';
import { killApp } from '../../testing/killApp';
import { mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { addRecentSearch } from '../search/recentSearches';

const SIGN_OUT_REQUEST = { url: '/auth/sign-out', data: '{"refresh_token":"stored-refresh"}' };

const findButton = (name: string) => screen.findByRole('button', { name });

async function readAllStoredValues(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Shows Profile with one queued change, which the server answers with `status`. */
async function renderWithUnsyncedChange(status: number) {
  mockApi.onPatch('/me').reply(status);
  const rendered = await renderWithProviders({ name: 'Profile' }, { signedInAs: createProfile() });
  await screen.findByText('alex@example.com');
  await act(() => enqueueProfileChanges({ name: 'Queued Name' }));
  return rendered;
}

describe('sign-out', () => {
  it('warns about unsynced changes, and keeps them if the user stays', async () => {
    const { user } = await renderWithUnsyncedChange(503);

    await user.press(await findButton('Sign out'));
    expect(screen.getByText('Lose 1 unsynced change?')).toBeOnTheScreen();
    await user.press(await findButton('Stay signed in'));

    expect(getOutboxEntries()).toHaveLength(1);
    expect(getIsSignedIn()).toBe(true);
  });

  it('leaves no token, cached data or queued change on the device', async () => {
    const { user, services } = await renderWithUnsyncedChange(503);
    await waitFor(async () => expect(await readAllStoredValues()).toContain('alex@example.com'));

    await user.press(await findButton('Sign out'));
    await user.press(await findButton('Discard and sign out'));

    expect(await screen.findByText('Your free account')).toBeOnTheScreen();
    expect(await storedSession.read(services.secureStorage)).toBeNull();
    expect(await readAllStoredValues()).not.toMatch(/alex@example.com|Queued Name/);
  });

  it('loads the public queries again, and no private one', async () => {
    const { user } = await renderWithProviders({ name: 'Home' }, { signedInAs: createProfile() });
    await act(async () => openDrawerScreen('Profile'));
    await user.press(await findButton('Sign out'));
    mockApi.resetHistory();

    await user.press(await findButton('Yes, sign out'));

    const getFetchedUrls = () => mockApi.history.get.map(({ url }) => url);
    await waitFor(() => expect(getFetchedUrls()).toContain('/catalog'));
    expect(getFetchedUrls().filter((url) => url?.startsWith('/me'))).toEqual([]);
  });

  it('ends the session on the server', async () => {
    const { user } = await renderWithProviders(
      { name: 'Profile' },
      { signedInAs: createProfile() },
    );

    await user.press(await findButton('Sign out'));
    await user.press(await findButton('Yes, sign out'));

    await waitFor(() => expect(mockApi.history.post).toMatchObject([SIGN_OUT_REQUEST]));
  });

  it('ends the session on the server after an offline sign-out and a restart', async () => {
    const { user, services } = await renderWithProviders(
      { name: 'Profile' },
      { signedInAs: createProfile() },
    );
    act(() => services.connectivity.setOnline(false));
    await user.press(await findButton('Sign out'));
    await user.press(await findButton('Yes, sign out'));
    killApp();
    mockApi.resetHistory();

    await renderWithProviders(
      { name: 'Profile' },
      { services: { secureStorage: services.secureStorage } },
    );

    await waitFor(() => expect(mockApi.history.post).toMatchObject([SIGN_OUT_REQUEST]));
  });

  it('forgets the recent searches and the search origin', async () => {
    addRecentSearch({ label: 'Mack Titan', params: { q: 'Mack Titan' } });
    setSearchOrigin({ lat: -32.25, lng: 148.6, label: 'Dubbo, NSW', source: 'typed' });
    const { user } = await renderWithProviders(
      { name: 'Profile' },
      { signedInAs: createProfile() },
    );

    await user.press(await findButton('Sign out'));
    await user.press(await findButton('Yes, sign out'));

    await waitFor(async () => expect(await readAllStoredValues()).not.toMatch(/Mack Titan|Dubbo/));
  });
});

describe('after the session expired with an unsynced change', () => {
  async function signInAgainAs(profile: ReturnType<typeof createProfile>) {
    mockApi.onPost('/auth/refresh').reply(401);
    const { user, services } = await renderWithUnsyncedChange(401);
    const signInButton = await findButton('Sign in');
    await waitFor(() => expect(mockApi.history.patch).toHaveLength(2));
    mockApi.resetHistory();
    mockApi.onPatch('/me').reply(200, profile);
    acceptSignIn(services.signInBrowser, profile);
    await user.press(signInButton);
    await screen.findByText(profile.email);
  }

  it('sends the change when the same user returns', async () => {
    await signInAgainAs(createProfile());

    await waitFor(() =>
      expect(mockApi.history.patch).toMatchObject([{ data: '{"name":"Queued Name"}' }]),
    );
  });

  it('gives another user none of the first user’s data', async () => {
    await signInAgainAs(createProfile({ id: 'user-2', email: 'jordan@example.com' }));

    expect(mockApi.history.patch).toEqual([]);
    expect(await readAllStoredValues()).not.toMatch(/alex@example.com|Queued Name/);
  });
});

describe('after a device backup restored the data without the session', () => {
  async function restoreAndSignInAs(profile: ReturnType<typeof createProfile>) {
    await renderWithUnsyncedChange(503);
    await waitFor(async () => expect(await readAllStoredValues()).toContain('alex@example.com'));
    killApp();
    mockApi.reset();
    const { user, services } = await renderWithProviders({ name: 'Profile' });
    mockApi.onPatch('/me').reply(200, profile);
    acceptSignIn(services.signInBrowser, profile);
    await user.press(await findButton('Sign in again'));
    await screen.findByText(profile.email);
  }

  it('sends the unsynced change when its owner signs in', async () => {
    await restoreAndSignInAs(createProfile());

    await waitFor(() =>
      expect(mockApi.history.patch).toMatchObject([{ data: '{"name":"Queued Name"}' }]),
    );
  });

  it('gives another user none of the data', async () => {
    await restoreAndSignInAs(createProfile({ id: 'user-2', email: 'jordan@example.com' }));

    expect(await readAllStoredValues()).not.toMatch(/alex@example.com|Queued Name/);
  });
});
