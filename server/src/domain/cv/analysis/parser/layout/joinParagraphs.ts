import { getExtent, getWidth, hasSameFont, hasSameSize } from './geometry.js';
import { removeMarker, startsWithMarker } from './glyphs.js';
import type { Cell, Line, TextRun } from './types.js';
import { findDateRange, isDateText, isDurationText } from '../fields/dates.js';
import { isLocation } from '../vocabulary/locations.js';

/** Wrapped lines, joined. The `TextRun` fields other than `text` are those of the first line. */
export type Paragraph = TextRun & {
  cells: Cell[];
  /** Dates, places and labels set apart at the side of the paragraph's lines. */
  railCells: Cell[];
  hasMarker: boolean;
  /** The distance from the previous baseline, as a multiple of the font size. */
  gapBefore: number;
};

type Row = Line & { railCells: Cell[] };

// Distances are multiples of the font size.
const MAX_WRAP_GAP = 1.85;
const PAGE_BREAK_GAP = 1.5;
const ALIGNMENT_TOLERANCE = 0.3;
const MAX_INDENT = 3;

/** Matches text whose last word or mark cannot end a statement. */
const OPEN_ENDING_PATTERN =
  /(?:[,;&/|·•(–—-]|\b(?:and|or|of|the|an?|to|for|with|in|by|at|on|from))$/;
const LABEL_PATTERN = /^\p{Lu}[\p{L} &/-]{1,30}:(?: |$)/u;

export function startsWithLabel(text: string): boolean {
  return LABEL_PATTERN.test(text);
}

function isMetadata(text: string): boolean {
  return isDateText(text) || isDurationText(text) || isLocation(text) || /^present$/i.test(text);
}

/** Separates the cells beside the main text, which would otherwise interrupt a wrapped sentence. */
function separateRails(lines: Line[]): Row[] {
  const hasLeftRail = lines.some(
    ({ cells: [first, second] }) => first && second && isDateText(first.text),
  );
  const mainLeft = Math.min(
    ...lines.flatMap(({ cells: [first, second] }) =>
      first && second && isDateText(first.text) ? [second.left] : [],
    ),
  );

  return lines.map((line) => {
    const railCells = line.cells.filter((cell, index) => {
      const isOnRight = index > 0 || cell.left > line.region.left + getWidth(line.region) * 0.7;
      return (hasLeftRail && cell.right < mainLeft) || (isOnRight && isMetadata(cell.text));
    });
    const cells = line.cells.filter((cell) => !railCells.includes(cell));
    const text = cells.map((cell) => cell.text).join(' ');
    return { ...line, ...cells[0], ...(cells[0] && getExtent(cells)), text, cells, railCells };
  });
}

/** Whether the first word of `next` would have overflowed the end of `previous`. */
function isLineFull(previous: Row, next: Row, textRight: number): boolean {
  const firstWord = next.text.split(' ')[0] ?? '';
  const wordWidth = (getWidth(next) / next.text.length) * (firstWord.length + 2);
  const { region } = previous;
  const leftOffset = Math.abs(next.left - previous.left);
  const isCentred =
    leftOffset > 1 && Math.abs(next.left + next.right - previous.left - previous.right) < 2;
  const isFlushLeft = !isCentred && leftOffset <= MAX_INDENT * next.fontSize;
  const isWide = textRight - region.left >= getWidth(region) * 0.7;
  const freeWidth = Math.min(
    isFlushLeft ? (isWide ? textRight : region.right) - previous.right : Infinity,
    getWidth(region) - getWidth(previous),
  );
  return freeWidth < wordWidth;
}

function isContinuation(paragraph: Paragraph, previous: Row, row: Row, textRight: number): boolean {
  if (startsWithMarker(row.text) || !hasSameSize(previous, row)) return false;
  if (measureGap(previous, row) > MAX_WRAP_GAP) return false;

  const indent = (row.left - paragraph.left) / row.fontSize;
  const startsInLowerCase = /^\p{Ll}/u.test(row.text) && !/^\S*[./@]\S/.test(row.text);
  if (paragraph.hasMarker && indent > ALIGNMENT_TOLERANCE && indent < MAX_INDENT) {
    return startsInLowerCase || isLineFull(previous, row, textRight) || hasSameFont(previous, row);
  }
  if (row.cells.length > 1 || previous.cells.length > 1 || isDateText(row.text)) return false;
  if (startsWithLabel(row.text) || isDateText(previous.text)) return false;
  if (paragraph.hasMarker && indent < -ALIGNMENT_TOLERANCE) return false;
  if (OPEN_ENDING_PATTERN.test(previous.text)) return true;
  if (!isLineFull(previous, row, textRight)) return false;
  if (startsInLowerCase) return true;

  const startsStatement =
    /[.!?]$/.test(previous.text) || /^(?:\p{Lu}\p{Ll}+ed|Led|Built|Ran) /u.test(row.text);
  const hasDate = [previous.text, row.text].some((text) => findDateRange(text)?.startDate);
  const hasSameStyle =
    hasSameFont(previous, row) || previous.cells[0]?.firstFontText !== previous.text;
  return (
    hasSameStyle &&
    !startsStatement &&
    !hasDate &&
    !row.railCells.some((cell) => isDateText(cell.text))
  );
}

function measureGap(previous: Line, next: Line): number {
  const isSamePage = previous.pageIndex === next.pageIndex;
  return isSamePage && next.baseline > previous.baseline
    ? (next.baseline - previous.baseline) / next.fontSize
    : PAGE_BREAK_GAP;
}

/** A trailing hyphen stays, since nothing tells a broken word from a compound one. */
function joinWrappedText(text: string, nextText: string): string {
  return /\S[-/–—]$/.test(text) ? text + nextText : `${text} ${nextText}`;
}

/** Stage 4: joins the wrapped lines of one section into paragraphs and list items. */
export function joinParagraphs(lines: Line[]): Paragraph[] {
  const rows = separateRails(lines);
  const textRight = getExtent(rows.flatMap((row) => row.cells)).right;
  const paragraphs: Paragraph[] = [];
  let previous: Row | undefined;

  for (const row of rows) {
    const paragraph = paragraphs.at(-1);
    const isRailOnly = row.cells.length === 0;
    if (paragraph && previous && isRailOnly && measureGap(previous, row) <= MAX_WRAP_GAP) {
      paragraph.railCells.push(...row.railCells);
      continue;
    }

    if (paragraph?.text && previous && isContinuation(paragraph, previous, row, textRight)) {
      paragraph.text = joinWrappedText(paragraph.text, row.text);
      paragraph.cells = paragraph.cells
        .slice(0, 1)
        .map((cell) => ({ ...cell, text: paragraph.text }));
      paragraph.railCells.push(...row.railCells);
    } else {
      paragraphs.push({
        ...row,
        text: removeMarker(row.text),
        cells: row.cells.map((cell) => ({
          ...cell,
          text: removeMarker(cell.text),
          firstFontText: removeMarker(cell.firstFontText),
        })),
        hasMarker: startsWithMarker(row.text),
        gapBefore: previous ? measureGap(previous, row) : Infinity,
      });
    }
    previous = row;
  }
  return paragraphs;
}

/** Returns the cells of a paragraph and its rails from left to right. */
export function getAllCells(paragraph: Paragraph): Cell[] {
  return [...paragraph.cells, ...paragraph.railCells].sort((a, b) => a.left - b.left);
}
