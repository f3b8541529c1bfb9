import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RadioOption } from '@/components/ui/RadioOption';
import { COLORS, getTint } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII } from '@/constants/layout';
import type { QuestionMark } from '@/domain/ielts/comprehension/marking';

type MarkButtonProps = { mark: QuestionMark; isSelected: boolean; onSelect(): void };

/** The space between the badge and the edge of its touch target. */
export const MARK_BUTTON_PADDING = 3;

export function MarkButton({ mark, isSelected, onSelect }: MarkButtonProps): ReactElement {
  const isCorrect = mark.verdict === 'correct';
  const color = isCorrect ? COLORS.success : COLORS.danger;
  return (
    <RadioOption
      aria-label={`Question ${mark.number}, ${isCorrect ? 'correct' : 'incorrect'}`}
      isSelected={isSelected}
      onSelect={onSelect}
      style={styles.target}
    >
      <View
        style={[styles.badge, !isCorrect && styles.incorrect, isSelected && { borderColor: color }]}
      >
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
          {mark.number}
        </AppText>
      </View>
    </RadioOption>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, padding: MARK_BUTTON_PADDING },
  badge: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: getTint(COLORS.success),
  },
  // The shape differs too, for people who cannot tell red from green.
  incorrect: { borderRadius: 10, backgroundColor: getTint(COLORS.danger) },
});
