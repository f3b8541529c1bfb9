import type { ReactElement } from 'react';

import type { InterviewOutcome } from '@/domain/interview/report';
import { useReportEvaluation } from '@/hooks/interview/useReportEvaluation';

import { EvaluatingReport } from './EvaluatingReport';
import { ScoredReport } from './ScoredReport';
import { UnscoredReport } from './UnscoredReport';

export function ReportView({ outcome }: { outcome: InterviewOutcome }): ReactElement {
  const { status, retry } = useReportEvaluation(outcome);

  if (outcome.report) return <ScoredReport {...outcome} report={outcome.report} />;
  if (status === 'evaluating') return <EvaluatingReport session={outcome.session} />;
  return <UnscoredReport {...outcome} status={status} onRetry={retry} />;
}
