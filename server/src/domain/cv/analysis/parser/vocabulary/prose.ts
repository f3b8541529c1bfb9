import { isLink } from './links.js';

export const MAX_HEADER_LENGTH = 160;
const MIN_PROSE_WORD_COUNT = 4;

/** Distinguishes a sentence from names, which are mostly capitalised. */
export function isProse(text: string): boolean {
  const words = text.split(' ').filter((word) => /^\p{L}{3}/u.test(word) && !isLink(word));
  const lowerCaseCount = words.filter((word) =>
    /^(?!and$|the$|for$|present$)\p{Ll}/u.test(word),
  ).length;
  const isSentence =
    (/\p{Ll}{2}[.!;]$/u.test(text) && lowerCaseCount > 0) ||
    (/[\d%]\.$/.test(text) && lowerCaseCount > 1);
  const isMostlyLowerCase =
    lowerCaseCount >= MIN_PROSE_WORD_COUNT && lowerCaseCount >= words.length / 2;
  return isSentence || isMostlyLowerCase || text.length > MAX_HEADER_LENGTH;
}
