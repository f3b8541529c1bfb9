/** Builds a lookup from a whitespace-separated list, in which `_` joins the words of a phrase. */
export function createWordSet(list: string): Set<string> {
  return new Set(
    list
      .trim()
      .split(/\s+/)
      .map((word) => word.replaceAll('_', ' ')),
  );
}

export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Returns the English names of the two-letter region or language codes, in lower case. */
export function listDisplayNames(type: 'region' | 'language'): Set<string> {
  const letters = [
    ...(type === 'region' ? 'ABCDEFGHIJKLMNOPQRSTUVWXYZ' : 'abcdefghijklmnopqrstuvwxyz'),
  ];
  const displayNames = new Intl.DisplayNames('en', { type, fallback: 'none' });
  return new Set(
    letters.flatMap((first) =>
      letters.flatMap((second) => displayNames.of(first + second)?.toLowerCase() ?? []),
    ),
  );
}
