import type { Block } from '../buildBlocks.js';
import { MAX_WRAP_GAP } from '../layout/wrapping.js';
import { isProse } from '../vocabulary/prose.js';

const MIN_UNHEADED_SUMMARY_LENGTH = 80;

/** Without a summary heading, the prose below the name is the summary. */
export function readSummary(blocks: Block[]): string {
  const headedParagraphs = blocks
    .filter((block) => block.kind === 'summary')
    .flatMap((block) => block.paragraphs);
  const introduction = (blocks[0]?.paragraphs ?? []).filter(
    ({ text }) => text.length > MIN_UNHEADED_SUMMARY_LENGTH && isProse(text) && !text.includes('@'),
  );
  return (headedParagraphs.length > 0 ? headedParagraphs : introduction)
    .map(
      ({ text, hasMarker, gapBefore }) =>
        (hasMarker || gapBefore > MAX_WRAP_GAP ? '\n' : ' ') + text,
    )
    .join('')
    .trim();
}
