import { useKeepAwake } from 'expo-keep-awake';
import { type Dispatch, useCallback, useEffect, useReducer } from 'react';

import { buildDraftChanges } from '@/domain/ielts/speaking/speakingAttempt';
import {
  createSpeakingState,
  getCurrentStep,
  reduceSpeakingState,
  type SpeakingAction,
  type SpeakingProgress,
  type SpeakingState,
} from '@/domain/ielts/speaking/speakingReducer';
import {
  listSpeakingSteps,
  type SpeakingStep,
  type SpeakingTest,
} from '@/domain/ielts/speaking/speakingTest';
import type { TurnDetectionMode } from '@/domain/voice/spokenAnswer';
import { TURN_DETECTION_PREFERENCE } from '@/domain/voice/voicePreferences';
import { useFocusLoss } from '@/hooks/useFocusLoss';
import { usePreference } from '@/queries/account/preferences';
import { useSaveDraft } from '@/queries/ielts/attempts';
import { useMicrophonePermission } from '@/queries/voice/microphonePermission';
import type { AnswerRecorder } from '@/voice/AnswerRecorder';

import { useAdaptedQuestion } from './useAdaptedQuestion';
import { useExaminerSpeech } from './useExaminerSpeech';
import { useSpokenAnswer } from './useSpokenAnswer';

export type SpeakingTestFlow = {
  state: SpeakingState;
  /** Undefined once the test is complete. */
  step: SpeakingStep | undefined;
  dispatch: Dispatch<SpeakingAction>;
  recorder: AnswerRecorder;
  turnDetectionMode: TurnDetectionMode;
  selectManualMode(): void;
  pauseTest(): void;
  resumeTest(): Promise<void>;
  startAnswer(): void;
  skipQuestion(): void;
};

function usePreparationTimer(isPreparing: boolean, dispatch: Dispatch<SpeakingAction>): void {
  useEffect(() => {
    if (!isPreparing) return undefined;
    const intervalId = setInterval(() => dispatch({ type: 'preparation_second_elapsed' }), 1000);
    return () => clearInterval(intervalId);
  }, [dispatch, isPreparing]);
}

function useProgressSaving(attemptId: string, { phase, progress }: SpeakingState): void {
  const { mutate: saveDraft } = useSaveDraft<SpeakingProgress>(attemptId);
  const hasStarted = phase !== 'ready';
  useEffect(() => {
    if (hasStarted) saveDraft(buildDraftChanges(progress));
  }, [hasStarted, progress, saveDraft]);
}

export function useSpeakingTest(
  attemptId: string,
  test: SpeakingTest,
  storedProgress: SpeakingProgress,
): SpeakingTestFlow {
  const [state, dispatch] = useReducer(reduceSpeakingState, storedProgress, (progress) =>
    createSpeakingState(listSpeakingSteps(test), progress),
  );
  const { requestPermission } = useMicrophonePermission();
  const modePreference = usePreference(TURN_DETECTION_PREFERENCE);
  const step = getCurrentStep(state);
  const stepIndex = state.progress.turns.length;
  // Silence does not end the long turn.
  const turnDetectionMode = step?.part === 2 ? 'manual' : modePreference.value;
  const { recorder, startAnswer } = useSpokenAnswer({
    recordingId: `${attemptId}/${stepIndex}`,
    part: step?.part ?? 3,
    phase: state.phase,
    turnDetectionMode,
    dispatch,
  });
  const pauseTest = useCallback(() => dispatch({ type: 'paused' }), []);

  useFocusLoss(pauseTest);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useExaminerSpeech(state, dispatch);
  useAdaptedQuestion(test.part3Theme, state, dispatch);
  usePreparationTimer(state.phase === 'preparing', dispatch);
  useProgressSaving(attemptId, state);

  async function resumeTest(): Promise<void> {
    if (!(await requestPermission())) return;
    // An unreadable file costs only the unfinished answer, whose question is asked again.
    await recorder.restore().catch(() => recorder.discard());
    dispatch({ type: 'resumed', hasPartialAnswer: recorder.store.getState().status !== 'idle' });
  }

  function skipQuestion(): void {
    recorder.discard();
    dispatch({ type: 'question_skipped', stepIndex });
  }

  return {
    state,
    step,
    dispatch,
    recorder,
    turnDetectionMode,
    selectManualMode: () => modePreference.setValue('manual'),
    pauseTest,
    resumeTest,
    startAnswer,
    skipQuestion,
  };
}
