import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { EvaluationOutcome } from '@/queries/ielts/evaluation';
import { useEvaluateQueue } from '@/queries/ielts/writing';
import { showToast } from '@/stores/toastStore';

import { openAttempt } from '../useAttemptLauncher';

function announceOutcome(attemptId: string, outcome: EvaluationOutcome): void {
  if (outcome === 'skipped' || outcome === 'cancelled') return;
  const action = {
    label: 'View',
    onPress: () => openAttempt({ module: 'writing', id: attemptId }),
  };
  showToast(
    outcome === 'scored'
      ? { message: 'Your writing has been marked.', tone: 'success', action }
      : { message: "We couldn't mark your writing. It is saved.", tone: 'error', action },
  );
}

/** Evaluates the writing that was submitted offline, at launch and on each reconnection. */
export function useWritingQueue(): void {
  const isOnline = useIsOnline();
  const { mutate: evaluateQueue } = useEvaluateQueue(announceOutcome);
  useEffect(() => {
    if (isOnline) evaluateQueue();
  }, [isOnline, evaluateQueue]);
}
