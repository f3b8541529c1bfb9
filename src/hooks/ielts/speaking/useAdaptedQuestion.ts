import { type Dispatch, useEffect } from 'react';

import { fetchDiscussionQuestion } from '@/api/ielts';
import { useAccount } from '@/context/AccountContext';
import { buildRequestAnswers } from '@/domain/ielts/speaking/speakingAttempt';
import {
  getCurrentStep,
  type SpeakingAction,
  type SpeakingState,
} from '@/domain/ielts/speaking/speakingReducer';

/** Fetches a Part 3 question that follows from the answers, or else uses the prepared one. */
export function useAdaptedQuestion(
  theme: string,
  state: SpeakingState,
  dispatch: Dispatch<SpeakingAction>,
): void {
  const { api } = useAccount();
  const { turns } = state.progress;
  const referenceQuestion =
    state.phase === 'loading_question' ? getCurrentStep(state)?.question : undefined;

  useEffect(() => {
    if (referenceQuestion === undefined) return undefined;
    const controller = new AbortController();
    const answers = buildRequestAnswers(turns.filter((turn) => turn.part !== 1));

    void fetchDiscussionQuestion(api, { theme, referenceQuestion, answers }, controller.signal)
      .catch(() => referenceQuestion)
      .then((question) => {
        if (!controller.signal.aborted) dispatch({ type: 'question_loaded', question });
      });
    return () => controller.abort();
  }, [api, dispatch, referenceQuestion, theme, turns]);
}
