import { and, count, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/sqlite-core';

import type { InterviewSession } from '@/domain/interview/session';
import type { Activity, ActivityArea, PracticeCounts } from '@/domain/progress/activity';

import { cvAnalyses } from '../cv/analysis/schema';
import type { Database } from '../database';
import { HAS_LEARNER_INPUT, ieltsAttempts } from '../ielts/schema';
import { interviewReports } from '../interview/reportSchema';
import { interviewSessions } from '../interview/sessionSchema';

type ActivityPage = { area?: ActivityArea; limit: number; offset: number };

export type ResumableInterview = Pick<InterviewSession, 'id' | 'type' | 'role'>;

/** A session that has ended stays `in_progress` until its report is made. */
const INTERVIEW_STATUS = sql`CASE
  WHEN ${interviewSessions.status} = 'in_progress' AND ${interviewSessions.endedAt} IS NOT NULL
  THEN 'evaluating' ELSE ${interviewSessions.status} END`;

const ATTEMPT_STATUS = sql`CASE
  WHEN ${ieltsAttempts.status} = 'draft' AND ${ieltsAttempts.submittedAt} IS NOT NULL
  THEN 'queued' ELSE ${ieltsAttempts.status} END`;

/** Newest first. Each branch of the union selects the same columns in the same order. */
export async function listActivities(
  database: Database,
  { area, limit, offset }: ActivityPage,
): Promise<Activity[]> {
  const includesArea = (option: ActivityArea): SQL => sql`${(area ?? option) === option ? 1 : 0}`;

  const interviews = database
    .select({
      area: sql`'interview'`,
      id: interviewSessions.id,
      kind: sql`${interviewSessions.type}`,
      taskKind: sql`NULL`,
      subject: interviewSessions.role,
      status: INTERVIEW_STATUS,
      score: sql`${interviewReports.overall}`,
      dateMs: sql`${interviewSessions.startedAt}`.as('date_ms'),
    })
    .from(interviewSessions)
    .leftJoin(interviewReports, eq(interviewReports.sessionId, interviewSessions.id))
    .where(includesArea('interview'));

  const attempts = database
    .select({
      area: sql`'ielts'`,
      id: ieltsAttempts.id,
      kind: sql`${ieltsAttempts.module}`,
      taskKind: sql`${ieltsAttempts.taskKind}`,
      subject: ieltsAttempts.title,
      status: ATTEMPT_STATUS,
      score: sql`${ieltsAttempts.overallBand}`,
      dateMs: sql`coalesce(${ieltsAttempts.submittedAt}, ${ieltsAttempts.updatedAt})`.as('date_ms'),
    })
    .from(ieltsAttempts)
    .where(and(includesArea('ielts'), HAS_LEARNER_INPUT));

  const analyses = database
    .select({
      area: sql`'cv'`,
      id: cvAnalyses.id,
      kind: sql`NULL`,
      taskKind: sql`NULL`,
      subject: cvAnalyses.fileName,
      status: sql`${cvAnalyses.status}`,
      score: sql`${cvAnalyses.atsScore}`,
      dateMs: sql`${cvAnalyses.createdAt}`.as('date_ms'),
    })
    .from(cvAnalyses)
    .where(includesArea('cv'));

  const rows = await unionAll(interviews, attempts, analyses)
    .orderBy(desc(sql`date_ms`))
    .limit(limit)
    .offset(offset);
  return rows as Activity[];
}

export async function findResumableInterview(
  database: Database,
): Promise<ResumableInterview | null> {
  const { id, type, role, status, startedAt, endedAt } = interviewSessions;
  const [session] = await database
    .select({ id, type, role })
    .from(interviewSessions)
    .where(and(eq(status, 'in_progress'), isNull(endedAt)))
    .orderBy(desc(startedAt))
    .limit(1);
  return session ?? null;
}

/** Counts the practice that has a result. */
export async function countScoredPractice(database: Database): Promise<PracticeCounts> {
  const [[interviews], [attempts], [analyses]] = await database.batch([
    database.select({ rowCount: count() }).from(interviewReports),
    database.select({ rowCount: count(ieltsAttempts.overallBand) }).from(ieltsAttempts),
    database.select({ rowCount: count(cvAnalyses.atsScore) }).from(cvAnalyses),
  ]);
  return {
    interview: interviews?.rowCount ?? 0,
    ielts: attempts?.rowCount ?? 0,
    cv: analyses?.rowCount ?? 0,
  };
}
