import { join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/findBrowser';

const port = Number(process.env.PORT ?? 4173);
// Every browser that the tests start inherits this.
process.env.FONTCONFIG_FILE = join(__dirname, 'e2e/support/fonts.conf');

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  workers: 2,
  // Gestures and double taps are timed, and a busy machine can stretch them. Retries are reported.
  retries: process.env.CI ? 2 : 0,
  globalSetup: './e2e/engines/support/reportMissing',
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 1024, height: 1366 },
    hasTouch: true,
    // Each test would otherwise cache the whole app. The tests of working offline allow it.
    serviceWorkers: 'block',
    launchOptions: { executablePath: findBrowser() },
  },
  webServer: { command: 'npm run serve', port },
});
