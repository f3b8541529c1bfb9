import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { CATEGORY_LABELS, SCORE_CATEGORIES } from '@/domain/cv/analysis/cvAnalysis';
import { joinParts } from '@/domain/cv/cvEntries';
import { getScoreColor } from '@/domain/scoreColor';
import type { CvAnalysisResult, CvCheck } from '@/generated';

function CheckItem({ check }: { check: CvCheck }): ReactElement {
  const { title, isPassed, finding, fix, points, maxPoints } = check;
  const label = [
    `${title}: ${isPassed ? 'passed' : 'not passed'}, ${points} of ${maxPoints} points.`,
    finding,
    isPassed ? '' : fix,
  ];

  return (
    <Row align="flex-start" accessible role="group" aria-label={joinParts(label, ' ')}>
      <Icon
        name={isPassed ? 'checkmark-circle' : 'alert-circle'}
        size={22}
        color={isPassed ? COLORS.success : COLORS.warning}
      />
      <Column gap="none" isFlexible>
        <Row gap="sm" align="baseline">
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary">{`${points}/${maxPoints}`}</AppText>
        </Row>
        <AppText variant="secondary">{finding}</AppText>
        {!isPassed && (
          <AppText variant="label" color={COLORS.brandText} style={styles.fix}>
            {fix}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

export function CheckList({ result }: { result: CvAnalysisResult }): ReactElement {
  return (
    <>
      <AppText color={COLORS.textSecondary}>
        Fixed rules give every point, so the same CV and role always get the same score. Your ATS
        score is the average of these five.
      </AppText>
      {SCORE_CATEGORIES.map((category) => (
        <Card key={category} style={styles.card}>
          <Row justify="space-between">
            <AppText variant="row" role="heading">
              {CATEGORY_LABELS[category]}
            </AppText>
            <AppText variant="number" color={getScoreColor(result[category], 100)}>
              {result[category]}
            </AppText>
          </Row>
          {result.checks
            .filter((check) => check.category === category)
            .map((check) => (
              <CheckItem key={check.id} check={check} />
            ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  title: { flex: 1 },
  fix: { marginTop: SPACING.xs },
});
