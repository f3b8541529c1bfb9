import { readEntryHeader } from './readEntryHeader.js';
import { hasSameFont } from '../layout/geometry.js';
import { getAllCells, type Paragraph } from '../layout/joinParagraphs.js';
import type { Cell } from '../layout/types.js';
import { findDateRange } from '../vocabulary/dates.js';
import { removeLabel, startsWithLabel } from '../vocabulary/labels.js';
import { PROFICIENCY_PATTERN } from '../vocabulary/languages.js';
import { isLink } from '../vocabulary/links.js';
import { isProse } from '../vocabulary/prose.js';
import { splitFields, trimPunctuation } from '../vocabulary/punctuation.js';

export type Certification = { name: string; issuer: string; date: string };
export type Language = { name: string; proficiency: string };

/** Commas separate items only in a list that has no stronger separator, and never in brackets. */
function splitList(text: string): string[] {
  const items = /[|•·]/.test(text) ? splitFields(text) : text.split(/[,;] (?![^()]*\))/);
  return items
    .map((item) => trimPunctuation(item).replace(/^and /, ''))
    .filter((item) => /[\p{L}\p{N}]/u.test(item));
}

/** A category such as "Tools" is set in another font than the list that follows it. */
function isCategory(cell: Cell, next?: Cell): boolean {
  return (
    next !== undefined &&
    !hasSameFont(cell, next) &&
    splitList(cell.text).length === 1 &&
    !startsWithLabel(cell.text) &&
    !startsWithLabel(next.text) &&
    splitList(next.text).length > 2
  );
}

export function readSkills(paragraphs: Paragraph[]): string[] {
  return paragraphs
    .flatMap(getAllCells)
    .filter((cell, index, cells) => !isCategory(cell, cells[index + 1]))
    .flatMap((cell) => splitList(removeLabel(cell.text)))
    .filter((skill) => !PROFICIENCY_PATTERN.test(skill));
}

export function readLanguages(paragraphs: Paragraph[]): Language[] {
  const items = paragraphs
    .flatMap(getAllCells)
    .flatMap(({ text }) => splitList(text.replace(/^languages?:/i, '')));
  const languages: Language[] = [];

  for (const item of items) {
    const previous = languages.at(-1);
    if (previous && !previous.proficiency && PROFICIENCY_PATTERN.test(item)) {
      previous.proficiency = item;
    } else {
      const [, name = item, bracketed, separated] =
        /^(.+?)(?: \((.+)\)|(?::| [-–—]) (.+))$/.exec(item) ?? [];
      languages.push({ name, proficiency: bracketed ?? separated ?? '' });
    }
  }
  return languages;
}

/** A certification starts at a list marker or on a line in the first line's font. */
function groupCertifications(paragraphs: Paragraph[]): Paragraph[][] {
  const groups: Paragraph[][] = [];
  for (const paragraph of paragraphs) {
    const group = groups.at(-1);
    const isDateLine = findDateRange(paragraph.text)?.text === paragraph.text;
    const isDetail =
      group?.[0] &&
      !paragraph.hasMarker &&
      (isDateLine || isLink(paragraph.text) || !hasSameFont(group[0], paragraph));
    if (isDetail) group.push(paragraph);
    else groups.push([paragraph]);
  }
  return groups;
}

export function readCertifications(paragraphs: Paragraph[]): Certification[] {
  return groupCertifications(paragraphs).flatMap((header) => {
    const [first] = header;
    if (first && /^certific\w+:/i.test(first.text)) {
      return splitList(removeLabel(first.text)).map((name) => ({ name, issuer: '', date: '' }));
    }
    const {
      names: [name, issuer],
      startDate,
      endDate,
    } = readEntryHeader({ header, body: [], sideCells: [] });
    const issuerText = issuer && !isProse(issuer.text) ? issuer.text : '';
    return name ? [{ name: name.text, issuer: issuerText, date: startDate || endDate }] : [];
  });
}
