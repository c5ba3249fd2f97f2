/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { View } from 'react-native';
import type { StateCreator } from 'zustand';

// Only native modules are mocked here. Tests fake HTTP and the device services, never our modules.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (_algorithm: string, text: string, options: { encoding: string }) =>
    require('node:crypto').createHash('sha256').update(text).digest(options.encoding),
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
// The real persister writes on a timer, which would leak one test's cache into the next.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const { createAsyncStoragePersister } = jest.requireActual(
    '@tanstack/query-async-storage-persister',
  );
  return {
    createAsyncStoragePersister: (options: object) =>
      createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});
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
// Records every store, so that each test starts from the initial state.
const mockStoreResetters = new Set<() => void>();
jest.mock('zustand', () => {
  const zustand = jest.requireActual<typeof import('zustand')>('zustand');
  const createTrackedStore = (initializer?: StateCreator<unknown>): unknown => {
    if (!initializer) return createTrackedStore;
    const store = zustand.create(initializer);
    mockStoreResetters.add(() => store.setState(store.getInitialState(), true));
    return store;
  };
  return { ...zustand, create: createTrackedStore };
});

/** Drops a library's known message, so that a warning about our own code stands out. */
function ignoreConsoleMessage(method: 'warn' | 'error', pattern: RegExp) {
  const write = console[method]; // eslint-disable-line no-console -- wraps the console
  jest.spyOn(console, method).mockImplementation((...parts) => {
    if (!pattern.test(parts.slice(0, 2).join(' '))) write(...parts);
  });
}

// react-native-drawer-layout imports InteractionManager, and both list libraries lay out on timers.
ignoreConsoleMessage('warn', /^InteractionManager has been deprecated/);
ignoreConsoleMessage(
  'error',
  /not wrapped in act.*(FlashList\)|ViewHolderCollection|VirtualizedList)$/s,
);

// React captures a stack for every element, and Jest raises this limit to 100 frames.
Error.stackTraceLimit = 10;
configure({ asyncUtilTimeout: 10_000 });
// The default timer would deliver a query's result after the `act` that started it has ended.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

// The dropdown opens only after measuring itself.
jest
  .mocked((View as unknown as { prototype: View }).prototype.measureInWindow)
  .mockImplementation((callback) => callback(0, 0, 390, 52));

afterEach(async () => {
  await cleanupAsync();
  mockStoreResetters.forEach((resetStore) => resetStore());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
