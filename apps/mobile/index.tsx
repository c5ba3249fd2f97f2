import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './src/App';
import { setServerUrl } from './src/services/api/client';
import { initializeCrashReports } from './src/services/crashReports';
import { expoServices } from './src/services/device/expo/expoServices';
import { getBuildSettings } from './src/services/settings';

const { serverUrl, sentryDsn } = getBuildSettings();
initializeCrashReports(sentryDsn);

if (!serverUrl) throw new Error('HAULYARD_SERVER_URL was not set when the app was built');
setServerUrl(serverUrl);
void preventAutoHideAsync();

registerRootComponent(() => <App services={expoServices} />);
