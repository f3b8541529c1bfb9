import { buildBlocks } from './buildBlocks.js';
import { buildContent, buildTextItems, MAX_LONG_TEXT_LENGTH } from './buildContent.js';
import { findUnassignedText } from './findUnassignedText.js';
import { buildCells } from './layout/buildCells.js';
import { findBoilerplate } from './layout/findBoilerplate.js';
import {
  cleanCellText,
  cleanRunText,
  countBrokenGlyphs,
  countIcons,
  isIconName,
  isLetterSpaced,
} from './layout/glyphs.js';
import { splitColumns } from './layout/splitColumns.js';
import { type Section, splitSections } from './layout/splitSections.js';
import type { TextRun } from './layout/types.js';
import {
  type CvContent,
  type CvSectionKind,
  cvSectionKindSchema,
  type CvTextItem,
} from '../../../../schemas/cvContent.js';

/** What the file's layout and fonts would do to another parser. */
export type LayoutReport = {
  pageCount: number;
  /** Scanned or blank pages, counted from 1. */
  textlessPageNumbers: number[];
  hasColumns: boolean;
  hasLetterSpacing: boolean;
  brokenGlyphCount: number;
  iconCount: number;
  headings: Pick<Section, 'kind' | 'heading'>[];
};

export type ParsedCv = {
  content: CvContent;
  sectionKinds: CvSectionKind[];
  unassignedText: CvTextItem[];
  extractedText: string;
  layout: LayoutReport;
};

const PAGE_NUMBER_PATTERN = /^[^\p{L}\d]*(?:page )?\d{1,2}(?: ?(?:\/|of) ?\d{1,2})?[^\p{L}\d]*$/iu;
/** A chunk ends at a line break if it can, or else at a space. */
const LONG_TEXT_CHUNK_PATTERN = new RegExp(
  [
    `\\S.{0,${MAX_LONG_TEXT_LENGTH - 1}}(?=\\n|$)`,
    `\\S.{0,${MAX_LONG_TEXT_LENGTH - 1}}(?=\\s)`,
    `\\S{${MAX_LONG_TEXT_LENGTH}}`,
  ].join('|'),
  'gs',
);

function isDecoration(run: TextRun): boolean {
  return run.isRotated || isIconName(run);
}

function hasContent(content: CvContent, kind: CvSectionKind): boolean {
  const { name, email, phone } = content.contact;
  return kind === 'contact' ? Boolean(name || email || phone) : content[kind].length > 0;
}

/** Turns the positioned text of each page into CV content. It accepts any input and never throws. */
export function parseCv(pages: TextRun[][]): ParsedCv {
  const pageCells = pages.map((runs) => buildCells(runs.filter((run) => !isDecoration(run))));
  const boilerplate = findBoilerplate(pageCells);
  const regions = pageCells.flatMap((cells, pageIndex) =>
    splitColumns(
      cells.filter((cell) => !boilerplate.has(cell)),
      pageIndex,
    ),
  );
  const lines = regions.flatMap((region) => region.lines);
  const sections = splitSections(regions);
  const blocks = buildBlocks(sections);
  const content = buildContent(blocks, lines);

  const runs = pages.flat();
  const bodyTexts = new Set(lines.flatMap((line) => line.cells.map((cell) => cell.text)));
  const excludedTexts = [...boilerplate, ...runs.filter(isDecoration)]
    .map(({ text }) => cleanCellText(cleanRunText(text)))
    .filter((text) => !bodyTexts.has(text) && !PAGE_NUMBER_PATTERN.test(text));
  const unassignedTexts = [
    ...findUnassignedText(blocks, content),
    [...new Set(excludedTexts)].filter(Boolean).join('\n'),
  ];
  const runTexts = runs.map((run) => run.text);
  const rawText = runTexts.join('\n');
  return {
    content,
    sectionKinds: cvSectionKindSchema.options.filter((kind) => hasContent(content, kind)),
    unassignedText: buildTextItems(
      'unassigned',
      unassignedTexts.flatMap((text) => text.match(LONG_TEXT_CHUNK_PATTERN) ?? []),
      Infinity,
    ),
    extractedText: lines.map((line) => line.text).join('\n'),
    layout: {
      pageCount: pages.length,
      textlessPageNumbers: pages.flatMap((page, index) => (page.length === 0 ? [index + 1] : [])),
      hasColumns: regions.some((region) => region.isColumn),
      hasLetterSpacing: runTexts.some(isLetterSpaced),
      brokenGlyphCount: countBrokenGlyphs(rawText),
      iconCount: countIcons(rawText) + runs.filter(isIconName).length,
      headings: sections.slice(1).map(({ kind, heading }) => ({ kind, heading })),
    },
  };
}
