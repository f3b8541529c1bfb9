import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { LabeledBar } from '@/components/ui/LabeledBar';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Column, Row } from '@/components/ui/Stack';
import {
  CATEGORY_LABELS,
  SCORE_CATEGORIES,
  type ScoredCvAnalysis,
} from '@/domain/cv/analysis/cvAnalysis';
import { describeScoreChange } from '@/domain/cv/analysis/findings';
import { joinParts } from '@/domain/cv/cvEntries';
import { formatDay } from '@/domain/formatting';
import { getScoreColor } from '@/domain/scoreColor';

function formatScore(score: number, previousScore = score): string {
  const change = score - previousScore;
  return change === 0 ? String(score) : `${score} (${change > 0 ? '+' : '−'}${Math.abs(change)})`;
}

export function ScoreSummary({ analysis }: { analysis: ScoredCvAnalysis }): ReactElement {
  const { result, baseline, fileName, targetRole, createdAt } = analysis;
  const change = baseline && result.atsScore - baseline.scores.atsScore;

  return (
    <Column>
      <Row gap="lg">
        <ScoreRing
          score={result.atsScore}
          maxScore={100}
          caption="ATS score"
          color={getScoreColor(result.atsScore, 100)}
        />
        <Column gap="xs" isFlexible>
          {SCORE_CATEGORIES.map((category) => (
            <LabeledBar
              key={category}
              label={CATEGORY_LABELS[category]}
              valueText={formatScore(result[category], baseline?.scores[category])}
              fraction={result[category] / 100}
              color={getScoreColor(result[category], 100)}
            />
          ))}
        </Column>
      </Row>
      <AppText variant="secondary">
        {joinParts([fileName, targetRole, formatDay(createdAt)])}
      </AppText>
      {change !== null && (
        <Banner
          tone={change > 0 ? 'success' : 'info'}
          icon={change < 0 ? 'trending-down' : change > 0 ? 'trending-up' : 'repeat'}
          message={describeScoreChange(change)}
        />
      )}
    </Column>
  );
}
