import type { CreateIeltsEvaluationData, IeltsEvaluation } from '@/generated';
import { zIeltsEvaluation } from '@/generated/zod.gen';

import type { ApiClient } from './client';

export function fetchIeltsEvaluation(
  api: ApiClient,
  request: CreateIeltsEvaluationData['body'],
): Promise<IeltsEvaluation> {
  return api.fetchJson(zIeltsEvaluation, { method: 'post', url: '/ielts/evaluate', data: request });
}
