import { type RefObject, useMemo, useRef, useState } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { type Answers, markAnswers, type QuestionMark } from '@/domain/ielts/comprehension/marking';
import type { Question } from '@/domain/ielts/questionSet';

export type ReviewPane = 'result' | 'questions' | 'source';

export type SetReviewState = {
  pane: ReviewPane;
  marks: QuestionMark[];
  selectedMark: QuestionMark;
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  showPane(pane: ReviewPane): void;
  showQuestion(number: number): void;
  scrollTo(offsetY: number): void;
};

export function useSetReview(questions: Question[], answers: Answers): SetReviewState {
  const marks = useMemo(() => markAnswers(questions, answers), [questions, answers]);
  const [pane, setPane] = useState<ReviewPane>('result');
  const [selectedNumber, setSelectedNumber] = useState(1);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  const selectedMark = marks[selectedNumber - 1];
  if (!selectedMark) throw new RangeError(`No mark for selectedNumber ${selectedNumber}`);

  function scrollTo(offsetY: number): void {
    scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
  }

  function showPane(nextPane: ReviewPane): void {
    scrollTo(0);
    setPane(nextPane);
  }

  function showQuestion(number: number): void {
    setSelectedNumber(number);
    showPane('questions');
  }

  return { pane, marks, selectedMark, scrollViewRef, showPane, showQuestion, scrollTo };
}
