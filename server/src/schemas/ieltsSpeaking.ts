import { z } from 'zod';

import { ieltsTrackSchema, recordIdSchema } from './common.js';
import { answerDeliverySchema } from './interview.js';

export const MAX_SPEAKING_AUDIO_SEC = 60;
export const MAX_EXAMINER_QUESTION_LENGTH = 500;
/** 60 s of 16 kHz PCM is 2.56 MB as base64. */
const MAX_AUDIO_BASE64_LENGTH = 2_600_000;
export const MAX_SPEAKING_BODY_BYTES = MAX_AUDIO_BASE64_LENGTH + 512 * 1024;

const questionSchema = z.string().trim().min(1).max(MAX_EXAMINER_QUESTION_LENGTH);

const speakingAnswerSchema = z
  .object({
    part: z.int().min(1).max(3),
    question: questionSchema,
    answerText: z.string().max(6000).describe('Empty when the question was skipped.'),
    delivery: z
      .object({ durationSec: z.number().min(0), ...answerDeliverySchema.shape })
      .optional(),
  })
  .meta({ id: 'SpeakingAnswer' });
export type SpeakingAnswer = z.infer<typeof speakingAnswerSchema>;

const speakingAnswersSchema = z
  .array(speakingAnswerSchema)
  .max(20)
  .refine(
    (answers) => answers.some(({ part, answerText }) => part === 2 && answerText.trim() !== ''),
    'answers must include an answer to part 2',
  );

export const speakingRequestSchema = z
  .object({
    attemptId: recordIdSchema,
    module: z.literal('speaking'),
    track: ieltsTrackSchema,
    answers: speakingAnswersSchema.describe(
      'Annotation offsets refer to every answerText joined by two line feeds.',
    ),
    audioWavBase64: z
      .base64()
      .max(MAX_AUDIO_BASE64_LENGTH)
      .describe(`Up to ${MAX_SPEAKING_AUDIO_SEC} s of the answers as 16-bit PCM WAV.`),
  })
  .meta({ id: 'SpeakingEvaluationRequest' });
export type SpeakingRequest = z.infer<typeof speakingRequestSchema>;

export const discussionQuestionRequestSchema = z
  .object({
    theme: z.string().trim().min(1).max(200),
    referenceQuestion: questionSchema,
    answers: speakingAnswersSchema.describe('The answers to parts 2 and 3 so far.'),
  })
  .meta({ id: 'DiscussionQuestionRequest' });
export type DiscussionQuestionRequest = z.infer<typeof discussionQuestionRequestSchema>;

export const discussionQuestionSchema = z
  .object({ text: z.string() })
  .meta({ id: 'DiscussionQuestion' });
