import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `onFocusLoss`, which must be memoised, when the user leaves the screen or the app. The iOS
 * `inactive` state does not count: audio continues under Control Centre and system prompts, and the
 * voice services report a phone call themselves.
 */
export function useFocusLoss(onFocusLoss: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') onFocusLoss();
      });
      return () => {
        subscription.remove();
        onFocusLoss();
      };
    }, [onFocusLoss]),
  );
}
