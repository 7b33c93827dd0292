import { defineConfig } from '@playwright/test';

import { launchOptions, PHONE } from './scripts/browser';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  workers: 2,
  // Drags and 5-second toasts depend on timing, which a busy machine can upset.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, timezoneId: 'UTC', actionTimeout: 20_000, launchOptions: launchOptions() },
});
