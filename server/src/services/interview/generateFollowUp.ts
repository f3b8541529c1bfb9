import { buildDesignProblemInput } from './promptInput.js';
import { findRoleFamily } from '../../content/interview/index.js';
import { selectDesignProblem } from '../../domain/interview/planNextQuestion.js';
import { findReferencePoints } from '../../domain/interview/referenceMaterial.js';
import { isAnswered, truncateMiddle } from '../../domain/interview/turns.js';
import { buildFollowUpPrompt, type FollowUpInput } from '../../prompts/interview/followUp.js';
import type { LanguageModel } from '../../providers/languageModel.js';
import {
  type InterviewTurn,
  MAX_CLARIFICATIONS_PER_TURN,
  MAX_CLARIFYING_QUESTION_LENGTH,
  MAX_INTERVIEWER_TEXT_LENGTH,
  type TurnRequest,
  type TurnResponse,
} from '../../schemas/interview.js';

const MAX_ANSWER_EXCERPT_LENGTH = 1500;
const LAST_CLARIFICATION_SUFFIX = ' Assume anything else you need, and go ahead with your answer.';

function getRemainingClarificationCount(turn: InterviewTurn): number {
  return MAX_CLARIFICATIONS_PER_TURN - (turn.clarifications?.length ?? 0);
}

function buildFollowUpInput(request: TurnRequest, turn: InterviewTurn): FollowUpInput {
  const family = findRoleFamily(request.role);
  const canClarify =
    getRemainingClarificationCount(turn) > 0 &&
    turn.answerText.length <= MAX_CLARIFYING_QUESTION_LENGTH;
  const needsProblem = canClarify && request.type === 'system_design';

  const allowedTurnKinds: FollowUpInput['allowedTurnKinds'] = [];
  if (canClarify) allowedTurnKinds.push('clarification');
  if (!turn.isFollowUp) allowedTurnKinds.push('follow_up');
  allowedTurnKinds.push('none');

  return {
    interviewType: request.type,
    role: request.role,
    level: request.level,
    question: turn.question,
    strongAnswerCovers: findReferencePoints(family, request.type, turn),
    designProblem: needsProblem
      ? buildDesignProblemInput(request, selectDesignProblem(family, request))
      : undefined,
    clarifications: canClarify ? turn.clarifications : undefined,
    allowedTurnKinds,
    answer: truncateMiddle(turn.answerText, MAX_ANSWER_EXCERPT_LENGTH),
  };
}

/** Warns the candidate that their next words count as the answer. */
function appendLastClarificationSuffix(text: string): string {
  const maxLength = MAX_INTERVIEWER_TEXT_LENGTH - LAST_CLARIFICATION_SUFFIX.length;
  return text.slice(0, maxLength) + LAST_CLARIFICATION_SUFFIX;
}

/** Decides how the interviewer responds to the last turn's partial or final answer. */
export async function generateFollowUp(
  model: LanguageModel,
  request: TurnRequest,
  signal: AbortSignal,
): Promise<TurnResponse> {
  const turn = request.turns.at(-1);
  const competencyId = turn?.competencyId ?? null;
  if (!turn || !isAnswered(turn)) {
    return { turnKind: 'none', text: '', competencyId, isAnswerComplete: turn?.isSkipped ?? false };
  }

  const input = buildFollowUpInput(request, turn);
  const { turnKind, text, isAnswerComplete } = await model.generateReply({
    prompt: buildFollowUpPrompt(input.allowedTurnKinds),
    input,
    signal,
  });
  if (turnKind === 'none' || text === '' || !input.allowedTurnKinds.includes(turnKind)) {
    return { turnKind: 'none', text: '', competencyId, isAnswerComplete };
  }

  const isLastClarification =
    turnKind === 'clarification' && getRemainingClarificationCount(turn) === 1;
  return {
    turnKind,
    text: isLastClarification ? appendLastClarificationSuffix(text) : text,
    competencyId,
    isAnswerComplete,
  };
}
