import { SHORT_ESSAY } from '@test/support/ielts/sampleEssay';

import { expect, test } from './support/fixtures';
import { startEssay, submitShortAnswer } from './support/ielts/writing';

test('acceptance check 5: a 180-word essay gets a warning, then four bands', async ({
  app,
  page,
}) => {
  await app.signUp();
  await startEssay(app);

  await app.getField('Your answer').fill(SHORT_ESSAY);
  await app.pressButton('Submit');
  await expect(
    app.getText('You have written 180 words, and this task needs at least 250'),
  ).toBeVisible();
  await app.pressButton('Submit anyway');

  await expect(page.getByRole('img', { name: /^\d\.[05] Estimated band$/ })).toBeVisible();
  for (const criterion of ['Task response', 'Coherence, cohesion', 'Lexical resource', 'Grammar']) {
    await expect(app.getText(criterion).locator('..')).toHaveText(/\d\.[05]$/);
  }
});

test('acceptance check 6: bands of 6, 6.5, 6.5 and 6 give 6.5 overall', async ({ app, page }) => {
  await app.signUp();
  await startEssay(app);

  await submitShortAnswer(app, SHORT_ESSAY);

  await expect(app.getText('Task response').locator('../../..')).toHaveText(
    'Task response6.0Coherence, cohesion6.5Lexical resource6.5Grammar6.0',
  );
  await expect(page.getByRole('img', { name: '6.5 Estimated band' })).toBeVisible();
});

test('an essay submitted offline uses one evaluation on reconnection', async ({ app, server }) => {
  const { token } = await app.signUp();
  await startEssay(app);
  await app.setOffline(true);
  await submitShortAnswer(app, SHORT_ESSAY);
  await expect(app.getText('Saved as a draft')).toBeVisible();

  await app.setOffline(false);

  await expect(app.getText('Task response')).toBeVisible();
  expect((await server.getQuota(token)).ieltsEvaluations).toBe(1);
});
