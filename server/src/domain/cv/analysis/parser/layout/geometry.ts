import type { Extent, TextRun, TextStyle } from './types.js';
import { findMaxBy } from '../findMaxBy.js';

const FONT_SIZE_TOLERANCE_PT = 0.3;
/** A multiple of the font size. */
const BASELINE_TOLERANCE = 0.5;
const MAX_BASELINE_JITTER_PT = 0.1;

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

/** Groups items that share a baseline. Rows run top to bottom, and their items left to right. */
export function groupIntoRows<Item extends TextRun>(items: Item[]): Item[][] {
  const rows: Item[][] = [];
  for (const item of items.toSorted((a, b) => a.baseline - b.baseline)) {
    const row = rows.at(-1);
    const first = row?.[0];
    const tolerance = BASELINE_TOLERANCE * Math.min(item.fontSize, first?.fontSize ?? 0);
    const isOnLastBaseline = item.baseline - (row?.at(-1)?.baseline ?? 0) < MAX_BASELINE_JITTER_PT;
    if (first && (isOnLastBaseline || item.baseline - first.baseline <= tolerance)) row.push(item);
    else rows.push([item]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}
