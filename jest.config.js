module.exports = {
  preset: 'jest-expo',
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
  // The first render in a file loads React Native's modules, which takes seconds on a cold cache.
  testTimeout: 60_000,
};
