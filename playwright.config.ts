import path from 'node:path';

import { defineConfig } from '@playwright/test';

import type { PhoneOptions } from './e2e/support/phone';
import { OUTPUT_DIRECTORY } from './e2e/support/paths';

const SCREENSHOT_DIRECTORY = 'e2e/screenshots';

export default defineConfig<PhoneOptions>({
  globalSetup: './e2e/support/exportApp.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'artifacts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser, an API process and a Celery worker.
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    safeAreaInsets: { top: 47, bottom: 34 },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: `${SCREENSHOT_DIRECTORY}/**` },
    { name: 'screenshots-390', testDir: SCREENSHOT_DIRECTORY, use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-320',
      testDir: SCREENSHOT_DIRECTORY,
      use: {
        deviceScaleFactor: 2,
        viewport: { width: 320, height: 568 },
        safeAreaInsets: { top: 20, bottom: 0 },
        locale: 'it-IT',
      },
    },
    {
      name: 'screenshots-430',
      testDir: SCREENSHOT_DIRECTORY,
      use: { deviceScaleFactor: 2, viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
    },
  ],
});
