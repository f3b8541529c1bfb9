import type { ReactElement } from 'react';

import { type DescribedChoice, OptionList } from '@/components/ui/OptionList';
import type { TurnDetectionMode } from '@/domain/voice/spokenAnswer';
import { TURN_DETECTION_PREFERENCE } from '@/domain/voice/voicePreferences';
import { usePreference } from '@/queries/account/preferences';

const TURN_DETECTION_OPTIONS: DescribedChoice<TurnDetectionMode>[] = [
  {
    value: 'automatic',
    label: 'Hands-free',
    description: 'Your answer ends when you stop talking',
    icon: 'call-outline',
  },
  {
    value: 'manual',
    label: 'Tap to finish',
    description: 'For noisy places, or time to think',
    icon: 'hand-left-outline',
  },
];

export function TurnDetectionOptions(): ReactElement {
  const { value, setValue } = usePreference(TURN_DETECTION_PREFERENCE);
  return (
    <OptionList
      label="How your answers end"
      options={TURN_DETECTION_OPTIONS}
      value={value}
      onChange={setValue}
    />
  );
}
