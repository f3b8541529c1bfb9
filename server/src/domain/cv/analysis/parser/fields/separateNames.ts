import { findDateRange } from './dates.js';
import { type EntryHeader, type Part, trimPunctuation } from './readEntryHeader.js';
import { startsWithFieldLabel } from '../vocabulary/labels.js';
import { isLocation } from '../vocabulary/locations.js';
import { isLegalSuffix, scoreJobTitle } from '../vocabulary/roles.js';

/** Positive for the first field of an entry (a job title), negative for the second (an employer). */
export type NameScorer = (text: string) => number;

const GRADE_PATTERN = /^(?:2[:.][12]\b|(?:first|second)[- ]class|distinction|merit|C?GPA\b)/i;
const CAMPUS_PATTERN = /^University (?:of \p{L}+,|at) [^,]+$/u;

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
    .filter(([a, b]) => a && b && !isLegalSuffix(b) && !GRADE_PATTERN.test(b));
}

/** Reads "Acme-Boston, MA" as an organisation and a town when it is the line below a lone name. */
function separateHyphenatedLocation(header: EntryHeader): EntryHeader | undefined {
  const [first, second, ...otherNames] = header.names;
  const [, organisation, location = ''] = /^(.+\S)-(\p{Lu}[^-]+)$/u.exec(second?.text ?? '') ?? [];
  if (!first || !second || !organisation || !location.includes(',') || !isLocation(location))
    return undefined;
  const isOrganisationLine =
    first.paragraph !== second.paragraph &&
    listSplits(first).every(([, name]) => scoreJobTitle(name) > 0) &&
    otherNames.every(
      (name) => name.cell.baseline > second.cell.baseline && scoreJobTitle(name.text) <= 0,
    );
  return isOrganisationLine
    ? { ...header, names: [first, { ...second, text: organisation }, ...otherNames], location }
    : undefined;
}

/** Moves a place name to `location`: a whole name, or else the end of one, as in "Acme, Leeds". */
export function separateLocation(header: EntryHeader): EntryHeader {
  const hyphenatedHeader = separateHyphenatedLocation(header);
  if (hyphenatedHeader) return hyphenatedHeader;

  const locationPart = header.names.findLast((part) => isLocation(part.text));
  if (locationPart) {
    return {
      ...header,
      names: header.names.filter((part) => part !== locationPart),
      location: locationPart.text,
    };
  }
  for (const part of header.names) {
    const split = listSplits(part).find(
      ([name, location]) =>
        isLocation(location) &&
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
  // A labelled value, as in "Employer: Smith, Jones", is one field.
  if (second && startsWithFieldLabel(first.paragraph?.text ?? '')) return names;
  const splits = listSplits(first);
  const isPair = ([a, b]: [string, string]): boolean => scoreName(a) > 0 !== scoreName(b) > 0;
  const isOneTitle = ([a, b]: [string, string]): boolean =>
    first.text === `${a} / ${b}` && scoreName(a) > 0 && scoreName(b) > 0;
  const split = splits.find(isPair) ?? splits.find((candidate) => !isOneTitle(candidate));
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
