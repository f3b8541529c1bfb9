import { findHeadings } from './findHeadings.js';
import { joinHeadingNumber, joinWrappedHeadings } from './joinSplitCells.js';
import { buildLine } from './lines.js';
import type { Line, Region } from './types.js';
import { findMaxBy } from '../findMaxBy.js';
import type { SectionKind } from '../vocabulary/headings.js';

/** The text above the first heading is a `contact` section whose `heading` is empty. */
export type Section = { kind: SectionKind; heading: string; lines: Line[] };

/** Stage 3: assigns every line to a section. A region continues the earlier region above it. */
export function splitSections(pageRegions: Region[]): Section[] {
  const regions = pageRegions.map((region) => ({
    ...region,
    lines: joinWrappedHeadings(region.lines.flatMap(joinHeadingNumber)),
  }));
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
