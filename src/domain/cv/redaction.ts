import type { CvContact, CvContent } from '@/generated';

import { createEmptyCvContent } from './cvVersion';

const REDACTED_TEXT = '[contact detail]';
const EMAIL_PATTERN = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/;
// A shorter value, such as a single name, could be part of an ordinary word.
const MIN_REDACTED_LENGTH = 7;
const PHONE_SUFFIX_DIGIT_COUNT = 9;

function escapeRegExp(text: string): string {
  return text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Returns a function that redacts email addresses and the name, phone number and links of `contact`. */
export function createRedactor({ name, phone, links }: CvContact): (text: string) => string {
  const patterns = [name, ...links.map((link) => link.text)]
    .map((detail) => detail.trim())
    .filter((detail) => detail.length >= MIN_REDACTED_LENGTH)
    .map(escapeRegExp);
  // The last digits are the same with and without the country code, however they are spaced.
  const phoneDigits = (phone.match(/\d/g) ?? []).slice(-PHONE_SUFFIX_DIGIT_COUNT);
  if (phoneDigits.length >= MIN_REDACTED_LENGTH) {
    patterns.push(`(?:[+(\\d][\\d ().-]{0,10})?${phoneDigits.join('[ ().-]{0,2}')}`);
  }

  const pattern = new RegExp([EMAIL_PATTERN.source, ...patterns].join('|'), 'gi');
  return (text) => text.replace(pattern, REDACTED_TEXT);
}

/** Keeps the headline alone from Contact, and redacts contact details repeated in other text. */
export function removeContactDetails(content: CvContent): CvContent {
  const redactText = createRedactor(content.contact);
  const contact = createEmptyCvContent({ headline: content.contact.headline }).contact;
  return JSON.parse(JSON.stringify({ ...content, contact }), (key, value: unknown) => {
    if (key === 'url') return '';
    return typeof value === 'string' && key !== 'id' ? redactText(value) : value;
  });
}
