import Constants from 'expo-constants';
import { Platform } from 'react-native';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** The API runs on the machine that serves the bundle. */
export function getDevServerUrl(): string {
  if (Platform.OS === 'web') {
    // Playwright sets this key, because Metro caches inlined environment values between exports.
    return localStorage.getItem('dev.apiOrigin') ?? `http://${location.hostname}:${API_PORT}`;
  }
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${hostname}:${API_PORT}`;
}
