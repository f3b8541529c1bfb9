import { hasSameFont } from './geometry.js';
import { buildLine } from './splitColumns.js';
import type { Line } from './types.js';
import { isDateText } from '../fields/dates.js';

const ALIGNMENT_TOLERANCE_PT = 2;

/**
 * Rereads a section of side-by-side cards one column at a time. Cards have titles in one font with
 * details in another below each; any other section is returned unchanged.
 */
export function flattenGrid(lines: Line[]): Line[] {
  const [titleLine, detailLine] = lines;
  const titles = titleLine?.cells.filter((cell) => !isDateText(cell.text)) ?? [];
  const isGrid =
    titleLine &&
    titles.length > 1 &&
    titles.every(
      (title) =>
        hasSameFont(title, titleLine) &&
        detailLine?.cells.some(
          (cell) =>
            Math.abs(cell.left - title.left) <= ALIGNMENT_TOLERANCE_PT && !hasSameFont(cell, title),
        ),
    );
  if (!isGrid) return lines;

  const boundaries = titles.slice(1).map((title) => title.left - ALIGNMENT_TOLERANCE_PT);
  return titles.flatMap((title, columnIndex) =>
    lines.flatMap((line) => {
      const cells = line.cells.filter(
        (cell) => boundaries.filter((boundary) => cell.left >= boundary).length === columnIndex,
      );
      const region = { left: title.left, right: boundaries[columnIndex] ?? line.region.right };
      return buildLine(cells, line.pageIndex, region);
    }),
  );
}
