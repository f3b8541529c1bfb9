import { expect, test } from './support/fixtures';
import { completeTextInterview } from './support/interviewSession';

test('acceptance check 1: a new account has an empty Home and empty charts', async ({ app }) => {
  await app.signUp();
  await expect(app.getText('Start your first practice')).toBeVisible();

  await app.openTab('Progress');

  await expect(app.getText('No scores yet')).toBeVisible();
  await expect(app.getText('No bands yet')).toBeVisible();
});

test('acceptance check 12: a deleted account starts again with no records', async ({ app }) => {
  const { email } = await app.signUp();
  await completeTextInterview(app);
  await expect(app.getText('out of 100')).toBeVisible();
  await app.pressButton('Back');
  await app.deleteAccount();

  await app.signIn(email);
  await app.completeOnboarding();

  await expect(app.getText('Start your first practice')).toBeVisible();
});

test('a finished interview is on Home and in the chart at once', async ({ app }) => {
  await app.signUp();
  await app.openTab('Progress');
  await app.openTab('Home');
  await completeTextInterview(app);
  await expect(app.getText('out of 100')).toBeVisible();

  await app.pressButton('Back');

  await expect(
    app.getButton(/^Behavioural interview, Product Manager · Today, \d+$/),
  ).toBeVisible();
  await app.openTab('Progress');
  await expect(app.getText('1 result')).toBeVisible();
});

test('a second account on the same phone sees nothing of the first', async ({ app }) => {
  await app.signInAsDemoUser();
  await app.signOut();

  await app.signUp({ displayName: 'Ben' });

  await expect(app.getText('Start your first practice')).toBeVisible();
});
