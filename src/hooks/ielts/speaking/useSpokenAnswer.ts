import { type Dispatch, useCallback, useEffect } from 'react';

import { ANSWER_TIMINGS, isAnswerComplete } from '@/domain/ielts/speaking/speakingAnswerRules';
import type { SpeakingAction, SpeakingPhase } from '@/domain/ielts/speaking/speakingReducer';
import type { SpeakingPart } from '@/domain/ielts/speaking/speakingTest';
import type { TurnDetectionMode } from '@/domain/voice/spokenAnswer';
import { useAnswerRecorder } from '@/hooks/voice/useAnswerRecorder';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toastStore';
import type { AnswerRecorder } from '@/voice/AnswerRecorder';
import type { AnswerRecorderEvent } from '@/voice/answerRecorderState';

type SpokenAnswerOptions = {
  recordingId: string;
  part: SpeakingPart;
  phase: SpeakingPhase;
  turnDetectionMode: TurnDetectionMode;
  dispatch: Dispatch<SpeakingAction>;
};

type SpokenAnswerControls = { recorder: AnswerRecorder; startAnswer(): void };

/** Records while the phase is `answering`, and reports the recorder's results to the reducer. */
export function useSpokenAnswer({
  recordingId,
  part,
  phase,
  turnDetectionMode,
  dispatch,
}: SpokenAnswerOptions): SpokenAnswerControls {
  const isAnswering = phase === 'answering';
  const recorder = useAnswerRecorder({
    recordingId,
    turnDetectionMode,
    timings: ANSWER_TIMINGS[part],
    onEvent: (event) => handleEvent(event),
  });

  function handleEvent(event: AnswerRecorderEvent): void {
    if (event.type === 'interrupted') dispatch({ type: 'paused' });
    if (event.type === 'pause_transcribed' && isAnswerComplete(part, event.answer)) {
      recorder.markAnswerComplete();
    }
    if (event.type === 'finished') {
      if (event.result.status !== 'answered') playHaptic('warning');
      dispatch({ type: 'answer_finished', result: event.result });
    }
  }

  const startRecorder = useCallback(() => {
    recorder.start().catch(() => {
      showToast({
        message: "The microphone isn't available. Another app may be using it.",
        tone: 'error',
      });
      dispatch({ type: 'paused' });
    });
  }, [dispatch, recorder]);

  useEffect(() => {
    if (!isAnswering) return undefined;
    startRecorder();
    return () => recorder.pause();
  }, [isAnswering, recorder, startRecorder]);

  return {
    recorder,
    // The phase stays `answering` while an ended turn waits for its transcript.
    startAnswer: () => (isAnswering ? startRecorder() : dispatch({ type: 'answer_started' })),
  };
}
