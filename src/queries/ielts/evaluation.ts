import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { type OpenAccount, useAccount } from '@/context/AccountContext';
import { claimAttempt, failAttempt, saveAttemptResult } from '@/db/ielts/attemptRepository';
import { type FailureCode, getFailureCode } from '@/domain/errors';
import type { AttemptResult, IeltsAttempt } from '@/domain/ielts/attempt';

import { invalidateAttempt } from './attempts';

/** Builds its request from the stored attempt alone, so that a retry uses no second quota unit. */
export type Evaluator<Progress, Details> = (
  api: ApiClient,
  attempt: IeltsAttempt<Progress, Details>,
) => Promise<AttemptResult<Details>>;

/** `skipped` means that the attempt was already being evaluated, or was scored or deleted. */
export type EvaluationOutcome = 'scored' | 'skipped' | FailureCode;

/** Takes a draft or failed attempt through `evaluating` to `scored` or `failed`. */
export async function evaluateAttempt<Progress, Details>(
  account: OpenAccount,
  attemptId: string,
  evaluate: Evaluator<Progress, Details>,
): Promise<EvaluationOutcome> {
  const attempt = await claimAttempt(account.database, attemptId);
  if (!attempt) return 'skipped';
  await invalidateAttempt(account, attemptId);

  try {
    const result = await evaluate(account.api, attempt as IeltsAttempt<Progress, Details>);
    await saveAttemptResult(account.database, attemptId, result);
    return 'scored';
  } catch (error) {
    const failureCode = getFailureCode(error);
    // A sign-out cancels the request and closes the database; the next launch fails the attempt.
    if (failureCode !== 'cancelled') await failAttempt(account.database, attemptId, failureCode);
    return failureCode;
  } finally {
    await invalidateAttempt(account, attemptId);
  }
}

/** The evaluation continues if the screen unmounts. */
export function useEvaluateAttempt<Progress, Details>(
  evaluate: Evaluator<Progress, Details>,
): UseMutationResult<EvaluationOutcome, Error, string> {
  const account = useAccount();
  return useMutation({ mutationFn: (attemptId) => evaluateAttempt(account, attemptId, evaluate) });
}
