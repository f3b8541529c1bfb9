import type { DateRange } from './dates.js';
import {
  type EntryHeader,
  type NameScorer,
  type Part,
  readEntryHeader,
  separateLocation,
  separateNames,
} from './readEntryHeader.js';
import { type Entry, splitEntries } from './splitEntries.js';
import { findMaxBy, hasSameFont } from '../layout/geometry.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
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
  const candidates = header.names.slice(0, 3);
  const orderedCandidates = isRoleFirst ? candidates : [...candidates.slice(1, 2), ...candidates];
  const isLoneOrganisation = candidates.length === 1 && scoreName(candidates[0]?.text ?? '') < 0;
  const role = isLoneOrganisation
    ? undefined
    : findMaxBy(orderedCandidates, (part) => Math.sign(scoreName(part.text)));
  const organisation = findMaxBy(
    candidates.filter((part) => part !== role),
    (part) => Number(scoreName(part.text) < 0),
  );
  const place = header.location
    ? undefined
    : findUnlistedLocation(header.names, organisation, role);

  return {
    role: role?.text ?? '',
    organisation: organisation?.text ?? '',
    isOrganisationFirst: organisation === candidates[0],
    location: place?.text ?? header.location,
    startDate: header.startDate,
    endDate: header.endDate,
    bullets: readBullets(entry, header, [role, organisation, place]),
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

/** 1 when the header reads as a role and then an organisation, -1 for the reverse, 0 when unknown. */
function voteOnOrder({ names: [first, second] }: EntryHeader, scoreName: NameScorer): number {
  return first && second ? Math.sign(scoreName(first.text) - scoreName(second.text)) : 0;
}

/** Where the vocabulary cannot tell the two names apart, the section's other entries decide. */
export function readPositions(paragraphs: Paragraph[], scoreName: NameScorer): Position[] {
  const entries = readHeaders(paragraphs, scoreName);
  const voteTotal = entries.reduce(
    (total, { header }) => total + voteOnOrder(header, scoreName),
    0,
  );
  return mergeNamelessPositions(
    entries.map(({ entry, header }) => readPosition(entry, header, scoreName, voteTotal >= 0)),
  );
}
