import { buildAnswerInput, buildContextInput } from './promptInput.js';
import { findRoleFamily } from '../../content/interview/index.js';
import {
  createTranscriptQuoteFinder,
  type TranscriptQuoteFinder,
} from '../../domain/interview/answerQuotes.js';
import { calculateOverallScore } from '../../domain/interview/calculateOverallScore.js';
import { findDesignProblem } from '../../domain/interview/designProblems.js';
import { isAnswered } from '../../domain/interview/turns.js';
import {
  removeUnsupportedClaims,
  removeVoiceRemarks,
} from '../../domain/interview/unsupportedClaims.js';
import {
  REPORT_PROMPT,
  type ReportInput,
  type ReportReply,
  type SpeechInput,
} from '../../prompts/interview/report.js';
import type { LanguageModel } from '../../providers/languageModel.js';
import type { InterviewTurn } from '../../schemas/interview.js';
import type { Observation, Report, ReportRequest } from '../../schemas/interviewReport.js';

const MAX_LIST_LENGTH = 3;
const FALLBACK_COMMENT = 'Based on the wording of your answers.';
const FALLBACK_SUGGESTION = {
  title: 'Retry an answer',
  text: 'Open the answer that felt hardest, read its feedback and try it again.',
};

/** Undefined for a typed answer. Either mode can contain both spoken and typed answers. */
function buildSpeechInput(request: ReportRequest, turn: InterviewTurn): SpeechInput | undefined {
  const hasMeasurements = request.turns.some(({ delivery }) => delivery);
  const isSpoken = hasMeasurements
    ? turn.delivery !== undefined
    : request.mode === 'voice' && turn.answerDurationSec > 0;
  if (!isSpoken) return undefined;

  return {
    durationSec: turn.answerDurationSec,
    ...turn.delivery,
    // A count of 0 may only mean that the transcriber dropped the fillers.
    fillerCount: turn.delivery?.fillerCount || undefined,
  };
}

function buildReportInput(request: ReportRequest): ReportInput {
  const family = findRoleFamily(request.role);
  const competencyIds = request.turns.map((turn) => turn.competencyId);
  const problem = findDesignProblem(family.designProblems, competencyIds);

  return {
    ...buildContextInput(request, family, problem),
    answers: [...request.turns.entries()]
      .filter(([, turn]) => isAnswered(turn))
      .map(([turnIndex, turn]) => ({
        turnIndex,
        ...buildAnswerInput(request, family, turn),
        speech: buildSpeechInput(request, turn),
      })),
    skippedQuestions: request.turns.filter((turn) => turn.isSkipped).map((turn) => turn.question),
  };
}

function verifyObservations(
  observations: ReportReply['strengths'],
  findQuote: TranscriptQuoteFinder,
  filterText: (text: string) => string,
): Observation[] {
  return observations
    .map(({ text, quote, turnIndex }) => ({
      text: filterText(text),
      quote: findQuote(quote, turnIndex),
    }))
    .filter(({ text }) => text !== '')
    .slice(0, MAX_LIST_LENGTH);
}

function verifySuggestions(
  suggestions: ReportReply['suggestions'],
  input: ReportInput,
  filterText: (text: string) => string,
): Report['suggestions'] {
  return suggestions
    .map(({ title, text, turnIndex }) => ({
      title,
      text: filterText(text),
      turnIndex: input.answers.find((answer) => answer.turnIndex === turnIndex)?.turnIndex,
    }))
    .filter(({ text }) => text !== '')
    .slice(0, MAX_LIST_LENGTH);
}

function buildFallbackStrength(criteria: ReportReply['criteria']): Observation {
  const [name] = Object.entries(criteria).reduce((best, entry) =>
    entry[1].score > best[1].score ? entry : best,
  );
  return { text: `Your best score was for ${name}.` };
}

function buildReport(reply: ReportReply, input: ReportInput, turns: InterviewTurn[]): Report {
  const hasSpokenAnswer = input.answers.some(({ speech }) => speech);
  const filterAssessment = (text: string): string => removeUnsupportedClaims(text, hasSpokenAnswer);
  const filterAdvice = (text: string): string => removeVoiceRemarks(text, hasSpokenAnswer);
  const verifyCriterion = (name: keyof Report['criteria']): Report['criteria'][typeof name] => ({
    score: reply.criteria[name].score,
    comment: filterAssessment(reply.criteria[name].comment) || FALLBACK_COMMENT,
  });

  const findQuote = createTranscriptQuoteFinder(turns);
  const strengths = verifyObservations(reply.strengths, findQuote, filterAssessment);
  const suggestions = verifySuggestions(reply.suggestions, input, filterAdvice);

  return {
    overall: calculateOverallScore(Object.values(reply.criteria).map(({ score }) => score)),
    criteria: {
      clarity: verifyCriterion('clarity'),
      confidence: verifyCriterion('confidence'),
      structure: verifyCriterion('structure'),
      relevance: verifyCriterion('relevance'),
      delivery: verifyCriterion('delivery'),
    },
    strengths: strengths.length > 0 ? strengths : [buildFallbackStrength(reply.criteria)],
    improvements: verifyObservations(reply.improvements, findQuote, filterAdvice),
    suggestions: suggestions.length > 0 ? suggestions : [FALLBACK_SUGGESTION],
  };
}

export async function generateReport(
  model: LanguageModel,
  request: ReportRequest,
  signal: AbortSignal,
): Promise<Report> {
  const input = buildReportInput(request);
  const reply = await model.generateReply({ prompt: REPORT_PROMPT, input, signal });
  return buildReport(reply, input, request.turns);
}
