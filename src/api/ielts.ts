import type {
  CreateIeltsEvaluationData,
  DiscussionQuestionRequest,
  IeltsEvaluation,
} from '@/generated';
import { zDiscussionQuestion, zIeltsEvaluation } from '@/generated/zod.gen';

import type { ApiClient } from './client';

/** The learner is waiting, and the prepared question is a good substitute. */
const QUESTION_TIMEOUT_MS = 8000;
/** The audio takes 80 s to upload at 256 kbit/s, before the server's 45 s. */
const SPEAKING_EVALUATION_TIMEOUT_MS = 150_000;

export function fetchIeltsEvaluation(
  api: ApiClient,
  request: CreateIeltsEvaluationData['body'],
): Promise<IeltsEvaluation> {
  return api.fetchJson(zIeltsEvaluation, {
    method: 'POST',
    url: '/ielts/evaluate',
    data: request,
    ...(request.module === 'speaking' && { timeout: SPEAKING_EVALUATION_TIMEOUT_MS }),
  });
}

export async function fetchDiscussionQuestion(
  api: ApiClient,
  request: DiscussionQuestionRequest,
  signal: AbortSignal,
): Promise<string> {
  const { text } = await api.fetchJson(zDiscussionQuestion, {
    method: 'POST',
    url: '/ielts/speaking/question',
    data: request,
    timeout: QUESTION_TIMEOUT_MS,
    signal,
  });
  return text;
}
