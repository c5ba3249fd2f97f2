import type { LinkingOptions } from '@react-navigation/native';

import { drawerScreens } from './drawerScreens';
import type { StackParamList } from './routes';
import { stackScreens } from './stackScreens';
import { getServerUrl } from '../services/api/client';

/** Links that other code handles, and that must not open the not-found screen. */
const IGNORED_LINK_PREFIXES = ['app.haulyard://sign-in', 'app.haulyard://expo-development-client'];

function collectLinks(screens: Record<string, { link?: unknown }>) {
  const linkedScreens = Object.entries(screens).filter(([, { link }]) => link !== undefined);
  return Object.fromEntries(linkedScreens.map(([name, { link }]) => [name, link]));
}

export function createLinkingOptions(): LinkingOptions<StackParamList> {
  return {
    prefixes: ['app.haulyard://', getServerUrl()],
    filter: (url) => !IGNORED_LINK_PREFIXES.some((prefix) => url.startsWith(prefix)),
    config: {
      // Puts Home under a linked screen, so that Back has somewhere to go.
      initialRouteName: 'Main',
      screens: { Main: { screens: collectLinks(drawerScreens) }, ...collectLinks(stackScreens) },
    },
  };
}
