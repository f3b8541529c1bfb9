import type { CvAnalysisSummary } from '@/domain/cv/analysis/cvAnalysis';
import type { AttemptSummary, IeltsModule } from '@/domain/ielts/attempt';
import type { ComprehensionModule } from '@/domain/ielts/comprehension/bands';
import type { QuestionType } from '@/domain/ielts/questionSet';
import type { Criterion } from '@/domain/interview/report';
import type { IeltsTrack, InterviewType } from '@/generated';

import type { ActivityArea } from './activity';

export type ReportScores = Record<Criterion, number> & {
  sessionId: string;
  type: InterviewType;
  fillersPerMinute: number | null;
};

/** The records that recommendations are computed from. */
export type PracticeRecords = {
  /** Newest first. */
  recentReports: ReportScores[];
  practicedInterviewTypes: InterviewType[];
  /** Scored attempts that are not retakes, newest first within each module. */
  firstAttempts: AttemptSummary[];
  latestCvAnalysis: Pick<CvAnalysisSummary, 'id' | 'fileName' | 'failedCheckCount'> | null;
};

export type PracticeGoals = { ieltsTrack: IeltsTrack | 'none'; targetBand: number | null };

type RecommendedPractice =
  | { kind: 'route'; path: string }
  | { kind: 'question_set'; module: ComprehensionModule; questionType: QuestionType };

export type Recommendation = {
  area: ActivityArea;
  title: string;
  evidence: string;
  actionLabel: string;
  practice: RecommendedPractice;
};

export function findLatestModule({ firstAttempts }: PracticeRecords): IeltsModule | undefined {
  const [latestAttempt] = [...firstAttempts].sort(
    (first, second) => Number(second.submittedAt) - Number(first.submittedAt),
  );
  return latestAttempt?.module;
}
