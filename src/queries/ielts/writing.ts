import { onlineManager, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { fetchIeltsEvaluation } from '@/api/ielts';
import { type OpenAccount, useAccount } from '@/context/AccountContext';
import { returnAttemptToDraft } from '@/db/ielts/attemptRepository';
import type { EvaluationOutcome } from '@/domain/evaluationOutcome';
import { getTaskKind, type WritingAttempt } from '@/domain/ielts/writing/writingAttempt';
import type { IeltsEvaluation } from '@/generated';

import { invalidateAttempt } from './attempts';
import { evaluateAttempt } from './evaluation';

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

async function storeAsDraft(
  account: OpenAccount,
  attemptId: string,
  options: DraftOptions,
): Promise<void> {
  await returnAttemptToDraft(account.database, attemptId, options);
  await invalidateAttempt(account, attemptId);
}

export function useReturnToDraft(attemptId: string): UseMutationResult<void, Error, DraftOptions> {
  const account = useAccount();
  return useMutation({ mutationFn: (options) => storeAsDraft(account, attemptId, options) });
}

/** An attempt whose connection drops again returns to the queue, and counts as skipped. */
export async function evaluateQueuedAttempt(
  account: OpenAccount,
  attemptId: string,
): Promise<EvaluationOutcome> {
  const outcome = await evaluateAttempt(account, attemptId, evaluateWriting);
  if (outcome !== 'network' || onlineManager.isOnline()) return outcome;
  await storeAsDraft(account, attemptId, { isQueued: true });
  return 'skipped';
}
