import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

/** Scenarios tagged `@state` run in the English variant only. */
export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.ts',
  outputDir: 'output/screenshot-results',
  globalTeardown: './support/contactSheets',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en', use: { colorScheme: 'light' } },
    {
      name: 'it',
      grepInvert: /@state/,
      use: { locale: 'it-IT', colorScheme: 'dark', viewport: { width: 320, height: 693 } },
    },
    {
      name: 'es',
      grepInvert: /@state/,
      use: { locale: 'es-ES', colorScheme: 'light', viewport: { width: 430, height: 932 } },
    },
  ],
});
