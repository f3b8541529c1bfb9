import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MicrophoneRefusedBanner } from '@/components/voice/MicrophoneRefusedBanner';
import { RecordingsUsageCard } from '@/components/voice/RecordingsUsageCard';
import { TurnDetectionOptions } from '@/components/voice/TurnDetectionOptions';
import { useMicrophonePermission } from '@/queries/voice/microphonePermission';

export default function VoiceSettingsScreen(): ReactElement {
  const { isDenied } = useMicrophonePermission();
  return (
    <Screen header={<ScreenHeader title="Voice and recordings" />}>
      {isDenied && <MicrophoneRefusedBanner message="Microphone access is off." />}
      <SectionHeader title="How your answers end" />
      <TurnDetectionOptions />
      <SectionHeader title="Recordings" />
      <RecordingsUsageCard />
    </Screen>
  );
}
