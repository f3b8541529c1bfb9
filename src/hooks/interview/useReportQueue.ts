import { router } from 'expo-router';

import { useAccount } from '@/context/AccountContext';
import { listQueuedSessionIds } from '@/db/interview/reportRepository';
import { findSession } from '@/db/interview/sessionRepository';
import { useEvaluateInterview } from '@/queries/interview/reports';

import { useEvaluationQueue } from '../useEvaluationQueue';
import { getReportHref } from './interviewRoutes';

export function useReportQueue(): void {
  const { database } = useAccount();
  const evaluateInterview = useEvaluateInterview();

  useEvaluationQueue({
    listQueuedIds: () => listQueuedSessionIds(database),
    evaluateRecord: evaluateInterview,
    findRecord: (sessionId) => findSession(database, sessionId),
    openRecord: (sessionId) => router.navigate(getReportHref(sessionId)),
    scoredMessage: 'Your interview report is ready.',
    failedMessage: "We couldn't score your interview. It is saved.",
  });
}
