import { groupIntoRows } from './geometry.js';
import { cleanCellText, cleanRunText } from './glyphs.js';
import { isMarker } from './markers.js';
import type { Cell, TextRun } from './types.js';
import { isDateText } from '../vocabulary/dates.js';

// Distances are multiples of the font size.
const MIN_WORD_GAP = 0.13;
const MIN_CELL_GAP = 1.05;
const MIN_DATE_COLUMN_GAP = 0.4;
const MAX_MARKER_GAP = 3.5;
const MAX_OVERPRINT_OFFSET = 0.15;

const ICON_CHARACTER_PATTERN = /^[b-z!"#'()/:;<=?@[\]^_`{}~¡¢¤-¶¸-º¼-ÿ]$/;
const RIGHT_TO_LEFT_PATTERN = /^[\p{Script=Arabic}\p{Script=Hebrew}\p{M}\s]+$/u;

function measureGap(previous: TextRun, next: TextRun): number {
  return (next.left - previous.right) / Math.max(previous.fontSize, next.fontSize);
}

/** Text shadows and simulated bold draw the same run twice. */
function isOverprint(previous: TextRun, next: TextRun): boolean {
  return (
    previous.text === next.text && next.left - previous.left < MAX_OVERPRINT_OFFSET * next.fontSize
  );
}

/** A date that fills its narrow column leaves a small gap before the title beside it. */
function isDateBeforeTitle(group: TextRun[], previous: TextRun, next: TextRun): boolean {
  return (
    measureGap(previous, next) > MIN_DATE_COLUMN_GAP &&
    next.fontId !== previous.fontId &&
    /^\p{Lu}/u.test(next.text) &&
    isDateText(joinRuns(group))
  );
}

function splitAtWideGaps(row: TextRun[]): TextRun[][] {
  const groups: TextRun[][] = [];
  for (const run of row) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    if (previous && isOverprint(previous, run)) continue;
    const isAfterMarker = group.length === 1 && previous && isMarker(previous.text);
    const maxGap = isAfterMarker ? MAX_MARKER_GAP : MIN_CELL_GAP;
    if (previous && measureGap(previous, run) <= maxGap && !isDateBeforeTitle(group, previous, run))
      group.push(run);
    else groups.push([run]);
  }
  return groups;
}

/** Arabic and Hebrew runs arrive from left to right, so each sequence of them is reversed. */
function restoreLogicalOrder(pieces: string[]): string[] {
  const orderedPieces: string[] = [];
  let insertIndex = 0;
  pieces.forEach((piece, index) => {
    const neighbours = piece === ' ' ? [pieces[index - 1], pieces[index + 1]] : [piece];
    if (neighbours.every((text = '') => RIGHT_TO_LEFT_PATTERN.test(text)))
      orderedPieces.splice(insertIndex, 0, piece);
    else insertIndex = orderedPieces.push(piece);
  });
  return orderedPieces;
}

function joinRuns(runs: TextRun[]): string {
  const pieces = runs.flatMap((run, index) => {
    const previous = runs[index - 1];
    return previous && measureGap(previous, run) >= MIN_WORD_GAP ? [' ', run.text] : [run.text];
  });
  const hasRightToLeftText =
    runs.length > 1 && runs.some((run) => RIGHT_TO_LEFT_PATTERN.test(run.text));
  return cleanCellText((hasRightToLeftText ? restoreLogicalOrder(pieces) : pieces).join(''));
}

function buildCell(runs: TextRun[]): Cell[] {
  const styledRun = runs.find((run) => !isMarker(run.text)) ?? runs[0];
  const text = joinRuns(runs);
  if (!styledRun || text === '') return [];

  // A change of font inside a word is small capitals or a fallback glyph, and not a new field.
  const fontChangeIndex = runs.findIndex((run, index) => {
    const previous = runs[index - 1];
    if (!previous || isMarker(previous.text) || run.fontId === styledRun.fontId) return false;
    return measureGap(previous, run) >= MIN_WORD_GAP || /^[\s,:]/.test(run.text);
  });
  return [
    {
      text,
      baseline: styledRun.baseline,
      fontSize: styledRun.fontSize,
      fontId: styledRun.fontId,
      firstFontText: fontChangeIndex > 0 ? joinRuns(runs.slice(0, fontChangeIndex)) : text,
      left: runs[0]?.left ?? styledRun.left,
      right: runs.reduce((right, run) => Math.max(right, run.right), styledRun.right),
    },
  ];
}

/** An icon font without a Unicode map yields a stray character, in a font that sets no words. */
function removeLeadingIcon(runs: TextRun[], wordFontIds: Set<string>): TextRun[] {
  const [first, second] = runs;
  const isIcon =
    first &&
    ICON_CHARACTER_PATTERN.test(first.text) &&
    !wordFontIds.has(first.fontId) &&
    (!second || measureGap(first, second) >= MIN_WORD_GAP);
  return isIcon ? runs.slice(1) : runs;
}

/** Stage 1: cleans the runs of one page and merges neighbours into cells. */
export function buildCells(runs: TextRun[]): Cell[] {
  const visibleRuns = runs
    .map((run) => ({ ...run, text: cleanRunText(run.text) }))
    .filter((run) => run.text.trim() !== '');
  const wordFontIds = new Set(
    visibleRuns.filter((run) => run.text.length > 1).map((run) => run.fontId),
  );
  return groupIntoRows(visibleRuns)
    .flatMap(splitAtWideGaps)
    .flatMap((cellRuns) => buildCell(removeLeadingIcon(cellRuns, wordFontIds)));
}
