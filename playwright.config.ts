import { defineConfig } from '@playwright/test';

import { chromiumOptions, PHONE } from './dev/chromium';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // Limits for a hung test, far above what any takes: timings belong in the benchmarks.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    ...PHONE,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
});
