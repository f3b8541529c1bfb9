import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getErrorMessage, getFailureCode } from '@/domain/errors';
import { showToast } from '@/stores/toastStore';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `hasInlineError` on a mutation whose screen shows the failure itself. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

/** Most data is local: it loads offline, and stays fresh until a mutation invalidates it. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (mutation.meta?.hasInlineError || getFailureCode(error) === 'cancelled') return;
        showToast({ message: getErrorMessage(error), tone: 'error' });
      },
    }),
  });
}
