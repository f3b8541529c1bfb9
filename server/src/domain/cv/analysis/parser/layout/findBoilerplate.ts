import { groupIntoRows } from './geometry.js';
import type { Cell } from './types.js';

const REFERENCES_NOTE_PATTERN = /^references? (?:are )?(?:available )?(?:up)?on request\.?$/i;

/** Returns the first or last row if it holds the page number. */
function findPageNumberRows(rows: Cell[][], pageNumber: number, pageCount: number): Cell[][] {
  const pageNumberPattern = new RegExp(
    `^\\W*${pageNumber}\\W*$|\\bpage ${pageNumber}\\b|(?:^| )${pageNumber} ?(?:/|of) ?${pageCount}$`,
    'i',
  );
  return rows
    .filter((_row, index) => index === 0 || index === rows.length - 1)
    .filter((row) => row.some((cell) => pageNumberPattern.test(cell.text)));
}

function joinRowText(row: Cell[] = []): string {
  return row.map((cell) => cell.text).join(' ');
}

/** Returns the top rows that repeat those of the first page. */
function findRepeatedRows(rows: Cell[][], firstPageRows: Cell[][]): Cell[][] {
  const endIndex = rows.findIndex(
    (row, index) => joinRowText(row) !== joinRowText(firstPageRows[index]),
  );
  return rows.slice(0, Math.max(endIndex, 0));
}

/** Returns the cells that belong to no section: headers, footers and "References on request". */
export function findBoilerplate(pages: Cell[][]): Set<Cell> {
  const pageRows = pages.map(groupIntoRows);
  const [firstPageRows = [], ...laterPageRows] = pageRows;
  return new Set([
    ...pageRows.flatMap((rows, index) => findPageNumberRows(rows, index + 1, pages.length)).flat(),
    ...laterPageRows.flatMap((rows) => findRepeatedRows(rows, firstPageRows)).flat(),
    ...pages.flat().filter((cell) => REFERENCES_NOTE_PATTERN.test(cell.text)),
  ]);
}
