const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./dev/scripts/findChromium');

const API_URL = `http://localhost:${process.env.API_PORT ?? 8000}`;
const PREVIEW_URL = 'http://localhost:8081';

const serverOptions = { reuseExistingServer: !process.env.CI, timeout: 180_000 };

module.exports = defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [
    { command: 'npm run dev:server', url: `${API_URL}/health`, ...serverOptions },
    { command: 'npm run dev:preview', url: PREVIEW_URL, ...serverOptions },
  ],
});
