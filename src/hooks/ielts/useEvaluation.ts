import { useNavigation } from 'expo-router';

import type { IeltsAttempt } from '@/domain/ielts/attempt';
import { useQuotaGate } from '@/hooks/billing/useQuotaGate';
import { type Evaluator, useEvaluateAttempt } from '@/queries/ielts/evaluation';
import { playHaptic } from '@/services/haptics';

/**
 * Returns a function that evaluates the attempt, or retries it, and never rejects. After a 402 it
 * opens the paywall, and evaluates again if the learner comes back with a unit.
 */
export function useEvaluation<Attempt extends IeltsAttempt>(
  attemptId: string,
  evaluator: Evaluator<Attempt>,
): () => Promise<void> {
  const { mutateAsync } = useEvaluateAttempt(evaluator);
  const { openPaywall } = useQuotaGate('ieltsEvaluations');
  const navigation = useNavigation();

  return async function runEvaluation(): Promise<void> {
    // The mutation reports a storage failure as a toast.
    const outcome = await mutateAsync(attemptId).catch(() => 'skipped');
    if (outcome === 'skipped' || !navigation.isFocused()) return;

    playHaptic(outcome === 'scored' ? 'success' : 'warning');
    if (outcome === 'quota_exceeded' && (await openPaywall())) await runEvaluation();
  };
}
