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

/** The letters before and after a line-end hyphen, in lower case. */
type LineBreak = { head: string; tail: string };

const MAX_WORD_LENGTH = 40;
/** A stem must reach this far past the break, so that "clients" does not join "client-side". */
const MIN_STEM_OVERLAP = 2;
/** Matches what follows the suspended hyphen of "pre- and post-operative". */
const SUSPENDED_COMPOUND_PATTERN = /^(?:and|or|to) \p{L}+[-‐]/u;

function findLineBreak(text: string, nextText: string): LineBreak | undefined {
  const [, head] = /(\p{L}*\p{Ll})[-‐]$/u.exec(text.slice(-MAX_WORD_LENGTH)) ?? [];
  const [tail] = /^\p{Ll}+/u.exec(nextText.slice(0, MAX_WORD_LENGTH)) ?? [];
  return head && tail ? { head: head.toLowerCase(), tail } : undefined;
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

  const lineBreaks = lines
    .flatMap((line, index) =>
      line.cells.flatMap((cell) => findLineBreak(cell.text, lines[index + 1]?.text ?? '') ?? []),
    )
    .filter(({ head, tail }) => !isCommonCompound(head, tail));
  // A typesetter can break words with U+2010, while the author types U+002D.
  const hasTypesetterHyphen =
    /\p{L}\u2010\s/u.test(lowerCaseText) && !/\u2010\S/.test(lowerCaseText);
  const hasSyllableBreaks =
    hasTypesetterHyphen || lineBreaks.some((lineBreak) => isSyllableBreak(lineBreak, countByWord));
  return { countByWord, lowerCaseText, hasSyllableBreaks };
}

function isOneWord(lineBreak: LineBreak, evidence: HyphenationEvidence): boolean {
  const { head, tail } = lineBreak;
  const { countByWord, lowerCaseText, hasSyllableBreaks } = evidence;
  // Each fragment counts once at the break itself.
  const isWordElsewhere = (fragment: string): boolean => (countByWord.get(fragment) ?? 0) > 1;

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
  if (lineBreak && SUSPENDED_COMPOUND_PATTERN.test(nextText)) return `${text} ${nextText}`;
  if (lineBreak && isOneWord(lineBreak, evidence)) return text.slice(0, -1) + nextText;
  const isJoinedWithoutSpace = /\S[-‐/–—]$|[\p{Script=Han}，。、]$/u.test(text.slice(-2));
  return isJoinedWithoutSpace ? text + nextText : `${text} ${nextText}`;
}
