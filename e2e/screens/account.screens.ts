import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

test('sign-in and onboarding', async ({ app, page, server, captureScreen }) => {
  const email = `amara.${randomUUID().slice(0, 8)}@example.com`;
  await page.goto('/');
  await expect(app.getText('Walk in with')).toBeVisible();
  await captureScreen('account-welcome');

  await app.pressButton('Continue with email');
  await app.getField('Email').fill('amara@');
  await app.pressButton('Send my code');
  await captureScreen('account-email-invalid');

  await app.getField('Email').fill(email);
  await app.pressButton('Send my code');
  await app.getField('Six-digit code').fill('481');
  await captureScreen('account-code');

  await app.getField('Six-digit code').fill('000000');
  await expect(app.getText('That code is wrong')).toBeVisible();
  await captureScreen('account-code-wrong');

  await app.getField('Six-digit code').fill(await server.getSignInCode(email));
  await app.getField('Name').fill('Amara');
  await captureScreen('account-onboarding-name');

  await app.pressButton('Continue');
  await app.selectOption('Professional');
  await app.pressButton('Continue');
  await app.getField('Target role').fill('P');
  await app.pressButton('Continue');
  await captureScreen('account-onboarding-role-invalid');

  await app.getField('Target role').fill('Product Manager');
  await app.pressButton('Continue');
  await app.selectOption('Mid');
  await captureScreen('account-onboarding-level');
});

test('settings', async ({ app, page, captureScreen }) => {
  await app.signUp();
  await app.pressButton('Settings');
  await captureScreen('account-settings');

  await app.pressButton(/^Edit profile/);
  await captureScreen('account-profile');

  await app.pressButton('Back');
  await app.pressButton(/^Privacy/);
  await captureScreen('account-privacy');

  await app.pressButton('Back');
  await app.setOffline(true);
  await expect(app.getText("You're offline")).toBeVisible();
  await captureScreen('account-settings-offline');

  await app.pressButton(/^Delete account/);
  await app.pressButton('Delete everything');
  await expect(app.getText('Nothing was deleted')).toBeVisible();
  await captureScreen('account-delete-offline');

  await app.setOffline(false);
  await page.route('**/account', (route) =>
    route.request().method() === 'DELETE' ? route.abort() : route.continue(),
  );
  await app.pressButton('Delete everything');
  await expect(app.getText("We couldn't finish deleting")).toBeVisible();
  await captureScreen('account-delete-interrupted');

  await page.unrouteAll();
  await app.pressButton('Try again');
  await expect(app.getText('have been deleted')).toBeVisible();
  await captureScreen('account-deleted');

  await page.goto('/no-such-screen');
  await expect(app.getText("There's nothing here")).toBeVisible();
  await captureScreen('not-found');
});

test('paywall', async ({ app, page, captureScreen }) => {
  await app.signUp();
  await app.setDevSetting('billingOutcome', 'no_store');
  await page.goto('/paywall?kind=interviews');
  await expect(app.getText("Premium isn't on sale")).toBeVisible();
  await captureScreen('billing-paywall-no-store');

  await app.setDevSetting('billingOutcome', 'fail');
  await page.reload();
  await expect(app.getText('Yearly')).toBeVisible();
  await captureScreen('billing-paywall');

  await app.pressButton('Get Premium');
  await expect(app.getText("didn't go through")).toBeVisible();
  await captureScreen('billing-paywall-failed');

  await app.setDevSetting('billingOutcome', 'succeed');
  await app.pressButton('Get Premium');
  await expect(app.getText("You're on Premium")).toBeVisible();
  await captureScreen('billing-paywall-success');

  await app.pressButton('Continue');
  await app.pressButton('Settings');
  await captureScreen('billing-settings-premium');
});

test('a launch that fails', async ({ app, page, captureScreen }) => {
  await page.goto('/');
  await app.setDevSetting('credentials', 'not JSON');

  await page.reload();
  await expect(app.getText('Something went wrong')).toBeVisible();
  await captureScreen('crash');
});
