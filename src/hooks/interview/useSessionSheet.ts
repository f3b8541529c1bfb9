import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { LiveInterview } from './useInterviewSession';

export type SessionSheet =
  { kind: 'end' | 'options' | 'transcript' | 'skip' } | { kind: 'correction'; turnIndex: number };

export type SessionSheetControls = {
  sheet: SessionSheet | null;
  openSheet(sheet: SessionSheet): void;
  closeSheet(): void;
};

/** The call pauses while a sheet is open, and resumes afterwards unless it was already paused. */
export function useSessionSheet({ state, controller }: LiveInterview): SessionSheetControls {
  const [sheet, setSheet] = useState<SessionSheet | null>(null);
  const [shouldResume, setShouldResume] = useState(false);

  function openSheet(nextSheet: SessionSheet): void {
    if (!sheet) setShouldResume(!state.isPaused);
    Keyboard.dismiss();
    controller.dispatch({ type: 'paused' });
    setSheet(nextSheet);
  }

  function closeSheet(): void {
    setSheet(null);
    if (shouldResume) controller.dispatch({ type: 'resumed' });
  }

  return { sheet, openSheet, closeSheet };
}
