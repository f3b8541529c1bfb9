import type { ReactElement } from 'react';

import type { SpeakingAttempt } from '@/domain/ielts/speaking/speakingAttempt';
import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';
import { useSpeakingTest } from '@/hooks/ielts/speaking/useSpeakingTest';

import { SpeakingCall } from './SpeakingCall';
import { SpeakingLobby } from './SpeakingLobby';

type SpeakingTestScreenProps = { attempt: SpeakingAttempt; test: SpeakingTest };

export function SpeakingTestScreen({
  attempt,
  test,
}: SpeakingTestScreenProps): ReactElement | null {
  const flow = useSpeakingTest(attempt.id, test, attempt.progress);
  const { step, state } = flow;
  if (!step) return null;

  return state.phase === 'ready' || state.phase === 'paused' ? (
    <SpeakingLobby
      attempt={attempt}
      part={step.part}
      isPaused={state.phase === 'paused'}
      onStart={flow.resumeTest}
    />
  ) : (
    <SpeakingCall flow={flow} step={step} cueCard={test.cueCard} />
  );
}
