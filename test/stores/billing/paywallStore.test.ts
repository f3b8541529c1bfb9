import { notifyPaywallClosed, waitForPaywallClose } from '@/stores/billing/paywallStore';

it('resumes every action that opened the paywall', async () => {
  const closePromises = [waitForPaywallClose(), waitForPaywallClose()];

  notifyPaywallClosed();

  expect(await Promise.all(closePromises)).toHaveLength(2);
});
