import { formatCount } from '@/domain/formatting';
import type { IeltsChart, IeltsTrack, WritingTaskKind } from '@/generated';
import { zWritingResponseText } from '@/generated/zod.gen';

import type { IeltsAttempt, NewAttempt } from '../attempt';
import type { WritingMaterial } from './writingTask';

export type WritingProgress = {
  elapsedSec: number;
  /** A copy, so that the attempt reopens and retries unchanged after the material is edited. */
  chart?: IeltsChart;
};

export type WritingAttempt = IeltsAttempt<WritingProgress>;

export const TASK_LABELS: Record<WritingTaskKind, string> = { task_1: 'Task 1', task_2: 'Task 2' };

export const WRITING_RULES: Record<WritingTaskKind, { minWordCount: number; limitSec: number }> = {
  task_1: { minWordCount: 150, limitSec: 20 * 60 },
  task_2: { minWordCount: 250, limitSec: 40 * 60 },
};

/** The server gives band 1 to a response of this many words or fewer. */
const MAX_UNASSESSABLE_WORD_COUNT = 20;

export function getTaskKind({ taskKind }: Pick<WritingAttempt, 'taskKind'>): WritingTaskKind {
  return taskKind === 'task_1' ? 'task_1' : 'task_2';
}

export function buildWritingAttempt(
  track: IeltsTrack,
  taskKind: WritingTaskKind,
  {
    id,
    title,
    promptText,
    chart,
  }: Omit<WritingMaterial, 'id' | 'subtitle'> & { id: string | null },
): NewAttempt<WritingProgress> {
  const progress = { elapsedSec: 0, chart };
  return { module: 'writing', track, taskKind, materialId: id, title, promptText, progress };
}

/** The message for a response that the server would refuse as too long. */
export function getLengthError(responseText: string): string | undefined {
  const excessLength = responseText.length - (zWritingResponseText.maxLength ?? Infinity);
  if (excessLength <= 0) return undefined;
  return `This is too long to mark. Remove at least ${formatCount(excessLength, 'character')}.`;
}

/** What the learner reads before confirming a submission. */
export function describeSubmission(wordCount: number, minWordCount: number): string {
  const countText = `You have written ${formatCount(wordCount, 'word')}`;
  if (wordCount >= minWordCount) {
    return `${countText}. You can't change your answer once it is marked.`;
  }
  const consequence =
    wordCount <= MAX_UNASSESSABLE_WORD_COUNT
      ? `An answer of ${MAX_UNASSESSABLE_WORD_COUNT} words or fewer always gets band 1, and still counts as an evaluation.`
      : "A short answer usually gets a lower band, and words copied from the question don't count.";
  return `${countText}, and this task needs at least ${minWordCount}. ${consequence}`;
}

export function getResponseName({
  track,
  taskKind,
}: Pick<WritingAttempt, 'track' | 'taskKind'>): string {
  if (taskKind === 'task_2') return 'essay';
  return track === 'academic' ? 'report' : 'letter';
}

/** "One essay · 40 minutes · at least 250 words" */
export function describeTask(track: IeltsTrack, taskKind: WritingTaskKind): string {
  const { minWordCount, limitSec } = WRITING_RULES[taskKind];
  const responseName = getResponseName({ track, taskKind });
  return `One ${responseName} · ${limitSec / 60} minutes · at least ${minWordCount} words`;
}

export function describeLength(attempt: WritingAttempt): string {
  const { minWordCount } = WRITING_RULES[getTaskKind(attempt)];
  const copiedWordCount = attempt.details?.copiedWordCount ?? 0;
  const wordCount = attempt.progressCount - copiedWordCount;
  const copiedNote =
    copiedWordCount > 0 ? `, not counting ${copiedWordCount} copied from the question` : '';
  const minimumNote =
    wordCount < minWordCount ? ` The task asks for at least ${minWordCount}.` : '';
  return `${formatCount(wordCount, 'word')}${copiedNote}.${minimumNote}`;
}
