import { z } from 'zod/v3';

import type { CvAnalysisResult, CvKeyword, CvScoreCategory } from '@/generated';

import { targetRoleRule } from '../../account/profile';
import type { FailureCode } from '../../errors';
import { jobDescriptionRule } from '../../jobDescriptionRule';

const MAX_CV_FILE_BYTES = 5 * 1024 * 1024;
export const UNREADABLE_FILE_MESSAGE = "Couldn't read text from this file";

export const CATEGORY_LABELS: Record<CvScoreCategory, string> = {
  compatibility: 'Compatibility',
  keywords: 'Keywords',
  formatting: 'Formatting',
  achievements: 'Achievements',
  impact: 'Impact',
};
export const SCORE_CATEGORIES = Object.keys(CATEGORY_LABELS) as CvScoreCategory[];

export const cvTargetSchema = z.object({
  targetRole: targetRoleRule,
  jobDescription: jobDescriptionRule,
});
export type CvTarget = z.infer<typeof cvTargetSchema>;

export type CvAnalysisStatus = 'evaluating' | 'scored' | 'failed';
export type CvScores = Record<CvScoreCategory | 'atsScore', number>;

/** The latest earlier analysis for the same role and job description. */
export type CvBaseline = { scores: CvScores; expectedKeywords: CvKeyword[] };

export type CvAnalysisSummary = {
  id: string;
  status: CvAnalysisStatus;
  failureCode: FailureCode | null;
  fileName: string;
  fileSizeBytes: number;
  targetRole: string;
  /** The builder version that was analysed, or that the file was imported as. */
  cvId: string | null;
  atsScore: number | null;
  failedCheckCount: number | null;
  createdAt: Date;
};

export type CvAnalysis = CvAnalysisSummary & {
  jobDescription: string;
  baseline: CvBaseline | null;
  result: CvAnalysisResult | null;
};

export type ScoredCvAnalysis = CvAnalysis & { result: CvAnalysisResult };

export type NewCvAnalysis = CvTarget &
  Pick<CvAnalysisSummary, 'fileName' | 'fileSizeBytes' | 'cvId'> & { fileBase64: string };

export function isScored(analysis: CvAnalysis): analysis is ScoredCvAnalysis {
  return analysis.result !== null;
}

/** Whether the file itself was refused, so that sending it again cannot help. */
export function isFileFailure(code: FailureCode | null): boolean {
  return code?.startsWith('cv_') ?? false;
}

/** Returns the failure that the file's size makes certain, so the file need not be uploaded. */
export function findFileSizeFailure(fileSizeBytes: number): FailureCode | null {
  if (fileSizeBytes === 0) return 'cv_empty';
  return fileSizeBytes > MAX_CV_FILE_BYTES ? 'cv_too_large' : null;
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** Case and spacing do not make a different target. */
export function isSameTarget(a: CvTarget, b: CvTarget): boolean {
  const getKey = ({ targetRole, jobDescription }: CvTarget): string =>
    [targetRole, jobDescription]
      .map((text) => text.trim().replace(/\s+/g, ' ').toLowerCase())
      .join('\n');
  return getKey(a) === getKey(b);
}

export function toBaseline(result: CvAnalysisResult): CvBaseline {
  const { atsScore, compatibility, keywords, formatting, achievements, impact, expectedKeywords } =
    result;
  return {
    scores: { atsScore, compatibility, keywords, formatting, achievements, impact },
    expectedKeywords,
  };
}
