import { useEffect, useEffectEvent, useMemo } from 'react';

import { transcribeAudio } from '@/api/media';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useRecordingStore } from '@/queries/voice/recordings';
import { playHaptic } from '@/services/haptics';
import { AnswerRecorder, type AnswerRecorderOptions } from '@/voice/AnswerRecorder';

import { useIsOnline } from '../useIsOnline';

type UseAnswerRecorderOptions = AnswerRecorderOptions &
  Required<Pick<AnswerRecorderOptions, 'onEvent' | 'turnDetectionMode'>>;

/**
 * The recorder of one answer. It is replaced when `recordingId` or `timings` changes, so `timings`
 * must be a constant. Unmounting stops the microphone and keeps the file.
 */
export function useAnswerRecorder({
  recordingId,
  turnDetectionMode,
  timings,
  onEvent,
}: UseAnswerRecorderOptions): AnswerRecorder {
  const { api } = useAccount();
  const { microphone } = useServices();
  const recordingStore = useRecordingStore();
  const isOnline = useIsOnline();
  const handleEvent = useEffectEvent(onEvent);

  const recorder = useMemo(
    () =>
      new AnswerRecorder(
        {
          microphone,
          recordingStore,
          transcribeAudio: (wavBytes, signal) => transcribeAudio(api, wavBytes, signal),
        },
        { recordingId, timings },
      ),
    [api, microphone, recordingId, recordingStore, timings],
  );

  useEffect(() => {
    recorder.setEventListener((event) => handleEvent(event));
    const unsubscribe = recorder.store.subscribe((state, previousState) => {
      if ((state.status === 'recording') !== (previousState.status === 'recording')) {
        playHaptic('impact');
      }
    });
    return () => {
      unsubscribe();
      recorder.reset();
    };
  }, [recorder]);
  useEffect(() => recorder.setOnline(isOnline), [recorder, isOnline]);
  useEffect(() => recorder.setTurnDetectionMode(turnDetectionMode), [recorder, turnDetectionMode]);

  return recorder;
}
