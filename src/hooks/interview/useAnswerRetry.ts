import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import { getErrorMessage } from '@/domain/errors';
import {
  type Answer,
  type AnswerRetry,
  getRetryDraft,
  getTurnKey,
  isScoredRetry,
  type SessionAndTurn,
} from '@/domain/interview/answerFeedback';
import { EMPTY_ANSWER } from '@/domain/interview/sessionChanges';
import { type AnswerResult, REJECTED_ANSWER_MESSAGES } from '@/domain/voice/spokenAnswer';
import { useSaveRetryDraft, useSubmitRetry } from '@/queries/interview/answerFeedback';
import { useMicrophonePermission } from '@/queries/voice/microphonePermission';
import { playHaptic } from '@/services/haptics';
import type { AnswerRecorder } from '@/voice/AnswerRecorder';

import { getComparisonHref } from './interviewRoutes';
import { useAnswerRecorder } from '../voice/useAnswerRecorder';

const MICROPHONE_UNAVAILABLE_MESSAGE = "We couldn't start the microphone. Try again, or type.";

export type AnswerRetryFlow = {
  /** `recorded`: a spoken answer is complete and has no feedback yet. */
  step: 'typing' | 'recording' | 'recorded';
  draft: AnswerRetry;
  recorder: AnswerRecorder;
  isSubmitting: boolean;
  isMicrophoneRefused: boolean;
  errorMessage?: string;
  editText(answerText: string): void;
  switchToTyping(): void;
  switchToVoice(): void;
  startRecording(): Promise<void>;
  discardRecording(): void;
  submit(): Promise<void>;
};

export function useAnswerRetry(target: SessionAndTurn, retries: AnswerRetry[]): AnswerRetryFlow {
  const turnKey = getTurnKey(target);
  const [draft, setDraft] = useState(() => getRetryDraft(retries));
  const [isTyping, setIsTyping] = useState(
    draft.answerText ? !draft.metrics : !target.turn.metrics,
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isMicrophoneRefused, setIsMicrophoneRefused] = useState(false);
  /** The start of the recorder's transcript that is already in the draft. */
  const copiedTranscriptRef = useRef('');
  const navigation = useNavigation();
  const { requestPermission } = useMicrophonePermission();
  const saveDraft = useSaveRetryDraft(turnKey);
  const submitRetry = useSubmitRetry(target);
  const recorder = useAnswerRecorder({
    recordingId: `${turnKey.sessionId}/${turnKey.turnIndex}-retry-${draft.retryNumber}`,
    turnDetectionMode: 'manual',
    onEvent: (event) => event.type === 'finished' && handleRecordingResult(event.result),
  });
  const voiceStep = draft.metrics ? 'recorded' : 'recording';
  const step = isTyping ? 'typing' : voiceStep;

  useEffect(() => {
    if (step === 'recording') recorder.restore().catch(() => recorder.discard());
  }, [recorder, step]);
  useFocusEffect(useCallback(() => () => recorder.pause(), [recorder]));

  // The feedback can come from a request that an earlier visit to this screen sent.
  const isScored = retries.filter(isScoredRetry).length >= draft.retryNumber;
  const comparisonHref = getComparisonHref(turnKey, draft.retryNumber);
  useEffect(() => {
    if (!isScored) return;
    playHaptic('success');
    router.replace(comparisonHref);
  }, [isScored, comparisonHref]);

  // Words that were spoken just before a switch to typing are transcribed after it.
  const handleTranscriptChange = useEffectEvent((transcript: string) => {
    if (transcript === '') copiedTranscriptRef.current = '';
    else if (isTyping) copyNewWords();
  });
  useEffect(
    () =>
      recorder.store.subscribe(({ transcript }, previousState) => {
        if (transcript !== previousState.transcript) handleTranscriptChange(transcript);
      }),
    [recorder],
  );

  function updateDraft(answer: Answer): AnswerRetry {
    const nextDraft = { ...draft, ...answer };
    setDraft(nextDraft);
    setErrorMessage(undefined);
    saveDraft.mutate(nextDraft);
    return nextDraft;
  }

  function editText(answerText: string): void {
    updateDraft({ ...EMPTY_ANSWER, answerText });
  }

  function copyNewWords(): void {
    const { transcript } = recorder.store.getState();
    const newWords = transcript.slice(copiedTranscriptRef.current.length).trim();
    copiedTranscriptRef.current = transcript;
    editText([draft.answerText, newWords].filter(Boolean).join(' '));
  }

  function submitDraft(submittedDraft: AnswerRetry): Promise<void> {
    setErrorMessage(undefined);
    return submitRetry
      .mutateAsync(submittedDraft)
      .catch((error) => setErrorMessage(`Your answer is saved. ${getErrorMessage(error)}`));
  }

  function handleRecordingResult(result: AnswerResult): void {
    if (isTyping) return;
    if (result.status === 'answered') {
      const { transcript: answerText, recordingId, metrics } = result.answer;
      void submitDraft(updateDraft({ answerText, recordingId, metrics }));
      return;
    }
    recorder.discard();
    playHaptic('warning');
    setErrorMessage(REJECTED_ANSWER_MESSAGES[result.status]);
  }

  function switchToTyping(): void {
    recorder.pause();
    copyNewWords();
    setIsTyping(true);
  }

  function switchToVoice(): void {
    const { transcript, transcriptionStatus } = recorder.store.getState();
    const isRecordingInDraft = transcript !== '' && transcriptionStatus === 'complete';
    if (isRecordingInDraft) recorder.discard();
    setIsTyping(false);
  }

  function discardRecording(): void {
    recorder.discard();
    // A draft without metrics was typed, and is kept.
    if (draft.metrics) updateDraft(EMPTY_ANSWER);
  }

  async function startRecording(): Promise<void> {
    setErrorMessage(undefined);
    const isGranted = await requestPermission();
    // A recording that started after the screen closed could never be stopped.
    if (!navigation.isFocused()) return;
    setIsMicrophoneRefused(!isGranted);
    if (!isGranted) return switchToTyping();
    await recorder.start().catch(() => setErrorMessage(MICROPHONE_UNAVAILABLE_MESSAGE));
  }

  return {
    step,
    draft,
    recorder,
    isSubmitting: submitRetry.isPending,
    isMicrophoneRefused,
    errorMessage,
    editText,
    switchToTyping,
    switchToVoice,
    startRecording,
    discardRecording,
    submit: () => submitDraft({ ...draft, answerText: draft.answerText.trim() }),
  };
}
