import { openSettings, openURL } from 'expo-linking';

import type { LinkOpener } from '../linkOpener';

export const expoLinkOpener: LinkOpener = {
  // `canOpenURL` would need every scheme declared in the native manifests.
  open: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings,
};
