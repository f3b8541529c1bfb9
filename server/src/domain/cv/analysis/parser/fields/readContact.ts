import { isDateText } from './dates.js';
import { isProse } from './findHeaderLines.js';
import { isLink } from './links.js';
import { splitFields, trimPunctuation } from './readEntryHeader.js';
import { findMaxBy, hasSameSize } from '../layout/geometry.js';
import { removeMarker } from '../layout/glyphs.js';
import type { Cell, Line } from '../layout/types.js';
import { startsWithLabel } from '../layout/wrapping.js';
import { isAddress, isLocation, isTownName } from '../vocabulary/locations.js';
import { scoreJobTitle } from '../vocabulary/roles.js';
import { splitWords } from '../vocabulary/wordSet.js';

export type Contact = {
  name: string;
  headline: string;
  email: string;
  phone: string;
  location: string;
  links: string[];
};

const EMAIL_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}._%+'-]{0,63}@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/u;
const PHONE_PATTERN =
  /(?<![\p{L}\p{N}/=.-])\(?\+?\(?\d[\d ().\u2010-\u2013-]{5,22}\d(?![\p{L}\p{N}@/%])/gu;
const DOCUMENT_TITLE_PATTERN =
  /^(?:curriculum vitae|r[eé]sum[eé]|cv)(?: of| for)?\b\W*|\W+(?:curriculum vitae|r[eé]sum[eé]|cv)$/i;
const MIN_PHONE_DIGIT_COUNT = 7;
const MIN_UNPLACED_PHONE_DIGIT_COUNT = 10;
const MAX_PHONE_DIGIT_COUNT = 15;
const MAX_NAME_WORD_COUNT = 7;
const MAX_HEADLINE_LENGTH = 120;
const MAX_PROSE_HEADLINE_LENGTH = 80;
/** A multiple of the font size. */
const MAX_NAME_LINE_GAP = 1.8;
/** The visible text of a hyperlink, which is neither a name nor a town. */
const LINK_TEXT_PATTERN = /^\W*(?:linkedin|github|portfolio|website)$/i;

export const CONTACT_LABEL_PATTERN =
  /\b(?:(?:full )?name|e-?mail(?: address| id)?|(?:phone|tel(?:ephone)?|mobile|cell|contact)(?: number| no\.?)?|address|location|web(?:site)?|linkedin|github|portfolio|[cehmpt]) ?:/gi;

function findEmail(text: string): string | undefined {
  return text.includes('@') ? EMAIL_PATTERN.exec(text)?.[0] : undefined;
}

function findPhone(text: string, minDigitCount = MIN_PHONE_DIGIT_COUNT): string | undefined {
  return text.match(PHONE_PATTERN)?.find((candidate) => {
    const digitCount = candidate.replace(/\D/g, '').length;
    const isDate = isDateText(candidate) && digitCount <= 12 && !/^[+(]/.test(candidate);
    return digitCount >= minDigitCount && digitCount <= MAX_PHONE_DIGIT_COUNT && !isDate;
  });
}

function findFirst(cells: Cell[], find: (text: string) => string | undefined): string | undefined {
  return cells.map((cell) => find(cell.text)).find(Boolean);
}

function readFields(cell: Cell): string[] {
  return splitFields(removeMarker(cell.text).replace(CONTACT_LABEL_PATTERN, '\t'));
}

function readNameText(cell: Cell): string {
  const [field = ''] = readFields({ ...cell, text: cell.text.replace(DOCUMENT_TITLE_PATTERN, '') });
  const name = trimPunctuation(field.split(/ [-–—] /)[0] ?? '');
  const isName =
    /^\p{L}[\p{L}\p{M} .,'’()-]*$/u.test(name) && name.split(' ').length <= MAX_NAME_WORD_COUNT;
  return isName && !isLink(name) && !LINK_TEXT_PATTERN.test(name) ? name : '';
}

/** Text that the email address spells out is likelier to be the name, and a job title less so. */
function weighName(text: string, email: string): number {
  const words = splitWords(text);
  const mailbox = email.split('@')[0]?.toLowerCase() ?? '';
  if (words.length > 1 && words.every((word) => mailbox.includes(word))) return 2;
  return scoreJobTitle(text) > 1 ? 0.7 : 1;
}

function isSplitName(first: Cell, second: Cell): boolean {
  return (
    hasSameSize(first, second) &&
    second.baseline - first.baseline < first.fontSize * MAX_NAME_LINE_GAP &&
    [first, second].some((cell) => !cell.text.includes(' ')) &&
    scoreJobTitle(second.text) <= 0 &&
    !isLocation(second.text)
  );
}

/** The name is the largest text. Set large, it often takes two lines or two cells. */
function findNameCells(cells: Cell[], email: string): Cell[] {
  const candidates = cells.filter((cell) => cell.text.length > 1 && readNameText(cell));
  const best = findMaxBy(
    candidates,
    (cell) => Math.round(cell.fontSize) * weighName(readNameText(cell), email),
  );
  if (!best) return [];

  const bestIndex = candidates.indexOf(best);
  const [previous, next] = [candidates[bestIndex - 1], candidates[bestIndex + 1]];
  if (next && isSplitName(best, next)) return [best, next];
  return previous && isSplitName(previous, best) ? [previous, best] : [best];
}

function hasContactDetail(text: string): boolean {
  return Boolean(findEmail(text) ?? findPhone(text)) || text.split(' ').some(isLink);
}

function isLocationOrAddress(text: string): boolean {
  const names = text.split(', ');
  const isDistrictOfCity = names.every(isTownName) && isLocation(names.at(-1) ?? '');
  return isLocation(text) || isAddress(text) || isDistrictOfCity;
}

/** The headline follows the name, on the same line or the next. */
function findHeadline(lines: Line[], nameCells: Cell[]): string {
  const lastNameCell = nameCells.at(-1);
  if (!lastNameCell) return '';
  const [, besideName] = splitFields(lastNameCell.text.replace(/ [-–—] /, '\t'));
  const nameLineIndex = lines.findIndex((line) => line.cells.includes(lastNameCell));
  const belowName = lines
    .slice(nameLineIndex + 1, nameLineIndex + 3)
    .flatMap((line) => line.cells.slice(0, 1))[0]?.text;
  return (
    [besideName, belowName].find(
      (text) =>
        text &&
        text.length <= MAX_HEADLINE_LENGTH &&
        !hasContactDetail(text) &&
        !isLocationOrAddress(text) &&
        !startsWithLabel(text) &&
        !(isProse(text) && text.length > MAX_PROSE_HEADLINE_LENGTH),
    ) ?? ''
  );
}

function removeContactDetails(text: string): string {
  return [findEmail(text), findPhone(text)].reduce<string>(
    (rest, detail) => (detail ? rest.replace(detail, '\t') : rest),
    text.replace(/\((?:home|mobile|work)\)/gi, ''),
  );
}

/** An unlisted town is the one other field on the line that has the email address or phone. */
function findLocation(lines: Line[], usedTexts: string[]): string {
  const getFreeFields = (line: Line): string[] =>
    line.cells
      .flatMap((cell) => readFields({ ...cell, text: removeContactDetails(cell.text) }))
      .filter(
        (field) =>
          !hasContactDetail(field) &&
          !startsWithLabel(field) &&
          !LINK_TEXT_PATTERN.test(field) &&
          !usedTexts.includes(field),
      );
  const contactLines = lines.filter((line) => findEmail(line.text) ?? findPhone(line.text));
  return (
    lines.flatMap(getFreeFields).find(isLocationOrAddress) ??
    contactLines
      .flatMap(getFreeFields)
      .find((field) => /^[\p{Lu}\p{Lo}\d].{2,}/u.test(field) && scoreJobTitle(field) === 0) ??
    ''
  );
}

/** Reads `contactLines` first, and looks in `allLines` for an email or phone that they lack. */
export function readContact(contactLines: Line[], allLines: Line[]): Contact {
  const cells = contactLines.flatMap((line) => line.cells);
  const allCells = allLines.flatMap((line) => line.cells);
  const email = findFirst(cells, findEmail) ?? findFirst(allCells, findEmail) ?? '';
  const nameCells = findNameCells(cells, email);
  const name = nameCells.map(readNameText).join(' ');
  const headline = findHeadline(contactLines, nameCells);
  const findUnplacedPhone = (text: string): string | undefined =>
    isProse(text) ? undefined : findPhone(text, MIN_UNPLACED_PHONE_DIGIT_COUNT);

  return {
    name,
    headline,
    email,
    phone: findFirst(cells, findPhone) ?? findFirst(allCells, findUnplacedPhone) ?? '',
    location: findLocation(contactLines, [name, headline]),
    links: cells
      .flatMap(readFields)
      .flatMap((field) => field.split(' ').map(trimPunctuation))
      .filter(isLink),
  };
}
