import { type DateRange, findDateRange, isDateText, removeDuration } from './dates.js';
import { FIELD_LABEL_PATTERN } from './findHeaderLines.js';
import { isLink } from './links.js';
import type { Entry } from './splitEntries.js';
import { getAllCells, type Paragraph } from '../layout/joinParagraphs.js';
import type { Cell } from '../layout/types.js';
import { isLocation } from '../vocabulary/locations.js';
import { isLegalSuffix, scoreJobTitle } from '../vocabulary/roles.js';

/** A piece of header text, with the cell and the paragraph that it came from. */
export type Part = { text: string; cell: Cell; paragraph?: Paragraph };

/** `names` holds what is left after the dates, location and link: titles, employers and the like. */
export type EntryHeader = DateRange & { names: Part[]; location: string; link?: Part };

/** Positive for the first field of an entry (a job title), negative for the second (an employer). */
export type NameScorer = (text: string) => number;

const FIELD_SEPARATOR_PATTERN = /\s*[|•]\s*|\s+[·∙⋅◦▪]\s*|\t/;
const EMPLOYMENT_TYPE_PATTERN = /^(?:(?:full|part)[- ]time|contract|permanent|temporary)$/i;
const CAMPUS_PATTERN = /^University (?:of \p{L}+,|at) [^,]+$/u;

export function trimPunctuation(text: string): string {
  return text
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/^[\s,;:·/@–—-]+|[\s,;:·/(–—-]+$/g, '')
    .replace(/^\)\s*/, '');
}

export function splitFields(text: string): string[] {
  return text.split(FIELD_SEPARATOR_PATTERN).map(trimPunctuation).filter(Boolean);
}

/** Prefers a cell that holds only dates, since a name can contain a year. */
function readDates(cells: Cell[]): DateRange & { sourceCells: Cell[] } {
  const dateCells = cells.filter(
    (cell) => isDateText(cell.text) || /^\W*present$/i.test(cell.text),
  );
  const wrappedCells = dateCells.toSorted((a, b) => a.baseline - b.baseline).slice(0, 2);
  const wrappedRange = findDateRange(wrappedCells.map((cell) => cell.text).join(' '));
  if (wrappedRange) return { ...wrappedRange, sourceCells: wrappedCells };

  const datedCells = cells.filter((cell) => findDateRange(cell.text));
  const cell = datedCells.find(({ text }) => findDateRange(text)?.startDate) ?? datedCells[0];
  const range = cell && findDateRange(cell.text);
  return range
    ? { ...range, sourceCells: [cell] }
    : { startDate: '', endDate: '', sourceCells: [] };
}

function removeDates(text: string): string {
  if (isDateText(text)) return '';
  const dateText = findDateRange(text)?.text ?? /^\W*present$/i.exec(text)?.[0] ?? '';
  return removeDuration(text.replace(`(${dateText})`, '\t').replace(dateText, '\t'));
}

/** Returns every way to read `text` as two fields, the most explicit separator first. */
function listSplits({ text, cell }: Part): [string, string][] {
  const fontChangeIndex = text.startsWith(cell.firstFontText) ? cell.firstFontText.length : 0;
  const splitAtMatches = (pattern: RegExp): [string, string][] =>
    Array.from(text.matchAll(pattern), (match) => [
      text.slice(0, match.index),
      text.slice(match.index + match[0].length),
    ]);

  const splits: [string, string][] = [
    ...splitAtMatches(/ (?:at|@) ?(?=\p{Lu})| @ /gu),
    ...splitAtMatches(/ [-–—]+ |—/g),
    [text.slice(0, fontChangeIndex), text.slice(fontChangeIndex)],
    ...splitAtMatches(/[,:] | \/ /g),
    ...splitAtMatches(/ \((?=[^()]+\)$)/g).map(([a, b]): [string, string] => [a, b.slice(0, -1)]),
  ];
  return splits
    .map(([a, b]): [string, string] => [trimPunctuation(a), trimPunctuation(b)])
    .filter(([a, b]) => a && b && !isLegalSuffix(b));
}

/** Moves a place to `location`: a whole name, or else the end of one, as in "Acme, Leeds". */
export function separateLocation(header: EntryHeader): EntryHeader {
  const placePart = header.names.findLast((part) => isLocation(part.text));
  if (placePart) {
    return {
      ...header,
      names: header.names.filter((part) => part !== placePart),
      location: placePart.text,
    };
  }
  for (const part of header.names) {
    const split = listSplits(part).find(
      ([name, place]) =>
        isLocation(place) &&
        !CAMPUS_PATTERN.test(part.text) &&
        (header.names.length === 1 || scoreJobTitle(name) <= 0),
    );
    if (!split) continue;
    const names = header.names.map((name) => (name === part ? { ...part, text: split[0] } : name));
    return { ...header, names, location: split[1] };
  }
  return header;
}

/** Splits a name that holds both fields, as in "Nurse, Acme", unless another name is the second. */
export function separateNames(names: Part[], scoreName: NameScorer): Part[] {
  const [first, second] = names;
  if (!first) return names;
  const splits = listSplits(first);
  const isPair = ([a, b]: [string, string]): boolean => scoreName(a) > 0 !== scoreName(b) > 0;
  const split = splits.find(isPair) ?? splits[0];
  if (!split) return names;

  // The second name is then a town or a remark, and the first must clearly hold both fields.
  if (second) {
    const isBesideDate = findDateRange(second.cell.text)?.startDate && second.cell !== first.cell;
    const startsWithEmployer = scoreName(split[0]) <= 0 && !first.text.startsWith(`${split[0]},`);
    const isExplicit =
      startsWithEmployer ||
      / (?:at|@) /.test(first.text) ||
      (isBesideDate && scoreName(split[1]) < 0);
    if (!isPair(split) || !isExplicit || scoreName(second.text) !== 0) return names;
  }
  return [...split.map((text) => ({ ...first, text })), ...names.slice(1)];
}

/** Splits a cell into fields, without a label, enclosing brackets or a sentence's full stop. */
function readFields(text: string): string[] {
  const plainText = text
    .replace(FIELD_LABEL_PATTERN, (label) => (label.endsWith(':') ? '' : label))
    .replace(/(?<=, .*\p{L}{4})(?<!corp)\.$/iu, '');
  return splitFields(plainText)
    .map((field) => field.replace(/^\(([^()]+)\)$/, '$1'))
    .filter(
      (field) => /\p{L}/u.test(removeDuration(field)) && !EMPLOYMENT_TYPE_PATTERN.test(field),
    );
}

/** In a header of two split lines, the left cells are the names and the right cells their details. */
function orderNames(names: Part[], { header }: Entry): Part[] {
  const splitLines = header.map(getAllCells).filter((cells) => cells.length > 1);
  const sideCells = splitLines.length > 1 ? splitLines.flatMap((cells) => cells.slice(1)) : [];
  return names.toSorted(
    (a, b) => Number(sideCells.includes(a.cell)) - Number(sideCells.includes(b.cell)),
  );
}

/** Stage 6: reads the dates, link and names in the header of one entry. */
export function readEntryHeader(entry: Entry): EntryHeader {
  const sources = [
    ...entry.header.flatMap((paragraph) =>
      getAllCells(paragraph).map((cell) => ({ cell, paragraph })),
    ),
    ...entry.railCells.map((cell) => ({ cell })),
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
