import { getResolvedPDFJS } from 'unpdf';
import type { PDFPageProxy } from 'unpdf/pdfjs';

import type { TextRun } from '../../../domain/cv/analysis/parser/layout/types.js';

// XeLaTeX and Typst can map a font's hyphen glyph to U+00AD, which `getTextContent` omits, so
// "hands-on" extracts as "handson". The page's drawing operators still hold the glyph.

/** A number moves the next glyph to the left, in thousandths of the font size. */
type TextOperand = { unicode: string } | number;

const MIN_WORD_GAP = 130;
const TYPESETTER_HYPHEN = '\u2010';
const WRAPPED_LINE_PATTERN = /^\p{Ll}+,? \p{L}/u;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cf}]/gu;
/**
 * Matches a visible character and any soft hyphen after it. A hyphen with an operator of its own
 * breaks a word if lower case follows, and is otherwise a list marker.
 */
const DRAWN_CHARACTER_PATTERN = /[^\s\p{Cf}](?: ?\u00AD|\n\u00AD(?=\n\p{Ll}))?/gu;

// `getOperatorList` calls this standard method, which Node 20 lacks.
if (!('transferToFixedLength' in ArrayBuffer.prototype)) {
  Object.defineProperty(ArrayBuffer.prototype, 'transferToFixedLength', {
    value(this: ArrayBuffer, byteLength: number) {
      return this.slice(0, byteLength);
    },
  });
}

/** Whether a font of wrapped text yields no hyphen. Other files skip the slower second reading. */
export function canHaveLostHyphens(runs: TextRun[]): boolean {
  const hyphenFontIds = new Set(
    runs.filter(({ text }) => /[-‐]/.test(text)).map(({ fontId }) => fontId),
  );
  return runs.some(
    ({ text, fontId }) => WRAPPED_LINE_PATTERN.test(text) && !hyphenFontIds.has(fontId),
  );
}

function getOperandText(operand: TextOperand): string {
  if (typeof operand !== 'number') return operand.unicode;
  return operand <= -MIN_WORD_GAP ? ' ' : '';
}

/** Returns the text of each text-showing operator on a line of its own. */
async function readDrawnText(page: PDFPageProxy): Promise<string> {
  const { AnnotationMode, OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList({
    annotationMode: AnnotationMode.DISABLE,
  });
  return argsArray
    .filter((_arguments, index) => fnArray[index] === OPS.showText)
    .map(([operands]: [TextOperand[]]) => operands.map(getOperandText).join(''))
    .join('\n');
}

function getVisibleText(text: string): string {
  return text.match(VISIBLE_CHARACTER_PATTERN)?.join('') ?? '';
}

/** Returns `runs` with the omitted hyphens, or unchanged if the drawn text does not match them. */
export async function restoreSoftHyphens(page: PDFPageProxy, runs: TextRun[]): Promise<TextRun[]> {
  const drawnText = await readDrawnText(page).catch(() => '');
  const extractedText = runs.map((run) => run.text).join('');
  if (getVisibleText(drawnText) !== getVisibleText(extractedText)) return runs;

  const drawnCharacters = drawnText.match(DRAWN_CHARACTER_PATTERN) ?? [];
  let index = 0;
  const getNextCharacter = (): string =>
    drawnCharacters[index++]?.replace('\n\u00AD', TYPESETTER_HYPHEN).replace('\u00AD', '-') ?? '';
  return runs.map((run) => ({
    ...run,
    text: run.text.replace(VISIBLE_CHARACTER_PATTERN, getNextCharacter),
  }));
}
