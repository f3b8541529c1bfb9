import { and, eq, getTableColumns } from 'drizzle-orm';

import type { AnswerRetry, TurnKey } from '@/domain/interview/answerFeedback';
import type { AnswerFeedback } from '@/generated';

import type { Database } from '../database';
import { interviewAnswerFeedback, interviewAnswerRetries } from './reportSchema';

export async function findAnswerFeedback(
  database: Database,
  { sessionId, turnIndex }: TurnKey,
): Promise<AnswerFeedback | null> {
  const [row] = await database
    .select()
    .from(interviewAnswerFeedback)
    .where(
      and(
        eq(interviewAnswerFeedback.sessionId, sessionId),
        eq(interviewAnswerFeedback.turnIndex, turnIndex),
      ),
    );
  return row?.feedback ?? null;
}

export async function insertAnswerFeedback(
  database: Database,
  turnKey: TurnKey,
  feedback: AnswerFeedback,
): Promise<void> {
  await database
    .insert(interviewAnswerFeedback)
    .values({ ...turnKey, feedback })
    .onConflictDoNothing();
}

const { sessionId, turnIndex, ...RETRY_COLUMNS } = getTableColumns(interviewAnswerRetries);

/** Oldest first. */
export function listAnswerRetries(database: Database, turnKey: TurnKey): Promise<AnswerRetry[]> {
  return database
    .select(RETRY_COLUMNS)
    .from(interviewAnswerRetries)
    .where(and(eq(sessionId, turnKey.sessionId), eq(turnIndex, turnKey.turnIndex)))
    .orderBy(RETRY_COLUMNS.retryNumber);
}

export async function saveAnswerRetry(
  database: Database,
  turnKey: TurnKey,
  retry: AnswerRetry,
): Promise<void> {
  await database
    .insert(interviewAnswerRetries)
    .values({ ...turnKey, ...retry })
    .onConflictDoUpdate({ target: [sessionId, turnIndex, RETRY_COLUMNS.retryNumber], set: retry });
}
