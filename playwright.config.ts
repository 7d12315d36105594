import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = process.env.PREVIEW_PORT ?? '8081';
// The headless shell needs about half the processor time of the full browser.
const FIND_CHROMIUM = 'command -v chromium-headless-shell || command -v chromium';
const chromiumPath = process.env.CHROMIUM_PATH ?? execSync(FIND_CHROMIUM, { encoding: 'utf8' }).trim();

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
    launchOptions: { executablePath: chromiumPath },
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
