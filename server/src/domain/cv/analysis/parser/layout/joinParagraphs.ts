import { getExtent, getWidth } from './geometry.js';
import { removeMarker, startsWithMarker } from './glyphs.js';
import type { Cell, Line, TextRun } from './types.js';
import { isContinuation, MAX_WRAP_GAP, measureLineGap, type Row } from './wrapping.js';
import { isDateText, isDurationText } from '../fields/dates.js';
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

/** A right rail starts beyond this share of the region's width. */
const RIGHT_RAIL_START_SHARE = 0.7;
const SUFFIX_PATTERN =
  /^(?:(?:[aei]?ti|si)ons?|ments?|ings?|it(?:y|ies)|ness|[ae]nces?|ical(?:ly)?|ures?|ous|ly)\b/u;

function isMetadata(text: string): boolean {
  return isDateText(text) || isDurationText(text) || isLocation(text) || /^present$/i.test(text);
}

/**
 * A left rail ends where the text beside its dates starts. There is none when that text is
 * right-aligned, or when the rest of the section runs across that point instead of starting there.
 */
function findLeftRailEnd(lines: Line[]): number {
  const cellsBesideDates = lines.flatMap(({ cells: [first, second], region }) =>
    first && second && second.left < (region.left + region.right) / 2 && isDateText(first.text)
      ? [second]
      : [],
  );
  if (cellsBesideDates.length === 0) return -Infinity;

  const railEnd = getExtent(cellsBesideDates).left;
  const otherCells = lines
    .flatMap((line) => line.cells)
    .filter((cell) => !cellsBesideDates.includes(cell));
  const startsInRail = (cell: Cell): boolean => cell.left < railEnd - cell.fontSize;
  const crossingCount = otherCells.filter(
    (cell) => startsInRail(cell) && cell.right > railEnd,
  ).length;
  const mainCount = otherCells.filter((cell) => !startsInRail(cell)).length;
  return crossingCount > mainCount ? -Infinity : railEnd;
}

/** Separates the cells beside the main text, which would otherwise interrupt a wrapped sentence. */
function separateRails(lines: Line[]): Row[] {
  const leftRailEnd = findLeftRailEnd(lines);

  return lines.map((line) => {
    const rightRailStart = line.region.left + getWidth(line.region) * RIGHT_RAIL_START_SHARE;
    const railCells = line.cells.filter(
      (cell, index) =>
        cell.right < leftRailEnd ||
        ((index > 0 || cell.left > rightRailStart) && isMetadata(cell.text)),
    );
    const cells = line.cells.filter((cell) => !railCells.includes(cell));
    const text = cells.map((cell) => cell.text).join(' ');
    const { left, right } = cells.length > 0 ? getExtent(cells) : line;
    const { baseline, fontSize, fontId } = cells[0] ?? line;
    const { pageIndex, region } = line;
    return { text, left, right, baseline, fontSize, fontId, cells, pageIndex, region, railCells };
  });
}

/** A trailing hyphen stays unless a suffix follows, since it may belong to a compound word. */
function joinWrappedText(text: string, nextText: string): string {
  if (/\p{Ll}-$/u.test(text.slice(-2)) && SUFFIX_PATTERN.test(nextText))
    return text.slice(0, -1) + nextText;
  const isJoinedWithoutSpace = /\S[-/–—]$|[\p{Script=Han}，。、]$/u.test(text.slice(-2));
  return isJoinedWithoutSpace ? text + nextText : `${text} ${nextText}`;
}

function buildParagraph([first, ...otherRows]: [Row, ...Row[]], previous?: Row): Paragraph {
  const wrappedTexts = otherRows.map((row) => row.text).filter(Boolean);
  const text = wrappedTexts.reduce(joinWrappedText, removeMarker(first.text));
  const cells = first.cells.map((cell) => ({
    ...cell,
    text: removeMarker(cell.text),
    firstFontText: removeMarker(cell.firstFontText),
  }));
  const { left, right, baseline, fontSize, fontId } = first;
  return {
    text,
    left,
    right,
    baseline,
    fontSize,
    fontId,
    cells: wrappedTexts.length > 0 ? cells.slice(0, 1).map((cell) => ({ ...cell, text })) : cells,
    railCells: [first, ...otherRows].flatMap((row) => row.railCells),
    hasMarker: startsWithMarker(first.text),
    gapBefore: previous ? measureLineGap(previous, first) : Infinity,
  };
}

/** Stage 4: joins the wrapped lines of one section into paragraphs and list items. */
export function joinParagraphs(lines: Line[], isList: boolean): Paragraph[] {
  const rows = separateRails(lines);
  const context = { textRight: getExtent(rows.flatMap((row) => row.cells)).right, isList };
  const groups: [Row, ...Row[]][] = [];

  const belongsToGroup = (group: [Row, ...Row[]], row: Row): boolean => {
    if (row.text === '') return measureLineGap(group.at(-1) ?? group[0], row) <= MAX_WRAP_GAP;
    const previous = group.findLast(({ text }) => text !== '');
    return previous !== undefined && isContinuation(group[0], previous, row, context);
  };
  for (const row of rows) {
    const group = groups.at(-1);
    if (group && belongsToGroup(group, row)) group.push(row);
    else groups.push([row]);
  }
  return groups.map((group, index) => buildParagraph(group, groups[index - 1]?.at(-1)));
}

/** Returns the cells of a paragraph and its rails from left to right. */
export function getAllCells(paragraph: Paragraph): Cell[] {
  return [...paragraph.cells, ...paragraph.railCells].sort((a, b) => a.left - b.left);
}
