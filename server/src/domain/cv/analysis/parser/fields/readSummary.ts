import type { Block } from '../buildBlocks.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
import { MAX_WRAP_GAP } from '../layout/wrapping.js';
import { isProse } from '../vocabulary/prose.js';

const MIN_UNHEADED_SUMMARY_LENGTH = 80;

/** Returns the sentences below the name, if together they are too long for a headline. */
function findIntroduction(paragraphs: Paragraph[], headline: string): Paragraph[] {
  const sentences = paragraphs.filter(
    ({ text }) =>
      isProse(text) &&
      !text.includes('@') &&
      !headline.includes(text) &&
      (text.endsWith('.') || text.length > MIN_UNHEADED_SUMMARY_LENGTH),
  );
  const length = sentences.reduce((sum, { text }) => sum + text.length, 0);
  return length > MIN_UNHEADED_SUMMARY_LENGTH ? sentences : [];
}

/** Without a summary heading, the prose below the name is the summary. */
export function readSummary(blocks: Block[], headline: string): string {
  const headedParagraphs = blocks
    .filter((block) => block.kind === 'summary')
    .flatMap((block) => block.paragraphs);
  const paragraphs =
    headedParagraphs.length > 0
      ? headedParagraphs
      : findIntroduction(blocks[0]?.paragraphs ?? [], headline);
  return paragraphs
    .map(
      ({ text, hasMarker, gapBefore }) =>
        (hasMarker || gapBefore > MAX_WRAP_GAP ? '\n' : ' ') + text,
    )
    .join('')
    .trim();
}
