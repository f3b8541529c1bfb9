import { z } from 'zod';

export const annotationCategorySchema = z.enum([
  'grammar',
  'spelling',
  'vocabulary',
  'cohesion',
  'task',
  'strength',
]);

/** `originalText` is `responseText.slice(startIndex, endIndex)`, in UTF-16 code units. */
const annotationSchema = z
  .object({
    startIndex: z.int(),
    endIndex: z.int(),
    originalText: z.string(),
    /** Empty to delete the words. Equal to `originalText` for a strength. */
    suggestedText: z.string(),
    category: annotationCategorySchema,
    explanation: z.string(),
  })
  .meta({ id: 'IeltsAnnotation' });
export type Annotation = z.infer<typeof annotationSchema>;

const bandSchema = z.number().min(0).max(9);

const criterionResultSchema = z
  .object({ name: z.string(), band: bandSchema, comment: z.string() })
  .meta({ id: 'IeltsCriterionResult' });

export const evaluationSchema = z
  .object({
    criteria: z.array(criterionResultSchema),
    overallBand: bandSchema,
    /** In text order, and never overlapping. */
    annotations: z.array(annotationSchema),
    /** What would reach the next band, most useful first. */
    feedback: z.array(z.string()),
    /** Writing only: the words that were copied from the prompt, and so not counted. */
    copiedWordCount: z.int().optional(),
  })
  .meta({ id: 'IeltsEvaluation' });
export type Evaluation = z.infer<typeof evaluationSchema>;
