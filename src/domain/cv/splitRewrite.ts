type RewriteSegment = { kind: 'retained' | 'added' | 'placeholder'; text: string };

const SEGMENT_PATTERN = /\[[^[\]]+\]|[\p{L}\p{M}\p{N}'’]+|[^[\p{L}\p{M}\p{N}]+|\[/gu;
const WORD_PATTERN = /[\p{L}\p{N}]/u;

/** Splits `suggestedText` into placeholders, runs of words that `originalText` lacks, and the rest. */
export function splitRewrite(originalText: string, suggestedText: string): RewriteSegment[] {
  const originalTokens = new Set(originalText.toLowerCase().match(SEGMENT_PATTERN));
  const tokens = suggestedText.match(SEGMENT_PATTERN) ?? [];
  const isPlaceholder = (token: string): boolean =>
    token.startsWith('[') && token.endsWith(']') && !originalText.includes(token);
  const isAddedWord = (token = ''): boolean =>
    originalTokens.size > 0 &&
    WORD_PATTERN.test(token) &&
    !isPlaceholder(token) &&
    !originalTokens.has(token.toLowerCase());

  const segments: RewriteSegment[] = [];
  tokens.forEach((text, index) => {
    const isInsideRun =
      text === ' ' && isAddedWord(tokens[index - 1]) && isAddedWord(tokens[index + 1]);
    const wordKind = isAddedWord(text) || isInsideRun ? 'added' : 'retained';
    const kind = isPlaceholder(text) ? 'placeholder' : wordKind;
    const previous = segments.at(-1);
    if (previous?.kind === kind) previous.text += text;
    else segments.push({ kind, text });
  });
  return segments;
}
