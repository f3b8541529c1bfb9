import { defineRoute, type Route } from './route.js';
import { cvAnalysisRequestSchema, cvAnalysisResultSchema } from '../schemas/cvAnalysis.js';
import { analyseCv } from '../services/cv/analysis/analyseCv.js';
import { HOUR_SEC, MODEL_RATE_LIMITS, type RateLimit } from '../services/rateLimits.js';

/** A 5 MB file as base64, and the other fields. */
const MAX_BODY_BYTES = 7 * 1024 * 1024;
/** A refused file uses no quota but can occupy a parser thread for 10 s. */
const PARSE_RATE_LIMIT: RateLimit = { name: 'cv_parse_hourly', maxCount: 200, windowSec: HOUR_SEC };

export const CV_ANALYSIS_ROUTES: Route[] = [
  defineRoute({
    method: 'post',
    path: '/cv/analyse',
    operationId: 'analyseCv',
    summary: 'Parse a CV PDF and score it for a target role',
    body: cvAnalysisRequestSchema,
    maxBodyBytes: MAX_BODY_BYTES,
    response: cvAnalysisResultSchema,
    rateLimits: [PARSE_RATE_LIMIT, ...MODEL_RATE_LIMITS],
    handle: ({ context, userId, body, signal }) => analyseCv(context, userId, body, signal),
  }),
];
