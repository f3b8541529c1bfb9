import { type RefObject, useRef, useState } from 'react';
import { Keyboard, type ScrollViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

type Panes<Pane extends string> = {
  pane: Pane;
  selectPane(pane: Pane): void;
  /** Pass as `onLayout` to the pane's root view, whose `key` must change with the pane. */
  restoreOffset(): void;
  scrollViewProps: Pick<ScrollViewProps, 'onScroll'> & {
    ref: RefObject<KeyboardAwareScrollViewRef | null>;
  };
};

/** Shows one pane at a time in a screen's scroll view, and keeps a scroll offset for each. */
export function usePanes<Pane extends string>(initialPane: Pane): Panes<Pane> {
  const [pane, setPane] = useState(initialPane);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<Pane, number>());
  // Replacing the content clamps the offset, and that scroll event must not be recorded.
  const isRestorePendingRef = useRef(false);

  return {
    pane,
    selectPane(nextPane) {
      if (nextPane === pane) return;
      Keyboard.dismiss();
      isRestorePendingRef.current = true;
      setPane(nextPane);
    },
    restoreOffset() {
      if (!isRestorePendingRef.current) return;
      isRestorePendingRef.current = false;
      scrollViewRef.current?.scrollTo({ y: offsetsRef.current.get(pane) ?? 0, animated: false });
    },
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll: ({ nativeEvent }) => {
        if (!isRestorePendingRef.current) offsetsRef.current.set(pane, nativeEvent.contentOffset.y);
      },
    },
  };
}
