import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { type Highlight, HighlightedText } from '@/components/ui/HighlightedText';
import { Column } from '@/components/ui/Stack';
import { COLORS } from '@/constants/colors';
import type { SourceBlock } from '@/domain/ielts/comprehension/sourceText';

type SourceBlockViewProps = Pick<ViewProps, 'onLayout'> & {
  block: SourceBlock;
  highlights?: Highlight[];
  isLabelHidden?: boolean;
  /** Shown under the text. */
  children?: ReactNode;
};

export function SourceBlockView({
  block,
  highlights = [],
  isLabelHidden,
  onLayout,
  children,
}: SourceBlockViewProps): ReactElement {
  return (
    <Column gap="xs" onLayout={onLayout}>
      {!isLabelHidden && (
        <AppText variant="overline" color={COLORS.ielts}>
          {block.label}
        </AppText>
      )}
      {!!block.heading && (
        <AppText variant="row" role="heading">
          {block.heading}
        </AppText>
      )}
      <HighlightedText variant="reading" text={block.text} highlights={highlights} />
      {children}
    </Column>
  );
}
