import { type RefObject, useEffect, useRef } from 'react';
import type { LayoutRectangle, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { locateOffset } from '@/domain/ielts/speaking/speakingAttempt';
import type { SpeakingTurn } from '@/domain/ielts/speaking/speakingReducer';

import type { AnnotationSelection } from '../useAnnotationSelection';

/** The approximate height of the question and the replay row above an answer's text. */
const CARD_HEADER_HEIGHT = 150;

type AnswerScroll = {
  scrollRef: RefObject<ScrollView | null>;
  /** For each answer's card, which must be a direct child of the scroll view. */
  onAnswerLayout(turnIndex: number, layout: LayoutRectangle): void;
};

/** Scrolls to the answer that holds the selected annotation. */
export function useAnswerScroll(
  turns: SpeakingTurn[],
  { annotations, selectedIndex }: AnnotationSelection,
): AnswerScroll {
  const scrollRef = useRef<ScrollView>(null);
  const layoutsRef = useRef(new Map<number, LayoutRectangle>());
  const animated = !useReducedMotion();
  const annotation = selectedIndex === null ? undefined : annotations[selectedIndex];

  useEffect(() => {
    if (!annotation) return;
    const { turnIndex, fraction } = locateOffset(turns, annotation.startIndex);
    const card = layoutsRef.current.get(turnIndex);
    if (!card) return;
    scrollRef.current?.scrollTo({
      y: card.y + (card.height - CARD_HEADER_HEIGHT) * fraction,
      animated,
    });
  }, [animated, annotation, turns]);

  return {
    scrollRef,
    onAnswerLayout: (turnIndex, layout) => layoutsRef.current.set(turnIndex, layout),
  };
}
