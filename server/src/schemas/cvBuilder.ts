import { z } from 'zod';

import { careerStageSchema, jobDescriptionSchema, targetRoleSchema } from './common.js';
import {
  cvCertificationSchema,
  cvContentSchema,
  cvEducationSchema,
  cvExperienceSchema,
  cvLanguageSchema,
  cvProjectSchema,
  cvSectionKindSchema,
  cvTextItemSchema,
} from './cvContent.js';

const cvStepSchema = z
  .enum([
    'contact',
    'summary',
    'experience',
    'education',
    'skills',
    'extras',
    'template',
    'preview',
  ])
  .meta({ id: 'CvStep', description: 'A step of the builder. `preview` covers the whole CV.' });
export type CvStep = z.infer<typeof cvStepSchema>;

const cvAnswerSchema = z
  .object({
    question: z.string().max(300),
    answer: z.string().max(3000).meta({ id: 'CvAnswerText' }),
  })
  .meta({ id: 'CvAnswer' });

export const cvOptimiseRequestSchema = z
  .object({
    step: cvStepSchema,
    targetRole: targetRoleSchema,
    jobDescription: jobDescriptionSchema.optional(),
    careerStage: careerStageSchema.optional(),
    content: cvContentSchema,
    sectionOrder: z.array(cvSectionKindSchema).max(8).optional(),
  })
  .meta({ id: 'CvOptimiseRequest' });

export const cvSuggestRequestSchema = cvOptimiseRequestSchema
  .extend({ answers: z.array(cvAnswerSchema).max(3).optional() })
  .meta({ id: 'CvSuggestRequest' });
export type CvSuggestRequest = z.infer<typeof cvSuggestRequestSchema>;

const cvListItemSchema = z
  .union([
    cvTextItemSchema,
    cvExperienceSchema,
    cvEducationSchema,
    cvProjectSchema,
    cvCertificationSchema,
    cvLanguageSchema,
  ])
  .meta({ id: 'CvListItem' });
export type CvListItem = z.infer<typeof cvListItemSchema>;

const suggestionBaseSchema = z.object({
  id: z.string(),
  path: z.string().meta({
    description:
      'The location in the request, with list items addressed by id: `content/skills/ID/text`.',
  }),
  reason: z.string(),
});

const cvSuggestionSchema = z
  .union([
    suggestionBaseSchema.extend({
      kind: z.literal('rewrite'),
      originalText: z.string(),
      suggestedText: z.string(),
    }),
    suggestionBaseSchema.extend({ kind: z.literal('addition'), item: cvListItemSchema }),
    suggestionBaseSchema.extend({
      kind: z.literal('reorder'),
      originalIds: z.array(z.string()),
      suggestedIds: z.array(z.string()),
    }),
  ])
  .meta({ id: 'CvSuggestion' });
export type CvSuggestion = z.infer<typeof cvSuggestionSchema>;

export const cvSuggestionsResponseSchema = z
  .object({ suggestions: z.array(cvSuggestionSchema) })
  .meta({ id: 'CvSuggestionsResponse' });
