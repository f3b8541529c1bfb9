import { getTableColumns, gt, isNull, ne, or } from 'drizzle-orm';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FailureCode } from '@/domain/errors';
import type { AttemptStatus, CriterionBand, IeltsModule } from '@/domain/ielts/attempt';
import type { QuestionTypeCount } from '@/domain/ielts/comprehension/marking';
import type { IeltsEvaluation, IeltsTrack } from '@/generated';

export const ieltsAttempts = sqliteTable('ielts_attempts', {
  id: text().primaryKey(),
  module: text().$type<IeltsModule>().notNull(),
  track: text().$type<IeltsTrack>().notNull(),
  taskKind: text().notNull(),
  materialId: text(),
  title: text().notNull(),
  status: text().$type<AttemptStatus>().notNull().default('draft'),
  isRetake: integer({ mode: 'boolean' }).notNull().default(false),
  failureCode: text().$type<FailureCode>(),
  progressCount: integer().notNull().default(0),
  rawScore: integer(),
  overallBand: real(),
  criteria: text({ mode: 'json' }).$type<CriterionBand[]>().notNull().default([]),
  questionTypeCounts: text({ mode: 'json' }).$type<QuestionTypeCount[]>().notNull().default([]),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  updatedAt: integer({ mode: 'timestamp_ms' })
    .notNull()
    .$onUpdate(() => new Date()),
  submittedAt: integer({ mode: 'timestamp_ms' }),
  feedback: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  promptText: text().notNull(),
  responseText: text().notNull().default(''),
  progress: text({ mode: 'json' }).notNull(),
  details: text({ mode: 'json' }).$type<IeltsEvaluation>(),
});

const { feedback, promptText, responseText, progress, details, ...summaryColumns } =
  getTableColumns(ieltsAttempts);

/** The columns of an `AttemptSummary`. */
export const SUMMARY_COLUMNS = summaryColumns;

/** Opening material creates a draft. Lists leave it out until it holds the learner's own input. */
export const HAS_LEARNER_INPUT = or(
  ne(ieltsAttempts.status, 'draft'),
  gt(ieltsAttempts.progressCount, 0),
  isNull(ieltsAttempts.materialId),
);
