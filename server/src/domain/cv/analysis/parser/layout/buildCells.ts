import { groupIntoRows, hasSameFont } from './geometry.js';
import { cleanCellText, cleanRunText } from './glyphs.js';
import { restoreLogicalOrder } from './logicalOrder.js';
import { isMarker } from './markers.js';
import type { Cell, TextRun, TextStyle } from './types.js';
import { isDatePart } from '../vocabulary/dates.js';

// Distances are multiples of the font size.
const MIN_WORD_GAP = 0.13;
const MAX_WORD_GAP = 0.65;
const MIN_CELL_GAP = 1.05;
const MIN_DATE_COLUMN_GAP = 0.4;
const MAX_MARKER_GAP = 3.5;
const MAX_OVERPRINT_OFFSET = 0.15;

const ICON_CHARACTER_PATTERN = /^[b-z!"#'()/:;<=?@[\]^_`{}~¡¢¤-¶¸-º¼-ÿ]$/;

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
    !hasSameFont(previous, next) &&
    /^\p{Lu}/u.test(next.text) &&
    isDatePart(joinRuns(group))
  );
}

function isSameCell(group: TextRun[], previous: TextRun, next: TextRun): boolean {
  // Tabs align the colons of a form, as in "Employer      :  Acme".
  if (/^:-?(?: |$)/.test(next.text) || /^:-?$/.test(previous.text)) return true;
  const maxGap = group.length === 1 && isMarker(previous.text) ? MAX_MARKER_GAP : MIN_CELL_GAP;
  return measureGap(previous, next) <= maxGap && !isDateBeforeTitle(group, previous, next);
}

function splitAtWideGaps(row: TextRun[]): TextRun[][] {
  const groups: TextRun[][] = [];
  for (const run of row) {
    const group = groups.at(-1) ?? [];
    const previous = group.at(-1);
    if (previous && isOverprint(previous, run)) continue;
    if (previous && isSameCell(group, previous, run)) group.push(run);
    else groups.push([run]);
  }
  return groups;
}

/** Two fields can touch, which shows only as a capitalised word that starts in another font. */
function isWordBoundary(previous: TextRun, next: TextRun): boolean {
  return (
    measureGap(previous, next) >= MIN_WORD_GAP ||
    (next.fontId !== previous.fontId &&
      /\p{Ll}{3}$/u.test(previous.text) &&
      /^\p{Lu}\S/u.test(next.text))
  );
}

function joinRuns(runs: TextRun[]): string {
  const pieces = runs.flatMap((run, index) => {
    const previous = runs[index - 1];
    return previous && isWordBoundary(previous, run) ? [' ', run.text] : [run.text];
  });
  return cleanCellText(restoreLogicalOrder(pieces).join(''));
}

/** A change of font inside a word is small capitals or a fallback glyph, and not a new field. */
function isSpanBreak(previous: TextRun | undefined, next: TextRun, style: TextStyle): boolean {
  if (!previous || isMarker(previous.text)) return false;
  if (next.fontId === style.fontId) return measureGap(previous, next) > MAX_WORD_GAP;
  return isWordBoundary(previous, next) || /^[\s,:]/.test(next.text);
}

function buildCell(runs: TextRun[]): Cell[] {
  const styledRun = runs.find((run) => !isMarker(run.text)) ?? runs[0];
  const text = joinRuns(runs);
  if (!styledRun || text === '') return [];

  const breakIndex = runs.findIndex((run, index) => isSpanBreak(runs[index - 1], run, styledRun));
  return [
    {
      text,
      baseline: styledRun.baseline,
      fontSize: styledRun.fontSize,
      fontId: styledRun.fontId,
      firstSpanText: breakIndex > 0 ? joinRuns(runs.slice(0, breakIndex)) : text,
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
