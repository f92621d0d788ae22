import { defineConfig } from '@playwright/test';

import { findChromium } from './server/testing/programs';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 1,
  // Gestures, toasts and playback run in real time, which a starved machine can upset. The report
  // names a test that needed another try as flaky.
  retries: process.env.CI ? 2 : 0,
  // These only need to outlast a busy machine.
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
});
