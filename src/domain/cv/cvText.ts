import type { CvContent } from '@/generated';

import { type CvEntry, hasText, joinParts, toEntryView } from './cvEntries';
import { type CvBodySection, type CvVersion, SECTION_TITLES } from './cvVersion';
import { removeContactDetails } from './redaction';

export function formatEntryText(entry: CvEntry): string {
  const { title, subtitle, dates, bullets } = toEntryView(entry);
  const bulletLines = bullets.filter(hasText).map(({ text }) => `• ${text}`);
  return joinParts([joinParts([title, subtitle, dates]), ...bulletLines], '\n');
}

function formatSectionText(content: CvContent, section: CvBodySection): string {
  if (section === 'summary') return content.summary.trim();
  if (section === 'skills') return content.skills.map(({ text }) => text).join(', ');
  return joinParts(content[section].map(formatEntryText), '\n');
}

/** Returns the CV as plain text without contact details, for a language model to read. */
export function getCvText(cv: Pick<CvVersion, 'content' | 'sectionOrder'>): string {
  const content = removeContactDetails(cv.content);
  const sections = cv.sectionOrder.map((section) => {
    const text = formatSectionText(content, section);
    return text && `${SECTION_TITLES[section]}\n${text}`;
  });
  return joinParts([content.contact.headline, ...sections], '\n\n');
}
