import { useAccount } from '@/context/AccountContext';
import { getErrorMessage } from '@/domain/errors';
import type { EvaluationOutcome } from '@/domain/evaluationOutcome';
import { evaluateCvAnalysis, retryCvAnalysis } from '@/queries/cv/analysis/evaluation';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';

import { useQuotaGate } from '../../billing/useQuotaGate';

type CvEvaluation = { evaluate(analysisId: string): void; retry(analysisId: string): void };

/** An evaluation continues if the screen unmounts. After a 402 it resumes once a unit is bought. */
export function useCvEvaluation(): CvEvaluation {
  const account = useAccount();
  const { openPaywall } = useQuotaGate('cvAnalyses');

  async function handleOutcome(analysisId: string, outcome: EvaluationOutcome): Promise<void> {
    if (outcome === 'skipped' || outcome === 'cancelled') return;
    playHaptic(outcome === 'scored' ? 'success' : 'warning');
    if (outcome === 'quota_exceeded' && (await openPaywall()))
      await retryCvAnalysis(account, analysisId);
  }

  function runEvaluation(start: typeof evaluateCvAnalysis, analysisId: string): void {
    start(account, analysisId)
      .then((outcome) => handleOutcome(analysisId, outcome))
      .catch((error: unknown) => showToast({ message: getErrorMessage(error), tone: 'error' }));
  }

  return {
    evaluate: (analysisId) => runEvaluation(evaluateCvAnalysis, analysisId),
    retry: (analysisId) => runEvaluation(retryCvAnalysis, analysisId),
  };
}
