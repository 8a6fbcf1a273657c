const { defineConfig } = require('@playwright/test');
const which = require('which');

const { API_URL, APP_URL } = require('./e2e/support/addresses');

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
// A browser always reports `fontScale` 1. Under 360 wide, the app takes its large-text layouts anyway.
const NOTCHED_PHONE = { width: 358, height: 780 };

const createScreenshotProject = (name, options) => ({
  name: `screenshots-${name}`,
  testDir: 'e2e/screenshots',
  use: { deviceScaleFactor: 2, ...options },
});

module.exports = defineConfig({
  testMatch: '*.spec.js',
  // Each test starts by emptying the one database.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    locale: 'en-AU',
    // Another zone than the airports', so that a time shown in the phone's zone fails a test.
    timezoneId: 'Australia/Perth',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/*', use: { viewport: LARGE_PHONE } },
    createScreenshotProject('390', { viewport: LARGE_PHONE }),
    createScreenshotProject('320', { viewport: SMALL_PHONE }),
    createScreenshotProject('large-text', {
      viewport: NOTCHED_PHONE,
      display: { fontScale: 1.3, safeAreaInsets: { top: 50, bottom: 34 } },
    }),
  ],
  webServer: [
    {
      name: 'server',
      command: 'node e2e/support/startServer.js',
      url: `${API_URL}/health/ready`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
    },
    { name: 'app', command: 'node e2e/support/startApp.js', url: APP_URL, timeout: 600_000 },
  ],
});
