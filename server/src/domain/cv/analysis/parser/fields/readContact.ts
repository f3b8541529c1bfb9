import { readName } from './readName.js';
import { removeMarker } from '../layout/markers.js';
import type { Cell, Line } from '../layout/types.js';
import { isDateText } from '../vocabulary/dates.js';
import { LINK_TEXT_PATTERN, splitContactFields, startsWithLabel } from '../vocabulary/labels.js';
import { isLink } from '../vocabulary/links.js';
import { isAddress, isLocation, isTownName } from '../vocabulary/locations.js';
import { isProse } from '../vocabulary/prose.js';
import { splitFields, trimPunctuation } from '../vocabulary/punctuation.js';
import { scoreJobTitle } from '../vocabulary/roles.js';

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
const MIN_PHONE_DIGIT_COUNT = 7;
const MIN_BODY_PHONE_DIGIT_COUNT = 10;
const MAX_PHONE_DIGIT_COUNT = 15;
const MAX_HEADLINE_LENGTH = 120;
const MAX_PROSE_HEADLINE_LENGTH = 80;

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

function hasContactDetail(text: string): boolean {
  return Boolean(findEmail(text) ?? findPhone(text)) || text.split(' ').some(isLink);
}

function isLocationOrAddress(text: string): boolean {
  const names = text.split(', ');
  const isDistrictOfCity = names.every(isTownName) && isLocation(names.at(-1) ?? '');
  return isLocation(text) || isAddress(text) || isDistrictOfCity;
}

/** The headline follows the name, on the same line or the next. */
function findHeadline(lines: Line[], lastNameCell?: Cell): string {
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
  const getUnusedFields = (line: Line): string[] =>
    line.cells
      .flatMap((cell) => splitContactFields(removeContactDetails(removeMarker(cell.text))))
      .filter(
        (field) =>
          !hasContactDetail(field) &&
          !startsWithLabel(field) &&
          !LINK_TEXT_PATTERN.test(field) &&
          !usedTexts.includes(field),
      );
  const contactLines = lines.filter((line) => findEmail(line.text) ?? findPhone(line.text));
  return (
    lines.flatMap(getUnusedFields).find(isLocationOrAddress) ??
    contactLines
      .flatMap(getUnusedFields)
      .find((field) => /^[\p{Lu}\p{Lo}\d].{2,}/u.test(field) && scoreJobTitle(field) === 0) ??
    ''
  );
}

/** Reads `contactLines` first, and looks in `allLines` for an email or phone that they lack. */
export function readContact(contactLines: Line[], allLines: Line[]): Contact {
  const cells = contactLines.flatMap((line) => line.cells);
  const allCells = allLines.flatMap((line) => line.cells);
  const email = findFirst(cells, findEmail) ?? findFirst(allCells, findEmail) ?? '';
  const { name, credentials, lastCell } = readName(cells, email);
  const headline = findHeadline(contactLines, lastCell);
  const findBodyPhone = (text: string): string | undefined =>
    isProse(text) ? undefined : findPhone(text, MIN_BODY_PHONE_DIGIT_COUNT);

  return {
    name,
    headline: [headline, credentials].filter(Boolean).join(' | '),
    email,
    phone: findFirst(cells, findPhone) ?? findFirst(allCells, findBodyPhone) ?? '',
    location: findLocation(contactLines, [name, headline, lastCell?.text ?? '']),
    links: cells
      .flatMap((cell) => splitContactFields(removeMarker(cell.text)))
      .flatMap((field) => field.split(' ').map(trimPunctuation))
      .filter(isLink),
  };
}
