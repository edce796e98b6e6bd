import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKERS ?? 1),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from Bali, so that a time shown in the phone's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'tests', testDir: 'e2e/tests' },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: '*.benchmark.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: {
        deviceScaleFactor: Number(process.env.SCALE_FACTOR ?? 1),
      },
    },
  ],
  // Each server picks a free port; the named group stores its URL in an environment variable.
  webServer: [
    {
      name: 'Preview',
      command: 'tsx scripts/serve-preview.ts',
      wait: { stdout: /Preview: (?<e2e_preview_url>\S+)/ },
      timeout: 600_000,
    },
    {
      name: 'API',
      command: 'poetry run python -m dev.temporary_server',
      cwd: 'server',
      env: { JOB_INTERVAL_SECONDS: '1' },
      wait: { stdout: /API: (?<e2e_api_url>\S+)/ },
      gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      timeout: 600_000,
    },
  ],
});
