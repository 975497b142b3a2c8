import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './e2e/chromium';

const PORT = process.env.PREVIEW_PORT ?? '8097';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    launchOptions: getChromiumLaunchOptions(),
    permissions: ['clipboard-read', 'clipboard-write'],
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
  },
  projects: [
    { name: 'flows', testMatch: 'flows.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    url: `http://localhost:${PORT}`,
    env: { BROWSER: 'none' },
    // PREVIEW_PORT names a preview that is already running.
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 120_000,
  },
});
