import { z } from 'zod';

import { defineRoute, type Route } from './route.js';
import { evaluationSchema } from '../schemas/ielts.js';
import { writingRequestSchema } from '../schemas/ieltsWriting.js';
import { runWithQuotaUnit } from '../services/billing/quota.js';
import { generateWritingEvaluation } from '../services/ielts/generateWritingEvaluation.js';
import { MODEL_RATE_LIMITS } from '../services/rateLimits.js';

export const IELTS_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/ielts/evaluate',
    operationId: 'createIeltsEvaluation',
    summary: 'Estimate the bands of an IELTS attempt, using one quota unit',
    rateLimits: MODEL_RATE_LIMITS,
    body: z.discriminatedUnion('module', [writingRequestSchema]),
    response: evaluationSchema,
    handle: ({ context, userId, body, signal }) =>
      runWithQuotaUnit(
        context,
        { userId, kind: 'ieltsEvaluations', recordId: body.attemptId, input: body },
        () => generateWritingEvaluation(context.languageModel, body, signal),
      ),
  }),
];
