import { findEntryStarts } from './findEntryStarts.js';
import { findHeaderLines, isOneLineHeader } from './findHeaderLines.js';
import { isTableHeader } from '../layout/flattenTable.js';
import { getAllCells, type Paragraph } from '../layout/joinParagraphs.js';
import type { Cell } from '../layout/types.js';
import { isDescriptionLabel } from '../vocabulary/labels.js';

/** One job, qualification or project: the lines that name it, then those that describe it. */
export type Entry = { header: Paragraph[]; body: Paragraph[]; sideCells: Cell[] };

const MAX_HEADER_LINE_COUNT = 4;

function isLabelLine(paragraph: Paragraph): boolean {
  const isDescriptionHeading = !paragraph.hasMarker && isDescriptionLabel(paragraph.text);
  return isDescriptionHeading || isTableHeader(getAllCells(paragraph));
}

/** Stage 5: divides the paragraphs of a section into entries. */
export function splitEntries(sectionParagraphs: Paragraph[]): Entry[] {
  const paragraphs = sectionParagraphs.filter((paragraph) => !isLabelLine(paragraph));
  const isHeader = findHeaderLines(paragraphs);
  const starts = findEntryStarts(paragraphs, isHeader);

  return starts.map((start, entryIndex) => {
    const members = paragraphs.slice(start, starts[entryIndex + 1]);
    const maxHeaderLineCount = members.slice(0, 1).some(isOneLineHeader)
      ? 1
      : MAX_HEADER_LINE_COUNT;
    const bodyIndex = members.findIndex(
      (_member, index) => !isHeader[start + index] || index === maxHeaderLineCount,
    );
    const header = bodyIndex < 0 ? members : members.slice(0, bodyIndex);
    const body = members.slice(header.length);
    return { header, body, sideCells: body.flatMap((paragraph) => paragraph.sideCells) };
  });
}
