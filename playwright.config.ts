import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/find-chromium';

const PORT = 4173;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.PREVIEW_DIRECTORY ?? ''}`,
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: { command: `node scripts/serve-preview.mjs ${PORT}`, port: PORT },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
