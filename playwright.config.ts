import { defineConfig } from '@playwright/test';
import which from 'which';

const baseURL = `http://127.0.0.1:${process.env.PORT ?? 8090}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
  webServer: {
    command: 'npm run dev',
    // Waiting for the bundle keeps its first build out of the tests' timeouts.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true&lazy=false`,
    timeout: 600_000,
    reuseExistingServer: !process.env.CI,
  },
});
