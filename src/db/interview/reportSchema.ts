import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { FailureCode } from '@/domain/errors';
import type { DeliveryMetrics } from '@/domain/voice/deliveryMetrics';
import type { AnswerFeedback, InterviewReport, InterviewReportRequest } from '@/generated';

/** A row exists from the first attempt at a report until the report is stored. */
export const interviewReportRequests = sqliteTable('interview_report_requests', {
  sessionId: text().primaryKey(),
  failureCode: text().$type<FailureCode>(),
  request: text({ mode: 'json' }).$type<InterviewReportRequest>().notNull(),
});

export const interviewReports = sqliteTable('interview_reports', {
  sessionId: text().primaryKey(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  overall: integer().notNull(),
  clarity: integer().notNull(),
  confidence: integer().notNull(),
  structure: integer().notNull(),
  relevance: integer().notNull(),
  delivery: integer().notNull(),
  /** Null when no filler was transcribed, which does not show that none was said. */
  fillersPerMinute: real(),
  report: text({ mode: 'json' }).$type<InterviewReport>().notNull(),
});

export const interviewAnswerFeedback = sqliteTable('interview_answer_feedback', {
  sessionId: text().notNull(),
  turnIndex: integer().notNull(),
  feedback: text({ mode: 'json' }).$type<AnswerFeedback>().notNull(),
});

/** A retry without feedback is the turn's draft. */
export const interviewAnswerRetries = sqliteTable('interview_answer_retries', {
  sessionId: text().notNull(),
  turnIndex: integer().notNull(),
  retryNumber: integer().notNull(),
  recordingId: text(),
  metrics: text({ mode: 'json' }).$type<DeliveryMetrics>(),
  answerText: text().notNull(),
  feedback: text({ mode: 'json' }).$type<AnswerFeedback>(),
});
