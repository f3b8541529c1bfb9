import type { Part } from './readEntryHeader.js';
import { trimPunctuation } from '../vocabulary/punctuation.js';
import { isLegalSuffix } from '../vocabulary/roles.js';

const GRADE_PATTERN = /^(?:2[:.][12]\b|(?:first|second)[- ]class|distinction|merit|C?GPA\b)/i;

/** Returns every way to read `text` as two fields, the most explicit separator first. */
export function listSplits({ text, cell }: Part): [string, string][] {
  const fontChangeIndex = text.startsWith(cell.firstFontText) ? cell.firstFontText.length : 0;
  const splitAtMatches = (pattern: RegExp): [string, string][] =>
    Array.from(text.matchAll(pattern), (match) => [
      text.slice(0, match.index),
      text.slice(match.index + match[0].length),
    ]);

  const splits: [string, string][] = [
    ...splitAtMatches(/ (?:at|@) ?(?=\p{Lu})| @ /gu),
    ...splitAtMatches(/ [-–—]+ |—/g),
    [text.slice(0, fontChangeIndex), text.slice(fontChangeIndex)],
    ...splitAtMatches(/[,:] | \/ /g),
    ...splitAtMatches(/ \((?=[^()]+\)$)/g).map(([a, b]): [string, string] => [a, b.slice(0, -1)]),
  ];
  return splits
    .map(([a, b]): [string, string] => [trimPunctuation(a), trimPunctuation(b)])
    .filter(([a, b]) => a && b && !isLegalSuffix(b) && !GRADE_PATTERN.test(b));
}
