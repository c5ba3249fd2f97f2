/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { View } from 'react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

// Only native modules are mocked here. Tests fake HTTP and the device services, never our modules.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-AU', regionCode: 'AU', currencyCode: 'AUD' }],
  getCalendars: () => [{ timeZone: 'Australia/Sydney' }],
}));
jest.mock('expo-video', () => ({
  VideoView: require('react-native').View,
  useVideoPlayer: () => ({
    play: jest.fn(),
    pause: jest.fn(),
    addListener: () => ({ remove: jest.fn() }),
  }),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-maps', () => {
  const { View: MockView } = require('react-native');
  return { __esModule: true, default: MockView, Marker: MockView, Circle: MockView };
});
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// FlashList renders nothing until it has measured itself and its items.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 5000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

setUpReanimated();

// The dropdown opens only after measuring itself.
jest
  .mocked((View as unknown as { prototype: View }).prototype.measureInWindow)
  .mockImplementation((callback) => callback(0, 0, 390, 52));

afterEach(() => AsyncStorage.clear());
