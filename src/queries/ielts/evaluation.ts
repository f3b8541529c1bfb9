import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type OpenAccount, useAccount } from '@/context/AccountContext';
import { claimAttempt, failAttempt, saveAttemptResult } from '@/db/ielts/attemptRepository';
import { getFailureCode, isInterruption } from '@/domain/errors';
import type { EvaluationOutcome } from '@/domain/evaluationOutcome';
import { buildEvaluatedResult, type IeltsAttempt } from '@/domain/ielts/attempt';
import type { IeltsEvaluation } from '@/generated';

import { invalidateAttempt } from './attempts';

/** Builds its request from the stored attempt alone, so that a retry uses no second quota unit. */
export type Evaluator<Attempt extends IeltsAttempt> = (
  account: OpenAccount,
  attempt: Attempt,
) => Promise<IeltsEvaluation>;

/** Takes a draft or failed attempt through `evaluating` to `scored` or `failed`. */
export async function evaluateAttempt<Attempt extends IeltsAttempt>(
  account: OpenAccount,
  attemptId: string,
  evaluate: Evaluator<Attempt>,
): Promise<EvaluationOutcome> {
  const attempt = await claimAttempt(account.database, attemptId);
  if (!attempt) return 'skipped';
  await invalidateAttempt(account, attemptId);

  try {
    const evaluation = await evaluate(account, attempt as Attempt);
    await saveAttemptResult(account.database, attemptId, buildEvaluatedResult(evaluation));
    return 'scored';
  } catch (error) {
    const failureCode = getFailureCode(error);
    // A sign-out cancels the request and closes the database; the next launch fails the attempt.
    if (!isInterruption(error)) await failAttempt(account.database, attemptId, failureCode);
    return failureCode;
  } finally {
    await invalidateAttempt(account, attemptId);
  }
}

/** The evaluation continues if the screen unmounts. */
export function useEvaluateAttempt<Attempt extends IeltsAttempt>(
  evaluate: Evaluator<Attempt>,
): UseMutationResult<EvaluationOutcome, Error, string> {
  const account = useAccount();
  return useMutation({ mutationFn: (attemptId) => evaluateAttempt(account, attemptId, evaluate) });
}
