import { ENTRY_SECTIONS, type EntrySection } from './createEntry.js';
import type { CvContent } from '../../schemas/cvContent.js';

type Entry = CvContent[EntrySection][number];

function getHeadingParts(entry: Entry): string[] {
  if ('company' in entry) return [entry.title, entry.company, entry.location];
  if ('institution' in entry) return [entry.qualification, entry.institution, entry.location];
  if ('issuer' in entry) return [entry.name, entry.issuer];
  return 'proficiency' in entry ? [entry.name, entry.proficiency] : [entry.name];
}

export function formatHeading(entry: Entry): string {
  const dates = 'startDate' in entry ? [entry.startDate, entry.endDate] : [];
  // Months are omitted, because "2023-03" would count as evidence for the figure 3.
  const years = dates.filter(Boolean).map((date) => date.split('-')[0]);
  return [...getHeadingParts(entry), years.join(' to ')].filter(Boolean).join(' · ');
}

export function formatEntry(entry: Entry): string {
  const bullets = 'bullets' in entry ? entry.bullets : [];
  return [formatHeading(entry), ...bullets.map((bullet) => `- ${bullet.text}`)].join('\n');
}

export function formatSkills(content: CvContent): string {
  return content.skills.map((skill) => skill.text).join(', ');
}

/** Omits the contact details, except for the headline. */
export function formatCv(content: CvContent): string {
  return [
    `HEADLINE\n${content.contact.headline}`,
    `SUMMARY\n${content.summary}`,
    `SKILLS\n${formatSkills(content)}`,
    ...ENTRY_SECTIONS.map((section) =>
      [section.toUpperCase(), ...content[section].map(formatEntry)].join('\n'),
    ),
  ].join('\n\n');
}
