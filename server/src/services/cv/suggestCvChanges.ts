import { buildSuggestions } from './buildSuggestions.js';
import type { AppContext } from '../../context.js';
import { buildEditScope, type EditScope } from '../../domain/cv/editScope.js';
import {
  CV_OPTIMISE_PROMPT,
  CV_SUGGEST_PROMPT,
  type CvEditInput,
  type CvEditReply,
} from '../../prompts/cvBuilder.js';
import type { Prompt } from '../../prompts/prompt.js';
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

async function generateSuggestions(
  context: AppContext,
  prompt: Prompt<CvEditReply>,
  request: CvSuggestRequest,
  scope: EditScope,
  signal: AbortSignal,
): Promise<CvSuggestion[]> {
  const input = buildModelInput(request, scope);
  const reply = await context.languageModel.generateReply({ prompt, input, signal });
  return buildSuggestions(request, scope, reply);
}

export function suggestCvContent(
  context: AppContext,
  request: CvSuggestRequest,
  signal: AbortSignal,
): Promise<CvSuggestion[]> {
  const stepScope = buildEditScope(request);
  const scope = request.answers?.length ? stepScope : { ...stepScope, entrySections: [] };
  return generateSuggestions(context, CV_SUGGEST_PROMPT, request, scope, signal);
}

/** Rewrites and reorders only, so that a job description cannot put new claims in the CV. */
export function optimiseCvContent(
  context: AppContext,
  request: CvSuggestRequest,
  signal: AbortSignal,
): Promise<CvSuggestion[]> {
  const scope = { ...buildEditScope(request), lists: [], entrySections: [] };
  return generateSuggestions(context, CV_OPTIMISE_PROMPT, request, scope, signal);
}
