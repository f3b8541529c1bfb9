import { getExtent, getWidth } from './geometry.js';
import type { Cell, Line } from './types.js';
import { isDatePart, isDateText, isDurationText } from '../vocabulary/dates.js';
import { isLocation } from '../vocabulary/locations.js';

/** A line whose `cells` and `text` exclude the dates and locations at its side. */
export type MainLine = Line & { sideCells: Cell[] };

/** The right side starts beyond this share of the region's width. */
const RIGHT_SIDE_START_SHARE = 0.7;

function countCharacters(cells: Cell[]): number {
  return cells.reduce((count, cell) => count + cell.text.length, 0);
}

function isMetadata(text: string): boolean {
  return isDatePart(text) || isDurationText(text) || isLocation(text);
}

/**
 * A column of dates on the left ends where the text beside it starts. There is none when that text is
 * right-aligned, or when the rest of the section runs across that point instead of starting there.
 */
function findDateColumnEnd(lines: Line[]): number {
  const cellsBesideDates = lines.flatMap(({ cells: [first, second], region }) =>
    first && second && second.left < (region.left + region.right) / 2 && isDateText(first.text)
      ? [second]
      : [],
  );
  if (cellsBesideDates.length === 0) return -Infinity;

  const columnEnd = getExtent(cellsBesideDates).left;
  const otherCells = lines
    .flatMap((line) => line.cells)
    .filter((cell) => !cellsBesideDates.includes(cell));
  const startsInColumn = (cell: Cell): boolean => cell.left < columnEnd - cell.fontSize;
  const crossingCells = otherCells.filter((cell) => startsInColumn(cell) && cell.right > columnEnd);
  const mainCells = otherCells.filter((cell) => !startsInColumn(cell));
  return countCharacters(crossingCells) > countCharacters(mainCells) ? -Infinity : columnEnd;
}

/** Separates the cells beside the main text, which would otherwise interrupt a wrapped sentence. */
export function separateSideCells(lines: Line[]): MainLine[] {
  const dateColumnEnd = findDateColumnEnd(lines);

  return lines.map((line) => {
    const rightSideStart = line.region.left + getWidth(line.region) * RIGHT_SIDE_START_SHARE;
    const sideCells = line.cells.filter(
      (cell, index) =>
        cell.right < dateColumnEnd ||
        ((index > 0 || cell.left > rightSideStart) && isMetadata(cell.text)),
    );
    const cells = line.cells.filter((cell) => !sideCells.includes(cell));
    const text = cells.map((cell) => cell.text).join(' ');
    const { left, right } = cells.length > 0 ? getExtent(cells) : line;
    const { baseline, fontSize, fontId } = cells[0] ?? line;
    const { pageIndex, region } = line;
    return { text, left, right, baseline, fontSize, fontId, cells, pageIndex, region, sideCells };
  });
}
