import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { fetchIeltsEvaluation } from '@/api/ielts';
import { type OpenAccount, useAccount } from '@/context/AccountContext';
import { returnAttemptToDraft } from '@/db/ielts/attemptRepository';
import { getTaskKind, type WritingAttempt } from '@/domain/ielts/writing/writingAttempt';
import type { IeltsEvaluation } from '@/generated';

import { invalidateAttempt } from './attempts';

export function evaluateWriting(
  { api }: OpenAccount,
  attempt: WritingAttempt,
): Promise<IeltsEvaluation> {
  return fetchIeltsEvaluation(api, {
    attemptId: attempt.id,
    module: 'writing',
    track: attempt.track,
    taskKind: getTaskKind(attempt),
    promptText: attempt.promptText,
    responseText: attempt.responseText,
    chart: attempt.progress.chart,
  });
}

type DraftOptions = { isQueued: boolean };

export function useReturnToDraft(attemptId: string): UseMutationResult<void, Error, DraftOptions> {
  const account = useAccount();
  return useMutation({
    mutationFn: (options) => returnAttemptToDraft(account.database, attemptId, options),
    onSuccess: () => invalidateAttempt(account, attemptId),
  });
}
