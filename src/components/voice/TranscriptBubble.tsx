import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import type { AnswerRecorder } from '@/voice/AnswerRecorder';

type TranscriptBubbleProps = { label?: string; children: ReactNode };

/** The user's side of a conversation. */
export function TranscriptBubble({ label = 'You', children }: TranscriptBubbleProps): ReactElement {
  return (
    <Card variant="selected" style={styles.bubble}>
      <AppText variant="overline" color={COLORS.brandText}>
        {label}
      </AppText>
      {children}
    </Card>
  );
}

type LiveTranscriptProps = { recorder: AnswerRecorder; maxHeight?: number };

/** The transcript as it grows. Past `maxHeight` it scrolls to keep the newest words in view. */
export function LiveTranscript({
  recorder,
  maxHeight = 208,
}: LiveTranscriptProps): ReactElement | null {
  const transcript = useStore(recorder.store, (state) => state.transcript);
  const isGrowing = useStore(
    recorder.store,
    (state) => state.status === 'recording' || state.transcriptionStatus !== 'complete',
  );
  const isStalled = useStore(
    recorder.store,
    ({ transcriptionStatus }) =>
      transcriptionStatus === 'failed' || transcriptionStatus === 'offline',
  );
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const lineHeight = TEXT_STYLES.reading.lineHeight * fontScale;
  // A whole number of lines, so that scrolling does not cut through the first.
  const maxLineCount = Math.max(1, Math.floor(maxHeight / lineHeight));
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd();
  // RecorderNotice explains why there are no words.
  if (isStalled && !transcript) return null;

  return (
    <TranscriptBubble>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        nestedScrollEnabled
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
        style={{ maxHeight: maxLineCount * lineHeight }}
      >
        <AppText variant="reading" color={transcript ? COLORS.text : COLORS.textSecondary}>
          {transcript || 'Your words will appear here'}
          {isGrowing && ' …'}
        </AppText>
      </ScrollView>
    </TranscriptBubble>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: SPACING.xs,
    marginLeft: SPACING.xxl,
    borderTopRightRadius: SPACING.sm,
    borderColor: COLORS.brandBorder,
  },
});
