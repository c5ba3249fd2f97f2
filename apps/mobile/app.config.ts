import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, createRunOncePlugin } from 'expo/config-plugins';
import path from 'node:path';

import type { BuildSettings } from './src/services/settings';

const APP_ID = 'app.haulyard';
const PAGE_COLOR = '#0A0E14';
const ACCENT_COLOR = '#FF6B00';

const HAULYARD_SERVER_URL = process.env.HAULYARD_SERVER_URL;
const SENTRY_DSN = process.env.SENTRY_DSN;
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const GOOGLE_SERVICES_FILE = process.env.GOOGLE_SERVICES_FILE;

if (HAULYARD_SERVER_URL && !HAULYARD_SERVER_URL.startsWith('https://')) {
  throw new Error(`HAULYARD_SERVER_URL must start with https://, got ${HAULYARD_SERVER_URL}`);
}

/** Absolute, because dev/app.config.ts extends this file from another directory. */
const getAssetPath = (fileName: string) => path.join(__dirname, 'assets', fileName);

// The website's listing and dealer addresses open the app. The server publishes the matching files.
const linkHosts = HAULYARD_SERVER_URL ? [new URL(HAULYARD_SERVER_URL).hostname] : [];
const LINKED_PATH_PREFIXES = ['/listings/', '/dealers/'];

const settings: BuildSettings = {
  serverUrl: HAULYARD_SERVER_URL,
  sentryDsn: SENTRY_DSN,
  hasAndroidMapsKey: Boolean(GOOGLE_MAPS_ANDROID_API_KEY),
};

const config: ExpoConfig = {
  name: 'Haulyard',
  slug: 'haulyard',
  version: '1.0.0',
  scheme: APP_ID,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // FCM's configuration. Without it an Android build gets no push token.
    googleServicesFile: GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: ACCENT_COLOR,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINKED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    // The system's camera app records a video's sound, so this app needs no microphone.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    // The plugin uploads source maps during the native build, which fails without an account.
    ...(SENTRY_DSN ? ['@sentry/react-native'] : []),
    'expo-localization',
    'expo-video',
    'expo-web-browser',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Haulyard uses the camera to take photos and videos for your listing.',
        microphonePermission: 'Haulyard records sound with the videos you take for your listing.',
        photosPermission: 'Haulyard adds the photos and videos you choose to your listing.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Haulyard uses your location to show what’s for sale near you, and to place a listing you create.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: ACCENT_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
  extra: settings,
};

/** Android's default of 6 MB is too small for the offline copies of a full watch list. */
const withStorageSize = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '64' }],
  'withStorageSize',
);

/** Prebuild applies dev/'s hoisted expo-dev-client plugin unless one of that name has run. */
const withoutDevClient = createRunOncePlugin<void>((appConfig) => appConfig, 'expo-dev-client');

/** What dev/app.config.ts shares with a release. */
export const sharedConfig = withStorageSize(config);

export default function createReleaseConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production' && !HAULYARD_SERVER_URL) {
    throw new Error('HAULYARD_SERVER_URL must be set for a release build');
  }
  return withoutDevClient(sharedConfig);
}
