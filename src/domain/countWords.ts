/** Whitespace, a dash between clauses, or punctuation whose following space was left out. */
const SEPARATOR_PATTERN = /\s+|—|--|…|(?<=\p{L})[,;:!?](?=\p{L})|(?<=\p{Ll})\.(?=\p{Lu})/u;

/** Thai, kana and Han have no spaces between words, so each character counts as one. */
const UNSPACED_CHARACTER_PATTERN = /[\u0e01-\u0e2e\u3041-\u30ff\u4e00-\u9fff]/g;

const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** A hyphenated word, a contraction and a number are one word each; a lone dash is none. */
export function countWords(text: string): number {
  return text
    .replace(UNSPACED_CHARACTER_PATTERN, ' $& ')
    .split(SEPARATOR_PATTERN)
    .filter((token) => LETTER_OR_DIGIT_PATTERN.test(token)).length;
}
