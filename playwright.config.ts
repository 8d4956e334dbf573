import { defineConfig } from '@playwright/test';
import { findChromium, findFastestChromium } from './dev/chromium';

// The headless shell always denies the notification permission.
const FULL_BROWSER_TESTS = 'notifications.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
  projects: [
    {
      name: 'headless',
      testIgnore: FULL_BROWSER_TESTS,
      use: { launchOptions: { executablePath: findFastestChromium() } },
    },
    { name: 'full-browser', testMatch: FULL_BROWSER_TESTS, use: { launchOptions: { executablePath: findChromium() } } },
  ],
});
