import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';

import { type OpenAccount, useAccount } from '@/context/AccountContext';
import {
  deleteAttempt,
  findAttempt,
  listAttemptSummaries,
  saveAttemptResult,
  startAttempt,
  updateDraft,
} from '@/db/ielts/attemptRepository';
import { CoalescingWriter } from '@/domain/CoalescingWriter';
import type {
  AttemptResult,
  AttemptSummary,
  DraftChanges,
  IeltsAttempt,
  NewAttempt,
} from '@/domain/ielts/attempt';

import { invalidateActivity } from '../activity';
import { getRecordingStore } from '../voice/recordings';

const attemptKeys = {
  summaries: ['ielts', 'summaries'],
  detail: (attemptId: string) => ['ielts', 'attempt', attemptId],
} as const;

export async function invalidateAttempt(
  { queryClient }: OpenAccount,
  attemptId: string,
): Promise<void> {
  invalidateActivity(queryClient);
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: attemptKeys.summaries }),
    queryClient.invalidateQueries({ queryKey: attemptKeys.detail(attemptId) }),
  ]);
}

/** Newest first. Edits to a draft appear when the screen regains focus. */
export function useAttemptSummaries(): UseQueryResult<AttemptSummary[]> {
  const { database, queryClient } = useAccount();
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey: attemptKeys.summaries, stale: true });
    }, [queryClient]),
  );
  return useQuery({
    queryKey: attemptKeys.summaries,
    queryFn: () => listAttemptSummaries(database),
  });
}

/** The caller names the `Progress` that its module stores. The data is null for an unknown id. */
export function useAttempt<Progress>(
  attemptId: string,
): UseQueryResult<IeltsAttempt<Progress> | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: attemptKeys.detail(attemptId),
    queryFn: async () => (await findAttempt(database, attemptId)) as IeltsAttempt<Progress> | null,
  });
}

/** Resolves to the id of the material's unfinished attempt, which it creates if there is none. */
export function useStartAttempt<Progress>(): UseMutationResult<
  string,
  Error,
  NewAttempt<Progress>
> {
  const account = useAccount();
  return useMutation({
    scope: { id: 'startIeltsAttempt' },
    mutationFn: (newAttempt) => startAttempt(account.database, newAttempt),
    onSuccess: (attemptId) => invalidateAttempt(account, attemptId),
  });
}

/** Cheap enough for every keystroke: it updates the cached attempt and reloads no list. */
export function useSaveDraft<Progress>(
  attemptId: string,
): UseMutationResult<void, Error, DraftChanges<Progress>> {
  const { database, queryClient } = useAccount();
  const writer = useMemo(
    () =>
      new CoalescingWriter<DraftChanges<Progress>>(
        (changes) => updateDraft(database, attemptId, changes),
        (earlierChanges, laterChanges) => ({ ...earlierChanges, ...laterChanges }),
      ),
    [database, attemptId],
  );
  // The next screen may start the evaluation, after which `updateDraft` has no effect.
  useEffect(() => () => writer.flushPendingWrite(), [writer]);

  return useMutation({
    gcTime: 0,
    mutationFn: (changes) => {
      queryClient.setQueryData<IeltsAttempt | null>(
        attemptKeys.detail(attemptId),
        (attempt) => attempt && { ...attempt, ...changes },
      );
      void queryClient.invalidateQueries({ queryKey: attemptKeys.summaries, refetchType: 'none' });
      return writer.writeValue(changes);
    },
  });
}

/** For the modules that are marked on the device. */
export function useScoreAttempt(attemptId: string): UseMutationResult<void, Error, AttemptResult> {
  const account = useAccount();
  return useMutation({
    mutationFn: (result) => saveAttemptResult(account.database, attemptId, result),
    onSuccess: () => invalidateAttempt(account, attemptId),
  });
}

/** Also deletes the recordings whose group is the attempt's id. */
export function useDeleteAttempt(): UseMutationResult<void, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (attemptId) => {
      await getRecordingStore(account.fileStore).deleteGroup(attemptId);
      await deleteAttempt(account.database, attemptId);
    },
    onSuccess: (_result, attemptId) => invalidateAttempt(account, attemptId),
  });
}
