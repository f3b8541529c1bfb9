import { getExtent } from './geometry.js';
import { type HyphenationEvidence, joinWrappedText } from './hyphenation.js';
import { removeMarker, startsWithMarker } from './markers.js';
import { type MainLine, separateSideCells } from './separateSideCells.js';
import type { Cell, Line, TextRun } from './types.js';
import { isContinuation, MAX_WRAP_GAP, measureLineGap } from './wrapping.js';

/** Wrapped lines, joined. The `TextRun` fields other than `text` are those of the first line. */
export type Paragraph = TextRun & {
  cells: Cell[];
  /** Dates, locations and labels at the side of the paragraph's lines. */
  sideCells: Cell[];
  hasMarker: boolean;
  /** The distance from the previous baseline, as a multiple of the font size. */
  gapBefore: number;
};

function buildParagraph(
  [first, ...otherRows]: [MainLine, ...MainLine[]],
  evidence: HyphenationEvidence,
  previous?: MainLine,
): Paragraph {
  const wrappedTexts = otherRows.map((row) => row.text).filter(Boolean);
  const text = wrappedTexts.reduce(
    (joinedText, nextText) => joinWrappedText(joinedText, nextText, evidence),
    removeMarker(first.text),
  );
  const cells = first.cells.map((cell) => ({
    ...cell,
    text: removeMarker(cell.text),
    firstSpanText: removeMarker(cell.firstSpanText),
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
    sideCells: [first, ...otherRows].flatMap((row) => row.sideCells),
    hasMarker: startsWithMarker(first.text),
    gapBefore: previous ? measureLineGap(previous, first) : Infinity,
  };
}

/** Stage 4: joins the wrapped lines of one section into paragraphs and list items. */
export function joinParagraphs(
  lines: Line[],
  isList: boolean,
  evidence: HyphenationEvidence,
): Paragraph[] {
  const rows = separateSideCells(lines);
  const context = { textRight: getExtent(rows.flatMap((row) => row.cells)).right, isList };
  const groups: [MainLine, ...MainLine[]][] = [];

  const belongsToGroup = (group: [MainLine, ...MainLine[]], row: MainLine): boolean => {
    if (row.text === '') return measureLineGap(group.at(-1) ?? group[0], row) <= MAX_WRAP_GAP;
    const previous = group.findLast(({ text }) => text !== '');
    return previous !== undefined && isContinuation(group[0], previous, row, context);
  };
  for (const row of rows) {
    const group = groups.at(-1);
    if (group && belongsToGroup(group, row)) group.push(row);
    else groups.push([row]);
  }
  return groups.map((group, index) => buildParagraph(group, evidence, groups[index - 1]?.at(-1)));
}

/** Returns the cells of a paragraph, its side cells included, from left to right. */
export function getAllCells(paragraph: Paragraph): Cell[] {
  return [...paragraph.cells, ...paragraph.sideCells].sort((a, b) => a.left - b.left);
}
