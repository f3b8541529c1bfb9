import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';

import { ChipButton } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { COLORS, getTint } from '@/constants/colors';
import type { QuestionMark } from '@/domain/ielts/comprehension/marking';
import { findEvidenceRange, type SourceBlock } from '@/domain/ielts/comprehension/sourceText';

import { SourceBlockView } from './SourceBlockView';

type SourceReviewProps = {
  blocks: SourceBlock[];
  marks: QuestionMark[];
  selectedMark: QuestionMark;
  onSelectMark(mark: QuestionMark): void;
  /** Receives the scroll offset that shows the selected mark's evidence. */
  onEvidenceLayout(offsetY: number): void;
  renderReplayButton?: (blockIndex: number) => ReactNode;
};

const EVIDENCE_TOP_MARGIN = 200;

/** The passage or script, with the evidence of every answer highlighted. */
export function SourceReview({
  blocks,
  marks,
  selectedMark,
  onSelectMark,
  onEvidenceLayout,
  renderReplayButton,
}: SourceReviewProps): ReactElement {
  function renderBlock(block: SourceBlock, blockIndex: number): ReactElement {
    const highlights = marks.flatMap((mark) => {
      const range = findEvidenceRange(block, mark.evidenceQuote);
      const style = mark === selectedMark ? styles.selectedEvidence : styles.evidence;
      return range ? [{ ...range, style, mark }] : [];
    });
    const selectedHighlight = highlights.find(({ mark }) => mark === selectedMark);

    // Nested text reports no layout, so its offset is estimated from its position in the block.
    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      if (!selectedHighlight) return;
      const offsetInBlock = (layout.height * selectedHighlight.startIndex) / block.text.length;
      onEvidenceLayout(layout.y + Math.max(0, offsetInBlock - EVIDENCE_TOP_MARGIN));
    }

    return (
      <SourceBlockView
        key={blockIndex}
        block={block}
        highlights={highlights}
        isLabelHidden={block.label === blocks[blockIndex - 1]?.label}
        onLayout={handleLayout}
      >
        {highlights.length > 0 && (
          <Row gap="sm" isWrapping>
            {renderReplayButton?.(blockIndex)}
            {highlights.map(({ mark }) => (
              <ChipButton
                key={mark.number}
                label={`Question ${mark.number}`}
                icon={mark.verdict === 'correct' ? 'checkmark' : 'close'}
                color={mark.verdict === 'correct' ? COLORS.success : COLORS.danger}
                onPress={() => onSelectMark(mark)}
              />
            ))}
          </Row>
        )}
      </SourceBlockView>
    );
  }

  return <Column gap="lg">{blocks.map(renderBlock)}</Column>;
}

const styles = StyleSheet.create({
  evidence: { backgroundColor: getTint(COLORS.ielts) },
  selectedEvidence: { backgroundColor: COLORS.ielts, color: COLORS.textOnLight },
});
