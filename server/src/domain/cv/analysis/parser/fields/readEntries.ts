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
import { scoreJobTitle, scoreQualification } from '../vocabulary/roles.js';

/** A job or a qualification: `role` is the title or degree, `organisation` the employer or school. */
export type Position = DateRange & {
  role: string;
  organisation: string;
  location: string;
  bullets: string[];
};

export type Project = DateRange & { name: string; url: string; bullets: string[] };

const MAX_LOCATION_WORD_COUNT = 5;

/** The description, preceded by each header line that gave no field. */
function readBullets(entry: Entry, header: EntryHeader, usedParts: (Part | undefined)[]): string[] {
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

/** Where the vocabulary cannot tell the two names apart, the section's other entries decide. */
function readPositions(paragraphs: Paragraph[], scoreName: NameScorer): Position[] {
  const entries = readHeaders(paragraphs, scoreName);
  const roleFirstVoteCount = entries.reduce(
    (
      count,
      {
        header: {
          names: [first, second],
        },
      },
    ) => {
      return (
        count + (first && second ? Math.sign(scoreName(first.text) - scoreName(second.text)) : 0)
      );
    },
    0,
  );
  return entries.map(({ entry, header }) =>
    readPosition(entry, header, scoreName, roleFirstVoteCount >= 0),
  );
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

/** Several roles can share one employer, named above them or with the first of them. */
function shareEmployers(positions: Position[]): Position[] {
  const jobs: Position[] = [];
  let employer: Position | undefined;

  positions.forEach((position, index) => {
    const next = positions[index + 1];
    const loneName =
      position.role && position.organisation ? '' : position.role || position.organisation;
    const isUnknownName = loneName !== '' && scoreJobTitle(loneName) <= 0;
    const previous = jobs.at(-1);

    if (isUnknownName && next?.role && !next.organisation && position.bullets.length <= 1) {
      employer = { ...position, organisation: loneName };
    } else if (isUnknownName && !position.endDate && position.bullets.length === 0 && next) {
      // A subheading between jobs.
      employer = undefined;
    } else if (isUnknownName && !position.endDate && previous?.endDate) {
      // A subheading inside a description, such as "Key achievements".
      previous.bullets.push(...position.bullets);
    } else if (position.organisation || !employer) {
      employer = position.organisation ? position : undefined;
      jobs.push(position);
    } else {
      const isFirstRole =
        !jobs.includes(employer) && previous?.organisation !== employer.organisation;
      const dates = isFirstRole && !position.endDate ? employer : position;
      jobs.push({
        ...position,
        organisation: employer.organisation,
        location: position.location || employer.location,
        startDate: dates.startDate,
        endDate: dates.endDate,
      });
    }
  });
  return jobs;
}

export function readJobs(paragraphs: Paragraph[]): Position[] {
  return shareEmployers(mergeNamelessPositions(readPositions(paragraphs, scoreJobTitle))).map(
    (job) =>
      // A job with one date, such as a summer placement, starts and ends in that period.
      job.startDate || job.endDate === 'present' ? job : { ...job, startDate: job.endDate },
  );
}

export function readQualifications(paragraphs: Paragraph[]): Position[] {
  return mergeNamelessPositions(readPositions(paragraphs, scoreQualification));
}

export function readProjects(paragraphs: Paragraph[]): Project[] {
  return splitEntries(paragraphs).flatMap((entry) => {
    const header = readEntryHeader(entry);
    const [name] = header.names;
    if (!name)
      return entry.body.map(({ text }) => ({
        name: text,
        url: '',
        startDate: '',
        endDate: '',
        bullets: [],
      }));
    // A project with one date started then.
    const dates = header.startDate ? header : { startDate: header.endDate, endDate: '' };
    return [
      {
        name: name.text,
        url: header.link?.text ?? '',
        startDate: dates.startDate,
        endDate: dates.endDate,
        bullets: readBullets(entry, header, [name]),
      },
    ];
  });
}
