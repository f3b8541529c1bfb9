/** UTF-16 offsets; `endIndex` is exclusive. */
export type TextRange = { startIndex: number; endIndex: number };

type Word = TextRange & { normalizedText: string };

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu;

function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    normalizedText: match[0].normalize('NFKC').toLowerCase().replaceAll('’', "'"),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/**
 * Indexes `text` and returns a function that finds every occurrence of a quote in it. Whole words
 * must match in order; case, spacing and punctuation are ignored, because models alter them.
 */
export function createQuoteFinder(text: string): (quote: string) => TextRange[] {
  const words = splitWords(text);

  return (quote) => {
    const quoteWords = splitWords(quote);
    return words.flatMap((firstWord, wordIndex) => {
      const lastWord = words[wordIndex + quoteWords.length - 1];
      const isMatch =
        quoteWords.length > 0 &&
        quoteWords.every(
          (word, offset) => word.normalizedText === words[wordIndex + offset]?.normalizedText,
        );
      return isMatch && lastWord
        ? [{ startIndex: firstWord.startIndex, endIndex: lastWord.endIndex }]
        : [];
    });
  };
}

/** Returns the first occurrence of `quote` in `text`, or null when `text` does not contain it. */
export function findQuote(text: string, quote: string): TextRange | null {
  return createQuoteFinder(text)(quote)[0] ?? null;
}
