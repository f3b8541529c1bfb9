import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useRecordingStore } from '@/queries/voice/recordings';
import { showToast } from '@/stores/toastStore';

type RecordingPlayback = { isPlaying: boolean; positionMs: number; togglePlayback(): void };

/** Plays one stored recording, and stops when its screen loses focus. */
export function useRecordingPlayback(recordingId: string): RecordingPlayback {
  const { audioPlayer } = useServices();
  const recordingStore = useRecordingStore();
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  const stopPlayback = useCallback(() => {
    if (!controllerRef.current) return;
    controllerRef.current.abort();
    audioPlayer.stop();
  }, [audioPlayer]);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));

  async function playRecording(signal: AbortSignal): Promise<void> {
    // Another recording may be playing from the file that `preparePlayback` overwrites.
    audioPlayer.stop();
    const uri = await recordingStore.preparePlayback(recordingId).catch(() => null);
    if (signal.aborted) return;

    const result = uri
      ? await audioPlayer.play(uri, {
          startPositionMs: positionMs,
          onProgress: (progress) => setPositionMs(progress.positionMs),
        })
      : 'failed';
    if (result === 'ended') setPositionMs(0);
    if (result === 'failed')
      showToast({ message: "We couldn't play that recording.", tone: 'error' });
  }

  function togglePlayback(): void {
    if (controllerRef.current) return stopPlayback();
    controllerRef.current = new AbortController();
    setIsPlaying(true);
    void playRecording(controllerRef.current.signal).finally(() => {
      controllerRef.current = null;
      setIsPlaying(false);
    });
  }

  return { isPlaying, positionMs, togglePlayback };
}
