import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/preview/find-chromium';

const port = process.env.PREVIEW_PORT ?? '8081';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: require.resolve('./e2e/support/build-bundle'),
  timeout: 300_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'de-DE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    cwd: __dirname,
    url: `http://localhost:${port}`,
    env: { BROWSER: 'none' },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
