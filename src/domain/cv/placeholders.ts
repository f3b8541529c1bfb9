// Brackets directly after a word, as in "items[index]", and a citation such as "[2]" are the
// user's own text.
const PLACEHOLDER_PATTERN = /(?<!\w)\[(?!\d*\])[^[\]\n]+\]/;

export function findPlaceholder(text: string): string | undefined {
  return PLACEHOLDER_PATTERN.exec(text)?.[0];
}
