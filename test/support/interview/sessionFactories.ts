import type { Database } from '@/db/database';
import { insertSession, updateSession } from '@/db/interview/sessionRepository';
import type { InterviewSession, SessionTurn } from '@/domain/interview/session';

export const SESSION_ID = '22222222-2222-4222-8222-222222222222';

export const EARLIER_SESSION = {
  id: '33333333-3333-4333-8333-333333333333',
  startedAt: new Date('2026-02-01T10:00:00Z'),
};

/** An answered, typed main question. */
export function buildTurn(index: number, overrides: Partial<SessionTurn> = {}): SessionTurn {
  return {
    index,
    status: 'answered',
    question: `Question text ${index + 1}?`,
    isFollowUp: false,
    competencyId: `competency_${index + 1}`,
    clarifications: [],
    answerText: `Answer text ${index + 1}.`,
    recordingId: null,
    metrics: null,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<InterviewSession> = {}): InterviewSession {
  return {
    id: SESSION_ID,
    type: 'behavioral',
    role: 'Product Manager',
    level: 'mid',
    stage: 'professional',
    questionCount: 3,
    mode: 'text',
    company: '',
    cvId: null,
    jobDescription: '',
    cvText: '',
    status: 'in_progress',
    startedAt: new Date('2026-03-02T10:00:00Z'),
    endedAt: null,
    elapsedSec: 0,
    problem: null,
    turns: [],
    ...overrides,
  };
}

export async function createSession(database: Database, overrides: Partial<InterviewSession> = {}) {
  const session = buildSession(overrides);
  await insertSession(database, session);
  await updateSession(database, session);
  return session;
}
