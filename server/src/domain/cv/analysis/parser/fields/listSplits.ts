import type { Part } from './readEntryHeader.js';
import { EMPLOYMENT_TYPE_PATTERN } from '../vocabulary/labels.js';
import { removeBrackets, removeFullStop, trimPunctuation } from '../vocabulary/punctuation.js';
import { GRADE_PATTERN, isLegalSuffix } from '../vocabulary/roles.js';

export type Split = [string, string];

/** Whether `text` only qualifies the name before it, as "Ltd", "2:1" and "Part-time" do. */
function isQualifier(text: string): boolean {
  return isLegalSuffix(text) || GRADE_PATTERN.test(text) || EMPLOYMENT_TYPE_PATTERN.test(text);
}

function cleanName(text: string): string {
  return removeBrackets(removeFullStop(trimPunctuation(text)));
}

/** Returns every way to read `text` as two fields, the most explicit separator first. */
export function listSplits({ text, cell }: Part): Split[] {
  const spanLength = text.startsWith(cell.firstSpanText) ? cell.firstSpanText.length : 0;
  const splitAtMatches = (pattern: RegExp): Split[] =>
    Array.from(text.matchAll(pattern), (match) => [
      text.slice(0, match.index),
      text.slice(match.index + match[0].length),
    ]);

  const spanSplit: Split = [text.slice(0, spanLength), text.slice(spanLength)];
  const dashSplits = splitAtMatches(/ [-–—]+ |—/g);
  const splits: Split[] = [
    ...splitAtMatches(/ (?:at|from|@) ?(?=\p{Lu})| @ /gu),
    // In "Acme, Leeds – Nurse", the font can change at the comma as well as at the dash.
    ...(spanSplit[1].startsWith(',') ? [...dashSplits, spanSplit] : [spanSplit, ...dashSplits]),
    ...splitAtMatches(/[,:] | \/ /g),
    ...splitAtMatches(/ (?=\([^()]+\)$)/g),
  ];
  return splits
    .map(([a, b]): Split => [cleanName(a), cleanName(b)])
    .filter(([a, b]) => a && b && !isQualifier(b));
}
