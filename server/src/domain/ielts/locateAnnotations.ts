import type { Annotation } from '../../schemas/ielts.js';
import { createQuoteFinder, type QuoteFinder } from '../evidence/findQuote.js';
import { overlapsAny, type TextRange } from '../evidence/textRange.js';

/** Models miscount characters, so an annotation arrives as a quote and the words around it. */
export type QuotedAnnotation = Omit<Annotation, 'startIndex' | 'endIndex'> & { context: string };

const MAX_ANNOTATION_COUNT = 20;

const FIRST_ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

const isInside = (inner: TextRange, outer: TextRange): boolean =>
  outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex;

/** The range of `quote` with its outer punctuation, if `text` has exactly that at `wordRange`. */
function findExactRange(text: string, quote: string, wordRange: TextRange): TextRange[] {
  const startIndex = wordRange.startIndex - quote.search(FIRST_ALPHANUMERIC_PATTERN);
  const isExact = startIndex >= 0 && text.startsWith(quote, startIndex);
  return isExact ? [{ startIndex, endIndex: startIndex + quote.length }] : [];
}

/** The occurrences that an annotation may mean: inside its context, and exact, where possible. */
function listCandidateRanges(
  text: string,
  findRanges: QuoteFinder,
  { originalText, context }: QuotedAnnotation,
): TextRange[] {
  const allRanges = findRanges(originalText);
  // The limit keeps the comparison linear in a text that repeats one phrase throughout.
  const contextRanges = findRanges(context).slice(0, MAX_ANNOTATION_COUNT);
  const innerRanges = allRanges.filter((range) =>
    contextRanges.some((contextRange) => isInside(range, contextRange)),
  );
  // A model may end its context in the middle of the quote.
  const overlappingRanges = allRanges.filter((range) => overlapsAny(range, contextRanges));
  const ranges = [innerRanges, overlappingRanges].find(({ length }) => length > 0) ?? allRanges;
  const exactRanges = ranges.flatMap((range) => findExactRange(text, originalText.trim(), range));
  return exactRanges.length > 0 ? exactRanges : ranges;
}

/**
 * Gives each annotation its offsets in `text`, and sorts them. It drops one whose quote is absent,
 * overlaps an earlier annotation, or is a correction that changes nothing.
 */
export function locateAnnotations(text: string, quoted: QuotedAnnotation[]): Annotation[] {
  const findRanges = createQuoteFinder(text);
  const annotations: Annotation[] = [];

  for (const annotation of quoted.slice(0, MAX_ANNOTATION_COUNT)) {
    const freeRanges = listCandidateRanges(text, findRanges, annotation).filter(
      (range) => !overlapsAny(range, annotations),
    );
    // The model lists annotations in text order, which settles a repeat that the context does not.
    const previousEndIndex = annotations.at(-1)?.endIndex ?? 0;
    const range =
      freeRanges.find(({ startIndex }) => startIndex >= previousEndIndex) ?? freeRanges[0];
    if (!range) continue;

    const { category, explanation } = annotation;
    const originalText = text.slice(range.startIndex, range.endIndex);
    const suggestedText = category === 'strength' ? originalText : annotation.suggestedText.trim();
    if (category !== 'strength' && suggestedText === originalText) continue;
    annotations.push({ ...range, originalText, suggestedText, category, explanation });
  }
  return annotations.sort((first, second) => first.startIndex - second.startIndex);
}
