import { buildAnswerInput, buildContextInput } from './promptInput.js';
import { findRoleFamily } from '../../content/interview/index.js';
import { replaceUnsupportedFacts } from '../../domain/evidence/replaceUnsupportedFacts.js';
import { createAnswerQuoteFinder } from '../../domain/interview/answerQuotes.js';
import { findDesignProblem } from '../../domain/interview/designProblems.js';
import {
  assessesFieldKnowledge,
  getExpectedPoints,
} from '../../domain/interview/referenceMaterial.js';
import { removeRepeatedErrors } from '../../domain/interview/unsupportedClaims.js';
import {
  ANSWER_FEEDBACK_PROMPT,
  type AnswerFeedbackInput,
  type AnswerFeedbackReply,
} from '../../prompts/interview/answerFeedback.js';
import type { LanguageModel } from '../../providers/languageModel.js';
import type { AnswerFeedback, AnswerFeedbackRequest } from '../../schemas/interviewReport.js';

function buildFeedbackInput(request: AnswerFeedbackRequest): AnswerFeedbackInput {
  const { turn, mainTurn } = request;
  const family = findRoleFamily(request.role);
  const problem = findDesignProblem(family.designProblems, [turn.competencyId]);

  return {
    ...buildContextInput(request, family, problem),
    precedingExchange: mainTurn && { question: mainTurn.question, answer: mainTurn.answerText },
    ...buildAnswerInput(request, family, turn),
    expectedPoints: getExpectedPoints(family, request.type, turn),
  };
}

/**
 * The job description is not a source, because it names skills that the candidate may lack. Nor is
 * a question about their past. The terms and figures of a technical question are its subject.
 */
function verifySuggestedAnswer(
  reply: AnswerFeedbackReply,
  input: AnswerFeedbackInput,
  factualErrors: AnswerFeedback['factualErrors'],
): string {
  const quotedErrors = factualErrors.flatMap(({ quote, correction }) =>
    quote ? [{ quoteText: quote.text, correction }] : [],
  );
  const sourceText = [
    input.answer,
    input.precedingExchange?.answer,
    input.cvText,
    input.role,
    input.company,
    input.designProblem?.statement,
    assessesFieldKnowledge(input.interviewType) ? input.question : '',
    ...(input.clarifications ?? []).map(({ answer }) => answer),
    ...quotedErrors.map(({ correction }) => correction),
  ].join('\n');

  const correctedAnswer = removeRepeatedErrors(
    reply.suggestedAnswer,
    quotedErrors.map(({ quoteText }) => quoteText),
  );
  return replaceUnsupportedFacts(correctedAnswer, { sourceText, factTerms: reply.facts });
}

export async function generateAnswerFeedback(
  model: LanguageModel,
  request: AnswerFeedbackRequest,
  signal: AbortSignal,
): Promise<AnswerFeedback> {
  const input = buildFeedbackInput(request);
  const reply = await model.generateReply({ prompt: ANSWER_FEEDBACK_PROMPT, input, signal });
  const findQuote = createAnswerQuoteFinder(input.answer);
  const factualErrors = reply.factualErrors.map(({ correction, quote }) => ({
    correction,
    quote: findQuote(quote),
  }));

  return {
    score: reply.score,
    summary: reply.summary,
    expectedPoints: input.expectedPoints.map((label, index) => {
      const point = reply.expectedPoints[index];
      return point?.isCovered
        ? { label, isCovered: true, quote: findQuote(point.quote) }
        : { label, isCovered: false };
    }),
    factualErrors,
    suggestedAnswer: verifySuggestedAnswer(reply, input, factualErrors),
  };
}
