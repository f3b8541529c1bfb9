import { type ReactElement, useEffect, useRef } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { CallHeader } from '@/components/voice/CallHeader';
import { formatDuration } from '@/domain/formatting';
import type { SpeakingState } from '@/domain/ielts/speaking/speakingReducer';
import { type CueCard, PART_TITLES, type SpeakingStep } from '@/domain/ielts/speaking/speakingTest';
import type { SpeakingTestFlow } from '@/hooks/ielts/speaking/useSpeakingTest';
import { navigateBack } from '@/hooks/navigateBack';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { showToast } from '@/stores/toastStore';

import { AnswerFooter } from './AnswerFooter';
import { LongTurnView } from './LongTurnView';
import { QuestionView } from './QuestionView';

type SpeakingCallProps = { flow: SpeakingTestFlow; step: SpeakingStep; cueCard: CueCard };

function isBeforeLongTurn({ phase }: SpeakingState, { part }: SpeakingStep): boolean {
  return part === 2 && (phase === 'asking' || phase === 'preparing');
}

function formatSubtitle(state: SpeakingState, currentStep: SpeakingStep): string {
  const { part } = currentStep;
  // A short screen has no large timer, and the keyboard scrolls it out of view on the others.
  if (isBeforeLongTurn(state, currentStep)) {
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

export function SpeakingCall({ flow, step, cueCard }: SpeakingCallProps): ReactElement {
  const { state, pauseTest } = flow;
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isPreparing = isBeforeLongTurn(state, step);
  useAndroidBackButton(pauseTest);

  // Typing notes scrolls the cue card out of view, and the answer must start with it showing.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isPreparing, step.question]);

  return (
    <Screen
      glowCenterY={step.part === 2 ? undefined : 0.32}
      scrollViewProps={{ ref: scrollViewRef }}
      header={
        <CallHeader
          title={`Part ${step.part} of 3`}
          subtitle={formatSubtitle(state, step)}
          stepNumber={step.part}
          stepCount={3}
          onEnd={leaveTest}
        >
          <IconButton icon="pause" label="Pause" onPress={pauseTest} />
        </CallHeader>
      }
      footer={
        isPreparing ? (
          <Button label="Start speaking" trailingIcon="mic" onPress={flow.startAnswer} />
        ) : (
          <AnswerFooter flow={flow} isLongTurn={step.part === 2} />
        )
      }
    >
      {step.part === 2 ? (
        <LongTurnView flow={flow} cueCard={cueCard} isPreparing={isPreparing} />
      ) : (
        <QuestionView phase={state.phase} step={step} recorder={flow.recorder} />
      )}
    </Screen>
  );
}
