import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { sharedConfig } from '../app.config';

/** The production app, plus the browser preview. */
const config: ExpoConfig = {
  ...sharedConfig,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
