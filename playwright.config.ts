import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions, PHONE_VIEWPORT } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    // Workers load this file after the global setup has started the server.
    baseURL: process.env.TEST_SERVER_URL,
    launchOptions: getChromiumLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
