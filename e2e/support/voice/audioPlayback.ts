import type { Page } from '@playwright/test';

/** Audio that starts after this call never plays or ends. The fake provider's lasts half a second. */
export async function holdPlayback(page: Page) {
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = async () => undefined;
  });
}

export async function failPlayback(page: Page) {
  await page.evaluate(() => {
    HTMLMediaElement.prototype.play = () => Promise.reject(new Error('Playback is disabled'));
  });
}
