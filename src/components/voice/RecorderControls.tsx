import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import type { TurnDetectionMode } from '@/domain/voice/spokenAnswer';
import type { AnswerRecorder } from '@/voice/AnswerRecorder';
import type { AnswerRecorderState } from '@/voice/answerRecorderState';

import { RecordButton } from './RecordButton';

type RecorderControlsProps = {
  recorder: AnswerRecorder;
  turnDetectionMode: TurnDetectionMode;
  /** The caption while nothing is being recorded or transcribed. */
  idleCaption: string;
  isBusy?: boolean;
  onStart(): unknown;
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
};

export const SIDE_CONTROL_SIZE = 52;

const LISTENING_CAPTIONS: Record<TurnDetectionMode, string> = {
  automatic: 'Listening. Stop talking to finish.',
  manual: 'Listening. Tap when you finish.',
};

function getCaption(state: AnswerRecorderState, mode: TurnDetectionMode): string | null {
  if (state.countdownSec !== null)
    return `Finishing in ${state.countdownSec}. Keep talking to go on.`;
  if (state.status === 'recording') return LISTENING_CAPTIONS[mode];
  if (state.status !== 'transcribing') return null;
  return state.transcriptionStatus === 'pending'
    ? 'Writing down your answer…'
    : 'Your recording is saved.';
}

/** The record button between two optional controls, and a caption that includes the countdown. */
export function RecorderControls({
  recorder,
  turnDetectionMode,
  idleCaption,
  isBusy,
  onStart,
  leadingControl,
  trailingControl,
}: RecorderControlsProps): ReactElement {
  const isRecording = useStore(recorder.store, (state) => state.status === 'recording');
  const isTranscribing = useStore(
    recorder.store,
    (state) => state.status === 'transcribing' && state.transcriptionStatus === 'pending',
  );
  const isCountingDown = useStore(recorder.store, (state) => state.countdownSec !== null);
  const caption = useStore(recorder.store, (state) => getCaption(state, turnDetectionMode));

  function finishAnswer(): void {
    // A tap in the first second was meant to start the answer: a double tap, or a late one.
    if (recorder.store.getState().elapsedSec > 0) recorder.finish();
  }

  return (
    <Column gap="sm">
      <Row gap="xxl" justify="center">
        {leadingControl}
        <RecordButton
          isRecording={isRecording}
          isBusy={isBusy || isTranscribing}
          onPress={() => (isRecording ? finishAnswer() : onStart())}
        />
        {trailingControl}
      </Row>
      <AppText variant="secondary" color={isCountingDown ? COLORS.brandText : undefined} isCentered>
        {caption ?? idleCaption}
      </AppText>
    </Column>
  );
}
