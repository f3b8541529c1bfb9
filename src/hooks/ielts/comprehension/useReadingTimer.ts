import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { READING_TIME_LIMIT_SEC, type SetProgress } from '@/domain/ielts/comprehension/setAttempt';

/** Divides the time limit, so that the expiry is saved too. */
const SAVE_INTERVAL_SEC = 5;

/** Returns the remaining seconds. Time passes only while the app is in the foreground. */
export function useReadingTimer(
  initialElapsedSec: number,
  saveProgress: (changes: Partial<SetProgress>) => void,
): number {
  const [elapsedSec, setElapsedSec] = useState(initialElapsedSec);

  useEffect(() => {
    const intervalId = setInterval(() => {
      if (!focusManager.isFocused()) return;
      setElapsedSec((previousSec) => Math.min(previousSec + 1, READING_TIME_LIMIT_SEC));
    }, 1000);
    return () => clearInterval(intervalId);
  }, []);

  const savedElapsedSec = elapsedSec - (elapsedSec % SAVE_INTERVAL_SEC);
  useEffect(() => saveProgress({ elapsedSec: savedElapsedSec }), [saveProgress, savedElapsedSec]);

  return READING_TIME_LIMIT_SEC - elapsedSec;
}
