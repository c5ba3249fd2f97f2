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
    { ...sharedConfig, displayName: 'ios', preset: 'jest-expo' },
    // Only components can differ by platform.
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      // Unlike the default preset, this one names no Babel preset, and the app has no Babel config.
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            presets: ['expo/internal/babel-preset'],
            caller: { name: 'metro', bundler: 'jest', platform: 'android' },
          },
        ],
      },
      testMatch: ['**/*.test.tsx'],
    },
  ],
  // The first render in a file loads React Native's modules, which takes seconds on a cold cache.
  testTimeout: 60_000,
};
