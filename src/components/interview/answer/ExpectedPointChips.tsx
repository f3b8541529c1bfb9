import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS, getTint } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { AnswerFeedback } from '@/generated';

import { getCoverageStyle } from './coverageStyle';

type ExpectedPointChipsProps = Pick<AnswerFeedback, 'expectedPoints'> & { title: string };

/** Narrower than Chip, so that the four parts of STAR fit one line on a small phone. */
export function ExpectedPointChips({
  title,
  expectedPoints,
}: ExpectedPointChipsProps): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="overline" role="heading" color={COLORS.textSecondary}>
        {title}
      </AppText>
      <Row gap="xs" isWrapping>
        {expectedPoints.map(({ label, isCovered }) => {
          const { icon, color, description } = getCoverageStyle(isCovered);
          return (
            <Row
              key={label}
              accessible
              role="img"
              aria-label={`${label}: ${description}`}
              style={[styles.chip, { backgroundColor: getTint(color) }]}
            >
              <Icon name={icon} size={14} color={color} />
              <AppText variant="label" color={color} style={styles.label}>
                {label}
              </AppText>
            </Row>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    gap: 3,
    paddingLeft: 6,
    paddingRight: 9,
    paddingVertical: 6,
    borderRadius: SPACING.lg,
  },
  label: { flexShrink: 1 },
});
