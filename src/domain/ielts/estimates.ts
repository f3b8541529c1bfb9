import type { Preference } from '@/domain/preference';
import { calculateMean } from '@/domain/statistics';
import type { IeltsTrack } from '@/generated';

import {
  type AttemptSummary,
  IELTS_MODULES,
  type IeltsModule,
  isScored,
  type ScoredSummary,
} from './attempt';
import { roundBand } from './bands';
import { calculateFourSetBand } from './comprehension/bands';

export const TARGET_BAND_PREFERENCE: Preference<number | null> = {
  key: 'ieltsTargetBand',
  defaultValue: null,
};

export type ModuleEstimate = {
  module: IeltsModule;
  latestBand: number;
  /** From the last four sets, or from both writing tasks. Null until those exist. */
  combinedBand: number | null;
  /** The current estimate: `combinedBand`, or else `latestBand`. */
  band: number;
};

/** Only reading and Writing Task 1 differ between the tracks. */
function isOnTrack({ module, taskKind, track }: AttemptSummary, activeTrack: IeltsTrack): boolean {
  const isTrackSpecific = module === 'reading' || (module === 'writing' && taskKind === 'task_1');
  return !isTrackSpecific || track === activeTrack;
}

function calculateBothTasksBand(attempts: ScoredSummary[]): number | null {
  const task1 = attempts.find(({ taskKind }) => taskKind === 'task_1');
  const task2 = attempts.find(({ taskKind }) => taskKind === 'task_2');
  return task1 && task2 ? roundBand((task1.overallBand + 2 * task2.overallBand) / 3) : null;
}

function calculateCombinedBand(
  attempts: ScoredSummary[],
  module: IeltsModule,
  track: IeltsTrack,
): number | null {
  if (module === 'speaking') return null;
  if (module === 'writing') return calculateBothTasksBand(attempts);
  return calculateFourSetBand(attempts, module, track);
}

/** One estimate for each module that has a scored first attempt. `attempts` are newest first. */
export function calculateModuleEstimates(
  attempts: AttemptSummary[],
  track: IeltsTrack,
): ModuleEstimate[] {
  const firstAttempts = attempts
    .filter(isScored)
    .filter((attempt) => !attempt.isRetake && isOnTrack(attempt, track));

  return IELTS_MODULES.flatMap((module) => {
    const moduleAttempts = firstAttempts.filter((attempt) => attempt.module === module);
    const latestBand = moduleAttempts[0]?.overallBand;
    if (latestBand === undefined) return [];
    const combinedBand = calculateCombinedBand(moduleAttempts, module, track);
    return { module, latestBand, combinedBand, band: combinedBand ?? latestBand };
  });
}

/** Null until all four modules have an estimate. */
export function calculateOverallEstimate(estimates: ModuleEstimate[]): number | null {
  if (estimates.length < IELTS_MODULES.length) return null;
  return roundBand(calculateMean(estimates.map(({ band }) => band)));
}
