import { useEffect, useEffectEvent } from 'react';

import { getFailureCode } from '@/domain/errors';
import type { InterviewOutcome } from '@/domain/interview/report';
import { useEvaluateInterview } from '@/queries/interview/reports';
import { playHaptic } from '@/services/haptics';

import { useQuotaGate } from '../billing/useQuotaGate';
import { useIsOnline } from '../useIsOnline';

export type EvaluationStatus = 'evaluating' | 'offline' | 'quota_exceeded' | 'failed';

type ReportEvaluation = { status: EvaluationStatus; retry(): Promise<void> };

/** Requests the report of an interview that has just ended, as soon as the phone is online. */
export function useReportEvaluation({
  session,
  report,
  failureCode,
}: InterviewOutcome): ReportEvaluation {
  const isOnline = useIsOnline();
  const { ensureQuota, openPaywall } = useQuotaGate('interviews');
  const { isRunning, hasStarted, start } = useEvaluateInterview(session);
  const isDue = !report && session.status === 'in_progress' && !hasStarted;

  function startEvaluation(): void {
    start({
      onSuccess: () => playHaptic('success'),
      onError: async (error) => {
        playHaptic('warning');
        if (getFailureCode(error) === 'quota_exceeded' && (await openPaywall())) startEvaluation();
      },
    });
  }

  const startFirstEvaluation = useEffectEvent(startEvaluation);
  useEffect(() => {
    if (isDue && isOnline) startFirstEvaluation();
  }, [isDue, isOnline]);

  function getStatus(): EvaluationStatus {
    if (isRunning) return 'evaluating';
    if (isDue) return isOnline ? 'evaluating' : 'offline';
    return failureCode === 'quota_exceeded' ? 'quota_exceeded' : 'failed';
  }

  return {
    status: getStatus(),
    async retry() {
      // Any other retry skips the check: if the server did finish, the repeat needs no unit.
      if (failureCode !== 'quota_exceeded' || (await ensureQuota())) startEvaluation();
    },
  };
}
