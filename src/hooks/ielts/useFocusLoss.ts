import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Calls `onFocusLoss`, which must be memoised, when the screen or the app loses focus. */
export function useFocusLoss(onFocusLoss: () => void): void {
  useFocusEffect(
    useCallback(() => {
      const unsubscribe = focusManager.subscribe((isFocused) => {
        if (!isFocused) onFocusLoss();
      });
      return () => {
        unsubscribe();
        onFocusLoss();
      };
    }, [onFocusLoss]),
  );
}
