import { readPdfText } from './readPdfText.js';
import { ApiError } from '../../../domain/ApiError.js';
import { parseCv, type ParsedCv } from '../../../domain/cv/analysis/parser/parseCv.js';
import { type CvScores, scoreCv } from '../../../domain/cv/analysis/scoreCv.js';
import { findWeakStatements, type WeakStatement } from '../../../domain/cv/analysis/statements.js';

export type ParsedPdf = ParsedCv & { weakStatements: WeakStatement[] };

/** An `ApiError` loses its class between threads, so a refusal travels as data. */
export type ParseReply = ParsedPdf | { refusal: Pick<ApiError, 'code' | 'message'> };

export async function runParseTask(fileBytes: Uint8Array): Promise<ParseReply> {
  try {
    const parsedCv = parseCv(await readPdfText(fileBytes));
    return { ...parsedCv, weakStatements: findWeakStatements(parsedCv.content) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

export function runScoreTask(scoreArguments: Parameters<typeof scoreCv>): CvScores {
  return scoreCv(...scoreArguments);
}
