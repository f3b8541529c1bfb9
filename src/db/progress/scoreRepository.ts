import { and, eq, gte, sql } from 'drizzle-orm';

import type { IeltsModule } from '@/domain/ielts/attempt';
import type { Criterion } from '@/domain/interview/report';
import type { ScorePoint } from '@/domain/progress/trend';

import type { Database } from '../database';
import { ieltsAttempts } from '../ielts/schema';
import { interviewReports } from '../interview/reportSchema';

export type InterviewMetric = 'overall' | Criterion;

/** Oldest first. */
export function listInterviewScores(
  database: Database,
  metric: InterviewMetric,
  startMs: number,
): Promise<ScorePoint[]> {
  const { sessionId, createdAt } = interviewReports;
  return database
    .select({ id: sessionId, dateMs: sql<number>`${createdAt}`, value: interviewReports[metric] })
    .from(interviewReports)
    .where(gte(createdAt, new Date(startMs)))
    .orderBy(createdAt);
}

/** Oldest first. A retake is left out, because it moves no estimate. */
export function listBandScores(
  database: Database,
  module: IeltsModule,
  startMs: number,
): Promise<ScorePoint[]> {
  const { id, submittedAt, overallBand, status, isRetake } = ieltsAttempts;
  return database
    .select({ id, dateMs: sql<number>`${submittedAt}`, value: sql<number>`${overallBand}` })
    .from(ieltsAttempts)
    .where(
      and(
        eq(ieltsAttempts.module, module),
        eq(status, 'scored'),
        eq(isRetake, false),
        gte(submittedAt, new Date(startMs)),
      ),
    )
    .orderBy(submittedAt);
}
