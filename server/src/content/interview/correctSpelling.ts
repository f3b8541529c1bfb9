import { FALLBACK_TITLE_PHRASES, TITLE_PHRASES } from './titlePhrases.js';

/** A shorter word is too often one letter away from another word: "trainee" and "trainer". */
const MIN_CORRECTABLE_WORD_LENGTH = 8;

const KNOWN_WORDS = new Set(
  [...TITLE_PHRASES, ...FALLBACK_TITLE_PHRASES]
    .flatMap(({ phrases }) => phrases)
    .flatMap((phrase) => phrase.split(' ')),
);

/**
 * `word`, and `word` without each letter but its first. Two words share a variant when they differ
 * by one missing, extra, wrong or transposed letter.
 */
function listDeletionVariants(word: string): string[] {
  return Array.from(word, (_, index) => word.slice(0, index + 1) + word.slice(index + 2));
}

const KNOWN_WORD_BY_VARIANT = new Map(
  [...KNOWN_WORDS]
    .filter((word) => word.length >= MIN_CORRECTABLE_WORD_LENGTH)
    .flatMap((word) => listDeletionVariants(word).map((variant) => [variant, word] as const)),
);

/** Returns the title word that the lower-case `word` misspells, or else `word`. */
export function correctSpelling(word: string): string {
  if (KNOWN_WORDS.has(word) || KNOWN_WORDS.has(word.replace(/s$/, ''))) return word;
  const corrections = listDeletionVariants(word).map((variant) =>
    KNOWN_WORD_BY_VARIANT.get(variant),
  );
  return corrections.find((correction) => correction !== undefined) ?? word;
}
