import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { TextRange } from '@/domain/textSpans';

import type { AnnotationSelection } from './useAnnotationSelection';

const TOP_MARGIN = 140;

/** A range of the annotated text, and its position in the scroll view's content. */
export type TextLayout = TextRange & { y: number; height: number };

type AnnotationScroll = {
  scrollRef: RefObject<ScrollView | null>;
  onTextLayout(layout: TextLayout): void;
};

/** Nested text cannot be measured, so an annotation's position is estimated from its offset. */
export function useAnnotationScroll({
  annotations,
  selectedIndex,
}: AnnotationSelection): AnnotationScroll {
  const scrollRef = useRef<ScrollView>(null);
  const layoutsRef = useRef(new Map<number, TextLayout>());
  const isMotionReduced = useReducedMotion();
  const offset = selectedIndex === null ? undefined : annotations[selectedIndex]?.startIndex;

  useEffect(() => {
    if (offset === undefined) return undefined;
    const layout = [...layoutsRef.current.values()].find(
      ({ startIndex, endIndex }) => startIndex <= offset && offset < endIndex,
    );
    if (!layout) return undefined;

    const fraction = (offset - layout.startIndex) / (layout.endIndex - layout.startIndex);
    const y = Math.max(0, layout.y + layout.height * fraction - TOP_MARGIN);
    // The annotation panel changes the scroll view's height in the same frame.
    const requestId = requestAnimationFrame(() =>
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }),
    );
    return () => cancelAnimationFrame(requestId);
  }, [offset, isMotionReduced]);

  return { scrollRef, onTextLayout: (layout) => layoutsRef.current.set(layout.startIndex, layout) };
}
