import { z } from 'zod';

import { defineRoute, type Route } from './route.js';
import { evaluationSchema } from '../schemas/ielts.js';
import {
  discussionQuestionRequestSchema,
  discussionQuestionSchema,
  MAX_SPEAKING_BODY_BYTES,
  speakingRequestSchema,
} from '../schemas/ieltsSpeaking.js';
import { writingRequestSchema } from '../schemas/ieltsWriting.js';
import { assertQuotaAvailable, runWithQuotaUnit } from '../services/billing/quota.js';
import { generateDiscussionQuestion } from '../services/ielts/generateDiscussionQuestion.js';
import { generateSpeakingEvaluation } from '../services/ielts/generateSpeakingEvaluation.js';
import { generateWritingEvaluation } from '../services/ielts/generateWritingEvaluation.js';
import { MODEL_RATE_LIMITS } from '../services/rateLimits.js';

export const IELTS_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/ielts/evaluate',
    operationId: 'createIeltsEvaluation',
    summary: 'Estimate the bands of an IELTS attempt, using one quota unit',
    rateLimits: MODEL_RATE_LIMITS,
    body: z.discriminatedUnion('module', [writingRequestSchema, speakingRequestSchema]),
    maxBodyBytes: MAX_SPEAKING_BODY_BYTES,
    response: evaluationSchema,
    handle: ({ context, userId, body, signal }) =>
      runWithQuotaUnit(
        context,
        { userId, kind: 'ieltsEvaluations', recordId: body.attemptId, input: body },
        () =>
          body.module === 'speaking'
            ? generateSpeakingEvaluation(context.audioLanguageModel, body, signal)
            : generateWritingEvaluation(context.languageModel, body, signal),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/ielts/speaking/question',
    operationId: 'createDiscussionQuestion',
    summary: "Get a Part 3 question that follows from the learner's answers",
    rateLimits: MODEL_RATE_LIMITS,
    body: discussionQuestionRequestSchema,
    response: discussionQuestionSchema,
    handle: async ({ context, userId, body, signal }) => {
      await assertQuotaAvailable(context, userId, 'ieltsEvaluations');
      return generateDiscussionQuestion(context.languageModel, body, signal);
    },
  }),
];
