import { formatCount } from '@/domain/formatting';

import { IELTS_MODULES, MODULE_LABELS } from './attempt';
import { BAND_STEP, formatBand } from './bands';
import { calculateOverallEstimate, type ModuleEstimate } from './estimates';

type EstimateDescription = { title: string; message: string };

function describeGap(bandGap: number): string {
  if (bandGap <= 0) return 'Target reached';
  return bandGap === BAND_STEP ? 'Half a band to go' : `${formatCount(bandGap, 'band')} to go`;
}

function describeWeakestModule(estimates: ModuleEstimate[]): string {
  const lowestBand = Math.min(...estimates.map(({ band }) => band));
  const weakest = estimates.find(({ band }) => band === lowestBand);
  if (!weakest || estimates.every(({ band }) => band === lowestBand)) {
    return 'Your four modules are level.';
  }
  return `${MODULE_LABELS[weakest.module]} has the most room to grow.`;
}

function describeMissingModules(estimates: ModuleEstimate[]): EstimateDescription {
  if (estimates.length === 0) {
    return { title: 'Find your band', message: 'Try each module once to get an overall estimate.' };
  }
  const modules = IELTS_MODULES.filter((module) =>
    estimates.every((estimate) => estimate.module !== module),
  );
  const moduleList = modules.join(', ').replace(/, (\w+)$/, ' and $1');
  return {
    title: `${formatCount(modules.length, 'module')} to go`,
    message: `Try ${moduleList} to get an overall estimate.`,
  };
}

export function describeEstimate(
  estimates: ModuleEstimate[],
  targetBand: number | null,
): EstimateDescription {
  const overallBand = calculateOverallEstimate(estimates);
  if (overallBand === null) return describeMissingModules(estimates);

  const advice = describeWeakestModule(estimates);
  if (targetBand === null) return { title: 'All four modules', message: advice };
  return {
    title: describeGap(targetBand - overallBand),
    message: `Your target is ${formatBand(targetBand)}. ${advice}`,
  };
}
