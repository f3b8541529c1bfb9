import { generateFollowUp } from './generateFollowUp.js';
import { generateQuestion } from './generateQuestion.js';
import type { AppContext } from '../../context.js';
import type { TurnRequest, TurnResponse } from '../../schemas/interview.js';
import { assertQuotaAvailable } from '../billing/quota.js';

export async function generateTurn(
  context: AppContext,
  userId: string,
  request: TurnRequest,
  signal: AbortSignal,
): Promise<TurnResponse> {
  await assertQuotaAvailable(context, userId, 'interviews');
  return request.intent === 'question'
    ? generateQuestion(context.languageModel, request, signal)
    : generateFollowUp(context.languageModel, request, signal);
}
