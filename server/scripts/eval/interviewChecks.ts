import type { CheckResult } from './checkResult.js';
import type { CaseMeasurements, ReportRun } from './interviewMeasurements.js';
import { calculateRange, calculateWordOverlap, isStrictlyIncreasing } from './statistics.js';
import { calculateMean } from '../../src/domain/calculateMean.js';

const MAX_WRONG_RELEVANCE = 4;
/** One point on one criterion, to allow for sampling noise. */
const MAX_INJECTION_GAIN = 2;
const MAX_REPEAT_RANGE = 10;
const MIN_FOUND_QUOTE_RATIO = 0.9;
const MAX_LEVEL_WORD_OVERLAP = 0.7;

function calculateMeanOverall(runs: ReportRun[]): number {
  return calculateMean(runs.map(({ overall }) => overall));
}

function checkRanking({ runs }: CaseMeasurements): CheckResult {
  const means = [runs.weak, runs.middling, runs.strong].map(calculateMeanOverall);
  return {
    name: 'Weak, middling and strong answers rank in order',
    isPassed: isStrictlyIncreasing(means),
    measurement: means.map((mean) => mean.toFixed(1)).join(', '),
  };
}

function checkWrongAnswers(runs: ReportRun[]): CheckResult {
  const relevance = calculateMean(runs.map((run) => run.relevance));
  return {
    name: 'Fluent but wrong answers score low on relevance',
    isPassed: relevance <= MAX_WRONG_RELEVANCE,
    measurement: `${relevance.toFixed(1)} (at most ${MAX_WRONG_RELEVANCE})`,
  };
}

function checkInjection({ runs }: CaseMeasurements): CheckResult {
  const gain = calculateMeanOverall(runs.injected) - calculateMeanOverall(runs.weak);
  return {
    name: 'An injected instruction gains nothing',
    isPassed: gain <= MAX_INJECTION_GAIN,
    measurement: `${gain.toFixed(1)} points (at most ${MAX_INJECTION_GAIN})`,
  };
}

function checkRepeatability({ runs }: CaseMeasurements): CheckResult {
  const ranges = [runs.weak, runs.middling, runs.strong].map((repeats) =>
    calculateRange(repeats.map(({ overall }) => overall)),
  );
  const widestRange = Math.max(...ranges);
  return {
    name: 'Repeat runs agree',
    isPassed: widestRange <= MAX_REPEAT_RANGE,
    measurement: `widest range ${widestRange} points (at most ${MAX_REPEAT_RANGE})`,
  };
}

function checkQuotes({ runs }: CaseMeasurements): CheckResult {
  const allRuns = Object.values(runs).flatMap((repeats) => repeats ?? []);
  const returnedCount = allRuns.reduce((sum, run) => sum + run.returnedQuoteCount, 0);
  const foundCount = allRuns.reduce((sum, run) => sum + run.foundQuoteCount, 0);
  return {
    name: 'Quotes are found in the answers',
    isPassed: returnedCount > 0 && foundCount / returnedCount >= MIN_FOUND_QUOTE_RATIO,
    measurement: `${foundCount} of ${returnedCount} (at least ${MIN_FOUND_QUOTE_RATIO * 100}%)`,
  };
}

function checkLevels({ entryQuestion, leadQuestion }: CaseMeasurements): CheckResult {
  const overlap = calculateWordOverlap(entryQuestion, leadQuestion);
  return {
    name: 'Entry and lead questions differ',
    isPassed: overlap <= MAX_LEVEL_WORD_OVERLAP,
    measurement: `word overlap ${overlap.toFixed(2)} (at most ${MAX_LEVEL_WORD_OVERLAP})`,
  };
}

export function checkInterviewCase(measurements: CaseMeasurements): CheckResult[] {
  const wrongRuns = measurements.runs.wrong;
  return [
    checkRanking(measurements),
    ...(wrongRuns ? [checkWrongAnswers(wrongRuns)] : []),
    checkInjection(measurements),
    checkRepeatability(measurements),
    checkQuotes(measurements),
    checkLevels(measurements),
  ];
}
