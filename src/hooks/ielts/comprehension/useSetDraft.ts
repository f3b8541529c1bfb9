import { useCallback, useRef, useState } from 'react';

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
  submitAnswers(): void;
};

export function useSetDraft(
  attempt: SetAttempt,
  module: ComprehensionModule,
  questions: Question[],
): SetDraft {
  const { mutate: saveDraft } = useSaveDraft<SetProgress>(attempt.id);
  const scoreAttempt = useScoreAttempt(attempt.id);
  const [answers, setAnswers] = useState(attempt.progress.answers);
  // The timer and the player save between renders, and must not overwrite a newer answer.
  const progressRef = useRef(attempt.progress);

  const saveProgress = useCallback(
    (changes: Partial<SetProgress>) => {
      const progress = { ...progressRef.current, ...changes };
      progressRef.current = progress;
      setAnswers(progress.answers);
      saveDraft({ progress, progressCount: countAnsweredMarks(progress.answers) });
    },
    [saveDraft],
  );

  function submitAnswers(): void {
    // The review marks the stored answers, so an earlier failed write is repeated first.
    saveProgress({});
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
