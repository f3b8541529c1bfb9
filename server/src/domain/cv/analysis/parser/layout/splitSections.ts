import { findBodyStyle, findMaxBy, hasSameFont, hasSameSize } from './geometry.js';
import { buildLine } from './splitColumns.js';
import type { Cell, Line, Region } from './types.js';
import { isDateText } from '../fields/dates.js';
import {
  findHeadingKind,
  findQualifiedHeadingKind,
  type SectionKind,
} from '../vocabulary/headings.js';

/** The text above the first heading is a `contact` section whose `heading` is empty. */
export type Section = { kind: SectionKind; heading: string; lines: Line[] };

const MIN_PROMINENT_SIZE_RATIO = 1.12;
const MIN_SECONDARY_HEADING_SIZE_RATIO = 0.85;
const MAX_HEADING_WORD_COUNT = 5;

function isUpperCase(text: string): boolean {
  return /\p{Lu}/u.test(text) && !/\p{Ll}/u.test(text);
}

function hasHeadingShape(text: string): boolean {
  return (
    /^\p{L}[\p{L}\p{M} &/,'’-]+:?$/u.test(text) && text.split(' ').length <= MAX_HEADING_WORD_COUNT
  );
}

/** Learns the document's heading style from the cells that name a known section. */
function findHeadings(lines: Line[]): Map<Line, SectionKind> {
  const cells = lines.flatMap((line) => line.cells.slice(0, 1));
  const bodySize = findBodyStyle(lines.flatMap((line) => line.cells))?.fontSize ?? 0;
  const isLarge = (cell: Cell): boolean => cell.fontSize >= bodySize * MIN_PROMINENT_SIZE_RATIO;
  const hasSameStyle = (a: Cell, b: Cell): boolean =>
    isUpperCase(a.text) === isUpperCase(b.text) &&
    (isLarge(a) || isUpperCase(a.text) ? hasSameSize(a, b) : hasSameFont(a, b));

  // In a narrow rail a heading wraps, so it is also read together with the cell below it.
  const kinds = cells.map((cell, index) => {
    const next = cells[index + 1];
    const isWrapped = next && hasSameFont(cell, next) && findHeadingKind(next.text);
    return (
      findHeadingKind(cell.text) ?? (isWrapped && findHeadingKind(`${cell.text} ${next.text}`))
    );
  });
  const knownCells = cells.filter((_cell, index) => kinds[index]);
  const model = findMaxBy(knownCells.slice(0, 100), (cell) => {
    const peers = knownCells.filter((other) => hasSameStyle(cell, other));
    return new Set(peers.map((peer) => findHeadingKind(peer.text))).size + cell.fontSize / 4;
  });
  if (!model) return new Map();
  const modelPageIndex = lines[cells.indexOf(model)]?.pageIndex;

  // Where entry titles share the style, it cannot identify a heading outside the vocabulary.
  const isUnknownPeer = (cell: Cell, index: number): boolean =>
    !kinds[index] && hasSameFont(model, cell) && hasSameStyle(model, cell);
  const isStyleExclusive =
    cells.filter(isUnknownPeer).length <= knownCells.length * 2 &&
    !cells.some((cell, index) => kinds[index - 1] && isUnknownPeer(cell, index));

  function classifyCell(cell: Cell, index: number, style: Cell): SectionKind | undefined {
    const kind = kinds[index] || undefined;
    if (!hasSameStyle(style, cell)) {
      // A font has a different id on each page of some files.
      const isOnOtherPage = lines[index]?.pageIndex !== modelPageIndex;
      const isProminent =
        isLarge(cell) || isUpperCase(cell.text) || (isOnOtherPage && hasSameSize(style, cell));
      const minSize = style.fontSize * MIN_SECONDARY_HEADING_SIZE_RATIO;
      return isProminent && cell.fontSize >= minSize ? kind : undefined;
    }
    const isDated = isDateText(lines[index]?.cells[1]?.text ?? '');
    if (kind || isDated || !hasHeadingShape(cell.text)) return kind;
    const isAfterFirstHeading = kinds.slice(0, index).some(Boolean);
    const isUnknownHeading = isStyleExclusive && isAfterFirstHeading && isUnknownPeer(cell, index);
    return findQualifiedHeadingKind(cell.text) ?? (isUnknownHeading ? 'other' : undefined);
  }

  return new Map(
    lines.flatMap((line, index) => {
      const kind = line.cells[0] && classifyCell(line.cells[0], index, model);
      return kind ? [[line, kind]] : [];
    }),
  );
}

/** Stage 3: assigns every line to a section. A region continues the earlier region above it. */
export function splitSections(regions: Region[]): Section[] {
  const lines = regions.flatMap((region) => region.lines);
  const headings = findHeadings(lines);
  const largestLine = findMaxBy(
    lines.filter((line) => line.pageIndex === 0),
    (line) => line.fontSize,
  );
  const header: Section = { kind: 'contact', heading: '', lines: [] };
  const sections = [header];
  const regionEnds: { region: Region; section: Section }[] = [];

  for (const region of regions) {
    const centreX = (region.left + region.right) / 2;
    let section =
      regionEnds.findLast((end) => end.region.left <= centreX && centreX <= end.region.right)
        ?.section ?? header;

    for (const line of region.lines) {
      const kind = headings.get(line);
      if (kind) {
        section = { kind, heading: line.cells[0]?.text ?? '', lines: [] };
        sections.push(section);
      } else if (line === largestLine) {
        // The name can follow a sidebar in reading order.
        section = header;
      }
      section.lines.push(
        ...(kind ? buildLine(line.cells.slice(1), line.pageIndex, region) : [line]),
      );
    }
    regionEnds.push({ region, section });
  }
  return sections;
}
