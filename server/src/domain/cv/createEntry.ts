import { randomUUID } from 'node:crypto';

import type { CvListItem } from '../../schemas/cvBuilder.js';

export const ENTRY_SECTIONS = [
  'experience',
  'education',
  'projects',
  'certifications',
  'languages',
] as const;
export type EntrySection = (typeof ENTRY_SECTIONS)[number];

type EntryText = { title: string; subtitle: string; bullets: string[] };

/** Dates are left empty for the user, so that a model never guesses them. */
export function createEntry(section: EntrySection, text: EntryText): CvListItem {
  const { title, subtitle } = text;
  const id = randomUUID();
  const bullets = text.bullets.map((bulletText) => ({ id: randomUUID(), text: bulletText }));
  const datedEntry = { id, startDate: '', endDate: '', bullets };

  switch (section) {
    case 'experience':
      return { ...datedEntry, title, company: subtitle, location: '' };
    case 'education':
      return { ...datedEntry, qualification: title, institution: subtitle, location: '' };
    case 'projects':
      return { ...datedEntry, name: title, url: '' };
    case 'certifications':
      return { id, name: title, issuer: subtitle, date: '' };
    case 'languages':
      return { id, name: title, proficiency: subtitle };
  }
}
