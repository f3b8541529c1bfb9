import { useEffect, useMemo } from 'react';

import { synthesizeSpeech } from '@/api/media';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { SpeechVoice } from '@/generated';
import { SpeechPlayer } from '@/voice/SpeechPlayer';

/** Unmounting stops the speech and aborts its requests. */
export function useSpeechPlayer(voice: SpeechVoice): SpeechPlayer {
  const { api } = useAccount();
  const { audioPlayer } = useServices();
  const speechPlayer = useMemo(
    () =>
      new SpeechPlayer({
        audioPlayer,
        synthesizeSpeech: (text, signal) => synthesizeSpeech(api, { text, voice }, signal),
      }),
    [api, audioPlayer, voice],
  );

  useEffect(() => () => speechPlayer.reset(), [speechPlayer]);
  return speechPlayer;
}
