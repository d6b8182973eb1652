import { defineConfig } from '@playwright/test';

import { chromiumPath } from '../dev/scripts/chromium';

/** Not the usual port, so that the tests can run beside `npm run dev`. */
const PORT = 8123;
const MS_PER_MINUTE = 60_000;

export default defineConfig({
  reporter: 'list',
  workers: 1,
  // The first test waits for the whole app to be bundled.
  timeout: 5 * MS_PER_MINUTE,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    actionTimeout: MS_PER_MINUTE / 2,
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: '..',
    port: PORT,
    timeout: 2 * MS_PER_MINUTE,
    env: { CI: '1', BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
