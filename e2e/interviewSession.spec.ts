import { expect, test } from './support/fixtures';
import {
  completeTextInterview,
  sendAnswer,
  setUpInterview,
  startInterview,
  TYPED_ANSWERS,
} from './support/interviewSession';

test('acceptance check 2: a technical text interview ends in a report', async ({ app, page }) => {
  await app.signUp();
  const reportResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/interview/report') && response.request().method() === 'POST',
    { timeout: 0 },
  );

  await completeTextInterview(app, TYPED_ANSWERS, 'Technical');

  const { criteria, overall, strengths, suggestions } = await (await reportResponse).json();
  expect(Object.values<{ score: number }>(criteria).map(({ score }) => score)).toEqual([
    8, 8, 6, 9, 7,
  ]);
  expect(overall).toBe(76);
  await expect(page.getByRole('img', { name: /^76 / })).toBeVisible();
  for (const label of ['Clarity', 'Confidence', 'Structure', 'Relevance', 'Delivery']) {
    await expect(app.getText(label)).toBeVisible();
  }
  await expect(app.getText(strengths[0].text)).toBeVisible();
  await expect(app.getText(suggestions[0].text)).toBeVisible();
});

test('acceptance check 3: a refused microphone gives text mode and a banner', async ({
  app,
  context,
}) => {
  await context.grantPermissions([]);
  await app.signUp();

  await startInterview(app, { mode: 'Voice' });
  await sendAnswer(app, TYPED_ANSWERS[0]);

  await expect(app.getText('Microphone access is off')).toBeVisible();
  await expect(app.getText('Question 2 of 3')).toBeVisible();
});

test('acceptance check 4: ending after one answer makes no report', async ({ app, server }) => {
  const { token } = await app.signUp();
  await startInterview(app);
  await sendAnswer(app, TYPED_ANSWERS[0]);
  await expect(app.getText('Question 2 of 3')).toBeVisible();

  await app.pressButton('End');
  await app.pressButton('End without a report');

  await expect(app.getText('Ended early')).toBeVisible();
  expect((await server.getQuota(token)).interviews).toBe(0);
});

test('acceptance check 11: a fourth interview opens the paywall, and a purchase continues it', async ({
  app,
  server,
}) => {
  const { token } = await app.signUp();
  await server.setUsedQuota(token, 'interviews', 3);

  await setUpInterview(app);
  await expect(app.page).toHaveURL(/\/paywall/);
  await expect(app.getText('Yearly')).toBeVisible();
  await app.pressButton('Get Premium');
  await app.pressButton('Continue');
  await app.pressButton('Join');

  await expect(app.getField('Your answer')).toBeEditable();
});
