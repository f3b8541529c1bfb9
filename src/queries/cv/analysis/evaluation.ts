import { skipToken, useQuery } from '@tanstack/react-query';

import { analyseCv } from '@/api/cvAnalysis';
import type { OpenAccount } from '@/context/AccountContext';
import {
  claimFailedCvAnalysis,
  failCvAnalysis,
  readCvAnalysisRequest,
  saveCvAnalysisResult,
} from '@/db/cv/analysis/analysisRepository';
import { getFailureCode } from '@/domain/errors';
import type { EvaluationOutcome } from '@/domain/evaluationOutcome';

import { invalidateCvAnalyses } from './analyses';

/** A request in flight. It is held in the query cache, so it outlives the screen that started it. */
type CvUpload = { uploadFraction: number; cancel(): void };

const getUploadKey = (analysisId: string): string[] => ['cvUpload', analysisId];

/** Takes an analysis in the `evaluating` status to `scored` or `failed`. */
export async function evaluateCvAnalysis(
  account: OpenAccount,
  analysisId: string,
): Promise<EvaluationOutcome> {
  const { api, database, queryClient } = account;
  const controller = new AbortController();
  const publishProgress = (uploadFraction: number): void => {
    const upload: CvUpload = { uploadFraction, cancel: () => controller.abort() };
    queryClient.setQueryData(getUploadKey(analysisId), upload);
  };

  publishProgress(0);
  await invalidateCvAnalyses(account);
  try {
    const request = await readCvAnalysisRequest(database, analysisId);
    const result = await analyseCv(api, request, {
      signal: controller.signal,
      onUploadProgress: publishProgress,
    });
    await saveCvAnalysisResult(database, analysisId, result);
    return 'scored';
  } catch (error) {
    const failureCode = getFailureCode(error);
    // A sign-out cancels the request and closes the database; the next launch fails the analysis.
    const isSignedOut = failureCode === 'cancelled' && !controller.signal.aborted;
    if (!isSignedOut) await failCvAnalysis(database, analysisId, failureCode);
    return failureCode;
  } finally {
    await invalidateCvAnalyses(account);
  }
}

export async function retryCvAnalysis(
  account: OpenAccount,
  analysisId: string,
): Promise<EvaluationOutcome> {
  const isClaimed = await claimFailedCvAnalysis(account.database, analysisId);
  return isClaimed ? evaluateCvAnalysis(account, analysisId) : 'skipped';
}

export function useCvUpload(analysisId: string): CvUpload | undefined {
  return useQuery<CvUpload>({ queryKey: getUploadKey(analysisId), queryFn: skipToken }).data;
}
