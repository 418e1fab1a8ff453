import { defineConfig } from '@playwright/test';
import { findChromium } from './packages/api/src/modules/printing/chromium.ts';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.ts',
  globalSetup: './packages/api/test/support/global-setup.ts',
  // The server runs as tsc built it.
  build: { external: ['**/packages/*/dist/**'] },
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium(process.env.CHROMIUM_PATH) },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
