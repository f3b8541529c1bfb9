import { INTERVIEW_TYPE_LABELS } from '@/domain/interview/interviewers';
import { CRITERIA, type Criterion, CRITERION_LABELS } from '@/domain/interview/report';
import { calculateMean } from '@/domain/statistics';
import { DELIVERY_RANGES } from '@/domain/voice/deliveryMetrics';
import { zInterviewType } from '@/generated/zod.gen';

import type { PracticeRecords, Recommendation, ReportScores } from './recommendation';

const COMPARED_REPORT_COUNT = 3;
/** A criterion with this mean score is no weakness, even when it is the lowest. */
const MIN_STRONG_SCORE = 9;

const CRITERION_ADVICE: Record<Criterion, string> = {
  clarity: 'Make one point at a time',
  confidence: 'Say what you did, without hedging',
  structure: 'Finish your answers with a result',
  relevance: 'Answer the question that was asked',
  delivery: 'Work on how you come across',
};

function buildRepeatAction({
  sessionId,
  type,
}: ReportScores): Omit<Recommendation, 'title' | 'evidence'> {
  const typeLabel = INTERVIEW_TYPE_LABELS[type];
  return {
    area: 'interview',
    actionLabel: `Practise ${type === 'hr' ? typeLabel : typeLabel.toLowerCase()}`,
    practice: { kind: 'route', path: `/interview/setup?fromSessionId=${sessionId}` },
  };
}

export function recommendWeakestCriterion({
  recentReports,
}: PracticeRecords): Recommendation | null {
  const reports = recentReports.slice(0, COMPARED_REPORT_COUNT);
  const [latestReport] = reports;
  if (!latestReport) return null;

  const getMean = (criterion: Criterion): number =>
    calculateMean(reports.map((report) => report[criterion]));
  const weakest = CRITERIA.reduce((lowest, criterion) =>
    getMean(criterion) < getMean(lowest) ? criterion : lowest,
  );
  const scope = reports.length === 1 ? 'interview' : `${reports.length} interviews`;
  const meanScore = Number(getMean(weakest).toFixed(1));
  if (meanScore >= MIN_STRONG_SCORE) {
    return {
      ...buildRepeatAction(latestReport),
      title: 'Try a higher level or more questions',
      evidence: `Every score averaged ${MIN_STRONG_SCORE} or more in your last ${scope}.`,
    };
  }

  return {
    ...buildRepeatAction(latestReport),
    title: CRITERION_ADVICE[weakest],
    evidence: `${CRITERION_LABELS[weakest]} was your lowest score in your last ${scope}, at ${meanScore} out of 10.`,
  };
}

export function recommendFewerFillers({ recentReports }: PracticeRecords): Recommendation | null {
  const [latest, previous] = recentReports.filter((report) => report.fillersPerMinute !== null);
  const rate = latest?.fillersPerMinute ?? 0;
  if (!latest || rate <= DELIVERY_RANGES.fillersPerMinute.max) return null;

  const previousRate = previous?.fillersPerMinute ?? rate;
  const direction = rate > previousRate ? 'up' : 'down';
  const trend = rate === previousRate ? '' : `, ${direction} from ${previousRate.toFixed(1)}`;

  return {
    ...buildRepeatAction(latest),
    title: 'Pause instead of saying “um”',
    evidence: `You used ${rate.toFixed(1)} filler words a minute when we last heard them${trend}.`,
  };
}

export function recommendUntriedInterview({
  practicedInterviewTypes,
}: PracticeRecords): Recommendation | null {
  const type = zInterviewType.options.find((option) => !practicedInterviewTypes.includes(option));
  if (!type) return null;

  return {
    area: 'interview',
    title: `Try the ${INTERVIEW_TYPE_LABELS[type]} interview`,
    evidence: "You don't have a report for this kind of interview yet.",
    actionLabel: 'Set it up',
    practice: { kind: 'route', path: `/interview/setup?type=${type}` },
  };
}
