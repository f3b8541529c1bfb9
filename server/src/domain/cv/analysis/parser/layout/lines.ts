import { getExtent } from './geometry.js';
import type { Cell, Extent, Line } from './types.js';

/** Returns no line when `cells` is empty. */
export function buildLine(cells: Cell[], pageIndex: number, region: Extent): Line[] {
  const [first] = cells;
  if (!first) return [];
  const text = cells.map((cell) => cell.text).join(' ');
  const { left, right } = getExtent(cells);
  const { baseline, fontSize, fontId } = first;
  return [{ text, left, right, baseline, fontSize, fontId, cells, pageIndex, region }];
}

/** Returns one cell at the position of the first, or none when `cells` is empty. */
export function joinCells(cells: Cell[], separator = ' '): Cell[] {
  const text = cells.map((cell) => cell.text).join(separator);
  return cells.slice(0, 1).map((cell) => ({ ...cell, text, firstSpanText: text }));
}
