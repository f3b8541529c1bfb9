import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { DevServer } from './DevServer';
import { API_URL } from './environment';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** The status and home bars of an iPhone 14 and of a small Android phone. */
const INSETS_BY_WIDTH = { 390: { top: 47, bottom: 34 }, 360: { top: 24, bottom: 0 } };

type Fixtures = {
  server: DevServer;
  app: AppDriver;
  /** Saves a screenshot, and fails on a serious accessibility finding. */
  captureScreen(name: string): Promise<void>;
};

export const test = base.extend<Fixtures>({
  server: ({ request }, provideFixture) => provideFixture(new DevServer(request)),

  app: async ({ page, server }, provideFixture) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await page.addInitScript((url) => localStorage.setItem('aplomb.dev.apiBaseUrl', url), API_URL);

    await provideFixture(new AppDriver(page, server));

    expect(pageErrors).toEqual([]);
  },

  captureScreen: async ({ page }, provideFixture, { project }) => {
    const { width } = project.use.viewport;
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: INSETS_BY_WIDTH[width] });

    await provideFixture(async (name) => {
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      await page.screenshot({ path: `screenshots/${width}/${name}.png` });

      const seriousFindings = violations
        .filter((violation) => SERIOUS_IMPACTS.includes(violation.impact))
        .flatMap(({ id, nodes }) => nodes.map((node) => `${name}: ${id}: ${node.html}`));
      expect.soft(seriousFindings).toEqual([]);
    });
  },
});

export { expect };
