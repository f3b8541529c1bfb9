import { listDisplayNames, splitWords } from './wordSet.js';

const LANGUAGE_NAMES = new Set([
  ...listDisplayNames('language'),
  'mandarin',
  'cantonese',
  'bengali',
  'farsi',
  'tagalog',
]);

export const PROFICIENCY_PATTERN =
  /^(?:native|fluent|bilingual|mother tongue|advanced|intermediate|beginner|basic|elementary|conversational|proficient|expert|professional working|[abc][12])(?: speaker| proficiency)?$/i;
export const PROGRAMMING_LANGUAGE_PATTERN =
  /\b(?:python|java(?:script)?|typescript|sql|html|php)\b|c\+\+/i;

export function hasSpokenLanguage(text: string): boolean {
  return splitWords(text).some((word) => LANGUAGE_NAMES.has(word));
}
