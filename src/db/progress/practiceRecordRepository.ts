import { and, desc, eq, getTableColumns } from 'drizzle-orm';

import { type AttemptSummary, IELTS_MODULES, type IeltsModule } from '@/domain/ielts/attempt';
import type { PracticeRecords, ReportScores } from '@/domain/progress/recommendation';
import type { InterviewType } from '@/generated';

import { cvAnalyses } from '../cv/analysis/schema';
import type { Database } from '../database';
import { ieltsAttempts, SUMMARY_COLUMNS } from '../ielts/schema';
import { interviewReports } from '../interview/reportSchema';
import { interviewSessions } from '../interview/sessionSchema';

const RECENT_REPORT_COUNT = 10;

/** No module has more material than this, apart from the learner's own essay prompts. */
const RECENT_ATTEMPT_COUNT_PER_MODULE = 60;

const { report, ...SCORE_COLUMNS } = getTableColumns(interviewReports);

function listRecentReports(database: Database): Promise<ReportScores[]> {
  return database
    .select({ ...SCORE_COLUMNS, type: interviewSessions.type })
    .from(interviewReports)
    .innerJoin(interviewSessions, eq(interviewSessions.id, interviewReports.sessionId))
    .orderBy(desc(interviewReports.createdAt))
    .limit(RECENT_REPORT_COUNT);
}

async function listPracticedInterviewTypes(database: Database): Promise<InterviewType[]> {
  const rows = await database
    .selectDistinct({ type: interviewSessions.type })
    .from(interviewSessions)
    .where(eq(interviewSessions.status, 'completed'));
  return rows.map((row) => row.type);
}

function listFirstAttempts(database: Database, module: IeltsModule): Promise<AttemptSummary[]> {
  const { status, isRetake, submittedAt } = ieltsAttempts;
  return database
    .select(SUMMARY_COLUMNS)
    .from(ieltsAttempts)
    .where(and(eq(ieltsAttempts.module, module), eq(status, 'scored'), eq(isRetake, false)))
    .orderBy(desc(submittedAt))
    .limit(RECENT_ATTEMPT_COUNT_PER_MODULE);
}

async function findLatestCvAnalysis(
  database: Database,
): Promise<PracticeRecords['latestCvAnalysis']> {
  const { id, fileName, failedCheckCount, status, createdAt } = cvAnalyses;
  const [analysis] = await database
    .select({ id, fileName, failedCheckCount })
    .from(cvAnalyses)
    .where(eq(status, 'scored'))
    .orderBy(desc(createdAt))
    .limit(1);
  return analysis ?? null;
}

export async function readPracticeRecords(database: Database): Promise<PracticeRecords> {
  const attemptsByModule = await Promise.all(
    IELTS_MODULES.map((module) => listFirstAttempts(database, module)),
  );
  return {
    recentReports: await listRecentReports(database),
    practicedInterviewTypes: await listPracticedInterviewTypes(database),
    firstAttempts: attemptsByModule.flat(),
    latestCvAnalysis: await findLatestCvAnalysis(database),
  };
}
