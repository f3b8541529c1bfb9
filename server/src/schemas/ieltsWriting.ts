import { z } from 'zod';

import { ieltsTrackSchema, recordIdSchema } from './common.js';

const chartLabelSchema = z.string().max(120);

const chartSchema = z
  .object({
    kind: z.enum(['line', 'bar', 'pie', 'table']),
    title: chartLabelSchema,
    unit: chartLabelSchema,
    categories: z.array(chartLabelSchema).max(20),
    series: z
      .array(z.object({ name: chartLabelSchema, values: z.array(z.number()).max(20) }))
      .max(10),
  })
  .refine(
    ({ categories, series }) => series.every(({ values }) => values.length === categories.length),
    'Each series must have one value per category',
  )
  .meta({ id: 'IeltsChart' });
export type Chart = z.infer<typeof chartSchema>;

const promptTextSchema = z.string().trim().min(1).max(2_000).meta({ id: 'WritingPromptText' });

/** Not trimmed, because annotation offsets refer to the text as sent. */
const responseTextSchema = z
  .string()
  .max(12_000)
  .refine((text) => text.trim() !== '', 'responseText must not be blank')
  .meta({ id: 'WritingResponseText' });

export const writingRequestSchema = z
  .object({
    attemptId: recordIdSchema,
    module: z.literal('writing'),
    track: ieltsTrackSchema,
    taskKind: z.enum(['task_1', 'task_2']).meta({ id: 'WritingTaskKind' }),
    promptText: promptTextSchema,
    responseText: responseTextSchema,
    /** The data of an Academic Task 1, against which the model checks the figures. */
    chart: chartSchema.optional(),
  })
  .meta({ id: 'WritingEvaluationRequest' });
export type WritingRequest = z.infer<typeof writingRequestSchema>;
