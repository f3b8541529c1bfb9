import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { RecorderControls, SIDE_CONTROL_SIZE } from '@/components/voice/RecorderControls';
import { RecorderNotice } from '@/components/voice/RecorderNotice';
import { RecordingMeter } from '@/components/voice/RecordingMeter';
import type { SpeakingPhase } from '@/domain/ielts/speaking/speakingReducer';
import { REJECTED_ANSWER_MESSAGES } from '@/domain/voice/spokenAnswer';
import type { SpeakingTestFlow } from '@/hooks/ielts/speaking/useSpeakingTest';

import { SkipButton } from './SkipButton';

type AnswerFooterProps = { flow: SpeakingTestFlow; isLongTurn: boolean };

const REJECTION_HINTS: Partial<Record<SpeakingPhase, string>> = {
  too_short: `${REJECTED_ANSWER_MESSAGES.too_short}. Add a reason or an example.`,
  no_speech: `${REJECTED_ANSWER_MESSAGES.no_speech}. Move closer to the microphone and try again.`,
};

const IDLE_CAPTIONS: Partial<Record<SpeakingPhase, string>> = {
  loading_question: 'The next question is on its way',
  asking: 'Tap to answer now',
  too_short: 'Tap to say more',
};

export function AnswerFooter({ flow, isLongTurn }: AnswerFooterProps): ReactElement {
  const { state, recorder, turnDetectionMode, dispatch } = flow;
  const isLoading = state.phase === 'loading_question';
  const hasTurnEnded = useStore(recorder.store, ({ status }) => status === 'transcribing');
  const rejectionHint = REJECTION_HINTS[state.phase];
  const repeatButton = (
    <IconButton
      icon="repeat"
      label="Repeat the question"
      size={SIDE_CONTROL_SIZE}
      isDisabled={isLoading}
      onPress={() => dispatch({ type: 'question_repeated' })}
    />
  );

  return (
    <>
      {rejectionHint && <Banner tone="warning" message={rejectionHint} />}
      <RecorderNotice
        recorder={recorder}
        onSelectManualMode={turnDetectionMode === 'automatic' ? flow.selectManualMode : undefined}
      />
      {state.phase === 'answering' && !hasTurnEnded && (
        <RecordingMeter recorder={recorder} isCompact={isLongTurn} />
      )}
      <RecorderControls
        recorder={recorder}
        turnDetectionMode={turnDetectionMode}
        idleCaption={IDLE_CAPTIONS[state.phase] ?? 'Tap to answer'}
        isBusy={isLoading}
        onStart={flow.startAnswer}
        leadingControl={!isLongTurn && repeatButton}
        trailingControl={
          !isLongTurn && <SkipButton key={state.progress.turns.length} flow={flow} />
        }
      />
    </>
  );
}
