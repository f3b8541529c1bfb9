import { type RefObject, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { AnnotationSelection } from './useAnnotationSelection';

const TOP_MARGIN = 130;

type AnnotationScroll = {
  scrollRef: RefObject<ScrollView | null>;
  /** For the text's container, which must be a direct child of the scroll view. */
  onTextLayout(event: LayoutChangeEvent): void;
};

/** Nested text cannot be measured, so an annotation's position is estimated from its offset. */
export function useAnnotationScroll(
  { annotations, selectedIndex }: AnnotationSelection,
  textLength: number,
): AnnotationScroll {
  const scrollRef = useRef<ScrollView>(null);
  const textLayoutRef = useRef({ y: 0, height: 0 });
  const isMotionReduced = useReducedMotion();
  const startIndex = selectedIndex === null ? undefined : annotations[selectedIndex]?.startIndex;

  useEffect(() => {
    if (startIndex === undefined) return undefined;
    const { y, height } = textLayoutRef.current;
    const annotationY = y + (height * startIndex) / textLength;
    // The annotation panel changes the scroll view's height in the same frame.
    const requestId = requestAnimationFrame(() =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, annotationY - TOP_MARGIN),
        animated: !isMotionReduced,
      }),
    );
    return () => cancelAnimationFrame(requestId);
  }, [startIndex, textLength, isMotionReduced]);

  return {
    scrollRef,
    onTextLayout: (event) => {
      textLayoutRef.current = event.nativeEvent.layout;
    },
  };
}
