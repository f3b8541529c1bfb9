import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { LabeledBar } from '@/components/ui/LabeledBar';
import { CRITERIA, CRITERION_LABELS, MAX_CRITERION_SCORE } from '@/domain/interview/report';
import { getScoreColor } from '@/domain/scoreColor';
import type { InterviewReport } from '@/generated';

export function CriteriaCard({ criteria }: Pick<InterviewReport, 'criteria'>): ReactElement {
  return (
    <Card>
      {CRITERIA.map((criterion) => {
        const { score, comment } = criteria[criterion];
        return (
          <LabeledBar
            key={criterion}
            label={CRITERION_LABELS[criterion]}
            valueText={String(score)}
            fraction={score / MAX_CRITERION_SCORE}
            color={getScoreColor(score, MAX_CRITERION_SCORE)}
            comment={comment}
          />
        );
      })}
    </Card>
  );
}
