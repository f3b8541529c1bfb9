import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

/** `stepNumber` counts from 1. */
type StepProgressProps = { stepNumber: number; stepCount: number };

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < stepNumber && styles.reachedStep]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.track },
  reachedStep: { backgroundColor: COLORS.brand },
});
