import { readPdfText } from './readPdfText.js';
import { ApiError } from '../../../domain/ApiError.js';
import { parseCv, type ParsedCv } from '../../../domain/cv/analysis/parser/parseCv.js';

/** An `ApiError` loses its class between threads, so a refusal travels as data. */
export type ParserReply = { parsedCv: ParsedCv } | { refusal: Pick<ApiError, 'code' | 'message'> };

export default async function parsePdf(fileBytes: Uint8Array): Promise<ParserReply> {
  try {
    return { parsedCv: parseCv(await readPdfText(fileBytes)) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}
