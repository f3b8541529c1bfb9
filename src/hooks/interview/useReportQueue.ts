import { router } from 'expo-router';
import { useEffect } from 'react';

import { type EvaluationResult, useEvaluateQueuedInterviews } from '@/queries/interview/reports';
import { showToast } from '@/stores/toastStore';

import { useIsOnline } from '../useIsOnline';
import { getReportHref } from './interviewRoutes';

/** After `network` the session is still in the queue. */
const SILENT_RESULTS: EvaluationResult[] = ['skipped', 'network', 'cancelled', 'unauthorized'];

function announceResult(sessionId: string, result: EvaluationResult): void {
  if (SILENT_RESULTS.includes(result)) return;
  const action = { label: 'View', onPress: () => router.navigate(getReportHref(sessionId)) };
  showToast(
    result === 'scored'
      ? { message: 'Your interview report is ready.', tone: 'success', action }
      : { message: "We couldn't score your interview. It is saved.", tone: 'error', action },
  );
}

/** Evaluates the interviews that ended without a connection, at launch and on each reconnection. */
export function useReportQueue(): void {
  const isOnline = useIsOnline();
  const { mutate: evaluateQueue } = useEvaluateQueuedInterviews(announceResult);
  useEffect(() => {
    if (isOnline) evaluateQueue();
  }, [isOnline, evaluateQueue]);
}
