import { and, desc, eq, getTableColumns, gte, ne } from 'drizzle-orm';

import { countAnswers, type InterviewSession, type SessionTurn } from '@/domain/interview/session';

import type { Database } from '../database';
import { interviewSessions, interviewTurns } from './sessionSchema';

const MAX_RECENT_COMPETENCY_COUNT = 200;

const { answerCount, ...SESSION_COLUMNS } = getTableColumns(interviewSessions);
const { sessionId: turnSessionId, ...TURN_COLUMNS } = getTableColumns(interviewTurns);

export async function findSession(
  database: Database,
  sessionId: string,
): Promise<InterviewSession | null> {
  const [[session], turns] = await database.batch([
    database
      .select(SESSION_COLUMNS)
      .from(interviewSessions)
      .where(eq(interviewSessions.id, sessionId)),
    database
      .select(TURN_COLUMNS)
      .from(interviewTurns)
      .where(eq(turnSessionId, sessionId))
      .orderBy(interviewTurns.index),
  ]);
  return session ? { ...session, turns } : null;
}

export async function insertSession(
  database: Database,
  { turns, ...session }: InterviewSession,
): Promise<void> {
  await database.insert(interviewSessions).values(session);
}

/** Writes what an interview changes. Of the turns, only `changedTurns` are written. */
export async function updateSession(
  database: Database,
  { id, mode, status, endedAt, elapsedSec, problem, turns }: InterviewSession,
  changedTurns: SessionTurn[] = turns,
): Promise<void> {
  await database.batch([
    database
      .update(interviewSessions)
      .set({ mode, status, endedAt, elapsedSec, problem, answerCount: countAnswers(turns) })
      .where(eq(interviewSessions.id, id)),
    database
      .delete(interviewTurns)
      .where(and(eq(turnSessionId, id), gte(interviewTurns.index, turns.length))),
    ...changedTurns.map((turn) =>
      database
        .insert(interviewTurns)
        .values({ sessionId: id, ...turn })
        .onConflictDoUpdate({ target: [turnSessionId, interviewTurns.index], set: turn }),
    ),
  ]);
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.delete(interviewSessions).where(eq(interviewSessions.id, sessionId));
}

/** The competencies of other interviews of the same type, most recent first. */
export async function listRecentCompetencyIds(
  database: Database,
  { id, type }: InterviewSession,
): Promise<string[]> {
  const rows = await database
    .select({ competencyId: interviewTurns.competencyId })
    .from(interviewTurns)
    .innerJoin(interviewSessions, eq(interviewSessions.id, turnSessionId))
    .where(
      and(
        eq(interviewSessions.type, type),
        ne(interviewSessions.id, id),
        eq(interviewTurns.isFollowUp, false),
      ),
    )
    .orderBy(desc(interviewSessions.startedAt), desc(interviewTurns.index))
    .limit(MAX_RECENT_COMPETENCY_COUNT);
  return rows.flatMap(({ competencyId }) => competencyId ?? []);
}
