import { findMatches, type TextRange } from './textRange.js';

export type QuoteFinder = (quote: string) => TextRange[];

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu;

/** One `normalize` call for all words is several times faster than one per word. */
function normalizeWords(words: string[]): string[] {
  if (words.length === 0) return [];
  return words.join('\n').normalize('NFKC').toLowerCase().replaceAll('’', "'").split('\n');
}

/**
 * Indexes `text` and returns a function that finds every occurrence of a quote in it. Whole words
 * must match in order; case, spacing and punctuation are ignored, because models alter them.
 */
export function createQuoteFinder(text: string): QuoteFinder {
  const matches = findMatches(text, WORD_PATTERN);
  const words = normalizeWords(matches.map((match) => match.text));

  return (quote) => {
    const quoteWords = normalizeWords(quote.match(WORD_PATTERN) ?? []);
    const ranges: TextRange[] = [];
    if (quoteWords.length === 0) return ranges;

    matches.forEach(({ startIndex }, wordIndex) => {
      const lastMatch = matches[wordIndex + quoteWords.length - 1];
      if (lastMatch && quoteWords.every((word, offset) => word === words[wordIndex + offset])) {
        ranges.push({ startIndex, endIndex: lastMatch.endIndex });
      }
    });
    return ranges;
  };
}

/** Returns the first occurrence of `quote` in `text`, or null when `text` does not contain it. */
export function findQuote(text: string, quote: string): TextRange | null {
  return createQuoteFinder(text)(quote)[0] ?? null;
}
