import { buildContextInput } from './promptInput.js';
import { findRoleFamily } from '../../content/interview/index.js';
import { planNextQuestion } from '../../domain/interview/planNextQuestion.js';
import {
  getProblemStatement,
  getReferenceQuestion,
} from '../../domain/interview/referenceMaterial.js';
import { isAnswered, truncateMiddle } from '../../domain/interview/turns.js';
import { QUESTION_PROMPT, type QuestionInput } from '../../prompts/interview/question.js';
import type { LanguageModel } from '../../providers/languageModel.js';
import type { TurnRequest, TurnResponse } from '../../schemas/interview.js';

const MAX_ANSWER_EXCERPT_LENGTH = 600;

export async function generateQuestion(
  model: LanguageModel,
  request: TurnRequest,
  signal: AbortSignal,
): Promise<TurnResponse> {
  const family = findRoleFamily(request.role);
  const plannedQuestion = planNextQuestion(family, request);
  if (!plannedQuestion) {
    return { turnKind: 'none', text: '', competencyId: null, isAnswerComplete: true };
  }

  const { competency, problem } = plannedQuestion;
  const input: QuestionInput = {
    ...buildContextInput(request, family, problem),
    conversation: request.turns.map((turn) => ({
      question: turn.question,
      answer: isAnswered(turn)
        ? truncateMiddle(turn.answerText, MAX_ANSWER_EXCERPT_LENGTH)
        : undefined,
    })),
    competency: competency.name,
    referenceQuestion: getReferenceQuestion(competency, request),
    strongAnswerCovers: competency.expectedPoints,
  };
  const { question } = await model.generateReply({ prompt: QUESTION_PROMPT, input, signal });
  const isRepeat = request.turns.some((turn) => turn.question === question);

  return {
    turnKind: 'question',
    text: isRepeat ? input.referenceQuestion : question,
    competencyId: competency.id,
    isAnswerComplete: true,
    problem: problem && { title: problem.title, statement: getProblemStatement(problem, request) },
  };
}
