import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/findChromium';

const PHONE = { viewport: { width: 390, height: 844 } };

const SCREENSHOT_VARIANTS = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  night: { ...PHONE, colorScheme: 'dark', settingLabel: 'Night red' },
  small: { viewport: { width: 320, height: 568 }, settingLabel: 'Largest' },
  landscape: { viewport: { width: 844, height: 390 } },
  desktop: { viewport: { width: 1440, height: 900 }, deviceScaleFactor: 1 },
} as const;

export default defineConfig({
  globalSetup: './test/browser/startServer.ts',
  reporter: 'list',
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  // The report lists a test that passes only on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', use: PHONE },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, options]) => ({
      name,
      testDir: 'test/gallery',
      use: { deviceScaleFactor: 2, ...options },
    })),
  ],
});
