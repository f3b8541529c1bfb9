import { randomUUID } from 'node:crypto';

import type { EntrySection } from './editScope.js';
import type { CvListItem } from '../../schemas/cvBuilder.js';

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
