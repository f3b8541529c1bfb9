import type { CvContent } from '@/generated';

import { type CvEntry, joinParts, toEntryView } from './cvEntries';
import {
  createEmptyCvContent,
  type CvBodySection,
  type CvVersion,
  SECTION_TITLES,
} from './cvVersion';

const REDACTED_TEXT = '[contact detail]';
const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g;
// A shorter value, such as a single name, could be part of an ordinary word.
const MIN_REDACTED_LENGTH = 7;

/** Keeps the headline alone from Contact, and redacts contact details repeated in other text. */
export function removeContactDetails(content: CvContent): CvContent {
  const { name, headline, phone, links } = content.contact;
  const details = [name, phone, ...links.map((link) => link.text)]
    .map((detail) => detail.trim())
    .filter((detail) => detail.length >= MIN_REDACTED_LENGTH);
  const redactText = (text: string): string =>
    details.reduce(
      (result, detail) => result.replaceAll(detail, REDACTED_TEXT),
      text.replace(EMAIL_PATTERN, REDACTED_TEXT),
    );

  const contact = createEmptyCvContent({ headline }).contact;
  return JSON.parse(JSON.stringify({ ...content, contact }), (key, value: unknown) => {
    if (key === 'url') return '';
    return typeof value === 'string' && key !== 'id' ? redactText(value) : value;
  });
}

export function formatEntryText(entry: CvEntry): string {
  const { title, subtitle, dates, bullets } = toEntryView(entry);
  const bulletLines = bullets.filter(({ text }) => text.trim()).map(({ text }) => `• ${text}`);
  return joinParts([joinParts([title, subtitle, dates]), ...bulletLines], '\n');
}

function formatSectionText(content: CvContent, section: CvBodySection): string {
  if (section === 'summary') return content.summary.trim();
  if (section === 'skills')
    return joinParts(
      content.skills.map(({ text }) => text),
      ', ',
    );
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
