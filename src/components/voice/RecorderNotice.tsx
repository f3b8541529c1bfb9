import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { REJECTED_ANSWER_MESSAGES } from '@/domain/voice/spokenAnswer';
import type { AnswerRecorder } from '@/voice/AnswerRecorder';
import type { AnswerRecorderState } from '@/voice/answerRecorderState';

type RecorderNoticeProps = {
  recorder: AnswerRecorder;
  /** Set while hands-free is on, to offer tap-to-finish in a noisy place. */
  onSelectManualMode?: () => void;
};

const NOTICE_MESSAGES = {
  transcription_failed: "We couldn't write down your answer. The recording is safe.",
  offline: "Your recording is safe. We'll write it down when you're back online.",
  near_max_duration: 'Nearly out of time. Finish your point.',
  speech_missing: `${REJECTED_ANSWER_MESSAGES.no_speech}. Check that nothing covers the microphone.`,
  storage_error: "Your phone is out of space, so this recording can't be kept.",
  noise: "It's too noisy for hands-free.",
};

type NoticeKind = keyof typeof NOTICE_MESSAGES;

function getNoticeKind(state: AnswerRecorderState): NoticeKind | null {
  const isRecording = state.status === 'recording';
  if (isRecording && state.isNearMaxDuration) return 'near_max_duration';
  if (state.transcriptionStatus === 'failed') return 'transcription_failed';
  if (state.transcriptionStatus === 'offline') return 'offline';
  if (isRecording && state.isSpeechMissing) return 'speech_missing';
  if (state.hasStorageError) return 'storage_error';
  return isRecording && state.isNoisy ? 'noise' : null;
}

/** The recorder's most urgent warning, with its remedy. */
export function RecorderNotice({
  recorder,
  onSelectManualMode,
}: RecorderNoticeProps): ReactElement | null {
  const kind = useStore(recorder.store, getNoticeKind);
  if (kind === null || (kind === 'noise' && !onSelectManualMode)) return null;

  const actions: Partial<Record<NoticeKind, { label: string; onPress(): void }>> = {
    transcription_failed: { label: 'Retry', onPress: () => recorder.retryTranscription() },
    noise: { label: 'Switch to tap', onPress: () => onSelectManualMode?.() },
  };
  return <Banner tone="warning" message={NOTICE_MESSAGES[kind]} action={actions[kind]} />;
}
