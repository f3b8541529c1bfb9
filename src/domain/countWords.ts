const LETTER_OR_DIGIT_PATTERN = /[\p{L}\p{N}]/u;

/** A hyphenated word, a contraction and a number are one word each; a lone dash is none. */
export function countWords(text: string): number {
  return text.split(/\s+/).filter((token) => LETTER_OR_DIGIT_PATTERN.test(token)).length;
}
