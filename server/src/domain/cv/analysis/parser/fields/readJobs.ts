import { type Position, readPositions } from './readPositions.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
import { scoreJobTitle } from '../vocabulary/roles.js';

/** Returns the entry's only name when that is not a job title: an employer or a subheading. */
function getBannerText({ role, organisation }: Position): string {
  const loneName = role && organisation ? '' : role || organisation;
  return scoreJobTitle(loneName) <= 0 ? loneName : '';
}

/** The first role under an employer takes the employer's dates if it has none. */
function inheritEmployer(job: Position, employer: Position, isFirstRole: boolean): Position {
  const { startDate, endDate } = isFirstRole && !job.endDate ? employer : job;
  return {
    ...job,
    startDate,
    endDate,
    organisation: employer.organisation,
    location: job.location || employer.location,
  };
}

/** Several roles can share an employer that is named above them. */
function shareEmployers(positions: Position[]): Position[] {
  const jobs: Position[] = [];
  let employer: Position | undefined;

  positions.forEach((position, index) => {
    const next = positions[index + 1];
    const previous = jobs.at(-1);
    const bannerText = getBannerText(position);
    const isSubheading = bannerText !== '' && !position.endDate;

    if (bannerText && next?.role && !next.organisation && position.bullets.length <= 1) {
      employer = { ...position, organisation: bannerText };
    } else if (isSubheading && position.bullets.length === 0 && next) {
      employer = undefined;
    } else if (isSubheading && previous?.endDate) {
      // A subheading inside a description, such as "Key achievements".
      previous.bullets.push(...position.bullets);
    } else if (employer && !position.organisation) {
      jobs.push(
        inheritEmployer(position, employer, previous?.organisation !== employer.organisation),
      );
    } else {
      employer = position.isOrganisationFirst ? position : undefined;
      jobs.push(position);
    }
  });
  return jobs;
}

/** A job with one date, such as a summer placement, starts and ends in that period. */
function completeDates(job: Position): Position {
  return job.startDate || job.endDate === 'present' ? job : { ...job, startDate: job.endDate };
}

export function readJobs(paragraphs: Paragraph[]): Position[] {
  return shareEmployers(readPositions(paragraphs, scoreJobTitle)).map(completeDates);
}
