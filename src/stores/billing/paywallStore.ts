import { create } from 'zustand';

type PaywallState = {
  /** Resumes the action that opened the paywall. */
  onClose: (() => void) | null;
};

const usePaywallStore = create<PaywallState>(() => ({ onClose: null }));

export function waitForPaywallClose(): Promise<void> {
  return new Promise((resolve) => usePaywallStore.setState({ onClose: resolve }));
}

export function notifyPaywallClosed(): void {
  usePaywallStore.getState().onClose?.();
  usePaywallStore.setState({ onClose: null });
}
