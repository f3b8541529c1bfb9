import { listSplits } from './listSplits.js';
import type { EntryHeader } from './readEntryHeader.js';
import type { Position } from './readPositions.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
import { isLocation, isTownName } from '../vocabulary/locations.js';
import { isLegalSuffix, scoreJobTitle } from '../vocabulary/roles.js';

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

/** Moves a location name to `location`: a whole name, or else the end of one, as in "Acme, Leeds". */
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
