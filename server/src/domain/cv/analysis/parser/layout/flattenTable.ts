import { hasSameFont } from './geometry.js';
import { buildLine, joinCells } from './lines.js';
import { removeMarker, startsWithMarker } from './markers.js';
import type { Cell, Line } from './types.js';
import { findMaxBy } from '../findMaxBy.js';
import { findDateRange } from '../vocabulary/dates.js';
import { FIELD_LABEL_PATTERN, isDateLabel, isDescriptionLabel } from '../vocabulary/labels.js';

const MIN_COLUMN_COUNT = 3;

/** Whether a row of cells names the columns of a table of jobs or qualifications. */
export function isTableHeader(cells: Cell[]): boolean {
  if (cells.length < MIN_COLUMN_COUNT) return false;
  const texts = cells.map((cell) => cell.text);
  return (
    !texts.some((text) => text.includes(':') || findDateRange(text)) &&
    texts.some(isDateLabel) &&
    texts.filter((text) => FIELD_LABEL_PATTERN.test(text)).length > 1
  );
}

/** Returns the header that `cell` overlaps most, or is nearest to. */
function findColumnHeader(headers: Cell[], cell: Cell): Cell | undefined {
  return findMaxBy(
    headers,
    (header) => Math.min(header.right, cell.right) - Math.max(header.left, cell.left),
  );
}

/** Column names that wrap continue on an undated line, in a font that the rows do not use. */
function joinWrappedHeader(lines: Line[]): Line[] {
  const [first, second, third] = lines;
  if (!first || !second || !third) return lines;
  if (!hasSameFont(first, second) || hasSameFont(second, third) || findDateRange(second.text))
    return lines;
  const cells = first.cells.flatMap((header) =>
    joinCells([
      header,
      ...second.cells.filter((cell) => findColumnHeader(first.cells, cell) === header),
    ]),
  );
  return [...buildLine(cells, first.pageIndex, first.region), ...lines.slice(2)];
}

/** A row starts on each line that begins a date, since the other cells can wrap. */
function splitRows(lines: Line[], isInDateColumn: (cell: Cell) => boolean): Line[][] {
  const rows: Line[][] = [];
  for (const line of lines) {
    const dateText = line.cells.find(isInDateColumn)?.text ?? '';
    const row = rows.at(-1);
    if (row && !findDateRange(dateText)) row.push(line);
    else rows.push([line]);
  }
  return rows;
}

/** Returns one list item for each marker, or one for all of `cells` when they have no marker. */
function buildListItems(cells: Cell[]): Cell[] {
  const items: Cell[][] = [];
  for (const cell of cells) {
    const item = items.at(-1);
    if (item && !startsWithMarker(cell.text)) item.push(cell);
    else items.push([{ ...cell, text: `• ${removeMarker(cell.text)}` }]);
  }
  return items.flatMap((item) => joinCells(item));
}

/**
 * Rewrites each row of a table with named columns as a header line and its list items. The line of
 * column names stays first. Any other section is returned unchanged.
 */
export function flattenTable(lines: Line[]): Line[] {
  const [headerLine, ...bodyLines] = joinWrappedHeader(lines);
  if (!headerLine || !isTableHeader(headerLine.cells)) return lines;
  const headers = headerLine.cells;
  const dateHeaders = headers.filter((header) => isDateLabel(header.text));
  const descriptionHeaders = headers.filter((header) => isDescriptionLabel(header.text));
  const nameHeaders = headers.filter(
    (header) => !dateHeaders.includes(header) && !descriptionHeaders.includes(header),
  );

  const rows = splitRows(bodyLines, (cell) => findColumnHeader(headers, cell) === dateHeaders[0]);
  const rowLines = rows.flatMap((row) => {
    const getCells = (header: Cell): Cell[] =>
      row
        .flatMap((line) => line.cells)
        .filter((cell) => findColumnHeader(headers, cell) === header);
    const joinColumn = (header: Cell): Cell[] => joinCells(getCells(header));
    const headerCells = [
      ...nameHeaders.flatMap(joinColumn),
      ...joinCells(dateHeaders.flatMap(joinColumn), ' – '),
    ];
    const items = buildListItems(descriptionHeaders.flatMap(getCells));
    return [headerCells, ...items.map((item) => [item])].flatMap((cells) =>
      buildLine(cells, row[0]?.pageIndex ?? headerLine.pageIndex, headerLine.region),
    );
  });
  return [headerLine, ...rowLines];
}
