const { defineConfig } = require('@playwright/test');
const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 44, bottom: 24 },
    deviceScaleFactor: 2,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'phone', testDir: 'e2e/screenshots' },
    {
      name: 'small',
      testDir: 'e2e/screenshots',
      use: {
        viewport: { width: 360, height: 640 },
        safeAreaInsets: { top: 24, bottom: 16 },
      },
    },
    { name: 'dark', testDir: 'e2e/screenshots', use: { colorScheme: 'dark' } },
  ],
});
