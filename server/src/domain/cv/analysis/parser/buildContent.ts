import type { Block } from './buildBlocks.js';
import { readContact } from './fields/readContact.js';
import { readEducation } from './fields/readEducation.js';
import { readJobs } from './fields/readJobs.js';
import { readCertifications, readLanguages, readSkills } from './fields/readLists.js';
import type { Position } from './fields/readPositions.js';
import { readProjects } from './fields/readProjects.js';
import { readSummary } from './fields/readSummary.js';
import type { Paragraph } from './layout/joinParagraphs.js';
import type { Line } from './layout/types.js';
import type { CvContent, CvSectionKind, CvTextItem } from '../../../../schemas/cvContent.js';

// The limits of `cvContentSchema`. Text beyond them is cut here and reported as unassigned.
const MAX_SHORT_TEXT_LENGTH = 300;
export const MAX_LONG_TEXT_LENGTH = 3000;
const MAX_ITEM_COUNT = 100;
const MAX_SKILL_COUNT = 300;
const MAX_LINK_COUNT = 20;

function truncateFields<Fields extends Record<string, string>>(fields: Fields): Fields {
  const entries = Object.entries(fields).map(([key, text]) => [
    key,
    text.slice(0, MAX_SHORT_TEXT_LENGTH),
  ]);
  return Object.fromEntries(entries);
}

/** Ids follow from position, so the same file always gives the same content. */
function assignIds<Item extends object>(
  prefix: string,
  items: Item[],
  maxCount = MAX_ITEM_COUNT,
): (Item & { id: string })[] {
  return items.slice(0, maxCount).map((item, index) => ({ id: `${prefix}-${index + 1}`, ...item }));
}

export function buildTextItems(
  prefix: string,
  texts: string[],
  maxCount = MAX_ITEM_COUNT,
): CvTextItem[] {
  return assignIds(
    prefix,
    texts.map((text) => ({ text: text.slice(0, MAX_LONG_TEXT_LENGTH) })),
    maxCount,
  );
}

function buildEntries<Source extends { bullets: string[] }, Fields extends Record<string, string>>(
  prefix: string,
  sources: Source[],
  getFields: (source: Source) => Fields,
): (Fields & { id: string; bullets: CvTextItem[] })[] {
  return assignIds(prefix, sources).map((source) => ({
    id: source.id,
    ...truncateFields(getFields(source)),
    bullets: buildTextItems(`${source.id}-bullet`, source.bullets),
  }));
}

function getSharedFields({
  location,
  startDate,
  endDate,
}: Position): Pick<Position, 'location' | 'startDate' | 'endDate'> {
  return { location, startDate, endDate };
}

/** Stage 7: reads each block with the reader for its kind. */
export function buildContent(blocks: Block[], allLines: Line[]): CvContent {
  const getBlocks = (kind: CvSectionKind): Block[] => blocks.filter((block) => block.kind === kind);
  const readBlocks = <Item>(
    kind: CvSectionKind,
    read: (paragraphs: Paragraph[]) => Item[],
  ): Item[] => getBlocks(kind).flatMap((block) => read(block.paragraphs));
  const { links, ...contact } = readContact(
    getBlocks('contact').flatMap((block) => block.lines),
    allLines,
  );

  return {
    contact: { ...truncateFields(contact), links: buildTextItems('link', links, MAX_LINK_COUNT) },
    summary: readSummary(blocks, contact.headline).slice(0, MAX_LONG_TEXT_LENGTH),
    experience: buildEntries('job', readBlocks('experience', readJobs), (job) => ({
      title: job.role,
      company: job.organisation,
      ...getSharedFields(job),
    })),
    education: buildEntries('education', readBlocks('education', readEducation), (entry) => ({
      qualification: entry.role,
      institution: entry.organisation,
      ...getSharedFields(entry),
    })),
    skills: buildTextItems('skill', readBlocks('skills', readSkills), MAX_SKILL_COUNT),
    projects: buildEntries(
      'project',
      readBlocks('projects', readProjects),
      ({ name, url, startDate, endDate }) => ({ name, url, startDate, endDate }),
    ),
    certifications: assignIds(
      'certification',
      readBlocks('certifications', readCertifications).map(truncateFields),
    ),
    languages: assignIds('language', readBlocks('languages', readLanguages).map(truncateFields)),
  };
}
