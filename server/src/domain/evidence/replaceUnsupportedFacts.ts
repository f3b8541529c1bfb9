import { findFigures } from './findFigures.js';
import { findNames, splitTokens } from './findNames.js';
import { createQuoteFinder, type TextRange } from './findQuote.js';

export type Evidence = {
  /** Everything that the user wrote or said that the rewrite may draw on. */
  sourceText: string;
  /**
   * Phrases that count as facts whatever their spelling: the model's own list of the facts in the
   * rewrite, and keywords of the job description. Each must be supported by `sourceText`.
   */
  factTerms?: string[];
};

type Replacement = TextRange & { placeholder: string };

const FIGURE_PLACEHOLDER = '[your figure]';
const NAME_PLACEHOLDER = '[name or skill]';
const QUALIFICATION_PLACEHOLDER = '[your qualification]';

const PLACEHOLDER_PATTERN = /\[[^[\]]*\]/g;
const QUALIFICATION_PATTERN =
  /\b(?:(?:bachelor|master)['’]?s(?: degree)?|(?<!\b(?:high|some|large|great) )degree|doctorate|diploma|certified|chartered|accredited|licen[sc]ed|award-winning)\b/gi;

function findMatches(text: string, pattern: RegExp): (TextRange & { text: string })[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    text: match[0],
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

function isOverlapping(range: TextRange, otherRanges: TextRange[]): boolean {
  return otherRanges.some(
    (other) => range.startIndex < other.endIndex && other.startIndex < range.endIndex,
  );
}

function withPlaceholder(ranges: TextRange[], placeholder: string): Replacement[] {
  return ranges.map(({ startIndex, endIndex }) => ({ startIndex, endIndex, placeholder }));
}

function findReplacements(
  rewrite: string,
  { sourceText, factTerms = [] }: Evidence,
): Replacement[] {
  const sourceFigureKeys = new Set(findFigures(sourceText).map((figure) => figure.key));
  const sourceStems = new Set(splitTokens(sourceText).map((token) => token.stem));
  const isUnsupported = ({ text }: { text: string }): boolean =>
    splitTokens(text).some((token) => !sourceStems.has(token.stem));

  const figures = findFigures(rewrite);
  const unsupportedFigures = figures.filter((figure) => !sourceFigureKeys.has(figure.key));
  const qualifications = findMatches(rewrite, QUALIFICATION_PATTERN).filter(isUnsupported);
  const terms = factTerms
    .filter((text) => isUnsupported({ text }))
    .flatMap(createQuoteFinder(rewrite));
  // A figure is judged by its value, so "40k" stands when the user wrote "40,000".
  const names = [...findNames(rewrite).filter(isUnsupported), ...terms].filter(
    (range) => !isOverlapping(range, figures),
  );

  return [
    ...withPlaceholder(unsupportedFigures, FIGURE_PLACEHOLDER),
    ...withPlaceholder(qualifications, QUALIFICATION_PLACEHOLDER),
    ...withPlaceholder(names, NAME_PLACEHOLDER),
  ];
}

/** Joins overlapping ranges, and adjacent ones of one kind, so "Google Cloud" is one placeholder. */
function mergeReplacements(text: string, replacements: Replacement[]): Replacement[] {
  const merged: Replacement[] = [];
  for (const next of replacements.toSorted((a, b) => a.startIndex - b.startIndex)) {
    const previous = merged.at(-1);
    const isAdjacent =
      previous?.placeholder === next.placeholder &&
      /^[ /-]?$/.test(text.slice(previous.endIndex, next.startIndex));
    if (previous && (isAdjacent || next.startIndex < previous.endIndex)) {
      previous.endIndex = Math.max(previous.endIndex, next.endIndex);
    } else {
      merged.push({ ...next });
    }
  }
  return merged;
}

/**
 * Replaces each number, name, qualification and skill in `rewrite` that the user never gave with a
 * bracketed placeholder. Placeholders that are already in `rewrite` are kept.
 */
export function replaceUnsupportedFacts(rewrite: string, evidence: Evidence): string {
  const placeholders = findMatches(rewrite, PLACEHOLDER_PATTERN);
  const replacements = findReplacements(rewrite, evidence).filter(
    (replacement) => !isOverlapping(replacement, placeholders),
  );

  return mergeReplacements(rewrite, replacements).reduceRight(
    (text, { startIndex, endIndex, placeholder }) =>
      text.slice(0, startIndex) + placeholder + text.slice(endIndex),
    rewrite,
  );
}
