import { defineConfig } from '@playwright/test';

import {
  API_ORIGIN,
  API_PORT,
  APP_ORIGIN,
  APP_PORT,
  findChromium,
} from './e2e/support/environment';

const MANAGE = 'poetry -C apps/api run python manage.py';
const SCREENSHOT_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig({
  testDir: 'e2e',
  // The specs share one server, its demo stock and its test accounts.
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
    storageState: {
      cookies: [],
      origins: [
        { origin: APP_ORIGIN, localStorage: [{ name: 'dev.apiOrigin', value: API_ORIGIN }] },
      ],
    },
  },
  projects: [
    { name: 'tests', testIgnore: 'screenshots/**' },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testMatch: 'screenshots/*.spec.ts',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      command: `${MANAGE} prepare_database --reset && npx concurrently --raw --kill-others "${MANAGE} serve" "${MANAGE} run_worker"`,
      url: `${API_ORIGIN}/api/v1/catalog`,
      env: {
        DJANGO_SETTINGS_MODULE: 'dev.e2e_settings',
        API_HOST: '127.0.0.1',
        API_PORT: String(API_PORT),
        APP_PORT: String(APP_PORT),
      },
      timeout: 180_000,
      reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
    },
    {
      command: `npx serve apps/mobile/dev/dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${APP_PORT}`,
      url: APP_ORIGIN,
      env: { NO_UPDATE_CHECK: '1' },
      reuseExistingServer: Boolean(process.env.E2E_REUSE_SERVERS),
    },
  ],
});
