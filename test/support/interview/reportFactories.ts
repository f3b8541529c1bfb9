import type { Database } from '@/db/database';
import { saveReport } from '@/db/interview/reportRepository';
import type { InterviewSession } from '@/domain/interview/session';
import type { DeliveryMetrics } from '@/domain/voice/deliveryMetrics';
import type { AnswerFeedback, InterviewReport } from '@/generated';

import { buildTurn, createSession } from './sessionFactories';

export function buildMetrics(overrides: Partial<DeliveryMetrics> = {}): DeliveryMetrics {
  return {
    durationSec: 60,
    wordCount: 148,
    wordsPerMinute: 148,
    fillerCount: 2,
    longPauseCount: 1,
    longestPauseSec: 2.4,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<InterviewReport> = {}): InterviewReport {
  const quote = { text: 'Answer text', turnIndex: 1, startIndex: 0, endIndex: 11 };
  return {
    overall: 76,
    criteria: {
      clarity: { score: 8, comment: 'Short sentences.' },
      confidence: { score: 8, comment: 'You owned your decisions.' },
      structure: { score: 6, comment: 'Two stories had no result.' },
      relevance: { score: 9, comment: 'Every example fitted.' },
      delivery: { score: 7, comment: 'A good tone.' },
    },
    strengths: [{ text: 'You back decisions with evidence.', quote }],
    improvements: [{ text: 'Your story stops early.' }],
    suggestions: [{ title: 'End on a number', text: 'Say what changed.', turnIndex: 1 }],
    ...overrides,
  };
}

export function buildAnswerFeedback(overrides: Partial<AnswerFeedback> = {}): AnswerFeedback {
  return {
    score: 6,
    summary: 'A clear start.',
    expectedPoints: [
      { label: 'Situation', isCovered: true },
      { label: 'Result', isCovered: false },
    ],
    factualErrors: [],
    suggestedAnswer: 'I cut reporting. As a result, [what changed].',
    ...overrides,
  };
}

/** A session with two typed answers that is waiting for its report. */
export function createEndedSession(database: Database, overrides: Partial<InterviewSession> = {}) {
  return createSession(database, {
    endedAt: new Date('2026-03-02T10:11:00Z'),
    turns: [buildTurn(0), buildTurn(1)],
    ...overrides,
  });
}

export async function createCompletedSession(
  database: Database,
  overrides: Partial<InterviewSession> = {},
  report = buildReport(),
) {
  const session = await createEndedSession(database, overrides);
  await saveReport(database, session, report);
  return session;
}
