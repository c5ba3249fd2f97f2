import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { enqueueProfileChanges } from './queries';
import { openDrawerScreen } from '../../navigation/navigationRef';
import { getOutboxEntries } from '../../services/outbox/outbox';
import { SESSION_STORAGE_KEY } from '../../services/session/tokenManager';
import { getIsSignedIn } from '../../store/session';
import { acceptSignIn, createProfile } from '../../testing/accounts';
import { mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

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
    expect(await services.secureStorage.getItem(SESSION_STORAGE_KEY)).toBeNull();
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

    expect(mockApi.history.post).toMatchObject([
      { url: '/auth/sign-out', data: '{"refresh_token":"stored-refresh"}' },
    ]);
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
