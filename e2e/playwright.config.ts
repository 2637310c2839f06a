import { defineConfig } from '@playwright/test';
import { chromiumPath, QUIET_FLAGS } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: process.env.E2E_RESULTS ?? '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: { executablePath: chromiumPath(), args: QUIET_FLAGS } },
});
