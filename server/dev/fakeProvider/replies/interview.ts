import type { ReplyBuilders } from './replyBuilder.js';
import { splitSentences } from '../../../src/domain/interview/unsupportedClaims.js';
import type {
  AnswerFeedbackInput,
  AnswerFeedbackReply,
} from '../../../src/prompts/interview/answerFeedback.js';
import type { FollowUpInput, FollowUpReply } from '../../../src/prompts/interview/followUp.js';
import type { QuestionInput, QuestionReply } from '../../../src/prompts/interview/question.js';
import type { ReportInput, ReportReply } from '../../../src/prompts/interview/report.js';

const MAX_QUOTE_WORD_COUNT = 12;
const MAX_QUOTE_LENGTH = 200;
const MAX_CLARIFYING_WORD_COUNT = 15;

const OWNERSHIP_PATTERN = /\bI (?:led|decided|built|chose|designed|changed|cut|listed)\b[^.,;!?]*/i;
const QUESTION_PATTERN = /\?$|^(?:how|what|which|who|do you|does|can|could|should|is it|are)\b/i;
const UNFINISHED_PATTERN = /(?:,|\b(?:and|but|so|the|a|to|of|with|because|um|uh))$/i;
const CLAUSE_BOUNDARY_PATTERN = /(?<=.{25})(?:, | and )/;
const FILLER_PATTERN = /,? \b(?:um|uh|you know)\b,?/gi;

function buildQuote(text = ''): string {
  const [firstClause = ''] = text.split(CLAUSE_BOUNDARY_PATTERN);
  const quote = firstClause.split(/\s+/).slice(0, MAX_QUOTE_WORD_COUNT).join(' ');
  return Array.from(quote).slice(0, MAX_QUOTE_LENGTH).join('');
}

function buildQuestion(input: QuestionInput): QuestionReply {
  return { question: input.referenceQuestion };
}

function buildClarification({ designProblem, clarifications = [] }: FollowUpInput): string {
  return (
    designProblem?.constraints[clarifications.length] ??
    'Take it whichever way fits your experience best, and tell me what you are assuming.'
  );
}

function buildFollowUp(input: FollowUpInput): FollowUpReply {
  const answer = input.answer.trim();
  const isAnswerComplete = !UNFINISHED_PATTERN.test(answer);
  const isQuestion =
    QUESTION_PATTERN.test(answer) && answer.split(/\s+/).length <= MAX_CLARIFYING_WORD_COUNT;
  if (isQuestion && input.allowedTurnKinds.includes('clarification')) {
    return { isAnswerComplete, turnKind: 'clarification', text: buildClarification(input) };
  }

  const claim = OWNERSHIP_PATTERN.exec(answer)?.[0];
  if (claim && input.allowedTurnKinds.includes('follow_up')) {
    const text = `You said “${buildQuote(claim)}”. What was the hardest part of that?`;
    return { isAnswerComplete, turnKind: 'follow_up', text };
  }
  return { isAnswerComplete, turnKind: 'none', text: '' };
}

function buildReport({ answers }: ReportInput): ReportReply {
  const answersByLength = answers.toSorted((a, b) => a.answer.length - b.answer.length);
  const shortest = answersByLength.at(0);
  const longest = answersByLength.at(-1);
  const deliveryComment = answers.some(({ speech }) => speech)
    ? 'A professional tone, and answers that kept moving.'
    : 'A professional tone that reads naturally.';

  return {
    criteria: {
      clarity: { comment: 'Plain words and sentences that are easy to follow.', score: 8 },
      confidence: { comment: 'You spoke for your own decisions.', score: 8 },
      structure: { comment: 'Some answers stop before they reach a result.', score: 6 },
      relevance: { comment: 'You stayed with the question that was asked.', score: 9 },
      delivery: { comment: deliveryComment, score: 7 },
    },
    strengths: [
      {
        text: 'You get to the point early and make it concrete.',
        turnIndex: longest?.turnIndex ?? null,
        quote: buildQuote(splitSentences(longest?.answer ?? '').at(0)),
      },
    ],
    improvements: [
      {
        text: 'Your shortest answer ends before the outcome.',
        turnIndex: shortest?.turnIndex ?? null,
        quote: buildQuote(splitSentences(shortest?.answer.trim() ?? '').at(-1)),
      },
    ],
    suggestions: [
      {
        title: 'End on the result',
        text: 'Finish with what changed, and give a number if you have one.',
        turnIndex: shortest?.turnIndex ?? null,
      },
      {
        title: 'Prepare three examples',
        text: 'Note the situation, your action and the result of each before your next round.',
        turnIndex: null,
      },
    ],
  };
}

/** Counts each sentence as covering one expected point. */
function buildAnswerFeedback(input: AnswerFeedbackInput): AnswerFeedbackReply {
  const sentences = splitSentences(input.answer.trim());
  const isEveryPointCovered = sentences.length >= input.expectedPoints.length;
  const opening = sentences.slice(0, 3).join(' ').replaceAll(FILLER_PATTERN, '');

  return {
    expectedPoints: input.expectedPoints.map((label, index) => ({
      label,
      quote: index < sentences.length ? buildQuote(sentences[index]) : null,
      isCovered: index < sentences.length,
    })),
    factualErrors: [],
    summary: isEveryPointCovered
      ? 'You covered each part in a sensible order. A number would make the ending land.'
      : 'You made a clear start. Keep going until you reach the outcome.',
    score: isEveryPointCovered ? 8 : 6,
    suggestedAnswer: `${opening.replace(/[.!?]*$/, '.')} As a result, [what changed, and for whom].`,
    facts: [],
  };
}

export const INTERVIEW_REPLY_BUILDERS: ReplyBuilders = {
  interview_question: buildQuestion,
  interview_follow_up: buildFollowUp,
  interview_report: buildReport,
  interview_answer_feedback: buildAnswerFeedback,
};
