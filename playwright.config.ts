import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/scripts/chromium';
import { getSiteOrigin, TEST_PORTS } from './dev/scripts/environment';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // The emulators need the remaining cores.
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: getSiteOrigin(TEST_PORTS),
    launchOptions: getLaunchOptions(),
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    contextOptions: { reducedMotion: 'reduce' },
    // Precaching the site costs seconds per profile. A test that reloads offline allows it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
