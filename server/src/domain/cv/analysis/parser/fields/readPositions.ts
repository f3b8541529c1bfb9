import { type EntryHeader, type Part, readBullets, readEntryHeader } from './readEntryHeader.js';
import { separateLocation, separateUnlistedTowns } from './separateLocation.js';
import { type NameScorer, separateNames } from './separateNames.js';
import { type Entry, splitEntries } from './splitEntries.js';
import { findMaxBy } from '../findMaxBy.js';
import { hasSameFont } from '../layout/geometry.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
import type { DateRange } from '../vocabulary/dates.js';
import { isLocation } from '../vocabulary/locations.js';
import { hasOccupationSuffix } from '../vocabulary/roles.js';

/** A job or a qualification: `role` is the title or degree, `organisation` the employer or school. */
export type Position = DateRange & {
  role: string;
  organisation: string;
  isOrganisationFirst: boolean;
  location: string;
  bullets: string[];
};

const MAX_LOCATION_WORD_COUNT = 5;
/** Many employers end like an occupation too, so a suffix counts for less than a known word. */
const SUFFIX_VOTE_WEIGHT = 0.25;
/** Two lower-case words in a row mark a short line of description that has no list marker. */
const PHRASE_PATTERN = / \p{Ll}{3,} \p{Ll}{3,}/u;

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
  scoreName: NameScorer,
  isRoleFirst: boolean,
): Position {
  const candidates = header.names
    .slice(0, 3)
    .filter((name, index) => index < 2 || !PHRASE_PATTERN.test(name.text));
  const orderedCandidates = isRoleFirst ? candidates : [...candidates.slice(1, 2), ...candidates];
  const isLoneOrganisation = candidates.length === 1 && scoreName(candidates[0]?.text ?? '') < 0;
  const role = isLoneOrganisation
    ? undefined
    : findMaxBy(orderedCandidates, (part) => Math.sign(scoreName(part.text)));
  const organisation = findMaxBy(
    candidates.filter((part) => part !== role),
    (part) => Number(scoreName(part.text) < 0),
  );
  const unlistedLocation = header.location
    ? undefined
    : findUnlistedLocation(header.names, organisation, role);

  return {
    role: role?.text ?? '',
    organisation: organisation?.text ?? '',
    isOrganisationFirst: organisation === candidates[0],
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
    return { entry, header: isFurtherRole ? header : { ...header, names } };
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

/** Positive when the header reads as a role and then an organisation, negative for the reverse. */
function voteOnOrder({ names: [first, second] }: EntryHeader, scoreName: NameScorer): number {
  if (!first || !second) return 0;
  const suffixVote =
    Number(hasOccupationSuffix(first.text)) - Number(hasOccupationSuffix(second.text));
  return (
    Math.sign(scoreName(first.text) - scoreName(second.text)) || suffixVote * SUFFIX_VOTE_WEIGHT
  );
}

/** Where the vocabulary cannot tell the two names apart, the section's other entries decide. */
export function readPositions(paragraphs: Paragraph[], scoreName: NameScorer): Position[] {
  const entries = readHeaders(paragraphs, scoreName);
  const voteTotal = entries.reduce(
    (total, { header }) => total + voteOnOrder(header, scoreName),
    0,
  );
  const positions = entries.map(({ entry, header }) =>
    readPosition(entry, header, scoreName, voteTotal >= 0),
  );
  return separateUnlistedTowns(mergeNamelessPositions(positions), paragraphs);
}
