import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { formatAnswerScore, MAX_CRITERION_SCORE } from '@/domain/interview/report';
import { getScoreColor } from '@/domain/scoreColor';

export function AnswerScore({ score }: { score: number }): ReactElement {
  return (
    <AppText variant="number" color={getScoreColor(score, MAX_CRITERION_SCORE)}>
      {formatAnswerScore(score)}
    </AppText>
  );
}
