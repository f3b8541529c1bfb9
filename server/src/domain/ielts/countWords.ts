/** Whitespace, a dash between clauses, or punctuation whose following space was left out. */
const SEPARATOR_PATTERN = /\s+|—|--|…|(?<=\p{L})[,;:!?](?=\p{L})|(?<=\p{Ll})\.(?=\p{Lu})/u;

/** Thai, kana and Han have no spaces between words, so each character counts as one. */
const UNSPACED_CHARACTER_PATTERN = /[\u0e01-\u0e2e\u3041-\u30ff\u4e00-\u9fff]/g;

const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{N}]/gu;

const MIN_COPIED_RUN_LENGTH = 5;

/** The words in lower case, without their punctuation. */
function listWords(text: string): string[] {
  return text
    .replace(UNSPACED_CHARACTER_PATTERN, ' $& ')
    .split(SEPARATOR_PATTERN)
    .map((token) => token.replace(NON_ALPHANUMERIC_PATTERN, '').toLowerCase())
    .filter((word) => word !== '');
}

/** A hyphenated word, a contraction and a number are one word each; a lone dash is none. */
export function countWords(text: string): number {
  return listWords(text).length;
}

/** Element `index` is the run of words that starts at word `index`. */
function listRuns(text: string): string[] {
  const words = listWords(text);
  return words
    .slice(MIN_COPIED_RUN_LENGTH - 1)
    .map((_word, index) => words.slice(index, index + MIN_COPIED_RUN_LENGTH).join(' '));
}

/** Counts words in runs shared with the prompt. A shorter run is the topic's own vocabulary. */
export function countCopiedWords(responseText: string, promptText: string): number {
  const promptRuns = new Set(listRuns(promptText));
  const copiedIndexes = listRuns(responseText).flatMap((run, index) =>
    promptRuns.has(run)
      ? Array.from({ length: MIN_COPIED_RUN_LENGTH }, (_value, offset) => index + offset)
      : [],
  );
  return new Set(copiedIndexes).size;
}
