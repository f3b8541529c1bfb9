import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type LayoutChangeEvent,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '@/constants/layout';

/** Leaves room for the hint or error under a field. */
const FIELD_CLEARANCE = 32;

/** Keeps the focused field visible while the keyboard shrinks the sheet or the field grows. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedField(): void {
    // Android's scroll view does this itself.
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.max(0, top + height + FIELD_CLEARANCE - viewportHeightRef.current);
        scrollViewRef.current?.scrollTo({ y, animated: false });
      },
    );
  }

  function handleLayout(event: LayoutChangeEvent): void {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    scrollToFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onContentSizeChange={scrollToFocusedField}
    >
      <View
        ref={contentRef}
        style={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.sm },
});
