import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';
import { ORIGIN } from './scripts/web-server';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'slow/**',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { baseURL: ORIGIN, viewport: { width: 390, height: 844 }, locale: 'en-GB', actionTimeout: 10_000, launchOptions: chromiumOptions() },
  webServer: { command: 'node --import tsx scripts/preview.ts', url: ORIGIN },
});
