import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

/** The production app, plus the browser preview. */
const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
};

export default config;
