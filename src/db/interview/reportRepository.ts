import { and, desc, eq, inArray, isNotNull, lt, or, sql } from 'drizzle-orm';

import type { FailureCode } from '@/domain/errors';
import { calculateFillerRate } from '@/domain/interview/delivery';
import type { InterviewOutcome } from '@/domain/interview/report';
import type { InterviewSession } from '@/domain/interview/session';
import type { InterviewReport, InterviewReportRequest } from '@/generated';

import type { Database } from '../database';
import { interviewReportRequests, interviewReports } from './reportSchema';
import { findSession } from './sessionRepository';
import { interviewSessions } from './sessionSchema';

/** Keeps an earlier request and returns it, because only an exact repeat is free of quota. */
export async function storeReportRequest(
  database: Database,
  request: InterviewReportRequest,
): Promise<InterviewReportRequest> {
  const [row] = await database
    .insert(interviewReportRequests)
    .values({ sessionId: request.sessionId, request })
    .onConflictDoUpdate({ target: interviewReportRequests.sessionId, set: { failureCode: null } })
    .returning();
  return row?.request ?? request;
}

export async function saveReport(
  database: Database,
  session: InterviewSession,
  report: InterviewReport,
): Promise<void> {
  const { clarity, confidence, structure, relevance, delivery } = report.criteria;
  await database.batch([
    database.insert(interviewReports).values({
      sessionId: session.id,
      createdAt: new Date(),
      overall: report.overall,
      clarity: clarity.score,
      confidence: confidence.score,
      structure: structure.score,
      relevance: relevance.score,
      delivery: delivery.score,
      fillersPerMinute: calculateFillerRate(session.turns),
      report,
    }),
    database
      .update(interviewSessions)
      .set({ status: 'completed' })
      .where(eq(interviewSessions.id, session.id)),
    database
      .delete(interviewReportRequests)
      .where(eq(interviewReportRequests.sessionId, session.id)),
  ]);
}

export async function saveReportFailure(
  database: Database,
  sessionId: string,
  failureCode: FailureCode,
): Promise<void> {
  await database.batch([
    database
      .update(interviewReportRequests)
      .set({ failureCode })
      .where(eq(interviewReportRequests.sessionId, sessionId)),
    database
      .update(interviewSessions)
      .set({ status: 'failed' })
      .where(eq(interviewSessions.id, sessionId)),
  ]);
}

/** A session with a stored request was being evaluated. One without stays in the queue. */
export async function failEvaluatingInterviews(database: Database): Promise<void> {
  const requestedIds = database
    .select({ id: interviewReportRequests.sessionId })
    .from(interviewReportRequests);
  await database
    .update(interviewSessions)
    .set({ status: 'failed' })
    .where(inArray(interviewSessions.id, requestedIds));
}

/** The ended sessions that have had no result, or whose last request the network failed. */
export async function listQueuedSessionIds(database: Database): Promise<string[]> {
  const { id, status, endedAt } = interviewSessions;
  const rows = await database
    .select({ id })
    .from(interviewSessions)
    .leftJoin(interviewReportRequests, eq(interviewReportRequests.sessionId, id))
    .where(
      or(
        and(eq(status, 'in_progress'), isNotNull(endedAt)),
        eq(interviewReportRequests.failureCode, 'network'),
      ),
    );
  return rows.map((row) => row.id);
}

async function findPreviousOverall(
  database: Database,
  { type, role, startedAt }: InterviewSession,
): Promise<number | null> {
  const [previous] = await database
    .select({ overall: interviewReports.overall })
    .from(interviewReports)
    .innerJoin(interviewSessions, eq(interviewSessions.id, interviewReports.sessionId))
    .where(
      and(
        eq(interviewSessions.type, type),
        sql`${interviewSessions.role} = ${role} COLLATE NOCASE`,
        lt(interviewSessions.startedAt, startedAt),
      ),
    )
    .orderBy(desc(interviewSessions.startedAt))
    .limit(1);
  return previous?.overall ?? null;
}

export async function findInterviewOutcome(
  database: Database,
  sessionId: string,
): Promise<InterviewOutcome | null> {
  const session = await findSession(database, sessionId);
  if (!session) return null;

  const [[reportRow], [requestRow]] = await database.batch([
    database
      .select({ report: interviewReports.report })
      .from(interviewReports)
      .where(eq(interviewReports.sessionId, sessionId)),
    database
      .select({ failureCode: interviewReportRequests.failureCode })
      .from(interviewReportRequests)
      .where(eq(interviewReportRequests.sessionId, sessionId)),
  ]);
  return {
    session,
    report: reportRow?.report ?? null,
    failureCode: requestRow?.failureCode ?? null,
    previousOverall: await findPreviousOverall(database, session),
  };
}
