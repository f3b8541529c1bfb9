import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import { splitIntoSpans, type TextRange } from '@/domain/textSpans';

import { AppText, type AppTextProps } from './AppText';

export type Highlight = TextRange & { style: TextStyle; onPress?: () => void };

type HighlightedTextProps = AppTextProps & { text: string; highlights: Highlight[] };

export function HighlightedText({
  text,
  highlights,
  ...props
}: HighlightedTextProps): ReactElement {
  return (
    <AppText {...props}>
      {splitIntoSpans(text, highlights).map(({ text: spanText, range }, index) => (
        <Text
          key={index}
          role={range?.onPress && 'link'}
          onPress={range?.onPress}
          style={range?.style}
        >
          {spanText}
        </Text>
      ))}
    </AppText>
  );
}
