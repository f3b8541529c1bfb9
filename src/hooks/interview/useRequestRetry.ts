import { useEffect, useEffectEvent, useRef } from 'react';

import type { LiveInterview } from './useInterviewSession';
import { useQuotaGate } from '../billing/useQuotaGate';

/**
 * Returns the retry of a failed request. The first 402 opens the paywall, and a purchase retries.
 * A later 402 waits for a tap, so that closing the paywall can never reopen it.
 */
export function useRequestRetry({ state, controller }: LiveInterview): () => Promise<void> {
  const { openPaywall } = useQuotaGate('interviews');
  const hasOpenedPaywallRef = useRef(false);
  const isQuotaExceeded = state.failureCode === 'quota_exceeded';

  async function retryRequest(): Promise<void> {
    if (isQuotaExceeded && !(await openPaywall())) return;
    // The call paused when the paywall covered it.
    controller.dispatch({ type: 'resumed' });
    controller.dispatch({ type: 'request_retried' });
  }

  const handleQuotaExceeded = useEffectEvent(retryRequest);
  useEffect(() => {
    if (!isQuotaExceeded || hasOpenedPaywallRef.current) return;
    hasOpenedPaywallRef.current = true;
    void handleQuotaExceeded();
  }, [isQuotaExceeded]);

  return retryRequest;
}
