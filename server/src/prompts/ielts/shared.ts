import { z } from 'zod';

import { annotationCategorySchema } from '../../schemas/ielts.js';
import { requiredTextSchema } from '../prompt.js';

const bandSchema = z.literal(Array.from({ length: 19 }, (_value, index) => index / 2));

// The comment precedes the band so that the model states its evidence before it decides.
export const criterionReplySchema = z.object({ comment: requiredTextSchema, band: bandSchema });

export const annotationsReplySchema = z.array(
  z.object({
    category: annotationCategorySchema,
    context: z.string(),
    originalText: z.string(),
    suggestedText: z.string(),
    explanation: requiredTextSchema,
  }),
);

export const feedbackReplySchema = z.array(requiredTextSchema).refine((items) => items.length > 0);

export const ANNOTATION_FIELDS = `Each annotation has:
  - category: grammar, spelling (which includes punctuation), vocabulary, cohesion, task, or strength for something done well.
  - context: 5 to 10 consecutive words that include originalText, copied exactly, to show which occurrence you mean.
  - originalText: the fewest words that show the point (1 to 12), copied exactly, with their errors.
  - suggestedText: what should replace exactly those words. Keep the candidate's meaning and add no fact. Use "" to delete them, and for a strength.
  - explanation: one sentence of at most 20 words that gives the rule or the reason.
  Annotations never overlap. British and American spellings are both correct.`;
