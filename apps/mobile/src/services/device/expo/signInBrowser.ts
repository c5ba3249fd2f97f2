import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import { colors } from '../../../theme/theme';
import type { SignInBrowser } from '../signInBrowser';

const REDIRECT_URI = 'app.haulyard://sign-in';

export const expoSignInBrowser: SignInBrowser = {
  redirectUri: REDIRECT_URI,

  async open(url) {
    const result = await openAuthSessionAsync(url, REDIRECT_URI, {
      toolbarColor: colors.page,
      // The pages keep no cookie worth sharing with Safari, and this skips iOS's consent alert.
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },

  // On Android the browser may report that it closed before its link arrives, and the system may
  // kill the app behind the browser.
  subscribe(listener) {
    const handleLink = (url: string | null) => {
      if (url?.startsWith(REDIRECT_URI)) listener(url);
    };
    void Linking.getInitialURL().then(handleLink);
    const subscription = Linking.addEventListener('url', ({ url }) => handleLink(url));
    return () => subscription.remove();
  },
};
