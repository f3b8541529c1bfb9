import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { type OpenAccount, useAccount } from '@/context/AccountContext';
import { findCvVersion } from '@/db/cv/cvVersionRepository';
import {
  deleteSession,
  findSession,
  insertSession,
  updateSession,
} from '@/db/interview/sessionRepository';
import { getCvText } from '@/domain/cv/cvText';
import type { InterviewSession, SessionSetup, SessionTurn } from '@/domain/interview/session';
import { zInterviewCvText } from '@/generated/zod.gen';

import { ACTIVITY_QUERY_KEY, invalidateActivity } from '../activity';
import { getRecordingStore } from '../voice/recordings';

const getSessionKey = (sessionId: string | undefined): unknown[] => [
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

/** Resolves to the new session's id. The session keeps its own copy of the CV's text. */
export function useCreateSession(): UseMutationResult<string, Error, Omit<SessionSetup, 'cvText'>> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (setup) => {
      const id = randomUUID();
      const cv = setup.cvId && (await findCvVersion(account.database, setup.cvId));
      await insertSession(account.database, {
        ...setup,
        id,
        cvText: cv ? getCvText(cv).slice(0, zInterviewCvText.maxLength ?? undefined) : '',
        status: 'in_progress',
        startedAt: new Date(),
        endedAt: null,
        elapsedSec: 0,
        problem: null,
        turns: [],
      });
      return id;
    },
    onSuccess: (sessionId) => invalidateSession(account, sessionId),
  });
}

/** Cheap enough for every keystroke: a change to the open turn alone reloads no list. */
export async function saveSession(
  { database, queryClient }: OpenAccount,
  session: InterviewSession,
  changedTurns: SessionTurn[],
): Promise<void> {
  await updateSession(database, session, changedTurns);
  queryClient.setQueryData(getSessionKey(session.id), session);
  if (session.endedAt || changedTurns.some((turn) => turn.status !== 'open')) {
    void queryClient.invalidateQueries({ queryKey: ACTIVITY_QUERY_KEY });
  }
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
