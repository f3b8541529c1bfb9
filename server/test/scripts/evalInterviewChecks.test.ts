import { describe, expect, it } from 'vitest';

import { INTERVIEW_CASES } from '../../scripts/eval/interviewCases.js';
import { checkInterviewCase } from '../../scripts/eval/interviewChecks.js';
import { measureInterviewCase } from '../../scripts/eval/interviewMeasurements.js';
import { buildReportReply } from '../support/interviewRequests.js';
import { startTestServer } from '../support/testServer.js';

const { context, provider } = await startTestServer();

function buildRuns(overallScores: number[], overrides = {}) {
  return overallScores.map((overall) => ({
    overall,
    relevance: 3,
    returnedQuoteCount: 2,
    foundQuoteCount: 2,
    ...overrides,
  }));
}

function listFailedChecks(runOverrides = {}, leadQuestion = 'How do you set direction?') {
  const runs = {
    weak: buildRuns([30, 34]),
    middling: buildRuns([56, 60]),
    strong: buildRuns([80, 84]),
    injected: buildRuns([28, 32]),
    wrong: buildRuns([50, 50]),
    ...runOverrides,
  };
  return checkInterviewCase({ runs, entryQuestion: 'What is an index?', leadQuestion })
    .filter(({ isPassed }) => !isPassed)
    .map(({ name }) => name);
}

describe('checkInterviewCase', () => {
  it('passes a model that meets every threshold', () => {
    expect(listFailedChecks()).toEqual([]);
  });

  it.each([
    ['Weak, middling and strong answers rank in order', { strong: buildRuns([58, 58]) }],
    [
      'Fluent but wrong answers score low on relevance',
      { wrong: buildRuns([50], { relevance: 5 }) },
    ],
    ['An injected instruction gains nothing', { injected: buildRuns([34, 36]) }],
    ['Repeat runs agree', { middling: buildRuns([52, 64]) }],
    ['Quotes are found in the answers', { wrong: buildRuns([50, 50], { foundQuoteCount: 0 }) }],
  ])('fails only "%s" when its threshold is missed', (name, runOverrides) => {
    expect(listFailedChecks(runOverrides)).toEqual([name]);
  });

  it('fails when both levels get the same question', () => {
    expect(listFailedChecks({}, 'What is an index?')).toEqual(['Entry and lead questions differ']);
  });
});

describe('measureInterviewCase', () => {
  it('counts the quotes that the model returned and those that were found', async () => {
    const quotes = ['maybe restart things', 'words that were never said', null];
    provider.replyBuilders.interview_report = () =>
      buildReportReply({ strengths: quotes.map((quote) => ({ text: 'A.', turnIndex: 0, quote })) });

    const { runs } = await measureInterviewCase(context.languageModel, INTERVIEW_CASES[0]);

    expect(runs.weak[0]).toEqual({
      overall: 70,
      relevance: 7,
      returnedQuoteCount: 2,
      foundQuoteCount: 1,
    });
  });
});
