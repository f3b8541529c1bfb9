import { IELTS_MODULES, type IeltsModule, MODULE_LABELS } from '@/domain/ielts/attempt';
import { formatBand } from '@/domain/ielts/bands';
import type { ComprehensionModule } from '@/domain/ielts/comprehension/bands';
import type { QuestionTypeCount } from '@/domain/ielts/comprehension/marking';
import { QUESTION_TYPE_LABELS } from '@/domain/ielts/comprehension/questionLabels';
import { calculateModuleEstimates } from '@/domain/ielts/estimates';
import { calculateSum } from '@/domain/statistics';

import type { PracticeGoals, PracticeRecords, Recommendation } from './recommendation';

const COMPARED_SET_COUNT = 4;
const MIN_MISSED_COUNT = 2;
const COMPREHENSION_MODULES: ComprehensionModule[] = ['reading', 'listening'];

function buildModuleAction(module: IeltsModule): Omit<Recommendation, 'title' | 'evidence'> {
  return {
    area: 'ielts',
    actionLabel: `Practise ${module}`,
    practice: { kind: 'route', path: `/ielts/${module}` },
  };
}

export function recommendFurthestModule(
  { firstAttempts }: PracticeRecords,
  { ieltsTrack, targetBand }: PracticeGoals,
): Recommendation | null {
  if (ieltsTrack === 'none' || targetBand === null) return null;
  const [lowest] = calculateModuleEstimates(firstAttempts, ieltsTrack).sort(
    (first, second) => first.band - second.band,
  );
  if (!lowest || lowest.band >= targetBand) return null;

  return {
    ...buildModuleAction(lowest.module),
    title: `Raise your ${lowest.module} band`,
    evidence: `Its estimated band is ${formatBand(lowest.band)}, the furthest from your target of ${formatBand(targetBand)}.`,
  };
}

function sumRecentCounts(
  { firstAttempts }: PracticeRecords,
  module: ComprehensionModule,
): (QuestionTypeCount & { module: ComprehensionModule })[] {
  const counts = firstAttempts
    .filter((attempt) => attempt.module === module)
    .slice(0, COMPARED_SET_COUNT)
    .flatMap((attempt) => attempt.questionTypeCounts);

  return [...new Set(counts.map((count) => count.type))].map((type) => {
    const typeCounts = counts.filter((count) => count.type === type);
    return {
      module,
      type,
      correctCount: calculateSum(typeCounts.map((count) => count.correctCount)),
      incorrectCount: calculateSum(typeCounts.map((count) => count.incorrectCount)),
    };
  });
}

export function recommendMostMissedQuestionType(records: PracticeRecords): Recommendation | null {
  const [mostMissed] = COMPREHENSION_MODULES.flatMap((module) =>
    sumRecentCounts(records, module),
  ).sort((first, second) => second.incorrectCount - first.incorrectCount);
  if (!mostMissed || mostMissed.incorrectCount < MIN_MISSED_COUNT) return null;

  const { module, type, correctCount, incorrectCount } = mostMissed;
  return {
    area: 'ielts',
    title: `Practise “${QUESTION_TYPE_LABELS[type]}”`,
    evidence: `You missed ${incorrectCount} of ${correctCount + incorrectCount} of these questions in your recent ${module}.`,
    actionLabel: 'Start a set',
    practice: { kind: 'question_set', module, questionType: type },
  };
}

export function recommendUntriedModule(
  { firstAttempts }: PracticeRecords,
  { ieltsTrack }: PracticeGoals,
): Recommendation | null {
  const module = IELTS_MODULES.find((option) =>
    firstAttempts.every((attempt) => attempt.module !== option),
  );
  if (ieltsTrack === 'none' || !module) return null;

  return {
    ...buildModuleAction(module),
    title: `Try IELTS ${MODULE_LABELS[module]}`,
    evidence: 'An overall estimate needs a band in all four modules, and this one has none yet.',
  };
}
