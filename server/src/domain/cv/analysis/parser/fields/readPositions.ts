import { chooseNames, type ChosenNames, scoreRoleSlots } from './chooseNames.js';
import { type EntryHeader, type Part, readBullets, readEntryHeader } from './readEntryHeader.js';
import { separateLocation, separateUnlistedTowns } from './separateLocation.js';
import { type NameScorer, separateNames } from './separateNames.js';
import { type Entry, splitEntries } from './splitEntries.js';
import { hasSameFont } from '../layout/geometry.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
import type { DateRange } from '../vocabulary/dates.js';
import { isLocation } from '../vocabulary/locations.js';

/** A job or a qualification: `role` is the title or degree, `organisation` the employer or school. */
export type Position = DateRange & {
  role: string;
  organisation: string;
  isOrganisationFirst: boolean;
  location: string;
  bullets: string[];
};

const MAX_LOCATION_WORD_COUNT = 5;

/** A town outside the vocabulary is the name that follows the organisation on its line. */
function findUnlistedLocation(names: Part[], organisation?: Part, role?: Part): Part | undefined {
  return names.find(
    (part) =>
      part !== organisation &&
      part !== role &&
      [organisation?.paragraph, role?.paragraph].includes(part.paragraph) &&
      !/^\p{Ll}|:|\bGPA\b/u.test(part.text) &&
      part.text.split(' ').length <= MAX_LOCATION_WORD_COUNT,
  );
}

function readPosition(
  entry: Entry,
  header: EntryHeader,
  { role, organisation }: ChosenNames,
): Position {
  const unlistedLocation = header.location
    ? undefined
    : findUnlistedLocation(header.names, organisation, role);

  return {
    role: role?.text ?? '',
    organisation: organisation?.text ?? '',
    isOrganisationFirst: organisation === header.names[0],
    location: unlistedLocation?.text ?? header.location,
    startDate: header.startDate,
    endDate: header.endDate,
    bullets: readBullets(entry, header, [role, organisation, unlistedLocation]),
  };
}

/** An employer can be named after its domain. */
function keepDomainAsName(header: EntryHeader): EntryHeader {
  const { link, names } = header;
  return link &&
    !link.text.includes('/') &&
    names.filter((name) => !isLocation(name.text)).length === 1
    ? { ...header, names: names.toSpliced(1, 0, link) }
    : header;
}

/** Below an organisation with its own line, a lone "Engineer, Payments" is one title, not a pair. */
function readHeaders(
  paragraphs: Paragraph[],
  scoreName: NameScorer,
): { entry: Entry; header: EntryHeader }[] {
  let roleStyle: Part | undefined;
  return splitEntries(paragraphs).map((entry) => {
    const header = separateLocation(keepDomainAsName(readEntryHeader(entry)));
    const [first, second] = header.names;
    if (first && second) {
      const isOrganisationAbove =
        first.paragraph !== second.paragraph && scoreName(second.text) > scoreName(first.text);
      roleStyle = isOrganisationAbove ? second : undefined;
    }
    const names = separateNames(header.names, scoreName);
    const isFurtherRole =
      first &&
      !second &&
      roleStyle &&
      hasSameFont(first.cell, roleStyle.cell) &&
      names.every((name) => scoreName(name.text) >= 0);
    return { entry, header: isFurtherRole ? header : separateLocation({ ...header, names }) };
  });
}

/** Gives a line that holds only dates to the entry above it, and drops entries with no name. */
function mergeNamelessPositions(positions: Position[]): Position[] {
  const merged: Position[] = [];
  for (const position of positions) {
    const previous = merged.at(-1);
    if (position.role || position.organisation) merged.push(position);
    else if (previous && !previous.endDate) {
      const { startDate, endDate } = position;
      Object.assign(previous, {
        startDate,
        endDate,
        bullets: [...previous.bullets, ...position.bullets],
      });
    }
  }
  return merged;
}

export function readPositions(paragraphs: Paragraph[], scoreName: NameScorer): Position[] {
  const entries = readHeaders(paragraphs, scoreName);
  const roleScoreBySlot = scoreRoleSlots(
    entries.map(({ header }) => header),
    scoreName,
  );
  const positions = entries.map(({ entry, header }) =>
    readPosition(entry, header, chooseNames(header, scoreName, roleScoreBySlot)),
  );
  return separateUnlistedTowns(mergeNamelessPositions(positions), paragraphs);
}
