import { useEffect, useState } from 'react';

import type { TurnDetectionMode } from '@/domain/voice/spokenAnswer';
import { TURN_DETECTION_PREFERENCE } from '@/domain/voice/voicePreferences';
import { usePreference } from '@/queries/account/preferences';

import type { LiveInterview } from './useInterviewSession';

export type TurnDetection = { mode: TurnDetectionMode; setMode(mode: TurnDetectionMode): void };

/** System design starts in manual mode, because candidates think in silence there. */
export function useTurnDetectionMode({ state, controller }: LiveInterview): TurnDetection {
  const preference = usePreference(TURN_DETECTION_PREFERENCE);
  const [callMode, setCallMode] = useState<TurnDetectionMode | null>(
    state.session.type === 'system_design' ? 'manual' : null,
  );
  const mode = callMode ?? preference.value;
  useEffect(() => controller.call.recorders.setTurnDetectionMode(mode), [controller, mode]);

  function setMode(selectedMode: TurnDetectionMode): void {
    setCallMode(selectedMode);
    preference.setValue(selectedMode);
  }
  return { mode, setMode };
}
