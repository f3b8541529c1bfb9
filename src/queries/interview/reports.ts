import { useIsMutating, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchInterviewReport } from '@/api/interviewReport';
import { type OpenAccount, useAccount } from '@/context/AccountContext';
import {
  findInterviewOutcome,
  saveReport,
  saveReportFailure,
  storeReportRequest,
} from '@/db/interview/reportRepository';
import { getFailureCode } from '@/domain/errors';
import { buildReportRequest, type InterviewOutcome } from '@/domain/interview/report';
import type { InterviewSession } from '@/domain/interview/session';
import type { InterviewReport } from '@/generated';

import { ACTIVITY_QUERY_KEY } from '../activity';
import { invalidateSession } from './sessions';

// An outcome includes the previous interview's score, so it changes with other records too.
const reportKeys = {
  outcome: (sessionId: string) => [...ACTIVITY_QUERY_KEY, 'interviewOutcome', sessionId],
  evaluation: (sessionId: string) => ['interview', 'evaluation', sessionId],
};

/** The data is null for an unknown id. */
export function useInterviewOutcome(sessionId: string): UseQueryResult<InterviewOutcome | null> {
  const { database } = useAccount();
  return useQuery({
    queryKey: reportKeys.outcome(sessionId),
    queryFn: () => findInterviewOutcome(database, sessionId),
    // An evaluation can finish after its screen closes, and a cached outcome would start another.
    gcTime: 0,
  });
}

async function evaluateInterview(
  { api, database }: OpenAccount,
  session: InterviewSession,
): Promise<InterviewReport> {
  try {
    const request = await storeReportRequest(database, buildReportRequest(session));
    const report = await fetchInterviewReport(api, request);
    await saveReport(database, session, report);
    return report;
  } catch (error) {
    await saveReportFailure(database, session.id, getFailureCode(error));
    throw error;
  }
}

type InterviewEvaluation = {
  /** Also true for an evaluation that an earlier visit to the screen started. */
  isRunning: boolean;
  hasStarted: boolean;
  /** The callbacks run only while the calling screen is open. */
  start(callbacks: { onSuccess(): void; onError(error: Error): void }): void;
};

export function useEvaluateInterview(session: InterviewSession): InterviewEvaluation {
  const account = useAccount();
  const mutationKey = reportKeys.evaluation(session.id);
  const outcomeKey = reportKeys.outcome(session.id);
  const mutation = useMutation({
    mutationKey,
    mutationFn: () => evaluateInterview(account, session),
    meta: { hasInlineError: true },
    // The reload below queues behind Home's queries, so the report is shown without waiting for it.
    onSuccess: (report) =>
      account.queryClient.setQueryData<InterviewOutcome>(
        outcomeKey,
        (outcome) => outcome && { ...outcome, report },
      ),
    onSettled: async () => {
      await invalidateSession(account, session.id);
      await account.queryClient.invalidateQueries({ queryKey: outcomeKey });
    },
  });

  return {
    isRunning: useIsMutating({ mutationKey }) > 0,
    hasStarted: !mutation.isIdle,
    start(callbacks) {
      if (account.queryClient.isMutating({ mutationKey }) > 0) return;
      mutation.mutate(undefined, callbacks);
    },
  };
}
