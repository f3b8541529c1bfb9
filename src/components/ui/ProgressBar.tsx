import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '@/constants/colors';
import { RADII } from '@/constants/layout';

type ProgressBarProps = { fraction: number; color?: string };

/** Decorative: the text beside it states the value. */
export function ProgressBar({ fraction, color = COLORS.brand }: ProgressBarProps): ReactElement {
  const percentage = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: COLORS.track },
  fill: { height: '100%', borderRadius: RADII.pill },
});
