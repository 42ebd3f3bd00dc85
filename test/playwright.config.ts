import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';

export default defineConfig({
  outputDir: '../build/test-results',
  // Real video calls need the whole processor.
  workers: 1,
  timeout: 150_000,
  expect: { timeout: 25_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'servers', testDir: 'servers' },
  ],
});
