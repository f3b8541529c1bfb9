import { getExpectedKeywords } from './getExpectedKeywords.js';
import { suggestRewrites } from './suggestRewrites.js';
import { parsePdfInWorker, scoreCvInWorker } from './workerPool.js';
import type { AppContext } from '../../../context.js';
import { decodePdfFile } from '../../../domain/cv/analysis/decodePdfFile.js';
import type { CvAnalysisRequest, CvAnalysisResult } from '../../../schemas/cvAnalysis.js';
import { runWithQuotaUnit } from '../../billing/quota.js';

export function analyseCv(
  context: AppContext,
  userId: string,
  request: CvAnalysisRequest,
  signal: AbortSignal,
): Promise<CvAnalysisResult> {
  const { analysisId, targetRole, jobDescription = '' } = request;
  const fileBytes = decodePdfFile(request.fileBase64);

  return runWithQuotaUnit(
    context,
    { userId, kind: 'cvAnalyses', recordId: analysisId, input: request },
    async () => {
      const parsedCv = await parsePdfInWorker(fileBytes, signal);
      const [expectedKeywords, weakStatements] = await Promise.all([
        request.expectedKeywords ??
          getExpectedKeywords(context, userId, { targetRole, jobDescription }, signal),
        suggestRewrites(context, parsedCv.weakStatements, targetRole, signal),
      ]);

      return {
        ...(await scoreCvInWorker(parsedCv, targetRole, expectedKeywords)),
        expectedKeywords,
        weakStatements,
        pageCount: parsedCv.layout.pageCount,
        extractedText: parsedCv.extractedText,
        parsedCv: { ...parsedCv.content, sectionKinds: parsedCv.sectionKinds },
        unassignedText: parsedCv.unassignedText,
      };
    },
  );
}
