import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { CATEGORY_LABELS, type CvScores, SCORE_CATEGORIES } from '@/domain/cv/analysis/cvAnalysis';
import { describeScoreChange } from '@/domain/cv/analysis/findings';

type ScoreChangesProps = { scores: CvScores; previousScores: CvScores };

export function ScoreChanges({ scores, previousScores }: ScoreChangesProps): ReactElement {
  const atsChange = scores.atsScore - previousScores.atsScore;
  const categoryChanges = SCORE_CATEGORIES.map((category) => ({
    label: CATEGORY_LABELS[category],
    change: scores[category] - previousScores[category],
  })).filter(({ change }) => change !== 0);

  return (
    <>
      <Banner
        tone={atsChange > 0 ? 'success' : 'info'}
        icon={atsChange < 0 ? 'trending-down' : atsChange > 0 ? 'trending-up' : 'repeat'}
        message={describeScoreChange(atsChange)}
      />
      {categoryChanges.length > 0 && (
        <Row gap="sm" isWrapping>
          {categoryChanges.map(({ label, change }) => (
            <Chip
              key={label}
              label={`${label} ${change > 0 ? '+' : '−'}${Math.abs(change)}`}
              color={change > 0 ? COLORS.success : COLORS.warning}
            />
          ))}
        </Row>
      )}
    </>
  );
}
