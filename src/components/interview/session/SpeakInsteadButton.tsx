import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { getOpenTurn } from '@/domain/interview/interviewState';
import { useMicrophonePermission } from '@/queries/voice/microphonePermission';
import { showToast } from '@/stores/toastStore';

import { useJoinedInterview } from './SessionContext';

/** Returns a voice session to the call, unless that would lose typed words. */
export function SpeakInsteadButton(): ReactElement | null {
  const { state, controller } = useJoinedInterview();
  const { isDenied, requestPermission } = useMicrophonePermission();
  if (isDenied) return null;

  async function selectVoice(): Promise<void> {
    const draft = getOpenTurn(state)?.answerText.trim();
    const { transcript } = controller.call.getCurrentRecorder().store.getState();
    if (draft && draft !== transcript)
      showToast({ message: 'Send or clear what you typed first.' });
    else if (await requestPermission()) controller.call.switchToVoice();
  }

  return <IconButton icon="mic-outline" label="Speak instead" onPress={selectVoice} />;
}
