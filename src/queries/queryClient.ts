import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getErrorMessage, isInterruption } from '@/domain/errors';
import { showToast } from '@/stores/toastStore';

declare module '@tanstack/react-query' {
  interface Register {
    /** Set `hasInlineError` on a mutation whose screen shows the failure itself. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

type QueryClientOptions = {
  /** Once it returns true, mutations fail on a closed database, which users need not be told. */
  isClosed?: () => boolean;
};

/** Most data is local: it loads offline, and stays fresh until a mutation invalidates it. */
export function createQueryClient({ isClosed }: QueryClientOptions = {}): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (mutation.meta?.hasInlineError || isClosed?.() || isInterruption(error)) return;
        showToast({ message: getErrorMessage(error), tone: 'error' });
      },
    }),
  });
}
