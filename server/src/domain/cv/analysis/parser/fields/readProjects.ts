import { readBullets, readEntryHeader } from './readEntryHeader.js';
import { type Entry, splitEntries } from './splitEntries.js';
import type { Paragraph } from '../layout/joinParagraphs.js';
import type { DateRange } from '../vocabulary/dates.js';

type Project = DateRange & { name: string; url: string; bullets: string[] };

const EMPTY_PROJECT = { url: '', startDate: '', endDate: '', bullets: [] };

/** An entry with no header is a plain list, in which each item is a project. */
function readEntryProjects(entry: Entry): Project[] {
  const header = readEntryHeader(entry);
  const [name] = header.names;
  if (!name) return entry.body.map(({ text }) => ({ ...EMPTY_PROJECT, name: text }));

  // A project with one date started then.
  const { startDate, endDate } = header.startDate
    ? header
    : { startDate: header.endDate, endDate: '' };
  const bullets = readBullets(entry, header, [name]);
  return [{ name: name.text, url: header.link?.text ?? '', startDate, endDate, bullets }];
}

export function readProjects(paragraphs: Paragraph[]): Project[] {
  return splitEntries(paragraphs).flatMap(readEntryProjects);
}
