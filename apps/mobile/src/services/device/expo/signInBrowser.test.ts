import * as Linking from 'expo-linking';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { expoSignInBrowser } from './signInBrowser';

jest.mock('expo-linking');
jest.mock('expo-web-browser');

const REDIRECT_URL = 'app.haulyard://sign-in?code=1&state=2';

async function subscribeAfterLaunchFrom(launchUrl: string | null) {
  const listener = jest.fn();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  expoSignInBrowser.subscribe(listener);
  await Promise.resolve();
  return listener;
}

it('resolves to the redirect’s URL', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url: REDIRECT_URL });

  expect(await expoSignInBrowser.open('https://haulyard.test')).toBe(REDIRECT_URL);
});

it('resolves to null when the user closes the browser', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await expoSignInBrowser.open('https://haulyard.test')).toBeNull();
});

it('reports the redirect that launched the app', async () => {
  expect(await subscribeAfterLaunchFrom(REDIRECT_URL)).toHaveBeenCalledWith(REDIRECT_URL);
});

it('reports a later redirect, and no other link', async () => {
  const listener = await subscribeAfterLaunchFrom(null);
  const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  handleLink({ url: 'app.haulyard://watch-list' });
  handleLink({ url: REDIRECT_URL });

  expect(listener.mock.calls).toEqual([[REDIRECT_URL]]);
});
