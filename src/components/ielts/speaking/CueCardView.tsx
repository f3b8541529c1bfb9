import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { CueCard } from '@/domain/ielts/speaking/speakingTest';

const PAPER_COLOR = '#F7F4EC';
const PAPER_LABEL_COLOR = '#68665F';

type CueCardViewProps = { cueCard: CueCard; isCompact: boolean };

export function CueCardView({ cueCard, isCompact }: CueCardViewProps): ReactElement {
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {!isCompact && (
        <AppText variant="overline" color={PAPER_LABEL_COLOR}>
          Cue card
        </AppText>
      )}
      <AppText variant={isCompact ? 'row' : 'section'} role="heading" color={COLORS.textOnLight}>
        {cueCard.task}
      </AppText>
      <AppText color={COLORS.textOnLight}>You should say:</AppText>
      <Column gap="none">
        {cueCard.points.map((point) => (
          <Row key={point} align="flex-start">
            <AppText aria-hidden color={COLORS.textOnLight}>
              •
            </AppText>
            <AppText color={COLORS.textOnLight} style={styles.point}>
              {point}
            </AppText>
          </Row>
        ))}
      </Column>
      <AppText color={COLORS.textOnLight}>{cueCard.finalPoint}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.xl, backgroundColor: PAPER_COLOR },
  compactCard: { gap: SPACING.xs, padding: SPACING.lg },
  point: { flex: 1 },
});
