import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { DevServer } from './DevServer';
import { API_URL } from './environment';
import { buildTextSizeCss, SCREEN_PROFILES, type ScreenProfileName } from './screenProfiles';

const SERIOUS_IMPACTS = ['serious', 'critical'];

type Fixtures = {
  screenProfileName: ScreenProfileName;
  server: DevServer;
  app: AppDriver;
  /** Saves a screenshot, and fails on a serious accessibility finding. */
  captureScreen(name: string): Promise<void>;
};

export const test = base.extend<Fixtures>({
  screenProfileName: ['390', { option: true }],

  server: ({ request }, provideFixture) => provideFixture(new DevServer(request)),

  app: async ({ page, server }, provideFixture) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await page.addInitScript((url) => localStorage.setItem('aplomb.dev.apiBaseUrl', url), API_URL);

    await provideFixture(new AppDriver(page, server));

    expect(pageErrors).toEqual([]);
  },

  captureScreen: async ({ page, screenProfileName }, provideFixture) => {
    const { insets, textSizePercent } = SCREEN_PROFILES[screenProfileName];
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.addInitScript((css) => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync(css);
      document.adoptedStyleSheets = [styleSheet];
    }, buildTextSizeCss(textSizePercent));

    await provideFixture(async (name) => {
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      await page.screenshot({ path: `screenshots/${screenProfileName}/${name}.png` });

      const seriousFindings = violations
        .filter((violation) => SERIOUS_IMPACTS.includes(violation.impact))
        .flatMap(({ id, nodes }) => nodes.map((node) => `${name}: ${id}: ${node.html}`));
      expect.soft(seriousFindings).toEqual([]);
    });
  },
});

export { expect };
