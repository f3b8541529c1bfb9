import { hasDate, hasDateRange, isDateLine, isOneLineHeader } from './findHeaderLines.js';
import { findMaxBy } from '../findMaxBy.js';
import { findBodyStyle, hasSameFont } from '../layout/geometry.js';
import { getAllCells, type Paragraph } from '../layout/joinParagraphs.js';
import { isDateText } from '../vocabulary/dates.js';
import { startsWithFieldLabel } from '../vocabulary/labels.js';
import { isLink } from '../vocabulary/links.js';

const MAX_LINES_BEFORE_DATE = 3;
// Gaps are multiples of the font size.
const MIN_DISTINCT_GAP = 0.15;
const MAX_HEADER_LINE_GAP = 1.6;

/** How strongly each cue suggests that a line is the first of its entry. */
const START_WEIGHTS = {
  wholeHeader: 6,
  widestGapAbove: 2.5,
  fontOfFirstEntry: 2,
  offsetOfFirstEntry: 1,
  link: -5,
};

/** A date in a side column can sit beside the description, a line or two below the header that it dates. */
function findDatedIndexes(paragraphs: Paragraph[], isHeader: boolean[]): number[] {
  const indexes = paragraphs.flatMap((paragraph, index) => {
    // A lone year just below a dated line is part of a name, as in "Expo 2020".
    const previous = paragraphs[index - 1];
    const isBelowRange =
      previous &&
      isHeader[index - 1] &&
      hasDateRange(previous) &&
      paragraph.gapBefore < MAX_HEADER_LINE_GAP;
    if (isHeader[index]) return (isBelowRange ? hasDateRange : hasDate)(paragraph) ? [index] : [];
    const hasSideDate = paragraph.sideCells.some((cell) => isDateText(cell.text));
    return hasSideDate && isHeader[index - 1] ? [index - 1] : [];
  });
  return [...new Set(indexes)];
}

/** Each date belongs to one entry, which starts on the likeliest header line at or above it. */
function findDatedStarts(paragraphs: Paragraph[], isHeader: boolean[]): Map<number, number> {
  const datedIndexByStart = new Map<number, number>();
  let reference: { paragraph: Paragraph; dateOffset: number } | undefined;
  let previousDatedIndex = -1;

  for (const datedIndex of findDatedIndexes(paragraphs, isHeader)) {
    const minIndex = Math.max(previousDatedIndex + 1, datedIndex - MAX_LINES_BEFORE_DATE);
    const firstIndex = Math.max(minIndex, isHeader.lastIndexOf(false, datedIndex) + 1);
    const candidates = paragraphs.slice(firstIndex, datedIndex + 1);
    const maxGap = Math.max(...candidates.map((candidate) => candidate.gapBefore));
    // Two lines that each have a left and a right cell are a whole header.
    const splitLines = candidates
      .slice(-2)
      .filter((line) => getAllCells(line).length > 1 && !startsWithFieldLabel(line.text));
    const wholeHeaderStart =
      candidates.slice(-1).find(isOneLineHeader) ??
      (splitLines.length === 2 ? splitLines[0] : undefined);
    const start = findMaxBy(candidates, (candidate) => {
      const dateOffset = candidates.length - 1 - candidates.indexOf(candidate);
      return (
        (candidate === wholeHeaderStart ? START_WEIGHTS.wholeHeader : 0) +
        (candidate.gapBefore >= maxGap - MIN_DISTINCT_GAP ? START_WEIGHTS.widestGapAbove : 0) +
        (reference && hasSameFont(reference.paragraph, candidate)
          ? START_WEIGHTS.fontOfFirstEntry
          : 0) +
        (reference?.dateOffset === dateOffset ? START_WEIGHTS.offsetOfFirstEntry : 0) +
        (isLink(candidate.text) ? START_WEIGHTS.link : 0)
      );
    });
    if (!start) continue;
    const startIndex = firstIndex + candidates.indexOf(start);
    reference ??= { paragraph: start, dateOffset: datedIndex - startIndex };
    datedIndexByStart.set(startIndex, datedIndex);
    previousDatedIndex = datedIndex;
  }
  return datedIndexByStart;
}

/** An entry without a date starts in the font of the section's first line, or on a split line. */
function findUndatedStarts(paragraphs: Paragraph[], isHeader: boolean[]): number[] {
  const [firstParagraph] = paragraphs;
  if (!firstParagraph) return [];
  const bodyStyle = findBodyStyle(paragraphs.filter((_paragraph, index) => !isHeader[index]));
  const isUndatedSection = !paragraphs.some(hasDate);
  const isFirstFontDistinct = !bodyStyle || !hasSameFont(firstParagraph, bodyStyle);

  return paragraphs.flatMap((paragraph, index) => {
    const previous = paragraphs[index - 1];
    if (!previous) return [index];
    if (!isHeader[index] || isDateText(paragraph.text)) return [];
    if (isUndatedSection && paragraph.cells.length > 1 && previous.cells.length === 1)
      return [index];
    if (!hasSameFont(firstParagraph, paragraph)) return [];
    const hasWiderGapAbove =
      paragraph.gapBefore > (paragraphs[index + 1]?.gapBefore ?? Infinity) + MIN_DISTINCT_GAP;
    const isStart = isHeader[index - 1]
      ? isFirstFontDistinct && (hasWiderGapAbove || paragraph.gapBefore > MAX_HEADER_LINE_GAP)
      : isFirstFontDistinct || previous.hasMarker;
    return isStart ? [index] : [];
  });
}

/** Returns the index of the first paragraph of each entry, in ascending order. */
export function findEntryStarts(paragraphs: Paragraph[], isHeader: boolean[]): number[] {
  const datedIndexByStart = findDatedStarts(paragraphs, isHeader);
  // A line that follows every date is part of the header, even in the font of its first line.
  const hasLineBelowEveryDate =
    datedIndexByStart.size > 1 &&
    [...datedIndexByStart.values()].every(
      (index) => isHeader[index + 1] && !datedIndexByStart.has(index + 1),
    );
  const datedHeaders = [...datedIndexByStart].map(([firstIndex, datedIndex]) => {
    const startsWithDateLine = firstIndex === datedIndex && isDateLine(paragraphs[datedIndex]);
    return {
      firstIndex,
      lastIndex: startsWithDateLine || hasLineBelowEveryDate ? datedIndex + 1 : datedIndex,
    };
  });
  const undatedStarts = findUndatedStarts(paragraphs, isHeader).filter((index) =>
    datedHeaders.every(({ firstIndex, lastIndex }) => index < firstIndex || index > lastIndex),
  );
  return [...datedIndexByStart.keys(), ...undatedStarts].sort((a, b) => a - b);
}
