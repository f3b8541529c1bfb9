import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { analyseCv } from '@/api/cvAnalysis';
import { type OpenAccount, useAccount } from '@/context/AccountContext';
import {
  claimFailedCvAnalysis,
  failCvAnalysis,
  insertCvAnalysis,
  readCvAnalysisRequest,
  saveCvAnalysisResult,
} from '@/db/cv/analysis/analysisRepository';
import type { NewCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';
import { getFailureCode } from '@/domain/errors';

import { invalidateCvAnalyses } from './analyses';

/** A request in flight. It is held in the query cache, so it outlives the screen that started it. */
export type CvUpload = { uploadFraction: number; cancel(): void };

const getUploadKey = (analysisId: string): string[] => ['cvUpload', analysisId];

async function evaluateAnalysis(account: OpenAccount, analysisId: string): Promise<void> {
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
    const result = await analyseCv(api, request, { signal: controller.signal, onUploadProgress: publishProgress });
    await saveCvAnalysisResult(database, analysisId, result);
  } catch (error) {
    const failureCode = getFailureCode(error);
    // A sign-out cancels the request and closes the database; the next launch fails the analysis.
    if (failureCode === 'cancelled' && !controller.signal.aborted) return;
    await failCvAnalysis(database, analysisId, failureCode);
  }
  await invalidateCvAnalyses(account);
}

/** Resolves to the new id once the input is stored. The evaluation continues in the background. */
export function useStartCvAnalysis(): UseMutationResult<string, Error, NewCvAnalysis> {
  const account = useAccount();
  const evaluation = useMutation({ mutationFn: (analysisId: string) => evaluateAnalysis(account, analysisId) });
  return useMutation({
    mutationFn: (analysis) => insertCvAnalysis(account.database, analysis),
    onSuccess: (analysisId) => evaluation.mutate(analysisId),
    meta: { hasInlineError: true },
  });
}

export function useRetryCvAnalysis(analysisId: string): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: async () => {
      if (await claimFailedCvAnalysis(account.database, analysisId)) await evaluateAnalysis(account, analysisId);
    },
  });
}

export function useCvUpload(analysisId: string): CvUpload | undefined {
  return useQuery<CvUpload>({ queryKey: getUploadKey(analysisId), queryFn: skipToken }).data;
}
