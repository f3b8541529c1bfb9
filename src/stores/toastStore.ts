import { create } from 'zustand';

export type Toast = {
  message: string;
  tone?: 'success' | 'error' | 'info';
  /** Offered only on the tabs. */
  action?: { label: string; onPress(): void };
};

type ToastState = {
  toast: Toast | null;
  /** The mounted hosts, oldest first. */
  hostIds: string[];
};

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters `hostId`. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
