import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { AnswerFeedback } from '@/generated';

import { AnswerScore } from './AnswerScore';
import { getCoverageStyle } from './coverageStyle';
import { ScoreChangeChip } from '../report/ScoreChangeChip';

type ComparisonTableProps = { firstFeedback: AnswerFeedback; retryFeedback: AnswerFeedback };

type ComparisonRowProps = { label: string; description: string; cells: ReactNode[] };

const COLUMN_TITLES = ['First try', 'Retry'];

function ComparisonRow({ label, description, cells }: ComparisonRowProps): ReactElement {
  return (
    <Row gap="xs" accessible role="img" aria-label={description}>
      <AppText style={styles.label}>{label}</AppText>
      {cells.map((cell, index) => (
        <Column key={index} gap="none" align="center" style={styles.cell}>
          {cell}
        </Column>
      ))}
    </Row>
  );
}

export function ComparisonTable({
  firstFeedback,
  retryFeedback,
}: ComparisonTableProps): ReactElement {
  const columns = [firstFeedback, retryFeedback];

  return (
    <Card>
      <ComparisonRow
        label="Score"
        description={`Score: first try ${firstFeedback.score}, retry ${retryFeedback.score}`}
        cells={columns.map(({ score }, index) => (
          <>
            <AppText variant="caption">{COLUMN_TITLES[index]}</AppText>
            <AnswerScore score={score} />
          </>
        ))}
      />
      {retryFeedback.expectedPoints.map(({ label }, pointIndex) => {
        const coverage = columns.map(({ expectedPoints }) =>
          getCoverageStyle(expectedPoints[pointIndex]?.isCovered ?? false),
        );
        return (
          <ComparisonRow
            key={label}
            label={label}
            description={`${label}: ${coverage.map(({ description }) => description).join(', then ')}`}
            cells={coverage.map(({ icon, color }, index) => (
              <IconBadge key={index} icon={icon} color={color} size={30} />
            ))}
          />
        );
      })}
      <Row gap="sm" isWrapping style={styles.footer}>
        <ScoreChangeChip
          change={retryFeedback.score - firstFeedback.score}
          baseline="your first try"
        />
        <AppText variant="secondary">Your report&apos;s score stays the same.</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  cell: { minWidth: 68 },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: COLORS.border },
});
