import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/layout';

/**
 * Fades a view in on mount, from `offsetY` below its position. Reanimated's `entering` would hold
 * the view at its first layout, which in an Android Modal is calculated for a window of 0 × 0.
 */
export function useEntranceStyle(offsetY: number): AnimatedStyle<ViewStyle> {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [progress]);

  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: offsetY * (1 - progress.get()) }],
  }));
}
