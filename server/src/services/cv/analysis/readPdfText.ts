import { type getDocumentProxy, getResolvedPDFJS } from 'unpdf';

import { ApiError } from '../../../domain/ApiError.js';
import type { TextRun } from '../../../domain/cv/analysis/parser/layout/types.js';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

const MAX_PAGE_COUNT = 20;
/** About three times the text of twenty dense pages. */
const MAX_CHARACTER_COUNT = 400_000;
const MIN_LETTER_COUNT = 15;
/** Scanner apps add this text to each page image. */
const SCANNER_STAMP_PATTERN = /scanned (?:with|by) [\w ]{0,12}?scan(?:ner)?|page \d+/gi;

async function readPage(document: PdfDocument, pageNumber: number): Promise<TextRun[]> {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent({ disableNormalization: true });

  return items.flatMap((item) => {
    if (!('str' in item) || item.str.trim() === '') return [];
    const [, , shearX, scaleY, x, y] = item.transform;
    const [left, baseline] = viewport.convertToViewportPoint(x, y);
    const fontSize = Math.hypot(shearX, scaleY) || 1;
    return [
      { text: item.str, left, right: left + item.width, baseline, fontSize, fontId: item.fontName },
    ];
  });
}

async function readPages(fileBytes: Uint8Array): Promise<TextRun[][]> {
  // `getDocumentProxy` would search the disk for the optional pdfjs-dist package on every call.
  const { getDocument } = await getResolvedPDFJS();
  const document = await getDocument({
    data: fileBytes,
    isEvalSupported: false,
    useSystemFonts: true,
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
    return await Promise.all(pageNumbers.map((pageNumber) => readPage(document, pageNumber)));
  } finally {
    await document.destroy();
  }
}

function toReadError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return error instanceof Error && error.name === 'PasswordException'
    ? new ApiError('cv_password_protected', 'The PDF requires a password to open')
    : new ApiError('cv_damaged', 'The PDF structure is invalid or truncated');
}

/** Returns the positioned text of each page, or throws an `ApiError` that names the cause. */
export async function readPdfText(fileBytes: Uint8Array): Promise<TextRun[][]> {
  const pages = await readPages(fileBytes).catch((error: unknown) => {
    throw toReadError(error);
  });

  const text = pages.flatMap((runs) => runs.map((run) => run.text)).join('');
  if (text.length > MAX_CHARACTER_COUNT) {
    throw new ApiError(
      'cv_too_complex',
      `The PDF has ${text.length} characters; the limit is ${MAX_CHARACTER_COUNT}`,
    );
  }
  if (text.replace(SCANNER_STAMP_PATTERN, '').replace(/\P{L}/gu, '').length < MIN_LETTER_COUNT) {
    throw new ApiError(
      'cv_no_text',
      `The PDF has fewer than ${MIN_LETTER_COUNT} extractable letters`,
    );
  }
  return pages;
}
