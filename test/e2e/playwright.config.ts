import { chromiumLaunchOptions } from '@catkin/dev/server/chromium';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  globalSetup: './support/export-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  outputDir: '../../test-results',
  use: { launchOptions: chromiumLaunchOptions(), actionTimeout: 20_000 },
});
