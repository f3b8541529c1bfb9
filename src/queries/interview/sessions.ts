import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { type OpenAccount, useAccount } from '@/context/AccountContext';
import { deleteSession, findSession } from '@/db/interview/sessionRepository';
import type { InterviewSession } from '@/domain/interview/session';

import { invalidateActivity } from '../activity';
import { getRecordingStore } from '../voice/recordings';

export const getSessionKey = (sessionId: string | undefined): unknown[] => [
  'interview',
  'session',
  sessionId,
];

export async function invalidateSession(
  { queryClient }: OpenAccount,
  sessionId: string,
): Promise<void> {
  invalidateActivity(queryClient);
  await queryClient.invalidateQueries({ queryKey: getSessionKey(sessionId) });
}

/** The data is null for an unknown or missing id. */
export function useSession(sessionId: string | undefined): UseQueryResult<InterviewSession | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: getSessionKey(sessionId),
    queryFn: () => (sessionId ? findSession(database, sessionId) : null),
  });
}

/** Also deletes the session's recordings and report. */
export function useDeleteSession(): UseMutationResult<void, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (sessionId) => {
      await getRecordingStore(account.fileStore).deleteGroup(sessionId);
      await deleteSession(account.database, sessionId);
    },
    onSuccess: (_result, sessionId) => invalidateSession(account, sessionId),
  });
}
