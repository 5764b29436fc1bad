import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';
import { getTimeZone } from './support/timeZone';

export default defineConfig({
  testDir: 'tests',
  outputDir: 'output/test-results',
  globalSetup: './support/globalSetup',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // The default on two cores is one worker, which mostly waits for the browser and the server.
  workers: 2,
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
    timezoneId: getTimeZone(),
  },
});
