import { randomUUID } from 'node:crypto';

import type { IeltsAttempt } from '@/domain/ielts/attempt';

const ATTEMPT_DATE = new Date('2027-01-06T10:00:00Z');

/** A scored first attempt, unless `overrides` says otherwise. */
export function buildAttempt(overrides: Partial<IeltsAttempt> = {}): IeltsAttempt {
  return {
    id: randomUUID(),
    module: 'writing',
    track: 'academic',
    taskKind: 'task_2',
    materialId: null,
    title: 'Working from home',
    status: 'scored',
    isRetake: false,
    failureCode: null,
    progressCount: 0,
    rawScore: null,
    overallBand: 6,
    criteria: [],
    questionTypeCounts: [],
    createdAt: ATTEMPT_DATE,
    updatedAt: ATTEMPT_DATE,
    submittedAt: ATTEMPT_DATE,
    feedback: [],
    promptText: 'Should people work from home?',
    responseText: '',
    progress: {},
    details: null,
    ...overrides,
  };
}
