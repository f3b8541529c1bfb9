import { hasDateRange } from './fields/findHeaderLines.js';
import { type Entry, splitEntries } from './fields/splitEntries.js';
import { flattenGrid } from './layout/flattenGrid.js';
import { flattenTable } from './layout/flattenTable.js';
import { collectHyphenationEvidence } from './layout/hyphenation.js';
import { getAllCells, joinParagraphs, type Paragraph } from './layout/joinParagraphs.js';
import { joinWrappedDates } from './layout/joinSplitCells.js';
import type { Section } from './layout/splitSections.js';
import { findDateRange } from './vocabulary/dates.js';
import { findHeadingKind, type SectionKind } from './vocabulary/headings.js';
import { BIRTH_DATE_LABEL_PATTERN, startsWithLabel } from './vocabulary/labels.js';
import { hasSpokenLanguage, PROGRAMMING_LANGUAGE_PATTERN } from './vocabulary/languages.js';
import { hasJobTitleWord } from './vocabulary/roles.js';

/** The paragraphs of a section, or of the part of one that belongs under another kind. */
export type Block = Section & { paragraphs: Paragraph[] };

const LIST_KINDS: SectionKind[] = ['skills', 'languages', 'certifications'];
const UNSTRUCTURED_KINDS: SectionKind[] = ['contact', 'summary', 'other'];

/** "Languages:" can label spoken or programming languages, so its items decide. */
function findLabelKind(paragraph: Paragraph, nextParagraph?: Paragraph): SectionKind | undefined {
  const [label = '', items] = paragraph.text.split(':');
  const kind = findHeadingKind(label);
  if (kind !== 'languages') return kind;
  return hasSpokenLanguage(items || (nextParagraph?.text ?? '')) ? 'languages' : 'skills';
}

function correctKind({ kind, lines }: Section): SectionKind {
  const text = lines.map((line) => line.text).join(' ');
  if (kind === 'languages' && PROGRAMMING_LANGUAGE_PATTERN.test(text) && !hasSpokenLanguage(text))
    return 'skills';
  // In South Asia, "Personal Profile" heads a form with the date of birth and similar details.
  return kind === 'summary' && lines.some((line) => BIRTH_DATE_LABEL_PATTERN.test(line.text))
    ? 'contact'
    : kind;
}

/** Moves a labelled line, such as "Certifications: …" under Skills, to a block of its own kind. */
function splitAtLabels(block: Block): Block[] {
  if (block.kind !== 'other' && !LIST_KINDS.includes(block.kind)) return [block];
  const remainder: Block = { ...block, paragraphs: [] };
  const blocks = [remainder];
  let target = remainder;

  block.paragraphs.forEach((paragraph, index) => {
    if (startsWithLabel(paragraph.text)) {
      const kind = findLabelKind(paragraph, block.paragraphs[index + 1]);
      const isOtherList = kind && kind !== block.kind && LIST_KINDS.includes(kind);
      target = isOtherList ? { kind, heading: '', lines: [], paragraphs: [] } : remainder;
      if (isOtherList) blocks.push(target);
    }
    target.paragraphs.push(paragraph);
  });
  return blocks;
}

function isJobEntry({ header }: Entry): boolean {
  const texts = header.flatMap(getAllCells).map((cell) => cell.text);
  return texts.some(hasJobTitleWord) && texts.some((text) => findDateRange(text)?.startDate);
}

/** Finds jobs that stand under no heading, or under one outside the vocabulary. */
function splitAtFirstJob(block: Block): Block[] {
  if (!UNSTRUCTURED_KINDS.includes(block.kind)) return [block];
  const emailIndex = block.paragraphs.findIndex((paragraph) => /\S@\S/.test(paragraph.text));
  const entries = splitEntries(block.paragraphs.slice(emailIndex + 1));
  if (!entries.some(isJobEntry)) return [block];
  // Under a heading, a dated entry above a recognised job is a job too.
  const firstJob = entries.find(
    (entry) => isJobEntry(entry) || (block.kind === 'other' && entry.header.some(hasDateRange)),
  );
  const index = block.paragraphs.findIndex((paragraph) => paragraph === firstJob?.header[0]);
  const firstParagraph = block.paragraphs[index];
  if (!firstParagraph) return [block];

  const lines = block.lines.slice(
    0,
    block.lines.findIndex((line) =>
      line.cells.some(
        ({ baseline, left }) =>
          baseline === firstParagraph.baseline && left === firstParagraph.left,
      ),
    ),
  );
  return [
    { ...block, lines, paragraphs: block.paragraphs.slice(0, index) },
    { kind: 'experience', heading: '', lines: [], paragraphs: block.paragraphs.slice(index) },
  ];
}

/** Joins each section's paragraphs, and corrects its kind where the content contradicts it. */
export function buildBlocks(sections: Section[]): Block[] {
  const evidence = collectHyphenationEvidence(sections.flatMap((section) => section.lines));
  const blocks = sections
    .map((section) => {
      const needsDates = section.kind === 'experience' || section.kind === 'education';
      const joinedLines = joinWrappedDates(section.lines);
      const lines = needsDates ? flattenTable(joinedLines) : joinedLines;
      const paragraphs = joinParagraphs(
        flattenGrid(lines, needsDates),
        section.kind === 'skills' || section.kind === 'languages',
        evidence,
      );
      return { ...section, kind: correctKind(section), paragraphs };
    })
    .flatMap(splitAtLabels);
  return blocks.some((block) => block.kind === 'experience')
    ? blocks
    : blocks.flatMap(splitAtFirstJob);
}
