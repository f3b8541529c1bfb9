import { buildSuggestions } from './buildSuggestions.js';
import type { AppContext } from '../../context.js';
import { buildEditScope, type EditScope } from '../../domain/cv/editScope.js';
import {
  CV_OPTIMISE_PROMPT,
  CV_SUGGEST_PROMPT,
  type CvEditInput,
} from '../../prompts/cvBuilder.js';
import type { CvSuggestion, CvSuggestRequest } from '../../schemas/cvBuilder.js';

function buildModelInput(request: CvSuggestRequest, scope: EditScope): CvEditInput {
  return {
    targetRole: request.targetRole,
    jobDescription: request.jobDescription ?? '',
    careerStage: request.careerStage ?? null,
    cvText: scope.cvText,
    answers: request.answers ?? [],
    fields: scope.fields.map(({ section, heading, text }, fieldIndex) => ({
      fieldIndex,
      section,
      heading,
      text,
    })),
    lists: scope.lists.map(({ section, heading }, listIndex) => ({ listIndex, section, heading })),
    entrySections: scope.entrySections,
    orderItems: (scope.order?.items ?? []).map(({ text }, itemIndex) => ({ itemIndex, text })),
  };
}

export async function suggestCvContent(
  context: AppContext,
  request: CvSuggestRequest,
  signal: AbortSignal,
): Promise<CvSuggestion[]> {
  const stepScope = buildEditScope(request);
  const scope = request.answers?.length ? stepScope : { ...stepScope, entrySections: [] };
  const input = buildModelInput(request, scope);
  const reply = await context.languageModel.generateReply({
    prompt: CV_SUGGEST_PROMPT,
    input,
    signal,
  });
  return buildSuggestions(request, scope, reply);
}

/** Rewrites and reorders only, so that a job description cannot put new claims in the CV. */
export async function optimiseCvContent(
  context: AppContext,
  request: CvSuggestRequest,
  signal: AbortSignal,
): Promise<CvSuggestion[]> {
  const scope = { ...buildEditScope(request), lists: [], entrySections: [] };
  const input = buildModelInput(request, scope);
  const reply = await context.languageModel.generateReply({
    prompt: CV_OPTIMISE_PROMPT,
    input,
    signal,
  });
  return buildSuggestions(request, scope, reply);
}
