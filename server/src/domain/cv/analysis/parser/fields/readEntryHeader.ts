import type { Entry } from './splitEntries.js';
import { getAllCells, type Paragraph } from '../layout/joinParagraphs.js';
import type { Cell } from '../layout/types.js';
import {
  type DateRange,
  findDateRange,
  isDatePart,
  readDateText,
  removeDuration,
} from '../vocabulary/dates.js';
import {
  EMPLOYMENT_TYPE_PATTERN,
  FIELD_LABEL_PATTERN,
  startsWithFieldLabel,
} from '../vocabulary/labels.js';
import { isLink } from '../vocabulary/links.js';
import { removeBrackets, removeFullStop, splitFields } from '../vocabulary/punctuation.js';

/** A piece of header text, and where it came from. A date beside the description has no paragraph. */
export type Part = {
  text: string;
  cell: Cell;
  paragraph?: Paragraph;
  lineIndex?: number;
  precedesLocation?: boolean;
};

/** `names` holds what is left after the dates, location and link: titles, employers and the like. */
export type EntryHeader = DateRange & { names: Part[]; location: string; link?: Part };

/** Prefers a cell that holds only dates, since a name can contain a year. */
function readDates(cells: Cell[]): DateRange & { sourceCells: Cell[] } {
  const dateCells = cells.filter((cell) => isDatePart(cell.text));
  const wrappedCells = dateCells.toSorted((a, b) => a.baseline - b.baseline).slice(0, 2);
  const wrappedRange = readDateText(wrappedCells.map((cell) => cell.text).join(' '));
  if (wrappedRange) return { ...wrappedRange, sourceCells: wrappedCells };

  const datedCells = cells.filter((cell) => findDateRange(cell.text));
  const cell = datedCells.find(({ text }) => findDateRange(text)?.startDate) ?? datedCells[0];
  const range = cell && findDateRange(cell.text);
  return range
    ? { ...range, sourceCells: [cell] }
    : { startDate: '', endDate: '', sourceCells: [] };
}

function removeDates(text: string): string {
  if (isDatePart(text)) return '';
  const dateText = findDateRange(text)?.text ?? '';
  return removeDuration(text.replace(`(${dateText})`, '\t').replace(dateText, '\t'));
}

/** Splits a cell into fields, without a label, enclosing brackets or a sentence's full stop. */
function readFields(text: string): string[] {
  const value = startsWithFieldLabel(text) ? text.replace(FIELD_LABEL_PATTERN, '') : text;
  const isSemicolonList = value.split('; ').length > 2;
  return splitFields(isSemicolonList ? value.replaceAll('; ', '\t') : value)
    .map((field) => removeBrackets(field.includes(', ') ? removeFullStop(field) : field))
    .filter(
      (field) => /\p{L}/u.test(removeDuration(field)) && !EMPLOYMENT_TYPE_PATTERN.test(field),
    );
}

/** In a header of two split lines, the left cells are the names and the right cells their details. */
function orderNames(names: Part[], { header }: Entry): Part[] {
  const splitLines = header.map(getAllCells).filter((cells) => cells.length > 1);
  const detailCells = splitLines.length > 1 ? splitLines.flatMap((cells) => cells.slice(1)) : [];
  return names.toSorted(
    (a, b) => Number(detailCells.includes(a.cell)) - Number(detailCells.includes(b.cell)),
  );
}

/** Stage 6: reads the dates, link and names in the header of one entry. */
export function readEntryHeader(entry: Entry): EntryHeader {
  const sources = [
    ...entry.header.flatMap((paragraph, lineIndex) =>
      getAllCells(paragraph).map((cell) => ({ cell, paragraph, lineIndex })),
    ),
    ...entry.sideCells.map((cell) => ({ cell })),
  ];
  const { startDate, endDate, sourceCells } = readDates(sources.map(({ cell }) => cell));
  const parts: Part[] = sources.flatMap((source) => {
    const { text } = source.cell;
    const fields = readFields(sourceCells.includes(source.cell) ? removeDates(text) : text);
    return fields.map((field) => ({ ...source, text: field }));
  });

  const link = parts.slice(1).find((part) => isLink(part.text));
  const names = orderNames(
    parts.filter((part) => part !== link),
    entry,
  );
  return { startDate, endDate, names, location: '', link };
}

/** The description, preceded by each header line that gave no field. */
export function readBullets(
  entry: Entry,
  header: EntryHeader,
  usedParts: (Part | undefined)[],
): string[] {
  const unusedLines = entry.header.filter((paragraph) => {
    const parts = header.names.filter((part) => part.paragraph === paragraph);
    const isWhole = parts.length === 1 && parts[0]?.text === paragraph.text;
    return isWhole && !usedParts.includes(parts[0]);
  });
  return [...unusedLines, ...entry.body].map((paragraph) => paragraph.text).filter(Boolean);
}
