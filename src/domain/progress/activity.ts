import { formatDay } from '@/domain/formatting';
import { type AttemptStatus, type IeltsModule } from '@/domain/ielts/attempt';
import { getAttemptPath } from '@/domain/ielts/attemptPath';
import { formatAttemptName } from '@/domain/ielts/attemptStatus';
import { formatBand, getBandColor } from '@/domain/ielts/bands';
import { INTERVIEW_TYPE_LABELS } from '@/domain/interview/interviewers';
import type { SessionStatus } from '@/domain/interview/session';
import { getScoreColor } from '@/domain/scoreColor';
import type { InterviewType } from '@/generated';

/** `queued`: a draft that was submitted offline. */
type ActivityStatus = SessionStatus | AttemptStatus | 'queued';

/** One practice record of any area, without its long text. */
export type Activity = {
  id: string;
  /** The role, the material's title or the file name. */
  subject: string;
  status: ActivityStatus;
  score: number | null;
  dateMs: number;
} & (
  | { area: 'interview'; kind: InterviewType }
  | { area: 'ielts'; kind: IeltsModule; taskKind: string }
  | { area: 'cv' }
);

export type ActivityArea = Activity['area'];

export type PracticeCounts = Record<ActivityArea, number>;

const UNFINISHED_STATUS_LABELS: Partial<Record<ActivityStatus, string>> = {
  in_progress: 'In progress',
  draft: 'In progress',
  queued: 'Waiting for a connection',
  evaluating: 'Being scored',
  abandoned: 'Ended early',
  failed: 'Not scored',
};

export function getActivityTitle(activity: Activity): string {
  switch (activity.area) {
    case 'interview':
      return `${INTERVIEW_TYPE_LABELS[activity.kind]} interview`;
    case 'ielts':
      return formatAttemptName({ module: activity.kind, taskKind: activity.taskKind });
    case 'cv':
      return 'CV check';
  }
}

export function getActivitySubtitle(
  { area, subject, status, dateMs }: Activity,
  isOnline: boolean,
): string {
  // An interview that has ended stays `evaluating` until a connection lets it be scored.
  const isQueued = area === 'interview' && status === 'evaluating' && !isOnline;
  const description = area === 'ielts' ? 'Estimated band' : subject;
  return `${UNFINISHED_STATUS_LABELS[isQueued ? 'queued' : status] ?? description} · ${formatDay(new Date(dateMs))}`;
}

export function getActivityScore({
  area,
  score,
}: Activity): { text: string; color: string } | undefined {
  if (score === null) return undefined;
  return area === 'ielts'
    ? { text: formatBand(score), color: getBandColor(score) }
    : { text: String(score), color: getScoreColor(score, 100) };
}

export function getActivityPath(activity: Activity): string {
  switch (activity.area) {
    case 'interview':
      return activity.status === 'in_progress' || activity.status === 'abandoned'
        ? `/interview/${activity.id}`
        : `/interview/${activity.id}/report`;
    case 'ielts':
      return getAttemptPath({ module: activity.kind, id: activity.id });
    case 'cv':
      return `/cv/analysis/${activity.id}`;
  }
}
