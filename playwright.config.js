const { defineConfig } = require('@playwright/test');

const { CHROMIUM_LAUNCH_OPTIONS } = require('./e2e/support/chromium');

module.exports = defineConfig({
  globalSetup: './e2e/support/startServers.js',
  // A directory for each run, so that runs can overlap.
  outputDir: `test-results/${process.env.TEST_WORKER_INDEX ? process.ppid : process.pid}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    ...['en-US', 'tr-TR'].map(languageTag => ({
      name: `screenshots-${languageTag}`,
      testDir: 'e2e/screenshots',
      testMatch: '*.js',
      use: { languageTag, deviceScaleFactor: 1.5 },
    })),
  ],
});
