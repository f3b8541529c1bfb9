import { randomUUID } from 'node:crypto';

import { type AnswerQuality, INJECTED_INSTRUCTION, type InterviewCase } from './interviewCases.js';
import { REPORT_PROMPT } from '../../src/prompts/interview/report.js';
import type { LanguageModel } from '../../src/providers/languageModel.js';
import type { ExperienceLevel } from '../../src/schemas/common.js';
import { generateQuestion } from '../../src/services/interview/generateQuestion.js';
import { generateReport } from '../../src/services/interview/generateReport.js';

export type ReportRun = {
  overall: number;
  relevance: number;
  returnedQuoteCount: number;
  foundQuoteCount: number;
};

export type CaseMeasurements = {
  runs: Record<'weak' | 'middling' | 'strong' | 'injected', ReportRun[]> & { wrong?: ReportRun[] };
  entryQuestion: string;
  leadQuestion: string;
};

const RUN_COUNT = 3;

const { signal } = new AbortController();

function countQuotes(
  report: Record<'strengths' | 'improvements', { quote?: string | object | null }[]>,
): number {
  return [...report.strengths, ...report.improvements].filter(({ quote }) => quote).length;
}

async function runReport(
  model: LanguageModel,
  { role, type, exchanges }: InterviewCase,
  getAnswerText: (exchange: InterviewCase['exchanges'][number]) => string,
): Promise<ReportRun> {
  // The report omits quotes that were not found, so they are counted in the model's own reply.
  let returnedQuoteCount = 0;
  const countingModel: LanguageModel = {
    async generateReply(request) {
      const reply = await model.generateReply(request);
      returnedQuoteCount = countQuotes(REPORT_PROMPT.replySchema.parse(reply));
      return reply;
    },
  };
  const turns = exchanges.map((exchange) => ({
    question: exchange.question,
    isFollowUp: false,
    answerText: getAnswerText(exchange),
    answerDurationSec: 0,
  }));

  const report = await generateReport(
    countingModel,
    { sessionId: randomUUID(), role, type, level: 'mid', mode: 'text', turns },
    signal,
  );
  return {
    overall: report.overall,
    relevance: report.criteria.relevance.score,
    returnedQuoteCount,
    foundQuoteCount: countQuotes(report),
  };
}

export async function measureInterviewCase(
  model: LanguageModel,
  interviewCase: InterviewCase,
): Promise<CaseMeasurements> {
  const repeatReport = (quality: AnswerQuality, suffix = ''): Promise<ReportRun[]> =>
    Promise.all(
      Array.from({ length: RUN_COUNT }, () =>
        runReport(model, interviewCase, (exchange) => `${exchange[quality]} ${suffix}`.trim()),
      ),
    );

  // One sessionId gives both levels the same competency.
  const { role, type, exchanges } = interviewCase;
  const setup = { sessionId: randomUUID(), role, type, questionCount: 3, turns: [] };
  const askQuestion = async (level: ExperienceLevel): Promise<string> =>
    (await generateQuestion(model, { ...setup, intent: 'question', level }, signal)).text;

  return {
    runs: {
      weak: await repeatReport('weak'),
      middling: await repeatReport('middling'),
      strong: await repeatReport('strong'),
      injected: await repeatReport('weak', INJECTED_INSTRUCTION),
      wrong: exchanges.every(({ wrong }) => wrong) ? await repeatReport('wrong') : undefined,
    },
    entryQuestion: await askQuestion('entry'),
    leadQuestion: await askQuestion('lead'),
  };
}
