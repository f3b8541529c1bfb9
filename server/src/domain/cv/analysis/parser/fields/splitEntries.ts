import { findDateRange, isDateText, isOpenRange } from './dates.js';
import { isLink } from './links.js';
import { findBodyStyle, findMaxBy, hasSameFont } from '../layout/geometry.js';
import { getAllCells, type Paragraph } from '../layout/joinParagraphs.js';
import type { Cell } from '../layout/types.js';
import { startsWithLabel } from '../layout/wrapping.js';
import { hasJobTitleWord } from '../vocabulary/roles.js';

/** One job, qualification or project: the lines that name it, then those that describe it. */
export type Entry = { header: Paragraph[]; body: Paragraph[]; railCells: Cell[] };

const MAX_LINES_BEFORE_DATE = 3;
const MAX_HEADER_LINE_COUNT = 4;
const MAX_HEADER_LENGTH = 160;
const MIN_PROSE_WORD_COUNT = 4;
// Distances are multiples of the font size.
const MIN_BULLET_INDENT = 0.8;
const MAX_BULLET_INDENT = 4;
const MIN_DISTINCT_GAP = 0.15;
const MAX_HEADER_LINE_GAP = 1.6;

export const FIELD_LABEL_PATTERN =
  /^(?:company|employer|organi[sz]ation|position|role|job title|title|designation|duration|dates?|period|location|degree|institution)(?: name)? ?(?::|$)/i;

/** Tells a sentence from names, which are mostly capitalised. */
export function isProse(text: string): boolean {
  const words = text.split(' ').filter((word) => /^\p{L}{3}/u.test(word) && !isLink(word));
  const lowerCaseCount = words.filter((word) =>
    /^(?!and$|the$|for$|present$)\p{Ll}/u.test(word),
  ).length;
  const isSentence = /\p{Ll}{2}[.!;]$/u.test(text) && lowerCaseCount > 0;
  const isMostlyLowerCase =
    lowerCaseCount >= MIN_PROSE_WORD_COUNT && lowerCaseCount >= words.length / 2;
  return isSentence || isMostlyLowerCase || text.length > MAX_HEADER_LENGTH;
}

function hasDate(paragraph: Paragraph): boolean {
  return getAllCells(paragraph).some((cell) => findDateRange(cell.text));
}

function isDateLine(paragraph?: Paragraph): boolean {
  return paragraph !== undefined && getAllCells(paragraph).every((cell) => isDateText(cell.text));
}

function hasDateRange(paragraph: Paragraph): boolean {
  return getAllCells(paragraph).some(
    (cell) => isDateText(cell.text) || findDateRange(cell.text)?.startDate,
  );
}

/** `areEntriesListItems` is true where each job is itself a bullet. */
function isHeaderLine(paragraph: Paragraph, areEntriesListItems: boolean): boolean {
  const { text, hasMarker, railCells } = paragraph;
  if (hasMarker) return areEntriesListItems && !isProse(text) && hasDate(paragraph);
  const hasRailDate = railCells.some((cell) => isDateText(cell.text));
  if (hasRailDate && text.length <= MAX_HEADER_LENGTH && !text.endsWith('.')) return true;
  if (startsWithLabel(text) && !FIELD_LABEL_PATTERN.test(text)) {
    return hasDateRange(paragraph) && !text.startsWith('GPA');
  }
  return !isProse(text);
}

/** A date in a rail can sit beside the description, a line or two below the header that it dates. */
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
    const hasRailDate = paragraph.railCells.some((cell) => isDateText(cell.text));
    return hasRailDate && isHeader[index - 1] ? [index - 1] : [];
  });
  // A range that wraps in a narrow rail puts its second half on the next line.
  const isRangeOpen = (paragraph?: Paragraph): boolean =>
    paragraph?.railCells.some((cell) => isOpenRange(cell.text)) ?? false;
  return [...new Set(indexes)].filter((index) => !isRangeOpen(paragraphs[index - 1]));
}

/** Each date belongs to one entry, which starts on the likeliest header line at or above it. */
function findDatedStarts(paragraphs: Paragraph[], isHeader: boolean[]): Map<number, number> {
  const datedIndexByStart = new Map<number, number>();
  let model: { paragraph: Paragraph; dateOffset: number } | undefined;
  let previousDatedIndex = -1;

  for (const datedIndex of findDatedIndexes(paragraphs, isHeader)) {
    const floorIndex = Math.max(previousDatedIndex + 1, datedIndex - MAX_LINES_BEFORE_DATE);
    const firstIndex = Math.max(floorIndex, isHeader.lastIndexOf(false, datedIndex) + 1);
    const candidates = paragraphs.slice(firstIndex, datedIndex + 1);
    const maxGap = Math.max(...candidates.map((candidate) => candidate.gapBefore));
    const start = findMaxBy(candidates, (candidate) => {
      const dateOffset = candidates.length - 1 - candidates.indexOf(candidate);
      return (
        (candidate.gapBefore >= maxGap - MIN_DISTINCT_GAP ? 2.5 : 0) +
        (model && hasSameFont(model.paragraph, candidate) ? 2 : 0) +
        (model?.dateOffset === dateOffset ? 1 : 0) -
        (isLink(candidate.text) ? 5 : 0)
      );
    });
    if (!start) continue;
    const startIndex = firstIndex + candidates.indexOf(start);
    model ??= { paragraph: start, dateOffset: datedIndex - startIndex };
    datedIndexByStart.set(startIndex, datedIndex);
    previousDatedIndex = datedIndex;
  }
  return datedIndexByStart;
}

/** An entry without a date starts in the font of the section's first line, or on a split line. */
function findUndatedStarts(paragraphs: Paragraph[], isHeader: boolean[]): number[] {
  const [lead] = paragraphs;
  if (!lead) return [];
  const bodyStyle = findBodyStyle(paragraphs.filter((_paragraph, index) => !isHeader[index]));
  const isUndatedSection = !paragraphs.some(hasDate);
  const isLeadFontDistinct = !bodyStyle || !hasSameFont(lead, bodyStyle);

  return paragraphs.flatMap((paragraph, index) => {
    const previous = paragraphs[index - 1];
    if (!previous) return [index];
    if (!isHeader[index] || isDateText(paragraph.text)) return [];
    if (isUndatedSection && paragraph.cells.length > 1 && previous.cells.length === 1)
      return [index];
    if (!hasSameFont(lead, paragraph)) return [];
    const isSetApart =
      paragraph.gapBefore > (paragraphs[index + 1]?.gapBefore ?? Infinity) + MIN_DISTINCT_GAP;
    const isStart = isHeader[index - 1]
      ? isLeadFontDistinct && (isSetApart || paragraph.gapBefore > MAX_HEADER_LINE_GAP)
      : isLeadFontDistinct || previous.hasMarker;
    return isStart ? [index] : [];
  });
}

/** Browsers draw list markers as shapes, which leaves only the indent to mark a short bullet. */
function isUnmarkedBullet(paragraph: Paragraph, previous?: Paragraph): boolean {
  const indent = (paragraph.left - (previous?.left ?? Infinity)) / paragraph.fontSize;
  const isPhrase = / \p{Ll}{3,} .*\b\p{Ll}{3,}/u.test(paragraph.text);
  return (
    indent >= MIN_BULLET_INDENT &&
    indent <= MAX_BULLET_INDENT &&
    isPhrase &&
    !hasDateRange(paragraph)
  );
}

/** Some CVs head each entry with its dates alone, and name the job in the first bullet. */
function isBulletedTitle({ text }: Paragraph, previous?: Paragraph): boolean {
  return isDateLine(previous) && !isProse(text) && hasJobTitleWord(text);
}

function isTableHeader(paragraph: Paragraph): boolean {
  return (
    paragraph.cells.length > 1 &&
    paragraph.cells.every((cell) => FIELD_LABEL_PATTERN.test(cell.text) && !cell.text.includes(':'))
  );
}

/** Stage 5: divides the paragraphs of a section into entries. */
export function splitEntries(sectionParagraphs: Paragraph[]): Entry[] {
  const paragraphs = sectionParagraphs.filter((paragraph) => !isTableHeader(paragraph));
  const areEntriesListItems = paragraphs[0]?.hasMarker ?? false;
  const isHeader = paragraphs.map(
    (paragraph, index) =>
      (isHeaderLine(paragraph, areEntriesListItems) &&
        !isUnmarkedBullet(paragraph, paragraphs[index - 1])) ||
      isBulletedTitle(paragraph, paragraphs[index - 1]),
  );
  const datedIndexByStart = findDatedStarts(paragraphs, isHeader);
  const datedHeaders = [...datedIndexByStart].map(([firstIndex, datedIndex]) => {
    const startsWithDateLine = firstIndex === datedIndex && isDateLine(paragraphs[datedIndex]);
    return { firstIndex, lastIndex: startsWithDateLine ? datedIndex + 1 : datedIndex };
  });
  const undatedStarts = findUndatedStarts(paragraphs, isHeader).filter((index) =>
    datedHeaders.every(({ firstIndex, lastIndex }) => index < firstIndex || index > lastIndex),
  );
  const starts = [...datedIndexByStart.keys(), ...undatedStarts].sort((a, b) => a - b);

  return starts.map((start, entryIndex) => {
    const members = paragraphs.slice(start, starts[entryIndex + 1]);
    const bodyIndex = members.findIndex(
      (_member, index) => !isHeader[start + index] || index === MAX_HEADER_LINE_COUNT,
    );
    const header = bodyIndex < 0 ? members : members.slice(0, bodyIndex);
    const body = members.slice(header.length);
    return { header, body, railCells: body.flatMap((paragraph) => paragraph.railCells) };
  });
}
