import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { COLORS } from '@/constants/colors';
import { type CvAnalysisSummary, isFileFailure } from '@/domain/cv/analysis/cvAnalysis';
import { formatDay } from '@/domain/formatting';
import { getScoreColor } from '@/domain/scoreColor';
import { openCvAnalysis } from '@/hooks/cv/analysis/openCvAnalysis';

function describeStatus({ status, failureCode, targetRole }: CvAnalysisSummary): string {
  if (status === 'scored') return targetRole;
  if (status === 'evaluating') return 'Checking';
  return isFileFailure(failureCode) ? "Couldn't be read" : 'Not finished';
}

export function AnalysisRow({ analysis }: { analysis: CvAnalysisSummary }): ReactElement {
  const { id, status, fileName, atsScore, createdAt } = analysis;
  return (
    <ListRow
      icon={status === 'failed' ? 'alert-circle-outline' : 'document-text-outline'}
      iconColor={status === 'failed' ? COLORS.warning : COLORS.cv}
      title={fileName}
      subtitle={`${describeStatus(analysis)} · ${formatDay(createdAt)}`}
      value={
        atsScore === null
          ? undefined
          : { text: String(atsScore), color: getScoreColor(atsScore, 100) }
      }
      onPress={() => openCvAnalysis(id)}
    />
  );
}
