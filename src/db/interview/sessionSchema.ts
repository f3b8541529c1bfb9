import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { InterviewSession, SessionTurn } from '@/domain/interview/session';

export const interviewSessions = sqliteTable('interview_sessions', {
  id: text().primaryKey(),
  type: text().$type<InterviewSession['type']>().notNull(),
  role: text().notNull(),
  level: text().$type<InterviewSession['level']>().notNull(),
  stage: text().$type<InterviewSession['stage']>().notNull(),
  questionCount: integer().notNull(),
  mode: text().$type<InterviewSession['mode']>().notNull(),
  status: text().$type<InterviewSession['status']>().notNull(),
  /** Lets lists show progress without loading the turns. */
  answerCount: integer().notNull().default(0),
  startedAt: integer({ mode: 'timestamp_ms' }).notNull(),
  endedAt: integer({ mode: 'timestamp_ms' }),
  company: text().notNull(),
  cvId: text(),
  problem: text({ mode: 'json' }).$type<InterviewSession['problem']>(),
  jobDescription: text().notNull(),
  cvText: text().notNull(),
  elapsedSec: integer().notNull().default(0),
});

export const interviewTurns = sqliteTable('interview_turns', {
  sessionId: text().notNull(),
  index: integer('turn_index').notNull(),
  status: text().$type<SessionTurn['status']>().notNull(),
  isFollowUp: integer({ mode: 'boolean' }).notNull(),
  competencyId: text(),
  recordingId: text(),
  metrics: text({ mode: 'json' }).$type<SessionTurn['metrics']>(),
  question: text().notNull(),
  clarifications: text({ mode: 'json' }).$type<SessionTurn['clarifications']>().notNull(),
  answerText: text().notNull(),
});
