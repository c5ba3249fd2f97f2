import type { SignInBrowser } from '../../src/services/device/signInBrowser';

const launchUrl = new URL(window.location.href);

/** Leaves the page and loads it again, so the preview always takes the cold-start path. */
export const browserSignInBrowser: SignInBrowser = {
  redirectUri: `${launchUrl.origin}/`,

  async open(url) {
    window.location.assign(url);
    return null;
  },

  subscribe(listener) {
    if (launchUrl.searchParams.has('code')) listener(launchUrl.href);
    return () => {};
  },
};
