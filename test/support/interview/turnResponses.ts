import type { InterviewTurnRequest, InterviewTurnResponse } from '@/generated';

export const FOLLOW_UP_TEXT = 'What was the hardest part?';
export const CLARIFICATION_TEXT = 'Assume a million users.';

export function buildTurnResponse(
  overrides: Partial<InterviewTurnResponse> = {},
): InterviewTurnResponse {
  return { turnKind: 'none', text: '', competencyId: null, isAnswerComplete: true, ...overrides };
}

/**
 * Numbers the main questions. An answer that ends in "?" is clarified, one that contains "I led" is
 * followed up, and one that ends in "and" is incomplete.
 */
export function answerTurnRequest({ intent, turns }: InterviewTurnRequest): InterviewTurnResponse {
  if (intent === 'question') {
    const questionNumber = turns.filter((turn) => !turn.isFollowUp).length + 1;
    return buildTurnResponse({
      turnKind: 'question',
      text: `Question text ${questionNumber}?`,
      competencyId: `competency_${questionNumber}`,
    });
  }

  const { answerText, isFollowUp } = turns.at(-1);
  if (answerText.endsWith('?')) {
    return buildTurnResponse({ turnKind: 'clarification', text: CLARIFICATION_TEXT });
  }
  if (answerText.includes('I led') && !isFollowUp) {
    return buildTurnResponse({ turnKind: 'follow_up', text: FOLLOW_UP_TEXT });
  }
  return buildTurnResponse({ isAnswerComplete: !answerText.endsWith('and') });
}
