import { and, desc, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { FailureCode } from '@/domain/errors';
import {
  type AttemptResult,
  type AttemptSummary,
  type DraftChanges,
  type IeltsAttempt,
  isScored,
  type NewAttempt,
} from '@/domain/ielts/attempt';

import type { Database } from '../database';
import { HAS_LEARNER_INPUT, ieltsAttempts, SUMMARY_COLUMNS } from './schema';

const hasId = (attemptId: string): ReturnType<typeof eq> => eq(ieltsAttempts.id, attemptId);

/** A retry keeps the time of the first submission. */
const buildSubmissionTime = (): ReturnType<typeof sql> =>
  sql`coalesce(${ieltsAttempts.submittedAt}, ${Date.now()})`;

/** Newest first, by the time of submission or else of the last edit. */
export function listAttemptSummaries(database: Database): Promise<AttemptSummary[]> {
  return database
    .select(SUMMARY_COLUMNS)
    .from(ieltsAttempts)
    .where(HAS_LEARNER_INPUT)
    .orderBy(
      desc(sql`coalesce(${ieltsAttempts.submittedAt}, ${ieltsAttempts.updatedAt})`),
      desc(sql`rowid`),
    );
}

export async function findAttempt(
  database: Database,
  attemptId: string,
): Promise<IeltsAttempt | null> {
  const [attempt] = await database.select().from(ieltsAttempts).where(hasId(attemptId));
  return attempt ?? null;
}

async function listMaterialAttempts(
  database: Database,
  { module, materialId }: NewAttempt,
): Promise<AttemptSummary[]> {
  if (materialId === null) return [];
  return database
    .select(SUMMARY_COLUMNS)
    .from(ieltsAttempts)
    .where(and(eq(ieltsAttempts.module, module), eq(ieltsAttempts.materialId, materialId)));
}

/** Returns the id of the material's unfinished attempt, which it creates if there is none. */
export async function startAttempt(database: Database, newAttempt: NewAttempt): Promise<string> {
  const earlierAttempts = await listMaterialAttempts(database, newAttempt);
  const unfinishedAttempt = earlierAttempts.find((attempt) => !isScored(attempt));
  if (unfinishedAttempt) return unfinishedAttempt.id;

  const id = randomUUID();
  await database
    .insert(ieltsAttempts)
    .values({ ...newAttempt, id, isRetake: earlierAttempts.length > 0, createdAt: new Date() });
  return id;
}

/** Has no effect once the attempt has left the `draft` status. */
export async function updateDraft(
  database: Database,
  attemptId: string,
  changes: DraftChanges,
): Promise<void> {
  await database
    .update(ieltsAttempts)
    .set(changes)
    .where(and(hasId(attemptId), eq(ieltsAttempts.status, 'draft')));
}

/** Moves a draft or failed attempt to `evaluating`. Of concurrent callers, the rest get null. */
export async function claimAttempt(
  database: Database,
  attemptId: string,
): Promise<IeltsAttempt | null> {
  const [attempt] = await database
    .update(ieltsAttempts)
    .set({ status: 'evaluating', failureCode: null, submittedAt: buildSubmissionTime() })
    .where(and(hasId(attemptId), inArray(ieltsAttempts.status, ['draft', 'failed'])))
    .returning();
  return attempt ?? null;
}

/** Makes a draft or failed attempt a draft that is queued for evaluation, or else editable. */
export async function returnAttemptToDraft(
  database: Database,
  attemptId: string,
  { isQueued }: { isQueued: boolean },
): Promise<void> {
  await database
    .update(ieltsAttempts)
    .set({
      status: 'draft',
      failureCode: null,
      submittedAt: isQueued ? buildSubmissionTime() : null,
    })
    .where(and(hasId(attemptId), inArray(ieltsAttempts.status, ['draft', 'failed'])));
}

/** The writing that was submitted offline, or whose last request the network failed. */
export async function listQueuedWritingIds(database: Database): Promise<string[]> {
  const { id, module, status, submittedAt, failureCode } = ieltsAttempts;
  const rows = await database
    .select({ id })
    .from(ieltsAttempts)
    .where(
      and(
        eq(module, 'writing'),
        or(and(eq(status, 'draft'), isNotNull(submittedAt)), eq(failureCode, 'network')),
      ),
    );
  return rows.map((row) => row.id);
}

export async function saveAttemptResult(
  database: Database,
  attemptId: string,
  result: AttemptResult,
): Promise<void> {
  await database
    .update(ieltsAttempts)
    .set({ ...result, status: 'scored', failureCode: null, submittedAt: buildSubmissionTime() })
    .where(hasId(attemptId));
}

export async function failAttempt(
  database: Database,
  attemptId: string,
  failureCode: FailureCode,
): Promise<void> {
  await database
    .update(ieltsAttempts)
    .set({ status: 'failed', failureCode })
    .where(hasId(attemptId));
}

export async function failEvaluatingAttempts(database: Database): Promise<void> {
  await database
    .update(ieltsAttempts)
    .set({ status: 'failed', failureCode: 'cancelled' })
    .where(eq(ieltsAttempts.status, 'evaluating'));
}

export async function deleteAttempt(database: Database, attemptId: string): Promise<void> {
  await database.delete(ieltsAttempts).where(hasId(attemptId));
}
