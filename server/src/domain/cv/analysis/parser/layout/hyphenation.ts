import type { Line } from './types.js';
import { isCommonCompound, isSuffix } from '../vocabulary/wordParts.js';
import { splitWords } from '../vocabulary/wordSet.js';

/** What the whole document shows about the words that break across its lines. */
export type HyphenationEvidence = {
  countByWord: Map<string, number>;
  lowerCaseText: string;
  /** Whether the typesetter breaks words at syllables. Otherwise a hyphen is the author's. */
  hasSyllableBreaks: boolean;
};

/** The letters before and after a line break, in lower case. */
type LineBreak = { head: string; tail: string; hasHyphen: boolean };

const MAX_WORD_LENGTH = 40;
/** A stem must reach this far past the break, so that "clients" does not join "client-side". */
const MIN_STEM_OVERLAP = 2;

function findLineBreak(text: string, nextText: string): LineBreak | undefined {
  const [, head, hyphen] = /(\p{L}*\p{Ll})([-‐]?)$/u.exec(text.slice(-MAX_WORD_LENGTH)) ?? [];
  const [tail] = /^\p{Ll}+/u.exec(nextText.slice(0, MAX_WORD_LENGTH)) ?? [];
  return head && tail ? { head: head.toLowerCase(), tail, hasHyphen: hyphen !== '' } : undefined;
}

/** Whether a suffix follows, or the document has the joined word or its stem ("model"). */
function isSyllableBreak({ head, tail }: LineBreak, countByWord: Map<string, number>): boolean {
  const stems = [...tail].map((_letter, index) => head + tail.slice(0, index + 1));
  return isSuffix(tail) || stems.slice(MIN_STEM_OVERLAP - 1).some((stem) => countByWord.has(stem));
}

export function collectHyphenationEvidence(lines: Line[]): HyphenationEvidence {
  const lowerCaseText = lines.map((line) => line.text.toLowerCase()).join('\n');
  const countByWord = new Map<string, number>();
  for (const word of splitWords(lowerCaseText))
    countByWord.set(word, (countByWord.get(word) ?? 0) + 1);

  const hasSyllableBreaks = lines.some((line, index) =>
    line.cells.some((cell) => {
      const lineBreak = findLineBreak(cell.text, lines[index + 1]?.text ?? '');
      return (
        lineBreak?.hasHyphen &&
        !isCommonCompound(lineBreak.head, lineBreak.tail) &&
        isSyllableBreak(lineBreak, countByWord)
      );
    }),
  );
  return { countByWord, lowerCaseText, hasSyllableBreaks };
}

function isOneWord(lineBreak: LineBreak, evidence: HyphenationEvidence): boolean {
  const { head, tail, hasHyphen } = lineBreak;
  const { countByWord, lowerCaseText, hasSyllableBreaks } = evidence;
  // Each fragment counts once at the break itself.
  const isWordElsewhere = (fragment: string): boolean => (countByWord.get(fragment) ?? 0) > 1;

  // PDF.js omits a soft hyphen from the extracted text, so only the fragments reveal it.
  if (!hasHyphen) return isSuffix(tail) || (countByWord.has(head + tail) && !isWordElsewhere(tail));
  if (lowerCaseText.includes(`${head}-${tail}`)) return false;
  if (isSuffix(tail) || countByWord.has(head + tail)) return true;
  if (isCommonCompound(head, tail)) return false;
  if (isSyllableBreak(lineBreak, countByWord)) return true;
  return hasSyllableBreaks && !(isWordElsewhere(head) && isWordElsewhere(tail));
}

/** Joins two wrapped lines. It restores a broken word and keeps the hyphen of a compound. */
export function joinWrappedText(
  text: string,
  nextText: string,
  evidence: HyphenationEvidence,
): string {
  const lineBreak = findLineBreak(text, nextText);
  if (lineBreak && isOneWord(lineBreak, evidence))
    return (lineBreak.hasHyphen ? text.slice(0, -1) : text) + nextText;
  const isJoinedWithoutSpace = /\S[-‐/–—]$|[\p{Script=Han}，。、]$/u.test(text.slice(-2));
  return isJoinedWithoutSpace ? text + nextText : `${text} ${nextText}`;
}
