import { getResolvedPDFJS } from 'unpdf';
import type { PDFPageProxy } from 'unpdf/pdfjs';

import { canHaveLostHyphens, restoreSoftHyphens } from './restoreSoftHyphens.js';
import { ApiError } from '../../../domain/ApiError.js';
import { findMaxBy } from '../../../domain/cv/analysis/parser/findMaxBy.js';
import type { TextRun } from '../../../domain/cv/analysis/parser/layout/types.js';

type TextItem = { transform: number[] };

const MAX_PAGE_COUNT = 20;
/** About three times the text of twenty dense pages. */
const MAX_CHARACTER_COUNT = 400_000;
const MIN_LETTER_COUNT = 15;
/** A scanner app can add a stamp or a file name to each page image, but never this much text. */
const MIN_LETTER_COUNT_BESIDE_IMAGE = 150;
/** The dictionary of an image is never compressed or encrypted. */
const IMAGE_OBJECT_PATTERN = /\/Subtype\s*\/Image\b/;
/** OCR follows the slight skew of a scanned page. */
const MAX_SKEW_DEGREES = 10;

/** Returns the direction of the text, anticlockwise from 0 to 359. */
function getAngleDegrees({ transform: [scaleX = 1, shearY = 0] }: TextItem): number {
  return (Math.round((Math.atan2(shearY, scaleX) * 180) / Math.PI) + 360) % 360;
}

function isUpright(item: TextItem, rotation: number): boolean {
  const difference = Math.abs(getAngleDegrees(item) - rotation);
  return Math.min(difference, 360 - difference) <= MAX_SKEW_DEGREES;
}

/** Ignores the page's own rotation, and turns the page so that most of its text is upright. */
async function readPage(page: PDFPageProxy): Promise<TextRun[]> {
  const content = await page.getTextContent({ disableNormalization: true });
  const items = content.items
    .filter((item) => 'str' in item)
    .filter(({ str }) => str.trim() !== '');
  const rotation =
    findMaxBy(
      [0, 90, 180, 270],
      (angle) => items.filter((item) => isUpright(item, angle)).length,
    ) ?? 0;
  const viewport = page.getViewport({ scale: 1, rotation });

  return items.map((item) => {
    const [, , shearX, scaleY, x, y] = item.transform;
    const [left, baseline] = viewport.convertToViewportPoint(x, y);
    return {
      text: item.str,
      left,
      right: left + item.width,
      baseline,
      fontSize: Math.hypot(shearX, scaleY) || 1,
      fontId: item.fontName,
      isRotated: !isUpright(item, rotation),
    };
  });
}

async function readPages(fileBytes: Uint8Array): Promise<TextRun[][]> {
  // `getDocumentProxy` would search the disk for the optional pdfjs-dist package on every call.
  const { getDocument } = await getResolvedPDFJS();
  const document = await getDocument({
    data: fileBytes,
    isEvalSupported: false,
    useSystemFonts: true,
    // `getOperatorList` would decode every image.
    maxImageSize: 0,
    // At any higher verbosity PDF.js prints warnings that can quote the file.
    verbosity: 0,
  }).promise;
  try {
    if (document.numPages > MAX_PAGE_COUNT) {
      throw new ApiError(
        'cv_too_many_pages',
        `The PDF has ${document.numPages} pages; the limit is ${MAX_PAGE_COUNT}`,
      );
    }
    const pageNumbers = Array.from({ length: document.numPages }, (_value, index) => index + 1);
    const pages = await Promise.all(pageNumbers.map((pageNumber) => document.getPage(pageNumber)));
    const pageRuns = await Promise.all(pages.map(readPage));
    if (!canHaveLostHyphens(pageRuns.flat())) return pageRuns;
    return await Promise.all(
      pages.map((page, index) => restoreSoftHyphens(page, pageRuns[index] ?? [])),
    );
  } finally {
    await document.destroy();
  }
}

function hasImageObject({ buffer, byteOffset, byteLength }: Uint8Array): boolean {
  return IMAGE_OBJECT_PATTERN.test(Buffer.from(buffer, byteOffset, byteLength).toString('latin1'));
}

function toReadError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return error instanceof Error && error.name === 'PasswordException'
    ? new ApiError('cv_password_protected', 'The PDF requires a password to open')
    : new ApiError('cv_damaged', 'The PDF structure is invalid or truncated');
}

/** Returns the positioned text of each page, or throws an `ApiError` that names the cause. */
export async function readPdfText(fileBytes: Uint8Array): Promise<TextRun[][]> {
  // PDF.js detaches the buffer, so this comes first.
  const hasImage = hasImageObject(fileBytes);
  const pages = await readPages(fileBytes).catch((error: unknown) => {
    throw toReadError(error);
  });

  const pageTexts = pages.map((runs) => runs.map((run) => run.text).join(''));
  const characterCount = pageTexts.join('').length;
  if (characterCount > MAX_CHARACTER_COUNT) {
    throw new ApiError(
      'cv_too_complex',
      `The PDF has ${characterCount} characters; the limit is ${MAX_CHARACTER_COUNT}`,
    );
  }
  const minLetterCount = hasImage ? MIN_LETTER_COUNT_BESIDE_IMAGE : MIN_LETTER_COUNT;
  if (pageTexts.every((text) => text.replace(/\P{L}/gu, '').length < minLetterCount)) {
    throw new ApiError(
      'cv_no_text',
      `No page of the PDF has ${minLetterCount} extractable letters`,
    );
  }
  return pages;
}
