import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { COLORS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';

const PULSE_DURATION_MS = 900;

/** Pulsing blocks with the heights of the content that is loading. */
export function Skeleton({ heights }: { heights: number[] }): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.container, pulseStyle]}
    >
      {heights.map((height, index) => (
        <Animated.View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  block: { borderRadius: RADII.card, backgroundColor: COLORS.surfaceRaised },
});
