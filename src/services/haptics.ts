import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

const IOS_FEEDBACK: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** The functions above would run Android's vibration motor for 40 ms or more. These are its taps. */
const ANDROID_FEEDBACK: Record<HapticKind, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  impact: AndroidHaptics.Virtual_Key,
  success: AndroidHaptics.Confirm,
  warning: AndroidHaptics.Reject,
};

export function playHaptic(kind: HapticKind): void {
  const feedback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(ANDROID_FEEDBACK[kind])
      : IOS_FEEDBACK[kind]();
  // Android 10 and older reject `Confirm` and `Reject`, which must not fail the action.
  feedback.catch(() => undefined);
}
