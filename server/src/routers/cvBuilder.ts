import { defineRoute, type Route } from './route.js';
import {
  cvOptimiseRequestSchema,
  cvSuggestionsResponseSchema,
  cvSuggestRequestSchema,
} from '../schemas/cvBuilder.js';
import { optimiseCvContent, suggestCvContent } from '../services/cv/suggestCvChanges.js';
import { MODEL_RATE_LIMITS } from '../services/rateLimits.js';

export const CV_BUILDER_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/cv/suggest',
    operationId: 'suggestCvContent',
    summary: 'Suggest content for one step of a CV',
    body: cvSuggestRequestSchema,
    response: cvSuggestionsResponseSchema,
    rateLimits: MODEL_RATE_LIMITS,
    handle: async ({ context, body, signal }) => ({
      suggestions: await suggestCvContent(context, body, signal),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/cv/optimise',
    operationId: 'optimiseCvContent',
    summary: 'Tailor one step of a CV, or all of it, to a role',
    body: cvOptimiseRequestSchema,
    response: cvSuggestionsResponseSchema,
    rateLimits: MODEL_RATE_LIMITS,
    handle: async ({ context, body, signal }) => ({
      suggestions: await optimiseCvContent(context, body, signal),
    }),
  }),
];
