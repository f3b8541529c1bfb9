import { LISTENING_SETS } from '@/content/ielts/listening';
import { READING_SETS } from '@/content/ielts/reading';
import { WRITING_MATERIALS } from '@/content/ielts/writing';
import { writePreference } from '@/db/account/preferenceRepository';
import type { Database } from '@/db/database';
import { countWords } from '@/domain/countWords';
import { buildEvaluatedResult } from '@/domain/ielts/attempt';
import type { ComprehensionModule } from '@/domain/ielts/comprehension/bands';
import { buildSetAttempt, calculateSetResult } from '@/domain/ielts/comprehension/setAttempt';
import { expandAnswerKey } from '@/domain/ielts/comprehension/textAnswer';
import { TARGET_BAND_PREFERENCE } from '@/domain/ielts/estimates';
import type { ListeningSet, Question, ReadingSet } from '@/domain/ielts/questionSet';
import { buildWritingAttempt } from '@/domain/ielts/writing/writingAttempt';
import type { IeltsEvaluation } from '@/generated';

import { insertScoredAttempt } from './insertScoredAttempt';
import { seedSpeakingAttempt } from './seedSpeakingAttempt';

/** How many questions of each successive set are answered. The rest are left blank. */
const SET_RESULTS: Record<ComprehensionModule, { daysAgo: number; answeredCount: number }[]> = {
  reading: [
    { daysAgo: 78, answeredCount: 5 },
    { daysAgo: 52, answeredCount: 6 },
    { daysAgo: 30, answeredCount: 7 },
    { daysAgo: 1, answeredCount: 8 },
  ],
  listening: [
    { daysAgo: 73, answeredCount: 6 },
    { daysAgo: 47, answeredCount: 5 },
    { daysAgo: 20, answeredCount: 7 },
    { daysAgo: 9, answeredCount: 7 },
  ],
};

const ESSAY = `Over the last decade, offices have changed more than anyone expected. Many people is now working at their kitchen tables, and in my view the advantages are greater than the drawbacks.

The clearest benefit is time. A worker who no longer commutes gains an hour or two each day, and can spend it on sleep, exercise or family. Companies gain too, because they can hire from a whole country instead of a single city.

Admittedly, new staff can feel isolated. They learn a great deal by overhearing colleagues, and a video call is a poor substitute. However, employers can solve this with a mentor and one or two shared days each week.

In conclusion, working from home brings real problems, but they are easier to fix than the daily cost of travelling.`;

function buildEssayEvaluation(): IeltsEvaluation {
  const originalText = 'Many people is';
  const startIndex = ESSAY.indexOf(originalText);
  return {
    overallBand: 6,
    criteria: [
      {
        name: 'Task Response',
        band: 5,
        comment: 'Your position is clear, but the essay is short.',
      },
      { name: 'Coherence and Cohesion', band: 6.5, comment: 'Each paragraph has one idea.' },
      { name: 'Lexical Resource', band: 6.5, comment: 'You use some precise phrases.' },
      {
        name: 'Grammatical Range and Accuracy',
        band: 6,
        comment: 'Check subject and verb agreement.',
      },
    ],
    annotations: [
      {
        startIndex,
        endIndex: startIndex + originalText.length,
        originalText,
        suggestedText: 'Many people are',
        category: 'grammar',
        explanation: '“People” is plural, so the verb is plural too.',
      },
    ],
    feedback: ['Support each main point with an example, to reach 250 words.'],
  };
}

function getCorrectAnswer(question: Question): string[] {
  if (question.format !== 'text') return [question.answerKey].flat();
  return question.answerKey.flatMap(expandAnswerKey).slice(0, 1);
}

async function seedSets(
  database: Database,
  module: ComprehensionModule,
  sets: (ReadingSet | ListeningSet)[],
): Promise<void> {
  for (const [setIndex, set] of sets.entries()) {
    const result = SET_RESULTS[module][setIndex];
    if (!result) return;
    const answers = { ...set.questions.slice(0, result.answeredCount).map(getCorrectAnswer) };
    const attempt = buildSetAttempt(set, module, 'academic');
    await insertScoredAttempt(
      database,
      {
        ...attempt,
        ...calculateSetResult(set.questions, answers, module, 'academic'),
        progress: { ...attempt.progress, answers },
      },
      result.daysAgo,
    );
  }
}

async function seedEssay(database: Database): Promise<void> {
  const material = WRITING_MATERIALS.academic.task_2.find(({ id }) => id === 'essay-remote-work');
  if (!material) throw new Error('The writing material essay-remote-work is missing');

  const attempt = {
    ...buildWritingAttempt('academic', 'task_2', material),
    ...buildEvaluatedResult(buildEssayEvaluation()),
    responseText: ESSAY,
    progressCount: countWords(ESSAY),
  };
  await insertScoredAttempt(database, attempt, 3);
}

export async function seedIeltsAttempts(database: Database): Promise<void> {
  await writePreference(database, TARGET_BAND_PREFERENCE, 7);
  await seedSets(
    database,
    'reading',
    READING_SETS.filter((set) => set.track === 'academic'),
  );
  await seedSets(database, 'listening', LISTENING_SETS);
  await seedEssay(database);
  await seedSpeakingAttempt(database);
}
