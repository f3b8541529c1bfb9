import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { ANIMATION_DURATION_MS, RADII, SCREEN_GUTTER } from '@/constants/layout';
import { hideToast, useToastStore } from '@/stores/toastStore';

import { Banner } from './Banner';

const TOAST_DURATION_MS = 5000;

/** Keeps the toast below the header, so that it never covers the back button. */
const HEADER_CLEARANCE = 60;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, action } = toast;

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      style={[
        styles.toast,
        { top: insets.top + HEADER_CLEARANCE, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <Banner
        message={message}
        tone={tone}
        action={action && { label: action.label, onPress: handleActionPress }}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surfaceRaised,
    boxShadow: `0 8px 24px ${COLORS.background}`,
  },
});
