import { getAllCells, type Paragraph } from '../layout/joinParagraphs.js';
import { findDateRange, isDateText } from '../vocabulary/dates.js';
import { FIELD_LABEL_PATTERN, startsWithLabel } from '../vocabulary/labels.js';
import { isProse, MAX_HEADER_LENGTH } from '../vocabulary/prose.js';
import { hasJobTitleWord } from '../vocabulary/roles.js';

const MAX_TITLE_WORD_COUNT = 5;
// Indents are multiples of the font size.
const MIN_INDENT = 0.8;
const MAX_BULLET_INDENT = 4;

export function hasDate(paragraph: Paragraph): boolean {
  return getAllCells(paragraph).some((cell) => findDateRange(cell.text));
}

/** Unlike `hasDate`, this ignores a lone year inside other text. */
export function hasDateRange(paragraph: Paragraph): boolean {
  return getAllCells(paragraph).some(
    (cell) => isDateText(cell.text) || findDateRange(cell.text)?.startDate,
  );
}

export function isDateLine(paragraph?: Paragraph): boolean {
  return paragraph !== undefined && getAllCells(paragraph).every((cell) => isDateText(cell.text));
}

function measureIndent(paragraph?: Paragraph, reference?: Paragraph): number {
  return paragraph && reference ? (paragraph.left - reference.left) / paragraph.fontSize : 0;
}

/** A list item names an entry where the section is a list of entries, or follows a lone date. */
function isHeaderItem(item: Paragraph, index: number, paragraphs: Paragraph[]): boolean {
  if (isProse(item.text)) return false;
  if (isDateLine(paragraphs[index - 1])) return hasJobTitleWord(item.text);
  const [first] = paragraphs;
  const isOuterItem = Boolean(first?.hasMarker) && measureIndent(item, first) < MIN_INDENT;
  const next = paragraphs[index + 1];
  const hasDetails =
    next !== undefined && (!next.hasMarker || measureIndent(next, item) >= MIN_INDENT);
  return isOuterItem && (hasDate(item) || hasDetails);
}

/** Browsers draw list markers as shapes, which leaves only the indent to mark a short bullet. */
function isUnmarkedBullet(paragraph: Paragraph, previous?: Paragraph): boolean {
  const indent = measureIndent(paragraph, previous);
  const isPhrase = / \p{Ll}{3,} .*\b\p{Ll}{3,}/u.test(paragraph.text);
  return (
    indent >= MIN_INDENT && indent <= MAX_BULLET_INDENT && isPhrase && !hasDateRange(paragraph)
  );
}

/** Beside a date, even a line that ends like a sentence is a header if it opens with a title. */
function isHeaderBesideDate({ text, sideCells }: Paragraph): boolean {
  const [opening = ''] = text.split(',');
  const opensWithTitle = opening !== text && opening.split(' ').length <= MAX_TITLE_WORD_COUNT;
  return (
    sideCells.some((cell) => isDateText(cell.text)) &&
    text.length <= MAX_HEADER_LENGTH &&
    (!text.endsWith('.') || opensWithTitle)
  );
}

/** Matches "2019–2021 Engineer, Acme, Paris.", where the dates are followed by all of the names. */
export function isOneLineHeader(paragraph: Paragraph): boolean {
  const text = getAllCells(paragraph)
    .map((cell) => cell.text)
    .join(' ');
  const dateText = findDateRange(text)?.text;
  if (!dateText || !text.startsWith(dateText) || paragraph.hasMarker) return false;
  const [opening = '', ...otherNames] = text.slice(dateText.length).trim().split(',');
  const isNameList = otherNames.length > 0 && opening.split(' ').length <= MAX_TITLE_WORD_COUNT;
  return isNameList && text.endsWith('.') && !isProse(text.slice(0, -1));
}

/** Returns, for each paragraph, whether it names an entry rather than describing one. */
export function findHeaderLines(paragraphs: Paragraph[]): boolean[] {
  return paragraphs.map((paragraph, index) => {
    const { text, hasMarker } = paragraph;
    if (hasMarker) return isHeaderItem(paragraph, index, paragraphs);
    if (isHeaderBesideDate(paragraph) || isOneLineHeader(paragraph)) return true;
    if (startsWithLabel(text) && !FIELD_LABEL_PATTERN.test(text))
      return hasDateRange(paragraph) && !text.startsWith('GPA');
    return !isProse(text) && !isUnmarkedBullet(paragraph, paragraphs[index - 1]);
  });
}

/** Returns a header line that holds `fields`, at the position of `paragraph`. */
export function buildHeaderLine(paragraph: Paragraph, fields: string[]): Paragraph {
  const text = fields.join(' | ');
  return {
    ...paragraph,
    text,
    hasMarker: false,
    cells: [{ ...paragraph, text, firstSpanText: text }],
  };
}
