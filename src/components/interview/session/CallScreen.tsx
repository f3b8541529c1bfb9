import { type ReactElement, useEffect } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { getAudioActivity, getOpenTurn } from '@/domain/interview/interviewState';
import { playHaptic } from '@/services/haptics';

import { AnswerStage } from './AnswerStage';
import { CallControls } from './CallControls';
import { InterviewerStage } from './InterviewerStage';
import { useJoinedInterview } from './SessionContext';
import { SessionHeader } from './SessionHeader';

/** The interview in voice mode. */
export function CallScreen(): ReactElement {
  const { state, controller, openSheet } = useJoinedInterview();
  const { isPaused, phase } = state;
  const answerTurn = phase === 'speaking' ? undefined : getOpenTurn(state);
  const isRecording = getAudioActivity(state) === 'recording';

  useEffect(() => {
    if (!isRecording) return undefined;
    playHaptic('impact');
    return () => playHaptic('impact');
  }, [isRecording]);

  return (
    <Screen
      glowCenterY={answerTurn ? 0.68 : 0.32}
      header={
        <SessionHeader>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume call' : 'Pause call'}
            onPress={() => controller.dispatch({ type: isPaused ? 'resumed' : 'paused' })}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label="Call options"
            onPress={() => openSheet({ kind: 'options' })}
          />
        </SessionHeader>
      }
      footer={<CallControls />}
    >
      {answerTurn ? <AnswerStage turn={answerTurn} /> : <InterviewerStage />}
    </Screen>
  );
}
