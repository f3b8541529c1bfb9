import type { Extent, TextRun, TextStyle } from './types.js';

const FONT_SIZE_TOLERANCE_PT = 0.3;

export function getExtent(items: Extent[]): Extent {
  return items.reduce(
    (extent, item) => ({
      left: Math.min(extent.left, item.left),
      right: Math.max(extent.right, item.right),
    }),
    { left: Infinity, right: -Infinity },
  );
}

export function getWidth(extent: Extent): number {
  return extent.right - extent.left;
}

export function hasSameSize(a: TextStyle, b: TextStyle): boolean {
  return Math.abs(a.fontSize - b.fontSize) <= FONT_SIZE_TOLERANCE_PT;
}

export function hasSameFont(a: TextStyle, b: TextStyle): boolean {
  return a.fontId === b.fontId && hasSameSize(a, b);
}

/** Returns the first item with the highest score. */
export function findMaxBy<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

/** Returns an item set in the font and size that most of the characters use. */
export function findBodyStyle<Item extends TextRun>(items: Item[]): Item | undefined {
  const styleByKey = new Map<string, { item: Item; characterCount: number }>();
  for (const item of items) {
    const key = `${item.fontId} ${Math.round(item.fontSize * 10)}`;
    const style = styleByKey.get(key) ?? { item, characterCount: 0 };
    style.characterCount += item.text.length;
    styleByKey.set(key, style);
  }
  return findMaxBy([...styleByKey.values()], (style) => style.characterCount)?.item;
}
