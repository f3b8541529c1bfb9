import { useEffect, useEffectEvent } from 'react';

import type { LiveInterview } from './useInterviewSession';
import { useQuotaGate } from '../billing/useQuotaGate';

/** Returns the retry of a failed request. A 402 opens the paywall, and a purchase retries. */
export function useRequestRetry({ state, controller }: LiveInterview): () => Promise<void> {
  const { openPaywall } = useQuotaGate('interviews');
  const isQuotaExceeded = state.failureCode === 'quota_exceeded';

  async function retryRequest(): Promise<void> {
    if (isQuotaExceeded && !(await openPaywall())) return;
    controller.dispatch({ type: 'request_retried' });
  }

  const handleQuotaExceeded = useEffectEvent(retryRequest);
  useEffect(() => {
    if (isQuotaExceeded) void handleQuotaExceeded();
  }, [isQuotaExceeded]);

  return retryRequest;
}
