import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { CallHeader } from '@/components/voice/CallHeader';
import { RecorderControls, SIDE_CONTROL_SIZE } from '@/components/voice/RecorderControls';
import { RecorderNotice } from '@/components/voice/RecorderNotice';
import { RecordingMeter } from '@/components/voice/RecordingMeter';
import { formatDuration } from '@/domain/formatting';
import type { SpeakingPhase } from '@/domain/ielts/speaking/speakingReducer';
import { type CueCard, PART_TITLES, type SpeakingStep } from '@/domain/ielts/speaking/speakingTest';
import { REJECTED_ANSWER_MESSAGES } from '@/domain/voice/spokenAnswer';
import type { SpeakingTestFlow } from '@/hooks/ielts/speaking/useSpeakingTest';
import { navigateBack } from '@/hooks/navigateBack';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { showToast } from '@/stores/toastStore';

import { LongTurnView } from './LongTurnView';
import { QuestionView } from './QuestionView';

type SpeakingCallProps = { flow: SpeakingTestFlow; step: SpeakingStep; cueCard: CueCard };

const REJECTION_HINTS: Partial<Record<SpeakingPhase, string>> = {
  too_short: `${REJECTED_ANSWER_MESSAGES.too_short}. Add a reason or an example.`,
  no_speech: `${REJECTED_ANSWER_MESSAGES.no_speech}. Move closer to the microphone and try again.`,
};

const IDLE_CAPTIONS: Partial<Record<SpeakingPhase, string>> = {
  loading_question: 'The next question is on its way',
  asking: 'Tap to answer now',
  too_short: 'Tap to say more',
};

function formatSubtitle({ state }: SpeakingTestFlow, { part }: SpeakingStep): string {
  // The keyboard scrolls the large timer out of view while the learner types notes.
  if (state.phase === 'preparing') {
    return `${formatDuration(state.progress.remainingPreparationSec)} to prepare`;
  }
  if (part === 2) return PART_TITLES[part];
  const questionCount = state.steps.filter((step) => step.part === part).length;
  const turnCount = state.progress.turns.filter((turn) => turn.part === part).length;
  return `${PART_TITLES[part]} · ${turnCount + 1} of ${questionCount}`;
}

function leaveTest(): void {
  showToast({ message: 'Saved. You can continue this test later.', tone: 'success' });
  navigateBack();
}

function AnswerFooter({ flow, step }: Omit<SpeakingCallProps, 'cueCard'>): ReactElement {
  const { state, recorder, turnDetectionMode, dispatch } = flow;
  const isLoading = state.phase === 'loading_question';
  const rejectionHint = REJECTION_HINTS[state.phase];
  const sideControlProps = { size: SIDE_CONTROL_SIZE, isDisabled: isLoading };

  return (
    <>
      {rejectionHint && <Banner tone="warning" message={rejectionHint} />}
      <RecorderNotice
        recorder={recorder}
        onSelectManualMode={turnDetectionMode === 'automatic' ? flow.selectManualMode : undefined}
      />
      {state.phase === 'answering' && (
        <RecordingMeter recorder={recorder} waveformHeight={step.part === 2 ? 32 : undefined} />
      )}
      <RecorderControls
        recorder={recorder}
        turnDetectionMode={turnDetectionMode}
        idleCaption={IDLE_CAPTIONS[state.phase] ?? 'Tap to answer'}
        isBusy={isLoading}
        onStart={flow.startAnswer}
        leadingControl={
          step.part !== 2 && (
            <IconButton
              {...sideControlProps}
              icon="repeat"
              label="Repeat the question"
              onPress={() => dispatch({ type: 'question_repeated' })}
            />
          )
        }
        trailingControl={
          step.part !== 2 && (
            <IconButton
              {...sideControlProps}
              icon="play-skip-forward-outline"
              label="Skip this question"
              onPress={flow.skipQuestion}
            />
          )
        }
      />
    </>
  );
}

export function SpeakingCall({ flow, step, cueCard }: SpeakingCallProps): ReactElement {
  const { state, dispatch } = flow;
  const pauseTest = (): void => dispatch({ type: 'paused' });
  const isBeforeLongTurn =
    step.part === 2 && (state.phase === 'asking' || state.phase === 'preparing');
  useAndroidBackButton(pauseTest);

  return (
    <Screen
      glowCenterY={step.part === 2 ? undefined : 0.32}
      header={
        <CallHeader
          title={`Part ${step.part} of 3`}
          subtitle={formatSubtitle(flow, step)}
          stepNumber={step.part}
          stepCount={3}
          onEnd={leaveTest}
        >
          <IconButton icon="pause" label="Pause" onPress={pauseTest} />
        </CallHeader>
      }
      footer={
        isBeforeLongTurn ? (
          <Button label="Start speaking" trailingIcon="mic" onPress={flow.startAnswer} />
        ) : (
          <AnswerFooter flow={flow} step={step} />
        )
      }
    >
      {step.part === 2 ? (
        <LongTurnView flow={flow} cueCard={cueCard} isPreparing={isBeforeLongTurn} />
      ) : (
        <QuestionView phase={state.phase} step={step} recorder={flow.recorder} />
      )}
    </Screen>
  );
}
