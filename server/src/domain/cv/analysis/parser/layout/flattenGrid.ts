import { getExtent, hasSameFont } from './geometry.js';
import { buildLine } from './lines.js';
import type { Cell, Line } from './types.js';
import { findDateRange, isDateText } from '../vocabulary/dates.js';

const ALIGNMENT_TOLERANCE_PT = 2;

/** Whether two cells share a left edge or a centre. */
function isAligned(a: Cell, b: Cell): boolean {
  const centreOffset = (a.left + a.right - b.left - b.right) / 2;
  return Math.min(Math.abs(a.left - b.left), Math.abs(centreOffset)) <= ALIGNMENT_TOLERANCE_PT;
}

function findColumnIndex(titles: Cell[], cell: Cell): number {
  const alignedIndex = titles.findIndex((title) => isAligned(title, cell));
  return alignedIndex >= 0
    ? alignedIndex
    : Math.max(
        titles.findLastIndex((title) => title.left <= cell.left),
        0,
      );
}

/**
 * Rereads a section of side-by-side cards one column at a time. Cards have titles in one font with
 * details in another below each; any other section is returned unchanged. With `needsDates`, every
 * column must hold a date, which distinguishes two jobs from one job whose header has two columns.
 */
export function flattenGrid(lines: Line[], needsDates: boolean): Line[] {
  const [titleLine, detailLine] = lines;
  if (!titleLine || !detailLine) return lines;
  const titles = titleLine.cells.filter((cell) => !isDateText(cell.text));
  const isCardTitle = (title: Cell): boolean =>
    hasSameFont(title, titleLine) &&
    detailLine.cells.some(
      (cell) => isAligned(cell, title) && (needsDates || !hasSameFont(cell, title)),
    );
  if (titles.length < 2 || !titles.every(isCardTitle)) return lines;

  const columns = titles.map((_title, columnIndex) => {
    const getCells = (line: Line): Cell[] =>
      line.cells.filter((cell) => findColumnIndex(titles, cell) === columnIndex);
    const extent = getExtent(lines.flatMap(getCells));
    return lines.flatMap((line) => buildLine(getCells(line), line.pageIndex, extent));
  });
  const isDated = columns.every((column) =>
    column.some((line) => findDateRange(line.text)?.startDate),
  );
  return isDated || !needsDates ? columns.flat() : lines;
}
