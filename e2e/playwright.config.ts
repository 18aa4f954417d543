import { defineConfig } from '@playwright/test';
import { findChromium } from './support/find-chromium';

export default defineConfig({
  globalSetup: './support/build.ts',
  outputDir: '../test-results',
  forbidOnly: true,
  retries: 0,
  workers: Number(process.env.E2E_WORKERS ?? 1),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'e2e', testDir: '.', testMatch: '*.spec.ts' },
    { name: 'labs', testDir: '.', testMatch: '*.labs.ts' },
    { name: 'screenshots', testDir: 'screenshots', testMatch: '*.ts' },
  ],
});
