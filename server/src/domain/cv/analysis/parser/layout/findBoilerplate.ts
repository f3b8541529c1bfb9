import { groupIntoRows } from './geometry.js';
import type { Cell } from './types.js';

/** Returns the cells of a first or last row that holds the page number: a header or a footer. */
export function findBoilerplate(cells: Cell[], pageNumber: number, pageCount: number): Cell[] {
  const pageNumberPattern = new RegExp(
    `^\\W*${pageNumber}\\W*$|\\bpage ${pageNumber}\\b|(?:^| )${pageNumber} ?(?:/|of) ?${pageCount}$`,
    'i',
  );
  const rows = groupIntoRows(cells);
  return rows
    .filter((_row, index) => index === 0 || index === rows.length - 1)
    .filter((row) => row.some((cell) => pageNumberPattern.test(cell.text)))
    .flat();
}
