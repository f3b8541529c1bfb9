import { formatCount, formatDay } from '@/domain/formatting';

import { type AttemptSummary, isScored, MODULE_LABELS } from './attempt';
import { getTaskKind, TASK_LABELS } from './writing/writingAttempt';

/** A draft that was submitted offline, and is evaluated when the connection returns. */
export function isQueued({ status, submittedAt }: AttemptSummary): boolean {
  return status === 'draft' && submittedAt !== null;
}

/** "142 words", "Waiting for a connection", "Retake · 6 Jan" */
export function formatAttemptStatus(attempt: AttemptSummary): string {
  if (isScored(attempt)) {
    const day = formatDay(attempt.submittedAt);
    return attempt.isRetake ? `Retake · ${day}` : day;
  }
  if (attempt.status === 'evaluating') return 'Being marked';
  if (attempt.status === 'failed') return 'Not marked yet';
  if (isQueued(attempt)) return 'Waiting for a connection';
  return formatCount(attempt.progressCount, attempt.module === 'writing' ? 'word' : 'answer');
}

/** "Reading", "Writing Task 2" */
export function formatAttemptName({
  module,
  taskKind,
}: Pick<AttemptSummary, 'module' | 'taskKind'>): string {
  if (module !== 'writing') return MODULE_LABELS[module];
  return `Writing ${TASK_LABELS[getTaskKind({ taskKind })]}`;
}
