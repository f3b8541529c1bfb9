import { buildHeaderLine } from './findHeaderLines.js';
import { type Position, readPositions } from './readPositions.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
import { findDateRange } from '../vocabulary/dates.js';
import { isLocation, isRegionName, isTownName } from '../vocabulary/locations.js';
import { scoreJobTitle } from '../vocabulary/roles.js';

const JOB_SENTENCE_PATTERN =
  /^(?:(?:currently|presently) )?work(?:ed|ing) (as|at|with|for|in) (?:an? )?(.{1,80}?) (?:as|at|with|for|in) (?:an? )?(.+)/i;

/** Returns the entry's only name when that is not a job title: an employer or a subheading. */
function getLoneOrganisation({ role, organisation }: Position): string {
  const loneName = role && organisation ? '' : role || organisation;
  return scoreJobTitle(loneName) <= 0 ? loneName : '';
}

function inheritEmployer(job: Position, { organisation, location }: Position): Position {
  return { ...job, organisation, location: job.location || location };
}

/** The first role under an employer takes the employer's dates if it has none. */
function inheritDates(job: Position, { startDate, endDate }: Position): Position {
  return job.endDate ? job : { ...job, startDate, endDate };
}

/** An undated "Acme   Ikeja" above a role with no employer is an employer and an unlisted town. */
function correctEmployerLine(position: Position, index: number, positions: Position[]): Position {
  const { role, organisation, location, endDate } = position;
  const next = positions[index + 1];
  const isAboveLoneRole = Boolean(next?.endDate) && !next?.organisation;
  if (!isAboveLoneRole || endDate || location || !role || scoreJobTitle(role) > 0) return position;
  const [name, town] = position.isOrganisationFirst ? [organisation, role] : [role, organisation];
  return isTownName(town)
    ? { ...position, role: '', organisation: name, location: town }
    : position;
}

function isEmployerOf(position: Position, next: Position): boolean {
  const isNextLoneRole = next.role !== '' && next.organisation === '';
  const isDescribedRole = position.endDate !== '' && next.bullets.length > 0;
  const isNextEmployer = !next.endDate && !isDescribedRole && scoreJobTitle(next.role) <= 0;
  return isNextLoneRole && !isNextEmployer && position.bullets.length <= 1;
}

/** Several roles can share an employer that is named above them. */
function shareEmployers(positions: Position[]): Position[] {
  const jobs: Position[] = [];
  let employer: Position | undefined;
  let employerIndex: number | undefined;

  positions.forEach((position, index) => {
    const next = positions[index + 1];
    const previous = jobs.at(-1);
    const loneOrganisation = getLoneOrganisation(position);
    const isSubheading = loneOrganisation !== '' && !position.endDate;

    if (employer && employerIndex === index - 1) {
      jobs.push(inheritEmployer(inheritDates(position, employer), employer));
    } else if (loneOrganisation && next && isEmployerOf(position, next)) {
      employer = { ...position, organisation: loneOrganisation };
      employerIndex = index;
    } else if (isSubheading && position.bullets.length === 0 && next) {
      employer = undefined;
    } else if (isSubheading && previous?.endDate) {
      // A subheading inside a description, such as "Key achievements".
      previous.bullets.push(...position.bullets);
    } else if (employer && !position.organisation) {
      jobs.push(inheritEmployer(position, employer));
    } else {
      employer = position.isOrganisationFirst ? position : undefined;
      jobs.push(position);
    }
  });
  return jobs;
}

/** In a job with no other employer, "Siemens, Germany" is an employer and a country, not a town. */
function completeEmployer(job: Position): Position {
  const [name = '', region = ''] = job.location.split(', ');
  const isEmployer = !job.organisation && isRegionName(region) && !isLocation(name);
  return isEmployer
    ? { ...job, organisation: name, location: job.location.slice(`${name}, `.length) }
    : job;
}

/** A job with one date, such as a summer placement, starts and ends in that period. */
function completeDates(job: Position): Position {
  return job.startDate || job.endDate === 'present' ? job : { ...job, startDate: job.endDate };
}

/** Rewrites "Worked as a Nurse at Acme from 2019 to 2021" as a header line of three fields. */
function convertJobSentence(paragraph: Paragraph): Paragraph {
  const [, preposition, firstName = '', rest = ''] =
    JOB_SENTENCE_PATTERN.exec(paragraph.text) ?? [];
  const range = firstName ? findDateRange(rest) : undefined;
  if (!range?.startDate) return paragraph;
  const names = [firstName, rest.slice(0, rest.indexOf(range.text))];
  return buildHeaderLine(paragraph, [
    ...(preposition === 'as' ? names : names.toReversed()),
    range.text,
  ]);
}

export function readJobs(paragraphs: Paragraph[]): Position[] {
  const positions = readPositions(paragraphs.map(convertJobSentence), scoreJobTitle);
  return shareEmployers(positions.map(correctEmployerLine))
    .map(completeEmployer)
    .map(completeDates);
}
