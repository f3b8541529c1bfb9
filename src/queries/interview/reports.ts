import {
  type MutationFilters,
  useIsMutating,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchInterviewReport } from '@/api/interviewReport';
import { type OpenAccount, useAccount } from '@/context/AccountContext';
import {
  findInterviewOutcome,
  saveReport,
  saveReportFailure,
  storeReportRequest,
} from '@/db/interview/reportRepository';
import { getFailureCode, isInterruption, RequestError } from '@/domain/errors';
import type { EvaluationOutcome } from '@/domain/evaluationOutcome';
import { buildReportRequest, type InterviewOutcome } from '@/domain/interview/report';
import type { InterviewReport } from '@/generated';

import { ACTIVITY_QUERY_KEY } from '../activity';
import { invalidateSession } from './sessions';

// An outcome includes the previous interview's score, so it changes with other records too.
const reportKeys = {
  outcome: (sessionId: string) => [...ACTIVITY_QUERY_KEY, 'interviewOutcome', sessionId],
  evaluation: ['interview', 'evaluation'],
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

async function requestReport(
  { api, database }: OpenAccount,
  sessionId: string,
): Promise<InterviewReport> {
  const outcome = await findInterviewOutcome(database, sessionId);
  if (!outcome) throw new RequestError('not_found');
  if (outcome.report) return outcome.report;

  try {
    const request = await storeReportRequest(database, buildReportRequest(outcome.session));
    const report = await fetchInterviewReport(api, request);
    await saveReport(database, outcome.session, report);
    return report;
  } catch (error) {
    // A sign-out closes the database; the next launch fails the session.
    if (!isInterruption(error)) await saveReportFailure(database, sessionId, getFailureCode(error));
    throw error;
  }
}

function buildEvaluationFilters(sessionId: string): MutationFilters {
  return {
    mutationKey: reportKeys.evaluation,
    predicate: ({ state }) => state.variables === sessionId,
  };
}

/** Also true for an evaluation that the queue or an earlier visit to the screen started. */
export function useIsEvaluating(sessionId: string): boolean {
  return useIsMutating(buildEvaluationFilters(sessionId)) > 0;
}

/** The returned function never rejects. */
export function useEvaluateInterview(): (sessionId: string) => Promise<EvaluationOutcome> {
  const account = useAccount();
  const { queryClient } = account;
  const { mutateAsync } = useMutation({
    mutationKey: reportKeys.evaluation,
    mutationFn: (sessionId: string) => requestReport(account, sessionId),
    meta: { hasInlineError: true },
    // The reload below queues behind Home's queries, so the report is shown without waiting for it.
    onSuccess: (report, sessionId) =>
      queryClient.setQueryData<InterviewOutcome>(
        reportKeys.outcome(sessionId),
        (outcome) => outcome && { ...outcome, report },
      ),
    onSettled: async (_report, _error, sessionId) => {
      await invalidateSession(account, sessionId);
      await queryClient.invalidateQueries({ queryKey: reportKeys.outcome(sessionId) });
    },
  });

  return async (sessionId) => {
    if (queryClient.isMutating(buildEvaluationFilters(sessionId)) > 0) return 'skipped';
    return mutateAsync(sessionId).then(() => 'scored', getFailureCode);
  };
}
