import * as Haptics from 'expo-haptics';

const FEEDBACK_BY_KIND = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof FEEDBACK_BY_KIND): void {
  // A device without a vibration motor rejects the call, which must not fail the action.
  FEEDBACK_BY_KIND[kind]().catch(() => undefined);
}
