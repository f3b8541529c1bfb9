/** UTF-16 offsets; `endIndex` is exclusive. */
export type TextRange = { startIndex: number; endIndex: number };

export type TextMatch = TextRange & { text: string };

export function toTextMatch({ 0: text, index }: RegExpExecArray): TextMatch {
  return { text, startIndex: index, endIndex: index + text.length };
}

/** `pattern` must have the global flag. */
export function findMatches(text: string, pattern: RegExp): TextMatch[] {
  return Array.from(text.matchAll(pattern), toTextMatch);
}

export function overlapsAny(range: TextRange, otherRanges: TextRange[]): boolean {
  return otherRanges.some(
    (other) => range.startIndex < other.endIndex && other.startIndex < range.endIndex,
  );
}
