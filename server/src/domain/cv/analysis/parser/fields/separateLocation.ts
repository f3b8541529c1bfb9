import { listSplits } from './listSplits.js';
import type { EntryHeader } from './readEntryHeader.js';
import type { Position } from './readPositions.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
import { isLocation, isTownName } from '../vocabulary/locations.js';
import { isLegalSuffix, scoreJobTitle, STRONG_NAME_SCORE } from '../vocabulary/roles.js';

const CAMPUS_PATTERN = /^University (?:of \p{L}+,|at) [^,]+$/u;
const TRAILING_NAME_PATTERN = /^(.+)(?:, | [-–—/] )(.+)$/;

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

function separateWholeLocation(header: EntryHeader): EntryHeader | undefined {
  const location = header.names.findLast((name) => isLocation(name.text));
  if (!location) return undefined;
  const previous = header.names.findLast(
    (name) =>
      name !== location &&
      name.paragraph === location.paragraph &&
      name.cell.left <= location.cell.left,
  );
  const names = header.names
    .filter((name) => name !== location)
    .map((name) => (name === previous ? { ...name, precedesLocation: true } : name));
  return { ...header, names, location: location.text };
}

function separateTrailingLocation(header: EntryHeader): EntryHeader | undefined {
  for (const [index, part] of header.names.entries()) {
    const split = listSplits(part).find(
      ([name, location]) =>
        isLocation(location) &&
        !CAMPUS_PATTERN.test(part.text) &&
        (header.names.length === 1 || scoreJobTitle(name) < STRONG_NAME_SCORE),
    );
    if (!split) continue;
    const [text, location] = split;
    const names = header.names.with(index, { ...part, text, precedesLocation: true });
    return { ...header, names, location };
  }
  return undefined;
}

/** Moves a location name to `location`: a whole name, or else the end of one, as in "Acme, Leeds". */
export function separateLocation(header: EntryHeader): EntryHeader {
  if (header.location) return header;
  return (
    separateHyphenatedLocation(header) ??
    separateWholeLocation(header) ??
    separateTrailingLocation(header) ??
    header
  );
}

function separateTown(position: Position): Position {
  const [, organisation, town = ''] = TRAILING_NAME_PATTERN.exec(position.organisation) ?? [];
  return organisation && !position.location && isTownName(town) && !isLegalSuffix(town)
    ? { ...position, organisation, location: town }
    : position;
}

/** A town outside the vocabulary ends an organisation's name only if every entry is written so. */
export function separateUnlistedTowns(positions: Position[], paragraphs: Paragraph[]): Position[] {
  const separatedPositions = positions.map(separateTown);
  const sectionText = paragraphs.map(({ text }) => text.replace(/ [-–—/] /g, ', ')).join('\n');
  const isConvention =
    positions.length > 1 &&
    separatedPositions.every(
      ({ organisation, location }) =>
        location && sectionText.includes(`${organisation}, ${location}`),
    );
  return isConvention ? separatedPositions : positions;
}
