const BRACKETED_TEXT_PATTERN = /\[[^[\]\n]+\]/g;
// Recognises a placeholder that was pasted, such as one copied from a CV analysis.
const PLACEHOLDER_PREFIX_PATTERN = /^\[(?:your|what|insert|name or skill)\b/i;

function findBracketedTexts(text: string): string[] {
  return text.match(BRACKETED_TEXT_PATTERN) ?? [];
}

/** Returns the bracketed texts of `suggestedText` that the user did not write in `originalText`. */
export function findAddedPlaceholders(originalText: string, suggestedText: string): string[] {
  return findBracketedTexts(suggestedText).filter((text) => !originalText.includes(text));
}

/** Other bracketed text, such as "[in press]", is the user's own and is not returned. */
export function findPlaceholder(text: string, knownPlaceholders: string[]): string | undefined {
  return findBracketedTexts(text).find(
    (candidate) =>
      knownPlaceholders.includes(candidate) || PLACEHOLDER_PREFIX_PATTERN.test(candidate),
  );
}
