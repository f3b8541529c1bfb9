import { expect, test } from '../support/fixtures';

test('Home and Progress with no records', async ({ app, captureScreen }) => {
  await app.signUp();
  await expect(app.getText('Start your first practice')).toBeVisible();
  await captureScreen('progress-home-empty');

  await app.openTab('Progress');
  await expect(app.getText('No bands yet')).toBeVisible();
  await captureScreen('progress-empty');

  await app.pressButton('History');
  await expect(app.getText('Nothing here yet')).toBeVisible();
  await captureScreen('progress-history-empty');
});

test('Home and Progress with three months of history', async ({ app, captureScreen }) => {
  await app.signInAsDemoUser();
  await expect(app.getText('Recent')).toBeVisible();
  await captureScreen('progress-home');

  await app.openTab('Progress');
  await expect(app.getText('7 results')).toBeVisible();
  await captureScreen('progress-charts');

  await app.pressButton('Estimated band: Reading');
  await captureScreen('progress-series-menu');

  await app.selectOption('Writing');
  await app.getText('1 result').scrollIntoViewIfNeeded();
  await captureScreen('progress-one-result');

  await app.getText('Finish fixing your CV').scrollIntoViewIfNeeded();
  await captureScreen('progress-recommendations');

  await app.pressButton('History');
  await expect(app.getText('Writing Task 2')).toBeVisible();
  await captureScreen('progress-history');
});

test('History with a failed and a pending query', async ({ app, page, captureScreen }) => {
  await app.signUp();
  await app.openTab('Progress');
  await expect(app.getText('No bands yet')).toBeVisible();

  await app.stubDatabase('failure');
  await app.pressButton('History');
  await expect(app.getText("We couldn't load this")).toBeVisible();
  await captureScreen('progress-history-failed');

  await app.stubDatabase('pending');
  await app.selectOption('IELTS');
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen('progress-history-loading');
});
