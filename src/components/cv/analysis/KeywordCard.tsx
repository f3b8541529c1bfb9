import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import type { ScoredCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';

export function KeywordCard({ analysis }: { analysis: ScoredCvAnalysis }): ReactElement {
  const { foundKeywords, missingKeywords } = analysis.result;
  const hasMissingKeywords = missingKeywords.length > 0;

  return (
    <Card>
      <AppText variant="row" role="heading">
        {hasMissingKeywords ? 'Missing' : 'Every keyword'} for {analysis.targetRole}
      </AppText>
      {hasMissingKeywords && (
        <>
          <Row gap="sm" isWrapping>
            {missingKeywords.map((term) => (
              <Chip key={term} label={term} />
            ))}
          </Row>
          <AppText variant="secondary">Add only the ones that are true of you.</AppText>
        </>
      )}
      {foundKeywords.length > 0 && (
        <>
          <AppText variant="overline" color={COLORS.textSecondary}>
            Already in your CV
          </AppText>
          <Row gap="sm" isWrapping>
            {foundKeywords.map((term) => (
              <Chip key={term} label={term} icon="checkmark" color={COLORS.success} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
