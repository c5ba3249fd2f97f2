import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import { keepHiddenScreensLaidOut } from './browser/hiddenScreens';
import { getDevServerUrl } from './serverUrl';
import { App } from '../src/App';
import { setServerUrl } from '../src/services/api/client';

setServerUrl(getDevServerUrl());
if (Platform.OS === 'web') keepHiddenScreensLaidOut();

// Imported lazily, because some native modules throw when a browser evaluates them.
const servicesPromise =
  Platform.OS === 'web'
    ? import('./browser/browserServices').then((module) => module.browserServices)
    : import('./phoneServices').then((module) => module.phoneServices);

function DevApp() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
