import { findFigures } from './findFigures.js';
import { collectStems, findNames } from './findNames.js';
import { createQuoteFinder } from './findQuote.js';
import { findMatches, overlapsAny, type TextRange } from './textRange.js';

type Evidence = {
  /** Everything that the user wrote or said that the rewrite may draw on. */
  sourceText: string;
  /**
   * Phrases that count as facts whatever their spelling: the model's own list of the facts in the
   * rewrite, and keywords of the job description. Each must be supported by `sourceText`.
   */
  factTerms?: string[];
};

type SourceFacts = { figureKeys: Set<string>; stems: Set<string> };

export type FactReplacer = (rewrite: string, factTerms: string[]) => string;

type Replacement = TextRange & { placeholder: string };

const FIGURE_PLACEHOLDER = '[your figure]';
const NAME_PLACEHOLDER = '[name or skill]';
const QUALIFICATION_PLACEHOLDER = '[your qualification]';

const PLACEHOLDER_PATTERN = /\[[^[\]]*\]/g;
const QUALIFICATION_PATTERN =
  /\b(?:(?:bachelor|master)['’]?s(?: degree)?|(?<!\b(?:high|some|large|great) )degree|doctorate|diploma|certified|chartered|accredited|licen[sc]ed|award-winning)\b/gi;

function toReplacements(ranges: TextRange[], placeholder: string): Replacement[] {
  return ranges.map(({ startIndex, endIndex }) => ({ startIndex, endIndex, placeholder }));
}

function findReplacements(
  rewrite: string,
  source: SourceFacts,
  factTerms: string[],
): Replacement[] {
  const isUnsupported = ({ text }: { text: string }): boolean =>
    [...collectStems(text)].some((stem) => !source.stems.has(stem));

  const figures = findFigures(rewrite);
  const unsupportedFigures = figures.filter((figure) => !source.figureKeys.has(figure.key));
  const qualifications = findMatches(rewrite, QUALIFICATION_PATTERN).filter(isUnsupported);
  const terms = factTerms
    .filter((text) => isUnsupported({ text }))
    .flatMap(createQuoteFinder(rewrite));
  // A figure is judged by its value, so "40k" stands when the user wrote "40,000".
  const names = [...findNames(rewrite).filter(isUnsupported), ...terms].filter(
    (range) => !overlapsAny(range, figures),
  );

  return [
    ...toReplacements(unsupportedFigures, FIGURE_PLACEHOLDER),
    ...toReplacements(qualifications, QUALIFICATION_PLACEHOLDER),
    ...toReplacements(names, NAME_PLACEHOLDER),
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

/** Indexes `sourceText` once, for a caller that checks several rewrites against it. */
export function createFactReplacer(sourceText: string): FactReplacer {
  const source = {
    figureKeys: new Set(findFigures(sourceText).map((figure) => figure.key)),
    stems: collectStems(sourceText),
  };

  return (rewrite, factTerms) => {
    const placeholders = findMatches(rewrite, PLACEHOLDER_PATTERN);
    const replacements = findReplacements(rewrite, source, factTerms).filter(
      (replacement) => !overlapsAny(replacement, placeholders),
    );
    return mergeReplacements(rewrite, replacements).reduceRight(
      (text, { startIndex, endIndex, placeholder }) =>
        text.slice(0, startIndex) + placeholder + text.slice(endIndex),
      rewrite,
    );
  };
}

/**
 * Replaces each number, name, qualification and skill in `rewrite` that the user never gave with a
 * bracketed placeholder. Placeholders that are already in `rewrite` are kept.
 */
export function replaceUnsupportedFacts(rewrite: string, evidence: Evidence): string {
  return createFactReplacer(evidence.sourceText)(rewrite, evidence.factTerms ?? []);
}
