import { COMMON_SUFFIX_PATTERN, COMMON_WORDS, SUFFIXED_NAMES } from './commonWords.js';
import { findMatches, type TextMatch } from './textRange.js';

// "Node.js", "AT&T" and "C++" are one token each. The "s" of a possessive is not a token.
const TOKEN_PATTERN = /(?<!\p{L}['’]|[\p{L}\p{M}\p{N}])[\p{L}\p{M}\p{N}]+(?:[.&]\p{L}+)?[+#]*/gu;
const SENTENCE_BOUNDARY_PATTERN = /(?:^|[.!?:\n•])[\s"'“”‘’(*–—-]*$/u;
const SENTENCE_BOUNDARY_WINDOW_LENGTH = 12;

/** Maps the inflections and spellings of a word to one form: "organised" and "organizes". */
function getStem(word: string): string {
  return word
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/(?<=\p{L}{3})(?:ement|ing|ed|es|e|s)$/u, '')
    .replace(/(?<=\p{L}{2}[iy])z$/u, 's');
}

const COMMON_STEMS = new Set(COMMON_WORDS.map(getStem));

/** Stems each distinct word once, which matters for a long source text. */
export function collectStems(text: string): Set<string> {
  return new Set(Array.from(new Set(text.match(TOKEN_PATTERN)), getStem));
}

function isSentenceStart(text: string, { startIndex }: TextMatch): boolean {
  const windowStartIndex = Math.max(0, startIndex - SENTENCE_BOUNDARY_WINDOW_LENGTH);
  return SENTENCE_BOUNDARY_PATTERN.test(text.slice(windowStartIndex, startIndex));
}

export function isCommonWord(token: TextMatch): boolean {
  if (SUFFIXED_NAMES.includes(token.text)) return false;
  return COMMON_STEMS.has(getStem(token.text)) || COMMON_SUFFIX_PATTERN.test(token.text);
}

function isName(text: string, token: TextMatch): boolean {
  if (token.text === 'I' || !/\p{L}/u.test(token.text)) return false;
  const hasNameSpelling = /.[\p{Lu}\p{N}+#]|\p{N}/u.test(token.text);
  if (hasNameSpelling) return true;
  if (!/^\p{Lu}/u.test(token.text)) return false;
  if (!isSentenceStart(text, token)) return true;
  return !isCommonWord(token);
}

/** Finds proper nouns, acronyms and product names by their spelling. */
export function findNames(text: string): TextMatch[] {
  return findMatches(text, TOKEN_PATTERN).filter((token) => isName(text, token));
}
