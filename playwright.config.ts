import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/scripts/findChromium';
import { API_URL, buildServerEnvironment, PREVIEW_URL } from './e2e/support/environment';
import { SCREEN_PROFILES } from './e2e/support/screenProfiles';

/** CI needs the walks' accessibility findings, not sharp pictures. */
const SCREENSHOT_SCALE = process.env.CI ? 1 : 2;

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
    viewport: SCREEN_PROFILES['390'].viewport,
    locale: 'en-GB',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/speech/**' },
    { name: 'speech', testMatch: 'speech/*.spec.ts' },
    ...Object.entries(SCREEN_PROFILES).map(([screenProfileName, { viewport }]) => ({
      name: `screens-${screenProfileName}`,
      testMatch: 'screens/*.screens.ts',
      use: { viewport, deviceScaleFactor: SCREENSHOT_SCALE, isMobile: true, screenProfileName },
    })),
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
