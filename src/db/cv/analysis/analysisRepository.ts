import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import {
  type CvAnalysis,
  type CvAnalysisSummary,
  type CvBaseline,
  type CvTarget,
  isFileFailure,
  isSameTarget,
  type NewCvAnalysis,
  toBaseline,
} from '@/domain/cv/analysis/cvAnalysis';
import { countFailedChecks } from '@/domain/cv/analysis/findings';
import type { FailureCode } from '@/domain/errors';
import type { CvAnalysisRequest, CvAnalysisResult } from '@/generated';

import { cvAnalyses } from './schema';
import type { Database } from '../../database';

const { fileBase64, ...ANALYSIS_COLUMNS } = getTableColumns(cvAnalyses);
const { jobDescription, baseline, result, ...SUMMARY_COLUMNS } = ANALYSIS_COLUMNS;
const NEWEST_FIRST = [desc(cvAnalyses.createdAt), desc(sql`rowid`)];

async function updateAnalysis(
  database: Database,
  analysisId: string,
  changes: Partial<typeof cvAnalyses.$inferInsert>,
): Promise<void> {
  await database.update(cvAnalyses).set(changes).where(eq(cvAnalyses.id, analysisId));
}

export function listCvAnalysisSummaries(database: Database): Promise<CvAnalysisSummary[]> {
  return database
    .select(SUMMARY_COLUMNS)
    .from(cvAnalyses)
    .orderBy(...NEWEST_FIRST);
}

export async function findCvAnalysis(
  database: Database,
  analysisId: string,
): Promise<CvAnalysis | null> {
  const [analysis] = await database
    .select(ANALYSIS_COLUMNS)
    .from(cvAnalyses)
    .where(eq(cvAnalyses.id, analysisId));
  return analysis ?? null;
}

async function findBaseline(database: Database, target: CvTarget): Promise<CvBaseline | null> {
  const scoredTargets = await database
    .select({ id: cvAnalyses.id, targetRole: cvAnalyses.targetRole, jobDescription })
    .from(cvAnalyses)
    .where(eq(cvAnalyses.status, 'scored'))
    .orderBy(...NEWEST_FIRST);
  const previousId = scoredTargets.find((other) => isSameTarget(other, target))?.id;
  const previous = previousId ? await findCvAnalysis(database, previousId) : null;
  return previous?.result ? toBaseline(previous.result) : null;
}

/** Stores everything that the request will hold, and returns the new id. */
export async function insertCvAnalysis(
  database: Database,
  analysis: NewCvAnalysis,
): Promise<string> {
  const id = randomUUID();
  await database.insert(cvAnalyses).values({
    ...analysis,
    id,
    status: 'evaluating',
    baseline: await findBaseline(database, analysis),
    createdAt: new Date(),
  });
  return id;
}

/** Every call returns the same request, so the server counts a retry as a repeat. */
export async function readCvAnalysisRequest(
  database: Database,
  analysisId: string,
): Promise<CvAnalysisRequest> {
  const [row] = await database.select().from(cvAnalyses).where(eq(cvAnalyses.id, analysisId));
  if (!row?.fileBase64) throw new Error(`CV analysis ${analysisId} has no stored file`);
  return {
    analysisId,
    fileName: row.fileName,
    fileBase64: row.fileBase64,
    targetRole: row.targetRole,
    jobDescription: row.jobDescription,
    expectedKeywords: row.baseline?.expectedKeywords,
  };
}

/** Moves a failed analysis back to `evaluating`. Of concurrent callers, only one gets true. */
export async function claimFailedCvAnalysis(
  database: Database,
  analysisId: string,
): Promise<boolean> {
  const rows = await database
    .update(cvAnalyses)
    .set({ status: 'evaluating', failureCode: null })
    .where(and(eq(cvAnalyses.id, analysisId), eq(cvAnalyses.status, 'failed')))
    .returning({ id: cvAnalyses.id });
  return rows.length > 0;
}

export function saveCvAnalysisResult(
  database: Database,
  analysisId: string,
  analysisResult: CvAnalysisResult,
): Promise<void> {
  return updateAnalysis(database, analysisId, {
    status: 'scored',
    atsScore: analysisResult.atsScore,
    failedCheckCount: countFailedChecks(analysisResult),
    result: analysisResult,
    fileBase64: null,
  });
}

export function failCvAnalysis(
  database: Database,
  analysisId: string,
  failureCode: FailureCode,
): Promise<void> {
  const fileChanges = isFileFailure(failureCode) ? { fileBase64: null } : {};
  return updateAnalysis(database, analysisId, { status: 'failed', failureCode, ...fileChanges });
}

export function linkCvVersion(database: Database, analysisId: string, cvId: string): Promise<void> {
  return updateAnalysis(database, analysisId, { cvId });
}

export async function failEvaluatingCvAnalyses(database: Database): Promise<void> {
  await database
    .update(cvAnalyses)
    .set({ status: 'failed', failureCode: 'cancelled' })
    .where(eq(cvAnalyses.status, 'evaluating'));
}

export async function deleteCvAnalysis(database: Database, analysisId: string): Promise<void> {
  await database.delete(cvAnalyses).where(eq(cvAnalyses.id, analysisId));
}
