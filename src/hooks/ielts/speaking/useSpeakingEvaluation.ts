import { useEffect, useEffectEvent } from 'react';

import type { SpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import { evaluateSpeaking } from '@/queries/ielts/speaking';

import { useEvaluation } from '../useEvaluation';

/** Evaluates a finished test that is still a draft, and returns the function that retries. */
export function useSpeakingEvaluation(attempt: SpeakingAttempt): () => Promise<void> {
  const runEvaluation = useEvaluation(attempt.id, evaluateSpeaking);
  const startEvaluation = useEffectEvent(runEvaluation);
  const isDraft = attempt.status === 'draft';

  useEffect(() => {
    if (isDraft) void startEvaluation();
  }, [isDraft]);

  return runEvaluation;
}
