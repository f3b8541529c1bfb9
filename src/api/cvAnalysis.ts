import type { CvAnalysisRequest, CvAnalysisResult } from '@/generated';
import { zCvAnalysisResult } from '@/generated/zod.gen';

import type { ApiClient } from './client';

/** Allows for a 7 MB upload on a slow connection, before the server's own 55 s. */
const TIMEOUT_MS = 180_000;

type AnalyseOptions = { signal: AbortSignal; onUploadProgress(fraction: number): void };

export function analyseCv(
  api: ApiClient,
  request: CvAnalysisRequest,
  { signal, onUploadProgress }: AnalyseOptions,
): Promise<CvAnalysisResult> {
  return api.fetchJson(zCvAnalysisResult, {
    method: 'post',
    url: '/cv/analyse',
    data: request,
    timeout: TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onUploadProgress(progress),
  });
}
