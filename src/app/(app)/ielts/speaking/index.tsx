import type { ReactElement } from 'react';

import { MaterialListScreen } from '@/components/ielts/MaterialListScreen';
import { AppText } from '@/components/ui/AppText';
import { MicrophoneRefusedBanner } from '@/components/voice/MicrophoneRefusedBanner';
import { COLORS } from '@/constants/colors';
import { SPEAKING_TESTS } from '@/content/ielts/speaking';
import { buildSpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import { useQuotaGate } from '@/hooks/billing/useQuotaGate';
import { useIeltsTrack } from '@/hooks/ielts/useIeltsTrack';
import { useMicrophonePermission } from '@/queries/voice/microphonePermission';

const SECTIONS = [
  {
    materials: SPEAKING_TESTS.map((test) => ({ ...test, subtitle: `Discuss ${test.part3Theme}` })),
  },
];

export default function SpeakingListScreen(): ReactElement {
  const track = useIeltsTrack();
  const { ensureQuota } = useQuotaGate('ieltsEvaluations');
  const { isDenied } = useMicrophonePermission();

  return (
    <MaterialListScreen
      module="speaking"
      sections={SECTIONS}
      buildAttempt={(test) => buildSpeakingAttempt(test, track)}
      ensureCanStart={ensureQuota}
    >
      {isDenied && <MicrophoneRefusedBanner message="Microphone access is off." />}
      <AppText color={COLORS.textSecondary}>
        11–14 minutes with a spoken examiner, in three parts. The test is the same for Academic and
        General Training.
      </AppText>
    </MaterialListScreen>
  );
}
