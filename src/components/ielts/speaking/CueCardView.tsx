import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import type { CueCard } from '@/domain/ielts/speaking/speakingTest';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';

const PAPER_COLOR = '#F7F4EC';
const PAPER_LABEL_COLOR = '#68665F';
/** In a short window, a taller card takes smaller type so that the notes stay in view. */
const MAX_SHORT_WINDOW_CARD_HEIGHT = 230;

type CueCardViewProps = { cueCard: CueCard; isCompact: boolean };

export function CueCardView({ cueCard, isCompact }: CueCardViewProps): ReactElement {
  const isTallWindow = useIsTallWindow();
  const [isTextSmall, setIsTextSmall] = useState(false);
  const textProps = { variant: isTextSmall ? 'label' : 'body', color: COLORS.textOnLight } as const;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!isTallWindow && layout.height > MAX_SHORT_WINDOW_CARD_HEIGHT) setIsTextSmall(true);
  }

  return (
    <Card onLayout={handleLayout} style={[styles.card, isCompact && styles.compactCard]}>
      {!isCompact && (
        <AppText variant="overline" color={PAPER_LABEL_COLOR}>
          Cue card
        </AppText>
      )}
      <AppText variant={isCompact ? 'row' : 'section'} role="heading" color={COLORS.textOnLight}>
        {cueCard.task}
      </AppText>
      <AppText {...textProps}>You should say:</AppText>
      <Column gap="none">
        {cueCard.points.map((point) => (
          <Row key={point} align="flex-start">
            <AppText aria-hidden {...textProps}>
              •
            </AppText>
            <AppText {...textProps} style={styles.point}>
              {point}
            </AppText>
          </Row>
        ))}
      </Column>
      <AppText {...textProps}>{cueCard.finalPoint}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.xl, backgroundColor: PAPER_COLOR },
  compactCard: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  point: { flex: 1 },
});
