import type { Database } from '@/db/database';
import { saveAttemptResult, startAttempt } from '@/db/ielts/attemptRepository';
import type { Answers } from '@/domain/ielts/comprehension/marking';
import {
  buildSetAttempt,
  calculateSetResult,
  type SetProgress,
} from '@/domain/ielts/comprehension/setAttempt';
import type { ListeningSet, ReadingSet } from '@/domain/ielts/questionSet';

type QuestionSet = ReadingSet | ListeningSet;

const getModule = (set: QuestionSet) => ('script' in set ? 'listening' : 'reading');

function startSet(database: Database, set: QuestionSet, progress: Partial<SetProgress>) {
  const attempt = buildSetAttempt(set, getModule(set), 'academic');
  return startAttempt(database, { ...attempt, progress: { ...attempt.progress, ...progress } });
}

/** Resolves to the attempt's route. */
export async function insertSetDraft(
  database: Database,
  set: QuestionSet,
  progress: Partial<SetProgress> = {},
) {
  return `/ielts/${getModule(set)}/${await startSet(database, set, progress)}`;
}

/** Resolves to the attempt's route. */
export async function insertScoredSet(database: Database, set: QuestionSet, answers: Answers) {
  const attemptId = await startSet(database, set, { answers });
  const result = calculateSetResult(set.questions, answers, getModule(set), 'academic');
  await saveAttemptResult(database, attemptId, result);
  return `/ielts/${getModule(set)}/${attemptId}`;
}
