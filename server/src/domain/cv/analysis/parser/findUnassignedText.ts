import type { Block } from './buildBlocks.js';
import { getAllCells } from './layout/joinParagraphs.js';
import { findDateRange, removeDuration } from './vocabulary/dates.js';
import {
  CONTACT_LABEL_PATTERN,
  DOCUMENT_TITLE_PATTERN,
  FIELD_LABEL_PATTERN,
  isDescriptionLabel,
} from './vocabulary/labels.js';
import { splitFields, trimPunctuation } from './vocabulary/punctuation.js';
import { splitWords } from './vocabulary/wordSet.js';
import type { CvContent } from '../../../../schemas/cvContent.js';

/** The words around the fields of "Worked as a Nurse at Acme" or "BSc from Leeds". */
const JOINING_WORD_PATTERN = /\b(?:work(?:ed|ing)|an?|and|as|at|for|from|in|with)\b|^present$/gi;

/** The leftovers of these sections can belong to different entries, so they stay separate. */
const ENTRY_KINDS: Block['kind'][] = ['experience', 'education', 'projects'];

function listFieldTexts(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return Object.entries(value ?? {}).flatMap(([key, child]) =>
    key === 'id' ? [] : listFieldTexts(child),
  );
}

/** The words of some fields. Each occurrence accounts for one word of the source. */
class WordCounter {
  private readonly countByWord = new Map<string, number>();
  private readonly fieldTexts: Set<string>;

  constructor(fields: unknown) {
    const texts = listFieldTexts(fields);
    this.fieldTexts = new Set(texts);
    for (const word of texts.flatMap(splitWords)) this.addCount(word, 1);
  }

  /** Consumes the words of `text` if the fields hold them all, and returns whether they did. */
  consumeText(text: string): boolean {
    return (
      this.consumeWords(splitWords(text)) ||
      this.consumeWords(splitWords(this.removeNotation(text)))
    );
  }

  /** Removes what a field holds in another form: dates, and the labels and words that join fields. */
  private removeNotation(text: string): string {
    if (text.endsWith(':') && isDescriptionLabel(text)) return '';
    const range = findDateRange(text);
    const isRangeAssigned = range && this.fieldTexts.has(range.startDate || range.endDate);
    return removeDuration(isRangeAssigned ? text.replace(range.text, ' ') : text)
      .replace(FIELD_LABEL_PATTERN, '')
      .replace(CONTACT_LABEL_PATTERN, ' ')
      .replace(DOCUMENT_TITLE_PATTERN, '')
      .replace(JOINING_WORD_PATTERN, ' ');
  }

  private consumeWords(words: string[]): boolean {
    for (const word of words) this.addCount(word, -1);
    if (words.every((word) => (this.countByWord.get(word) ?? 0) >= 0)) return true;
    for (const word of words) this.addCount(word, 1);
    return false;
  }

  private addCount(word: string, count: number): void {
    this.countByWord.set(word, (this.countByWord.get(word) ?? 0) + count);
  }
}

/** Reports the smallest pieces of `text` that are missing: a label, some fields, or all of it. */
function findMissingPieces(text: string, counter: WordCounter): string[] {
  if (counter.consumeText(text)) return [];
  const pieces = splitFields(text.replace(': ', '\t'));
  const missingPieces = pieces.filter((piece) => !counter.consumeText(piece));
  return missingPieces.length === pieces.length ? [text] : missingPieces;
}

/**
 * Stage 8: returns the text that reached no field. It compares the result with the source, so no
 * reader has to report what it skipped. The lines of one section form one text, and an unknown
 * section starts with its heading and a colon.
 */
export function findUnassignedText(blocks: Block[], content: CvContent): string[] {
  const headerCounter = new WordCounter([content.contact, content.summary]);
  const counterByKind = {
    contact: headerCounter,
    summary: headerCounter,
    experience: new WordCounter(content.experience),
    education: new WordCounter(content.education),
    skills: new WordCounter(content.skills),
    projects: new WordCounter(content.projects),
    certifications: new WordCounter(content.certifications),
    languages: new WordCounter(content.languages),
  };

  return blocks.flatMap(({ kind, heading, lines, paragraphs }) => {
    if (kind === 'other') {
      const texts = paragraphs.map((paragraph) =>
        getAllCells(paragraph)
          .map((cell) => cell.text)
          .join(' '),
      );
      return texts.length > 0 ? [`${trimPunctuation(heading)}:`, ...texts].join('\n') : heading;
    }
    // Contact details are read line by line, and every other kind by paragraph.
    const cells =
      kind === 'contact' ? lines.flatMap((line) => line.cells) : paragraphs.flatMap(getAllCells);
    const pieces = cells.flatMap((cell) => findMissingPieces(cell.text, counterByKind[kind]));
    return ENTRY_KINDS.includes(kind) ? pieces : pieces.join('\n');
  });
}
