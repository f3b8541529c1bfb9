import type { InterviewTurnRequest, InterviewTurnResponse } from '@/generated';
import { zInterviewTurnResponse } from '@/generated/zod.gen';

import type { ApiClient } from './client';

export function fetchInterviewTurn(
  api: ApiClient,
  data: InterviewTurnRequest,
  signal: AbortSignal,
): Promise<InterviewTurnResponse> {
  return api.fetchJson(zInterviewTurnResponse, {
    method: 'post',
    url: '/interview/turn',
    data,
    signal,
  });
}
