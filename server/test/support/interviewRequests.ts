import { randomUUID } from 'node:crypto';

import type { ReportReply } from '../../src/prompts/interview/report.js';
import type { InterviewTurn } from '../../src/schemas/interview.js';

function buildSetup() {
  return { sessionId: randomUUID(), type: 'technical', role: 'Software Engineer', level: 'mid' };
}

export function buildTurn(overrides: Partial<InterviewTurn> = {}): InterviewTurn {
  return {
    question: 'How would you speed up a slow query?',
    isFollowUp: false,
    answerText: 'First I read the query plan. Then I add an index and measure again.',
    answerDurationSec: 0,
    ...overrides,
  };
}

export function buildTurnRequest(overrides = {}) {
  return { ...buildSetup(), intent: 'question', questionCount: 5, turns: [], ...overrides };
}

export function buildReportRequest(overrides = {}) {
  const turns = [buildTurn(), buildTurn({ answerText: 'I write a failing test before the fix.' })];
  return { ...buildSetup(), mode: 'text', turns, ...overrides };
}

export function buildAnswerFeedbackRequest(overrides = {}) {
  return { ...buildSetup(), turn: buildTurn(), ...overrides };
}

export function buildReplyCriteria(scores = [7, 7, 7, 7, 7], comment = 'A fair attempt.') {
  const names = ['clarity', 'confidence', 'structure', 'relevance', 'delivery'];
  return Object.fromEntries(
    names.map((name, index) => [name, { comment, score: scores[index] }]),
  ) as ReportReply['criteria'];
}

export function buildReportReply(overrides: Partial<ReportReply> = {}): ReportReply {
  return {
    criteria: buildReplyCriteria(),
    strengths: [{ text: 'You measure first.', turnIndex: null, quote: null }],
    improvements: [],
    suggestions: [{ title: 'Give a result', text: 'Say what changed.', turnIndex: null }],
    ...overrides,
  };
}

export function buildAnswerFeedbackReply(overrides = {}) {
  return {
    expectedPoints: [],
    factualErrors: [],
    summary: 'A clear start.',
    score: 6,
    suggestedAnswer: 'I read the query plan.',
    facts: [],
    ...overrides,
  };
}
