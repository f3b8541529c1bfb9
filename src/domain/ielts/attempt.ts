import type { FailureCode } from '@/domain/errors';
import type { IeltsEvaluation, IeltsTrack } from '@/generated';

import type { QuestionTypeCount } from './comprehension/marking';

export const IELTS_MODULES = ['speaking', 'writing', 'reading', 'listening'] as const;
export type IeltsModule = (typeof IELTS_MODULES)[number];

export type AttemptStatus = 'draft' | 'evaluating' | 'scored' | 'failed';

export type CriterionBand = { name: string; band: number };

/** The columns that lists and charts need. None holds long text. */
export type AttemptSummary = {
  id: string;
  module: IeltsModule;
  track: IeltsTrack;
  taskKind: string;
  /** Null when the learner supplied the prompt. */
  materialId: string | null;
  title: string;
  status: AttemptStatus;
  /** The material already had a scored attempt, so this one moves no estimate. */
  isRetake: boolean;
  failureCode: FailureCode | null;
  /** Words written in writing, and questions answered in the other modules. */
  progressCount: number;
  rawScore: number | null;
  overallBand: number | null;
  criteria: CriterionBand[];
  /** Empty except in a scored reading or listening attempt. */
  questionTypeCounts: QuestionTypeCount[];
  createdAt: Date;
  updatedAt: Date;
  /** Once set, the response is final. A draft that has it is waiting for a connection. */
  submittedAt: Date | null;
};

/** Each module defines `Progress`, the JSON from which its drafts resume. */
export type IeltsAttempt<Progress = unknown> = AttemptSummary & {
  feedback: string[];
  promptText: string;
  responseText: string;
  progress: Progress;
  /** Null except in a scored writing or speaking attempt. */
  details: IeltsEvaluation | null;
};

export type NewAttempt<Progress = unknown> = Pick<
  IeltsAttempt<Progress>,
  'module' | 'track' | 'taskKind' | 'materialId' | 'title' | 'promptText' | 'progress'
>;

export type DraftChanges<Progress = unknown> = Partial<
  Pick<IeltsAttempt<Progress>, 'progress' | 'progressCount' | 'responseText'>
>;

export type AttemptResult = { overallBand: number } & Partial<
  Pick<IeltsAttempt, 'rawScore' | 'criteria' | 'questionTypeCounts' | 'feedback' | 'details'>
>;

export type ScoredSummary = AttemptSummary & { overallBand: number; submittedAt: Date };

export const MODULE_LABELS: Record<IeltsModule, string> = {
  speaking: 'Speaking',
  writing: 'Writing',
  reading: 'Reading',
  listening: 'Listening',
};

export function isScored<Attempt extends AttemptSummary>(
  attempt: Attempt,
): attempt is Attempt & ScoredSummary {
  return attempt.status === 'scored';
}

export function buildEvaluatedResult(evaluation: IeltsEvaluation): AttemptResult {
  return {
    overallBand: evaluation.overallBand,
    criteria: evaluation.criteria.map(({ name, band }) => ({ name, band })),
    feedback: evaluation.feedback,
    details: evaluation,
  };
}
