import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { CvAnalysisStatus, CvBaseline } from '@/domain/cv/analysis/cvAnalysis';
import type { FailureCode } from '@/domain/errors';
import type { CvAnalysisResult } from '@/generated';

export const cvAnalyses = sqliteTable('cv_analyses', {
  id: text().primaryKey(),
  status: text().$type<CvAnalysisStatus>().notNull(),
  failureCode: text().$type<FailureCode>(),
  fileName: text().notNull(),
  fileSizeBytes: integer().notNull(),
  targetRole: text().notNull(),
  cvId: text(),
  atsScore: integer(),
  failedCheckCount: integer(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  jobDescription: text().notNull(),
  baseline: text({ mode: 'json' }).$type<CvBaseline>(),
  result: text({ mode: 'json' }).$type<CvAnalysisResult>(),
  /** Kept only while a retry could need it. The file store may be emptied by the system. */
  fileBase64: text('file_base64'),
});
