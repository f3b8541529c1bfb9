import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { InterviewOutcome } from '@/domain/interview/report';
import { useEvaluateInterview, useIsEvaluating } from '@/queries/interview/reports';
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
  const navigation = useNavigation();
  const evaluateInterview = useEvaluateInterview();
  const isEvaluating = useIsEvaluating(session.id);
  // A failure that could not be stored leaves the status unchanged, and must still offer a retry.
  const [hasFailed, setHasFailed] = useState(false);
  const isDue = !report && session.status === 'in_progress' && !hasFailed;

  async function runEvaluation(): Promise<void> {
    const result = await evaluateInterview(session.id);
    if (result === 'skipped') return;
    setHasFailed(result !== 'scored');
    if (!navigation.isFocused()) return;
    playHaptic(result === 'scored' ? 'success' : 'warning');
    if (result === 'quota_exceeded' && (await openPaywall())) await runEvaluation();
  }

  const runFirstEvaluation = useEffectEvent(runEvaluation);
  useEffect(() => {
    if (isDue && isOnline) void runFirstEvaluation();
  }, [isDue, isOnline]);

  function getStatus(): EvaluationStatus {
    if (isEvaluating || (isDue && isOnline)) return 'evaluating';
    if (isDue || (failureCode === 'network' && !isOnline)) return 'offline';
    return failureCode === 'quota_exceeded' ? 'quota_exceeded' : 'failed';
  }

  return {
    status: getStatus(),
    async retry() {
      // Any other retry skips the check: if the server did finish, the repeat needs no unit.
      if (failureCode !== 'quota_exceeded' || (await ensureQuota())) await runEvaluation();
    },
  };
}
