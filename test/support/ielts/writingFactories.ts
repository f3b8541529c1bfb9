import type { Database } from '@/db/database';
import { ieltsAttempts } from '@/db/ielts/schema';
import type { IeltsAttempt } from '@/domain/ielts/attempt';
import type { IeltsEvaluation } from '@/generated';

import { buildAttempt } from './attemptFactories';

export const ESSAY_TEXT = '😀 They have made it.\r\nWork have made us very good.';

/** Its annotations index ESSAY_TEXT: the second "have made", and "very good". */
export function buildEvaluation(overrides: Partial<IeltsEvaluation> = {}): IeltsEvaluation {
  return {
    overallBand: 6.5,
    criteria: [
      { name: 'Task Response', band: 6, comment: 'Some ideas need support.' },
      { name: 'Coherence and Cohesion', band: 6.5, comment: 'The order is clear.' },
      { name: 'Lexical Resource', band: 6.5, comment: 'Some words are general.' },
      { name: 'Grammatical Range and Accuracy', band: 6, comment: 'Verbs slip.' },
    ],
    annotations: [
      {
        startIndex: 28,
        endIndex: 37,
        originalText: 'have made',
        suggestedText: 'has made',
        category: 'grammar',
        explanation: 'The subject is singular.',
      },
      {
        startIndex: 41,
        endIndex: 50,
        originalText: 'very good',
        suggestedText: 'efficient',
        category: 'vocabulary',
        explanation: 'Be more precise.',
      },
    ],
    feedback: ['Add an example to each paragraph.'],
    copiedWordCount: 0,
    ...overrides,
  };
}

export function buildWritingDraft(overrides: Partial<IeltsAttempt> = {}): IeltsAttempt {
  return buildAttempt({
    status: 'draft',
    materialId: 'essay-remote-work',
    overallBand: null,
    submittedAt: null,
    responseText: ESSAY_TEXT,
    progressCount: 10,
    progress: { elapsedSec: 0 },
    ...overrides,
  });
}

export function buildScoredEssay(overrides: Partial<IeltsAttempt> = {}): IeltsAttempt {
  return buildWritingDraft({
    status: 'scored',
    overallBand: 6.5,
    submittedAt: new Date('2027-01-06T10:00:00Z'),
    details: buildEvaluation(),
    ...overrides,
  });
}

export async function insertAttempts(database: Database, attempts: IeltsAttempt[]): Promise<void> {
  for (const attempt of attempts) await database.insert(ieltsAttempts).values(attempt);
}
