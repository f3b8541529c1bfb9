import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { LabeledBar } from '@/components/ui/LabeledBar';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { Column, Row } from '@/components/ui/Stack';
import {
  CATEGORY_LABELS,
  SCORE_CATEGORIES,
  type ScoredCvAnalysis,
} from '@/domain/cv/analysis/cvAnalysis';
import { joinParts } from '@/domain/cv/cvEntries';
import { formatDay } from '@/domain/formatting';
import { getScoreColor } from '@/domain/scoreColor';

import { ScoreChanges } from './ScoreChanges';

export function ScoreSummary({ analysis }: { analysis: ScoredCvAnalysis }): ReactElement {
  const { result, baseline, fileName, targetRole, createdAt } = analysis;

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
              valueText={String(result[category])}
              fraction={result[category] / 100}
              color={getScoreColor(result[category], 100)}
            />
          ))}
        </Column>
      </Row>
      <AppText variant="secondary">
        {joinParts([fileName, targetRole, formatDay(createdAt)])}
      </AppText>
      {baseline && <ScoreChanges scores={result} previousScores={baseline.scores} />}
    </Column>
  );
}
