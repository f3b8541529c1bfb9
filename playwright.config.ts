import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';
import { API_URL, buildServerEnvironment, PREVIEW_URL } from './e2e/support/environment';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  // The voice tests run on real time, which a busy CI machine can stall.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/speech/**' },
    { name: 'speech', testMatch: 'speech/*.spec.ts' },
    { name: 'screens-390', testMatch: 'screens/*.screens.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'screens-360',
      testMatch: 'screens/*.screens.ts',
      use: { viewport: SMALL_PHONE_VIEWPORT, deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: 'node --import=tsx dev/main.ts',
      cwd: 'server',
      url: `${API_URL}/health`,
      env: buildServerEnvironment(),
      timeout: 120_000,
    },
    {
      command: `serve dev/dist --single --no-clipboard --no-compression --listen tcp://${new URL(PREVIEW_URL).host}`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
