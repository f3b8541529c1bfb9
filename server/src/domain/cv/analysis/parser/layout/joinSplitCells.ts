import { hasSameFont } from './geometry.js';
import { buildLine, joinCells } from './lines.js';
import type { Cell, Line } from './types.js';
import { findDateRange, isDateText } from '../vocabulary/dates.js';
import { findHeadingKind } from '../vocabulary/headings.js';

/** Lines of the text beside a date can lie between the date's own lines. */
const MAX_DATE_LINE_SPAN = 7;
/** Without one, two stacked dates belong to two entries. */
const RANGE_CONNECTOR_PATTERN = /[-–—] | [-–—]| to /;
const MAX_HEADING_PART_LENGTH = 24;

function isWholeRange(text: string): boolean {
  const range = findDateRange(text);
  return Boolean(range?.startDate) && range?.text === text;
}

/** Returns `first` and the cells below it that complete its date range. */
function findRangeCells(first: Cell, linesBelow: Line[]): Cell[] | undefined {
  const cellsBelow = linesBelow
    .flatMap((line) => line.cells)
    .filter((cell) => cell.left < first.right && cell.right > first.left);
  return [1, 2, 3]
    .map((cellCount) => [first, ...cellsBelow.slice(0, cellCount)])
    .map((cells) => ({ cells, text: cells.map((cell) => cell.text).join(' ') }))
    .find(({ text }) => RANGE_CONNECTOR_PATTERN.test(text) && isWholeRange(text))?.cells;
}

/** Moves the end of a date range that wraps in a narrow column up to its start. */
export function joinWrappedDates(lines: Line[]): Line[] {
  const replacementsByCell = new Map<Cell, Cell[]>();
  lines.forEach((line, lineIndex) => {
    for (const cell of line.cells.filter(({ text }) => isDateText(text) && !isWholeRange(text))) {
      const linesBelow = lines.slice(lineIndex + 1, lineIndex + MAX_DATE_LINE_SPAN);
      const rangeCells = findRangeCells(cell, linesBelow) ?? [];
      for (const rangeCell of rangeCells)
        replacementsByCell.set(rangeCell, rangeCell === cell ? joinCells(rangeCells) : []);
    }
  });
  if (replacementsByCell.size === 0) return lines;
  return lines.flatMap(({ cells, pageIndex, region }) =>
    buildLine(
      cells.flatMap((cell) => replacementsByCell.get(cell) ?? [cell]),
      pageIndex,
      region,
    ),
  );
}

function isWrappedHeading(first: Line, second: Line): boolean {
  return (
    [first, second].every(
      ({ cells, text }) => cells.length === 1 && text.length <= MAX_HEADING_PART_LENGTH,
    ) &&
    hasSameFont(first, second) &&
    findHeadingKind(`${first.text} ${second.text}`) !== undefined
  );
}

/** Joins the two lines of a known heading that wraps in a sidebar. */
export function joinWrappedHeadings(lines: Line[]): Line[] {
  const joinedLines: Line[] = [];
  for (const line of lines) {
    const previous = joinedLines.at(-1);
    if (previous && isWrappedHeading(previous, line)) {
      const cells = joinCells([...previous.cells, ...line.cells]);
      joinedLines.splice(-1, 1, ...buildLine(cells, line.pageIndex, line.region));
    } else {
      joinedLines.push(line);
    }
  }
  return joinedLines;
}

/** Joins a section number in a cell of its own to the known heading beside it. */
export function joinHeadingNumber(line: Line): Line[] {
  const [number, heading, ...otherCells] = line.cells;
  if (!number || !heading || !/^\W?\d{1,2}\W?$/.test(number.text) || !findHeadingKind(heading.text))
    return [line];
  const text = `${number.text} ${heading.text}`;
  return buildLine(
    [{ ...heading, text, left: number.left }, ...otherCells],
    line.pageIndex,
    line.region,
  );
}
