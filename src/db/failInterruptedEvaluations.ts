import { failEvaluatingCvAnalyses } from './cv/analysis/analysisRepository';
import type { Database } from './database';
import { failEvaluatingAttempts } from './ielts/attemptRepository';
import { failEvaluatingInterviews } from './interview/reportRepository';

/** No request survives a restart, so at launch each record left evaluating becomes retryable. */
export async function failInterruptedEvaluations(database: Database): Promise<void> {
  await failEvaluatingInterviews(database);
  await failEvaluatingAttempts(database);
  await failEvaluatingCvAnalyses(database);
}
