import { MAX_CV_FILE_BYTES } from '../../../schemas/cvAnalysis.js';
import { ApiError } from '../../ApiError.js';

/** Readers accept the header anywhere in the first kilobyte. */
const HEADER_SEARCH_BYTES = 1024;

/** Decodes an upload and refuses one that is not a whole PDF. The file name plays no part. */
export function decodePdfFile(fileBase64: string): Buffer {
  const fileBytes = Buffer.from(fileBase64, 'base64');
  if (fileBytes.length === 0) throw new ApiError('cv_empty', 'fileBase64 decodes to 0 bytes');
  if (fileBytes.length > MAX_CV_FILE_BYTES) {
    throw new ApiError(
      'cv_too_large',
      `The file has ${fileBytes.length} bytes; the limit is ${MAX_CV_FILE_BYTES}`,
    );
  }
  if (!fileBytes.subarray(0, HEADER_SEARCH_BYTES).includes('%PDF-')) {
    throw new ApiError('cv_not_pdf', 'The file has no PDF header');
  }
  // PDF.js would recover part of a truncated file, and a partial CV would get a misleading score.
  if (fileBytes.lastIndexOf('%%EOF') < Math.max(fileBytes.lastIndexOf('endobj'), 0)) {
    throw new ApiError('cv_damaged', 'The PDF is truncated before its end-of-file marker');
  }
  return fileBytes;
}
