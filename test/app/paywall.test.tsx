import { screen } from '@testing-library/react-native';

import { PurchaseCancelledError } from '@/services/billing/Billing';
import { billingWithoutStore } from '@/services/billing/billingWithoutStore';
import { buildAccount, PREMIUM_ENTITLEMENT } from '@test/support/account/factories';
import {
  createTestApp,
  doubleTapButton,
  pressButton,
  selectOption,
  setOnline,
} from '@test/support/testApp';

const PAYWALL_URL = '/paywall?kind=cvAnalyses';

async function launchPaywall(options = {}) {
  const app = await createTestApp(options);
  await app.launch(PAYWALL_URL);
  return app;
}

function stubActiveEntitlement(app) {
  app.api.stubResponse('GET /account', buildAccount({}, PREMIUM_ENTITLEMENT));
}

describe('the paywall', () => {
  it('names the quota that ran out and its renewal date', async () => {
    jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });

    await launchPaywall();

    expect(
      screen.getByText("You've used your 2 free CV checks. They renew on 1 February."),
    ).toBeOnTheScreen();
  });

  it('shows a skeleton while the plans load', async () => {
    const app = await createTestApp();
    app.services.billing.getPlans.mockReturnValue(new Promise(() => undefined));

    await app.launch(PAYWALL_URL);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the plans again after a failure', async () => {
    const app = await createTestApp();
    app.services.billing.getPlans.mockRejectedValueOnce(new Error('Store unavailable'));
    await app.launch(PAYWALL_URL);

    await pressButton('Try again');

    expect(screen.getByText('Save 50%')).toBeOnTheScreen();
  });

  it('says that Premium is not on sale in a build without a store', async () => {
    await launchPaywall({ services: { billing: billingWithoutStore } });

    expect(screen.getByText(/Premium isn't on sale/)).toBeOnTheScreen();
  });

  it('disables the purchase while offline', async () => {
    await launchPaywall();

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Get Premium' })).toBeDisabled();
  });
});

describe('a purchase', () => {
  it('buys the selected plan once on a double tap', async () => {
    const app = await launchPaywall();
    app.services.billing.purchase.mockReturnValue(new Promise(() => undefined));
    await selectOption(/^Monthly/);

    await doubleTapButton('Get Premium');

    expect(app.services.billing.purchase.mock.calls).toEqual([['premium_monthly']]);
  });

  it('confirms Premium once the server has the entitlement', async () => {
    const app = await launchPaywall();
    app.services.billing.purchase.mockResolvedValue(PREMIUM_ENTITLEMENT);
    stubActiveEntitlement(app);

    await pressButton('Get Premium');

    expect(screen.getByText("You're on Premium")).toBeOnTheScreen();
  });

  it('does not grant Premium that only the store reports', async () => {
    const app = await launchPaywall();
    app.services.billing.purchase.mockResolvedValue(PREMIUM_ENTITLEMENT);

    await pressButton('Get Premium');

    expect(screen.getByText(/hasn't reached us yet/)).toBeOnTheScreen();
  });

  it('says that nothing was charged after a cancellation', async () => {
    const app = await launchPaywall();
    app.services.billing.purchase.mockRejectedValue(new PurchaseCancelledError());

    await pressButton('Get Premium');

    expect(screen.getByText("Purchase cancelled. You haven't been charged.")).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    const app = await launchPaywall();
    app.services.billing.purchase.mockRejectedValue(new Error('Card declined'));

    await pressButton('Get Premium');

    expect(screen.getByText(/The purchase didn't go through/)).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  it('says when there is nothing to restore', async () => {
    await launchPaywall();

    await pressButton('Restore');

    expect(screen.getByText("We didn't find a purchase to restore.")).toBeOnTheScreen();
  });

  it('brings back an earlier purchase', async () => {
    const app = await launchPaywall();
    app.services.billing.restore.mockResolvedValue(PREMIUM_ENTITLEMENT);
    stubActiveEntitlement(app);

    await pressButton('Restore');

    expect(screen.getByText("You're on Premium")).toBeOnTheScreen();
  });
});
