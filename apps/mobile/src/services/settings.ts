import Constants from 'expo-constants';

/** The `extra` object of app.config.ts, fixed when the app is built. */
export type BuildSettings = {
  serverUrl?: string;
  sentryDsn?: string;
  hasAndroidMapsKey?: boolean;
};

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra ?? {};
}
