import { isTableHeader } from './flattenTable.js';
import { getExtent, getWidth, groupIntoRows } from './geometry.js';
import { buildLine } from './lines.js';
import type { Cell, Region } from './types.js';
import { findMaxBy } from '../findMaxBy.js';
import { isDateText } from '../vocabulary/dates.js';
import { findHeadingKind } from '../vocabulary/headings.js';
import { FIELD_LABEL_PATTERN } from '../vocabulary/labels.js';

type ColumnSplit = { above: Cell[]; left: Cell[]; right: Cell[]; below: Cell[] };

const MAX_SPLIT_DEPTH = 3;
const MAX_GUTTER_CANDIDATE_COUNT = 40;
const MIN_UNHEADED_COLUMN_CELL_COUNT = 6;
const ALIGNMENT_TOLERANCE_PT = 1;

/** A gutter ends where a heading starts, or where several cells start. */
function findGutterCandidates(cells: Cell[], headings: Set<Cell>): number[] {
  const weightByLeft = new Map<number, number>();
  for (const cell of cells) {
    const left = Math.floor(cell.left);
    weightByLeft.set(left, (weightByLeft.get(left) ?? 0) + (headings.has(cell) ? 3 : 1));
  }
  return [...weightByLeft]
    .filter(([, weight]) => weight >= 3)
    .slice(0, MAX_GUTTER_CANDIDATE_COUNT)
    .map(([left]) => left - ALIGNMENT_TOLERANCE_PT);
}

/** Returns each sequence of rows in which no cell crosses `gutterX`. */
function findUncrossedBands(rows: Cell[][], gutterX: number): Cell[][] {
  const bands: Cell[][] = [[]];
  for (const row of rows) {
    if (row.some((cell) => cell.left < gutterX && cell.right > gutterX)) bands.push([]);
    else bands.at(-1)?.push(...row);
  }
  return bands.filter((band) => band.length > 0);
}

function countSharedBaselines(cells: Cell[], otherCells: Cell[]): number {
  const baselines = new Set(otherCells.map((cell) => Math.round(cell.baseline)));
  return cells.filter((cell) => baselines.has(Math.round(cell.baseline))).length;
}

/** Whether a heading has a row to itself, with something other than dates and headings below. */
function hasHeadedContent(cells: Cell[], headings: Set<Cell>): boolean {
  if (!cells.some((cell) => headings.has(cell))) return false;
  const rows = groupIntoRows(cells);
  const headingIndex = rows.findIndex((row) => row.every((cell) => headings.has(cell)));
  const cellsBelow = headingIndex < 0 ? [] : rows.slice(headingIndex + 1).flat();
  return cellsBelow.some((cell) => !headings.has(cell) && !isDateText(cell.text));
}

/**
 * Distinguishes independent columns from a side column of dates, labels or headings, which belongs to the rows beside it.
 * Columns each have a heading with content below it, or else their baselines are unrelated.
 */
function areIndependentColumns(left: Cell[], right: Cell[], headings: Set<Cell>): boolean {
  if (hasHeadedContent(right, headings) && hasHeadedContent(left, headings)) return true;

  const isLeftNarrower = getWidth(getExtent(left)) < getWidth(getExtent(right));
  const [narrow, wide] = isLeftNarrower ? [left, right] : [right, left];
  const content = narrow.filter((cell) => !headings.has(cell));
  const dateCount = content.filter((cell) => isDateText(cell.text)).length;
  return (
    Math.min(content.length, wide.length) >= MIN_UNHEADED_COLUMN_CELL_COUNT &&
    dateCount < content.length * 0.2 &&
    countSharedBaselines(content, wide) < content.length * 0.5
  );
}

/** Below a full-width section, the columns start level with the first right-hand heading. */
function trimBand(band: Cell[], gutterX: number, headings: Set<Cell>): Cell[] {
  const firstHeading = band.find((cell) => cell.left >= gutterX && headings.has(cell));
  const bandTop = band[0]?.baseline ?? 0;
  const isInsideSection = [...headings].some((heading) => heading.baseline < bandTop);
  if (!firstHeading || !isInsideSection) return band;
  return band.filter((cell) => cell.baseline >= firstHeading.baseline - firstHeading.fontSize);
}

/** The gaps between a table's columns look like gutters. */
function dividesTable(band: Cell[], tableHeader: Cell[], gutterX: number): boolean {
  const labels = tableHeader.filter(
    (cell) => band.includes(cell) && FIELD_LABEL_PATTERN.test(cell.text),
  );
  return (
    labels.some((cell) => cell.left < gutterX) && tableHeader.some((cell) => cell.left >= gutterX)
  );
}

function findColumnSplit(cells: Cell[], allHeadings: Set<Cell>): ColumnSplit | undefined {
  const rows = groupIntoRows(cells);
  const headings = new Set(cells.filter((cell) => allHeadings.has(cell)));
  const tableHeaders = rows.filter(isTableHeader);
  const candidates = findGutterCandidates(cells, headings).flatMap((gutterX) =>
    findUncrossedBands(rows, gutterX)
      .filter((band) => !tableHeaders.some((header) => dividesTable(band, header, gutterX)))
      .map((band) => trimBand(band, gutterX, headings))
      .map((band) => ({
        band,
        left: band.filter((cell) => cell.left < gutterX),
        right: band.filter((cell) => cell.left >= gutterX),
      }))
      .filter(({ left, right }) => areIndependentColumns(left, right, headings)),
  );
  const best = findMaxBy(
    candidates,
    ({ band, right }) => band.length + right.length / cells.length,
  );
  if (!best) return undefined;

  const bandCells = new Set(best.band);
  const bandTop = best.band[0]?.baseline ?? 0;
  const otherCells = cells.filter((cell) => !bandCells.has(cell));
  return {
    ...best,
    above: otherCells.filter((cell) => cell.baseline <= bandTop),
    below: otherCells.filter((cell) => cell.baseline > bandTop),
  };
}

/** Stage 2: divides the cells of one page into regions, in reading order. */
export function splitColumns(pageCells: Cell[], pageIndex: number): Region[] {
  const knownCells = pageCells.filter((cell) => findHeadingKind(cell.text));
  // "Languages:" is a label, unless every heading ends with a colon.
  const plainCells = knownCells.filter((cell) => !cell.text.endsWith(':'));
  const headings = new Set(plainCells.length > 0 ? plainCells : knownCells);

  function buildRegions(cells: Cell[], depth: number, isColumn: boolean): Region[] {
    if (cells.length === 0) return [];
    const split = depth < MAX_SPLIT_DEPTH ? findColumnSplit(cells, headings) : undefined;
    if (split) {
      return [
        ...buildRegions(split.above, depth + 1, isColumn),
        ...buildRegions(split.left, depth + 1, true),
        ...buildRegions(split.right, depth + 1, true),
        ...buildRegions(split.below, depth + 1, isColumn),
      ];
    }
    const extent = getExtent(cells);
    const lines = groupIntoRows(cells).flatMap((row) => buildLine(row, pageIndex, extent));
    return [{ ...extent, lines, isColumn }];
  }

  return buildRegions(pageCells, 0, false);
}
