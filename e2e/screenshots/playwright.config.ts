import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: '../../test-results',
  globalSetup: './global-setup.ts',
  timeout: 600_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
