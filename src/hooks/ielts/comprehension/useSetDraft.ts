import { useCallback, useRef, useState } from 'react';

import type { DraftChanges } from '@/domain/ielts/attempt';
import type { ComprehensionModule } from '@/domain/ielts/comprehension/bands';
import {
  type Answer,
  type Answers,
  countAnsweredMarks,
} from '@/domain/ielts/comprehension/marking';
import {
  calculateSetResult,
  type SetAttempt,
  type SetProgress,
} from '@/domain/ielts/comprehension/setAttempt';
import type { Question } from '@/domain/ielts/questionSet';
import { useSaveDraft, useScoreAttempt } from '@/queries/ielts/attempts';
import { playHaptic } from '@/services/haptics';

export type SetDraft = {
  answers: Answers;
  isSubmitting: boolean;
  setAnswer(questionIndex: number, answer: Answer): void;
  saveProgress(changes: Partial<SetProgress>): void;
  /** Never rejects. */
  submitAnswers(): Promise<void>;
};

function buildDraftChanges(progress: SetProgress): DraftChanges<SetProgress> {
  return { progress, progressCount: countAnsweredMarks(progress.answers) };
}

export function useSetDraft(
  attempt: SetAttempt,
  module: ComprehensionModule,
  questions: Question[],
): SetDraft {
  const { mutate: saveDraft, mutateAsync: saveDraftAsync } = useSaveDraft<SetProgress>(attempt.id);
  const scoreAttempt = useScoreAttempt(attempt.id);
  const [answers, setAnswers] = useState(attempt.progress.answers);
  // The timer and the player save between renders, and must not overwrite a newer answer.
  const progressRef = useRef(attempt.progress);

  const saveProgress = useCallback(
    (changes: Partial<SetProgress>) => {
      const progress = { ...progressRef.current, ...changes };
      progressRef.current = progress;
      setAnswers(progress.answers);
      saveDraft(buildDraftChanges(progress));
    },
    [saveDraft],
  );

  async function submitAnswers(): Promise<void> {
    try {
      // The review marks the stored answers, and an earlier write may be pending or have failed.
      await saveDraftAsync(buildDraftChanges(progressRef.current));
    } catch {
      // The mutation reports the failure as a toast, and the answers stay editable.
      return;
    }
    playHaptic('success');
    scoreAttempt.mutate(calculateSetResult(questions, answers, module, attempt.track));
  }

  return {
    answers,
    isSubmitting: scoreAttempt.isPending,
    setAnswer: (questionIndex, answer) =>
      saveProgress({ answers: { ...progressRef.current.answers, [questionIndex]: answer } }),
    saveProgress,
    submitAnswers,
  };
}
