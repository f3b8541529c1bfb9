import { type Dispatch, useEffect, useRef } from 'react';

import {
  getCurrentStep,
  type SpeakingAction,
  type SpeakingState,
} from '@/domain/ielts/speaking/speakingReducer';
import { EXAMINER } from '@/domain/ielts/speaking/speakingTest';
import { useSpeechPlayer } from '@/hooks/voice/useSpeechPlayer';
import type { PlaybackResult } from '@/services/voice/AudioPlayer';
import type { SpeechPlayer } from '@/voice/SpeechPlayer';

async function speakTexts(speechPlayer: SpeechPlayer, texts: string[]): Promise<PlaybackResult> {
  texts.forEach((text) => speechPlayer.prefetch(text));
  for (const text of texts) {
    const result = await speechPlayer.speak(text);
    if (result !== 'ended') return result;
  }
  return 'ended';
}

/** Speaks each question, and fetches the next one's audio during the answer. */
export function useExaminerSpeech(state: SpeakingState, dispatch: Dispatch<SpeakingAction>): void {
  const speechPlayer = useSpeechPlayer(EXAMINER.voice);
  const spokenIntroductionRef = useRef('');
  const { introduction = '', question = '' } = getCurrentStep(state) ?? {};
  const isAsking = state.phase === 'asking';
  const upcomingStep = state.steps[state.progress.turns.length + (state.phase === 'ready' ? 0 : 1)];

  useEffect(() => {
    if (!isAsking) return undefined;
    const isIntroductionDue = introduction !== '' && introduction !== spokenIntroductionRef.current;
    spokenIntroductionRef.current = introduction;

    void speakTexts(speechPlayer, isIntroductionDue ? [introduction, question] : [question]).then(
      (result) => {
        if (result === 'interrupted') dispatch({ type: 'paused' });
        // The question is on screen, so the test goes on when its audio fails.
        else if (result !== 'stopped') dispatch({ type: 'question_ended' });
      },
    );
    return () => speechPlayer.stop();
  }, [dispatch, introduction, isAsking, question, speechPlayer]);

  useEffect(() => {
    if (upcomingStep?.introduction) speechPlayer.prefetch(upcomingStep.introduction);
    if (upcomingStep && upcomingStep.part !== 3) speechPlayer.prefetch(upcomingStep.question);
  }, [speechPlayer, upcomingStep]);
}
