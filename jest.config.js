/** The app has no Babel config, and the Android preset names no Babel preset. */
const createTransform = (platform) => ({
  '\\.[jt]sx?$': [
    'babel-jest',
    {
      // Each test file has its own module registry, so it should load only the packages it uses.
      presets: [['expo/internal/babel-preset', { lazyImports: true }]],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ],
});

const sharedConfig = {
  roots: ['<rootDir>/apps/mobile'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/src/testing/setup.ts'],
  moduleNameMapper: {
    // The package's compiled build of this component has no worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@sentry/react-native|@shopify/flash-list|standard-navigation))',
  ],
  clearMocks: true,
};

module.exports = {
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo',
      transform: createTransform('ios'),
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      transform: createTransform('android'),
      // Every screen, and the tests of code that reads `Platform`.
      testMatch: [
        '**/*.android.test.tsx',
        '**/{everyScreen,overlays,ListingDetailScreen,NativeDatePicker}.test.tsx',
      ],
    },
  ],
  // The default leaves one core free, which on two cores halves the speed.
  maxWorkers: '100%',
  // On a cold cache, the first render in a worker also compiles React Native's modules.
  testTimeout: 180_000,
};
