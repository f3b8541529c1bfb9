import type { CvSuggestion, CvSuggestRequest } from '@/generated';
import { zCvSuggestionsResponse } from '@/generated/zod.gen';

import type { ApiClient } from './client';

export type CvAssistantAction = 'suggest' | 'optimise';

export async function fetchCvSuggestions(
  api: ApiClient,
  action: CvAssistantAction,
  data: CvSuggestRequest,
): Promise<CvSuggestion[]> {
  const config = { method: 'post', url: `/cv/${action}`, data };
  return (await api.fetchJson(zCvSuggestionsResponse, config)).suggestions;
}
