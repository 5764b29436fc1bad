import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'tests',
  outputDir: 'output/test-results',
  globalSetup: './support/globalSetup',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
  },
});
