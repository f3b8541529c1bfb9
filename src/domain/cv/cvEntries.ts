import type { CvContent, CvTextItem } from '@/generated';

import { formatCvDate, formatCvDateRange } from './cvDates';

export const ENTRY_SECTIONS = [
  'experience',
  'education',
  'projects',
  'certifications',
  'languages',
] as const;
export const BULLET_SECTIONS = ['experience', 'education', 'projects'] as const;

export type CvEntrySection = (typeof ENTRY_SECTIONS)[number];
export type CvEntry = CvContent[CvEntrySection][number];

/** The parts that every kind of entry is displayed and printed with. */
type CvEntryView = {
  title: string;
  subtitle: string;
  location: string;
  url: string;
  dates: string;
  bullets: CvTextItem[];
};

/** An entry that takes bullets starts with a blank one, ready to type in. */
export function createEmptyEntry(section: CvEntrySection, id: string): CvEntry {
  const datedEntry = { id, startDate: '', endDate: '', bullets: [{ id: `${id}-0`, text: '' }] };
  switch (section) {
    case 'experience':
      return { ...datedEntry, title: '', company: '', location: '' };
    case 'education':
      return { ...datedEntry, qualification: '', institution: '', location: '' };
    case 'projects':
      return { ...datedEntry, name: '', url: '' };
    case 'certifications':
      return { id, name: '', issuer: '', date: '' };
    case 'languages':
      return { id, name: '', proficiency: '' };
  }
}

export function toEntryView(entry: CvEntry): CvEntryView {
  const empty = { subtitle: '', location: '', url: '', dates: '', bullets: [] };
  if ('proficiency' in entry) return { ...empty, title: entry.name, subtitle: entry.proficiency };
  if ('issuer' in entry) {
    return { ...empty, title: entry.name, subtitle: entry.issuer, dates: formatCvDate(entry.date) };
  }

  const dated = {
    ...empty,
    dates: formatCvDateRange(entry.startDate, entry.endDate),
    bullets: entry.bullets,
  };
  if ('url' in entry) return { ...dated, title: entry.name, url: entry.url };
  return 'company' in entry
    ? { ...dated, title: entry.title, subtitle: entry.company, location: entry.location }
    : {
        ...dated,
        title: entry.qualification,
        subtitle: entry.institution,
        location: entry.location,
      };
}

export function hasText(item: CvTextItem): boolean {
  return item.text.trim() !== '';
}

export function isEntryBlank(entry: CvEntry): boolean {
  const { bullets, ...fields } = toEntryView(entry);
  return joinParts([...Object.values(fields), ...bullets.map((bullet) => bullet.text)]) === '';
}

export function removeBlankEntries(content: CvContent): CvContent {
  const sections = ENTRY_SECTIONS.map((section) => [
    section,
    content[section].filter((entry) => !isEntryBlank(entry)),
  ]);
  return { ...content, ...Object.fromEntries(sections) };
}

/** "Product Manager · Northwind" */
export function formatEntryHeading(entry: CvEntry): string {
  const { title, subtitle } = toEntryView(entry);
  return joinParts([title, subtitle]);
}

export function joinParts(parts: string[], separator = ' · '): string {
  return parts
    .map((part) => part.trim())
    .filter(Boolean)
    .join(separator);
}
