import { expect } from '../support/fixtures';
import { startInterview } from '../support/interviewSession';
import { createSpeechTest } from '../support/microphone';

const test = createSpeechTest(
  'Last year our team had a difficult project. We talked to the customer every week, and we finished the work on time.',
);

test('a spoken interview reaches its report with no tap after Join', async ({ app, page }) => {
  test.setTimeout(300_000);
  await app.signUp();

  await startInterview(app, { mode: 'Voice' });

  await expect(page).toHaveURL(/\/report$/, { timeout: 270_000 });
  await expect(app.getText('Clarity')).toBeVisible();
  await page.goto(page.url().replace(/report$/, 'answers/2'));
  await expect(app.getText(/difficult project.*customer every week/)).toBeVisible();
});
