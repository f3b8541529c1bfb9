import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playHaptic } from '@/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn().mockResolvedValue(undefined),
  performAndroidHapticsAsync: jest.fn().mockResolvedValue(undefined),
}));

it("uses the platform's own feedback, which on Android needs no VIBRATE permission", () => {
  playHaptic('success');

  const calls = {
    ios: jest.mocked(notificationAsync).mock.calls,
    android: jest.mocked(performAndroidHapticsAsync).mock.calls,
  };
  expect(calls).toEqual(
    Platform.select({
      ios: { ios: [['success']], android: [] },
      android: { ios: [], android: [['confirm']] },
    }),
  );
});
