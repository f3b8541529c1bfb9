import type { ListeningSet, ReadingSet } from '@/domain/ielts/questionSet';
import type { TextRange } from '@/domain/textSpans';

/** A paragraph of a passage, or a line of a script. */
export type SourceBlock = {
  /** "Paragraph C", or the speaker's name. */
  label: string;
  heading?: string;
  text: string;
};

export function getPassageBlocks({ paragraphs }: ReadingSet): SourceBlock[] {
  return paragraphs.map((paragraph, index) => ({
    ...paragraph,
    label: `Paragraph ${String.fromCharCode('A'.charCodeAt(0) + index)}`,
  }));
}

export function getScriptBlocks({ script }: ListeningSet): SourceBlock[] {
  return script.map(({ speakerName, text }) => ({ label: speakerName, text }));
}

export function findEvidenceBlockIndex(blocks: SourceBlock[], evidenceQuote: string): number {
  return blocks.findIndex((block) => block.text.includes(evidenceQuote));
}

export function findEvidenceRange(block: SourceBlock, evidenceQuote: string): TextRange | null {
  const startIndex = block.text.indexOf(evidenceQuote);
  return startIndex === -1 ? null : { startIndex, endIndex: startIndex + evidenceQuote.length };
}
