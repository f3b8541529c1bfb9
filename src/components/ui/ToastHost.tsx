import { useSegments } from 'expo-router';
import { type ReactElement, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/colors';
import { RADII, SCREEN_GUTTER, SPACING } from '@/constants/layout';
import { useEntranceStyle } from '@/hooks/useEntranceStyle';
import { hideToast, registerToastHost, type Toast, useToastStore } from '@/stores/toastStore';

import { Banner } from './Banner';

const TOAST_DURATION_MS = 5000;

/** Keeps the toast below the header, so that it never covers the back button. */
const HEADER_CLEARANCE = 60;

type ToastHostProps = {
  /** For a sheet, which would stay open above the screen that the action opens. */
  isActionHidden?: boolean;
};

/** A Modal covers the root view, so each has its own host, and the newest host shows the toast. */
export function ToastHost({ isActionHidden }: ToastHostProps): ReactElement | null {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  useEffect(() => registerToastHost(hostId), [hostId]);

  return toast && <ToastBanner toast={toast} isActionHidden={isActionHidden} />;
}

function ToastBanner({ toast, isActionHidden }: ToastHostProps & { toast: Toast }): ReactElement {
  const { message, tone } = toast;
  // A screen opened over work in progress could open that record again, and each would overwrite it.
  const isOnTab = useSegments().some((segment) => segment === '(tabs)');
  const action = isOnTab && !isActionHidden ? toast.action : undefined;
  const insets = useSafeAreaInsets();
  const entranceStyle = useEntranceStyle(-SPACING.xxl);

  useEffect(() => {
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function handleActionPress(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      style={[
        styles.toast,
        entranceStyle,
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
