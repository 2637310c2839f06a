import { defineConfig } from '@playwright/test';
import { chromiumPath, QUIET_FLAGS } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: process.env.E2E_RESULTS ?? '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { actionTimeout: 20_000, launchOptions: { executablePath: chromiumPath(), args: QUIET_FLAGS } },
});
