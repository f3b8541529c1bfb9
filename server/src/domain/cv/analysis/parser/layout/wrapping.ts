import { getWidth, hasSameFont, hasSameSize } from './geometry.js';
import { startsWithMarker } from './markers.js';
import type { MainLine } from './separateSideCells.js';
import type { Line } from './types.js';
import { findDateRange, isDateText, isSplitDateRange } from '../vocabulary/dates.js';
import { startsWithLabel } from '../vocabulary/labels.js';

export type WrapContext = {
  /** The right edge of the section's longest line. */
  textRight: number;
  /** In a list of short items, a full line is little evidence of wrapping. */
  isList: boolean;
};

// Distances are multiples of the font size.
export const MAX_WRAP_GAP = 1.85;
const MAX_DOUBLE_SPACED_GAP = 2.6;
const COLUMN_BREAK_GAP = 1.5;
const MIN_INDENT = 0.3;
const MAX_INDENT = 3;

/** Text that spans this share of its region marks the region's real right margin. */
const MIN_WIDE_TEXT_SHARE = 0.7;

/** Matches text whose last word or mark cannot end a statement. */
const OPEN_ENDING_PATTERN =
  /(?:[,;&/|·•(–—-]|\b(?:and|or|of|the|an?|to|for|with|in|by|at|on|from))$/;
const STATEMENT_OPENER_PATTERN = /^(?:\p{Lu}\p{Ll}+ed|Led|Built|Ran|Wrote|Taught|Cut|Grew|Won) /u;

export function measureLineGap(previous: Line, next: Line): number {
  const isBelow = previous.pageIndex === next.pageIndex && next.baseline > previous.baseline;
  return isBelow ? (next.baseline - previous.baseline) / next.fontSize : COLUMN_BREAK_GAP;
}

/** Whether the first word of `next` would have overflowed the end of `previous`. */
function isLineFull(previous: MainLine, next: MainLine, textRight: number): boolean {
  const firstWord = next.text.split(' ')[0] ?? '';
  const wordWidth = (getWidth(next) / next.text.length) * (firstWord.length + 2);
  const { region } = previous;
  const leftOffset = Math.abs(next.left - previous.left);
  const isCentred =
    leftOffset > 1 && Math.abs(next.left + next.right - previous.left - previous.right) < 2;
  if (isCentred || leftOffset > MAX_INDENT * next.fontSize)
    return getWidth(region) - getWidth(previous) < wordWidth;

  const isWide = textRight - region.left >= getWidth(region) * MIN_WIDE_TEXT_SHARE;
  return (isWide ? textRight : region.right) - previous.right < wordWidth;
}

function startsInLowerCase(text: string): boolean {
  return /^\p{Ll}/u.test(text) && !/^\S*[./@]\S/.test(text);
}

/** Decides between a wrap and a new item, when `previous` is full and `row` has a capital. */
function isSameItem(previous: MainLine, row: MainLine, isList: boolean): boolean {
  const isNewStatement = /[.!?]$/.test(previous.text) || STATEMENT_OPENER_PATTERN.test(row.text);
  const hasDate =
    [previous, row].some(({ text }) => findDateRange(text)?.startDate) ||
    row.sideCells.some((cell) => isDateText(cell.text));
  const hasSeveralSpans = previous.cells[0]?.firstSpanText !== previous.text;
  const hasSeveralParts = (isList ? /[,;|·•]/ : / /).test(previous.text);
  return (
    hasSeveralParts &&
    !isNewStatement &&
    !hasDate &&
    (hasSeveralSpans || hasSameFont(previous, row))
  );
}

/** Whether `row` continues the paragraph that runs from `first` to `previous`. */
export function isContinuation(
  first: MainLine,
  previous: MainLine,
  row: MainLine,
  { textRight, isList }: WrapContext,
): boolean {
  if (startsWithMarker(row.text) || !hasSameSize(previous, row)) return false;

  const gap = measureLineGap(previous, row);
  const isFull = isLineFull(previous, row, textRight);
  if (gap > MAX_WRAP_GAP)
    return gap <= MAX_DOUBLE_SPACED_GAP && isFull && startsInLowerCase(row.text);
  if (previous.cells.length === 1 && isSplitDateRange(previous.text, row.text)) return true;
  if (startsWithMarker(first.text)) {
    const indent = (row.left - first.left) / row.fontSize;
    if (indent < -MIN_INDENT) return false;
    const isHanging = indent > MIN_INDENT && indent < MAX_INDENT;
    if (isHanging) return isFull || startsInLowerCase(row.text) || hasSameFont(previous, row);
  }

  const isStructured = [previous, row].some(
    ({ cells, text }) => cells.length > 1 || isDateText(text),
  );
  if (isStructured || startsWithLabel(row.text)) return false;
  if (OPEN_ENDING_PATTERN.test(previous.text)) return true;
  return isFull && (startsInLowerCase(row.text) || isSameItem(previous, row, isList));
}
