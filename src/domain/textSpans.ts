/** UTF-16 offsets; `endIndex` is exclusive. */
export type TextRange = { startIndex: number; endIndex: number };

type TextSpan<Range> = { text: string; range?: Range };

/** Splits `text` at `ranges`. A range that overlaps an earlier one keeps only its remainder. */
export function splitIntoSpans<Range extends TextRange>(
  text: string,
  ranges: Range[],
): TextSpan<Range>[] {
  const spans: TextSpan<Range>[] = [];
  let offset = 0;

  for (const range of [...ranges].sort((first, second) => first.startIndex - second.startIndex)) {
    const startIndex = Math.max(offset, range.startIndex);
    if (range.endIndex <= startIndex) continue;
    spans.push({ text: text.slice(offset, startIndex) });
    spans.push({ text: text.slice(startIndex, range.endIndex), range });
    offset = range.endIndex;
  }
  spans.push({ text: text.slice(offset) });
  return spans.filter((span) => span.text !== '');
}
