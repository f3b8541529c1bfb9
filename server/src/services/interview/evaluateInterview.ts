import { generateAnswerFeedback } from './generateAnswerFeedback.js';
import { generateReport } from './generateReport.js';
import type { AppContext } from '../../context.js';
import { ApiError } from '../../domain/ApiError.js';
import { isAnswered } from '../../domain/interview/turns.js';
import type {
  AnswerFeedback,
  AnswerFeedbackRequest,
  Report,
  ReportRequest,
} from '../../schemas/interviewReport.js';
import { hasEvaluatedRecord, runWithQuotaUnit } from '../billing/quota.js';
import { DAY_SEC, type RateLimit, runWithRateLimit } from '../rateLimits.js';

const MIN_ANSWER_COUNT = 2;

/** Covers the 20 answers of the longest interview, and two retries of each. */
const ANSWER_FEEDBACK_LIMIT: RateLimit = {
  name: 'answer_feedback',
  maxCount: 60,
  windowSec: 365 * DAY_SEC,
};

export function evaluateInterview(
  context: AppContext,
  userId: string,
  request: ReportRequest,
  signal: AbortSignal,
): Promise<Report> {
  const answerCount = request.turns.filter(isAnswered).length;
  if (answerCount < MIN_ANSWER_COUNT) {
    throw new ApiError(
      'invalid_request',
      `turns must contain at least ${MIN_ANSWER_COUNT} answers, received ${answerCount}`,
    );
  }

  return runWithQuotaUnit(
    context,
    { userId, kind: 'interviews', recordId: request.sessionId, input: request },
    () => generateReport(context.languageModel, request, signal),
  );
}

/** Uses no quota unit: the session's report has paid for it. */
export async function evaluateAnswer(
  context: AppContext,
  userId: string,
  request: AnswerFeedbackRequest,
  signal: AbortSignal,
): Promise<AnswerFeedback> {
  if (!isAnswered(request.turn)) {
    throw new ApiError('invalid_request', 'turn must not be skipped or have a blank answerText');
  }
  if (!(await hasEvaluatedRecord(userId, 'interviews', request.sessionId))) {
    throw new ApiError('not_found', `sessionId ${request.sessionId} has no report`);
  }

  const subject = [userId, request.sessionId.toLowerCase()];
  try {
    return await runWithRateLimit(context, ANSWER_FEEDBACK_LIMIT, subject, () =>
      generateAnswerFeedback(context.languageModel, request, signal),
    );
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'rate_limited')) throw error;
    throw new ApiError(
      'feedback_limit_reached',
      `A session allows ${ANSWER_FEEDBACK_LIMIT.maxCount} answer feedback requests`,
    );
  }
}
