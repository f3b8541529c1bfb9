import { createStore } from 'zustand';

type PaywallState = {
  /** Each resumes one action that opened the paywall. */
  closeListeners: (() => void)[];
};

const paywallStore = createStore<PaywallState>(() => ({ closeListeners: [] }));

export function waitForPaywallClose(): Promise<void> {
  return new Promise((resolve) =>
    paywallStore.setState(({ closeListeners }) => ({
      closeListeners: [...closeListeners, resolve],
    })),
  );
}

export function notifyPaywallClosed(): void {
  paywallStore.getState().closeListeners.forEach((listener) => listener());
  paywallStore.setState({ closeListeners: [] });
}
