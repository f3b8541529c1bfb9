import type {
  AttemptResult,
  AttemptSummary,
  IeltsAttempt,
  NewAttempt,
} from '@/domain/ielts/attempt';
import type { Question } from '@/domain/ielts/questionSet';
import type { IeltsTrack } from '@/generated';

import { calculateSetBand, type ComprehensionModule } from './bands';
import {
  type Answers,
  countCorrectMarks,
  countMarksByType,
  markAnswers,
  MARKS_PER_SET,
} from './marking';

export type SetProgress = {
  answers: Answers;
  /** Reading: the time for which the set has been open. */
  elapsedSec: number;
  /** Listening: the script line at which playback resumes. */
  lineIndex: number;
};

export type SetAttempt = IeltsAttempt<SetProgress>;

/** The exam allows 60 minutes for 40 questions. */
export const READING_TIME_LIMIT_SEC = 15 * 60;

export function buildSetAttempt(
  set: { id: string; title: string },
  module: ComprehensionModule,
  track: IeltsTrack,
): NewAttempt<SetProgress> {
  return {
    module,
    track,
    taskKind: 'question_set',
    materialId: set.id,
    title: set.title,
    promptText: '',
    progress: { answers: {}, elapsedSec: 0, lineIndex: 0 },
  };
}

export function calculateSetResult(
  questions: Question[],
  answers: Answers,
  module: ComprehensionModule,
  track: IeltsTrack,
): AttemptResult {
  const marks = markAnswers(questions, answers);
  const rawScore = countCorrectMarks(marks);
  return {
    rawScore,
    overallBand: calculateSetBand(rawScore, module, track),
    questionTypeCounts: countMarksByType(marks),
  };
}

export function formatRawScore({ rawScore }: AttemptSummary): string {
  return `${rawScore} of ${MARKS_PER_SET} correct`;
}
