import { expect, test } from './support/fixtures';

async function purchasePremium(app, billingOutcome: string) {
  await app.signUp();
  await app.setDevSetting('billingOutcome', billingOutcome);
  await app.pressButton('Settings');
  await app.pressButton('Get Premium');
  await expect(app.getText('Yearly')).toBeVisible();
  await app.pressButton('Get Premium');
}

test('a purchase lifts the limits', async ({ app }) => {
  await purchasePremium(app, 'succeed');

  await app.pressButton('Continue');

  await expect(app.getText(/^Unlimited$/)).toBeVisible();
});

test('a cancelled purchase says that nothing was charged', async ({ app }) => {
  await purchasePremium(app, 'cancel');

  await expect(app.getText("You haven't been charged")).toBeVisible();
});

test('a failed purchase is reported', async ({ app }) => {
  await purchasePremium(app, 'fail');

  await expect(app.getText("The purchase didn't go through")).toBeVisible();
});

test('a restore returns a purchase that the server has lost', async ({ app, server }) => {
  await purchasePremium(app, 'succeed');
  await app.pressButton('Continue');
  await server.sendRequest('POST', '/dev/entitlement', {
    token: await app.getToken(),
    data: { productId: 'premium_yearly', expiresAt: '2020-01-01T00:00:00Z' },
  });

  await app.pressButton('Restore purchases');

  await expect(app.getText('Premium is active.')).toBeVisible();
});
