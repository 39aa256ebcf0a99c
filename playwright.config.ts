import { defineConfig } from '@playwright/test';

import { findChromium, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
