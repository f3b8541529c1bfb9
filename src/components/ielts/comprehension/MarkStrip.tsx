import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { MIN_TARGET_SIZE, SCREEN_GUTTER } from '@/constants/layout';
import type { QuestionMark } from '@/domain/ielts/comprehension/marking';

import { MARK_BUTTON_PADDING, MarkButton } from './MarkButton';

type MarkStripProps = {
  marks: QuestionMark[];
  selectedNumber: number;
  onSelect(mark: QuestionMark): void;
};

const STRIP_PADDING = SCREEN_GUTTER - MARK_BUTTON_PADDING;

/** Ten touch targets are wider than a phone, so the row scrolls to centre the selected one. */
export function MarkStrip({ marks, selectedNumber, onSelect }: MarkStripProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const selectedCenterX = STRIP_PADDING + (selectedNumber - 0.5) * MIN_TARGET_SIZE;
  const offsetX = Math.max(0, selectedCenterX - width / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: offsetX });
  }, [offsetX]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      // On mount, the effect can run before there is content to scroll.
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: offsetX, animated: false })}
      style={styles.strip}
    >
      <Row gap="none" role="radiogroup" aria-label="Questions by number" style={styles.row}>
        {marks.map((mark) => (
          <MarkButton
            key={mark.number}
            mark={mark}
            isSelected={mark.number === selectedNumber}
            onSelect={() => onSelect(mark)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER },
  row: { paddingHorizontal: STRIP_PADDING },
});
