import {
  onlineManager,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { fetchAnswerFeedback } from '@/api/interviewReport';
import { type OpenAccount, useAccount } from '@/context/AccountContext';
import {
  findAnswerFeedback,
  insertAnswerFeedback,
  listAnswerRetries,
  saveAnswerRetry,
} from '@/db/interview/answerRepository';
import { CoalescingWriter } from '@/domain/CoalescingWriter';
import { RequestError } from '@/domain/errors';
import {
  type AnswerRetry,
  buildFeedbackRequest,
  getTurnKey,
  type SessionAndTurn,
  type TurnKey,
} from '@/domain/interview/answerFeedback';
import type { AnswerFeedback } from '@/generated';

const answerKeys = {
  feedback: (turnKey: TurnKey) => ['interview', 'answerFeedback', turnKey],
  retries: (turnKey: TurnKey) => ['interview', 'answerRetries', turnKey],
};

async function loadAnswerFeedback(
  { api, database }: OpenAccount,
  target: SessionAndTurn,
): Promise<AnswerFeedback> {
  const storedFeedback = await findAnswerFeedback(database, getTurnKey(target));
  if (storedFeedback) return storedFeedback;
  if (!onlineManager.isOnline()) throw new RequestError('network');

  const feedback = await fetchAnswerFeedback(api, buildFeedbackRequest(target));
  await insertAnswerFeedback(database, getTurnKey(target), feedback);
  return feedback;
}

/** Asks the server on first use, and reads the stored feedback from then on. */
export function useAnswerFeedback(target: SessionAndTurn): UseQueryResult<AnswerFeedback> {
  const account = useAccount();
  return useQuery({
    queryKey: answerKeys.feedback(getTurnKey(target)),
    queryFn: () => loadAnswerFeedback(account, target),
    refetchOnReconnect: true,
  });
}

export function useAnswerRetries(turnKey: TurnKey): UseQueryResult<AnswerRetry[]> {
  const { database } = useAccount();
  return useQuery({
    queryKey: answerKeys.retries(turnKey),
    queryFn: () => listAnswerRetries(database, turnKey),
  });
}

async function storeRetry(
  { database, queryClient }: OpenAccount,
  turnKey: TurnKey,
  retry: AnswerRetry,
): Promise<void> {
  await saveAnswerRetry(database, turnKey, retry);
  queryClient.setQueryData<AnswerRetry[]>(answerKeys.retries(turnKey), (retries) =>
    retries?.slice(0, retry.retryNumber - 1).concat(retry),
  );
}

/** Later values of `turnKey` are not read. */
export function useSaveRetryDraft(turnKey: TurnKey): UseMutationResult<void, Error, AnswerRetry> {
  const account = useAccount();
  const [writer] = useState(
    () => new CoalescingWriter((draft: AnswerRetry) => storeRetry(account, turnKey, draft)),
  );
  return useMutation({ gcTime: 0, mutationFn: (draft) => writer.writeValue(draft) });
}

export function useSubmitRetry(
  target: SessionAndTurn,
): UseMutationResult<void, Error, AnswerRetry> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (draft) => {
      await storeRetry(account, getTurnKey(target), draft);
      const feedback = await fetchAnswerFeedback(account.api, buildFeedbackRequest(target, draft));
      await storeRetry(account, getTurnKey(target), { ...draft, feedback });
    },
    meta: { hasInlineError: true },
  });
}
