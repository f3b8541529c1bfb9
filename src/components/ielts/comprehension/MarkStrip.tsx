import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RadioOption } from '@/components/ui/RadioOption';
import { Row } from '@/components/ui/Stack';
import { COLORS, getTint } from '@/constants/colors';
import { MIN_TARGET_SIZE, RADII } from '@/constants/layout';
import type { QuestionMark } from '@/domain/ielts/comprehension/marking';

type MarkStripProps = {
  marks: QuestionMark[];
  selectedNumber?: number;
  onSelect(mark: QuestionMark): void;
};

export function MarkStrip({ marks, selectedNumber, onSelect }: MarkStripProps): ReactElement {
  return (
    <Row gap="none" role="radiogroup" aria-label="Questions by number">
      {marks.map((mark) => {
        const isCorrect = mark.verdict === 'correct';
        const isSelected = mark.number === selectedNumber;
        const color = isCorrect ? COLORS.success : COLORS.danger;
        return (
          <RadioOption
            key={mark.number}
            aria-label={`Question ${mark.number}, ${isCorrect ? 'correct' : 'incorrect'}`}
            isSelected={isSelected}
            onSelect={() => onSelect(mark)}
            style={styles.target}
          >
            <View
              style={[
                styles.badge,
                !isCorrect && styles.incorrect,
                isSelected && { borderColor: color },
              ]}
            >
              <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
                {mark.number}
              </AppText>
            </View>
          </RadioOption>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  badge: {
    width: '90%',
    aspectRatio: 1,
    maxWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: COLORS.surfaceRaised,
  },
  // The shape differs too, for people who cannot tell red from green.
  incorrect: { borderRadius: 8, backgroundColor: getTint(COLORS.danger) },
});
