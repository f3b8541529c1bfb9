import { insertCvAnalysis, saveCvAnalysisResult } from '@/db/cv/analysis/analysisRepository';
import type { Database } from '@/db/database';
import type { NewCvAnalysis } from '@/domain/cv/analysis/cvAnalysis';
import type { CvAnalysisResult, CvCheck } from '@/generated';
import type { PickedPdf } from '@/services/cv/cvServices';

import { FAKE_PDF_BASE64 } from '../fakeCvServices';
import { buildCvContent, buildJob } from '../sampleCvs';

export function buildCvCheck(overrides: Partial<CvCheck> = {}): CvCheck {
  return {
    id: 'single_column',
    category: 'compatibility',
    title: 'One column',
    isPassed: false,
    finding: 'The text runs in columns.',
    fix: 'Move the sidebar into the main text.',
    points: 0,
    maxPoints: 25,
    ...overrides,
  };
}

export function buildCvAnalysisResult(overrides: Partial<CvAnalysisResult> = {}): CvAnalysisResult {
  return {
    atsScore: 68,
    compatibility: 90,
    keywords: 55,
    formatting: 80,
    achievements: 50,
    impact: 65,
    checks: [buildCvCheck()],
    weakStatements: [
      {
        bulletId: 'bullet-1',
        weakness: 'weak_opener',
        original: 'Responsible for the onboarding flow.',
        suggestion: 'Owned the onboarding flow, improving [what changed].',
      },
    ],
    missingSections: ['summary'],
    expectedKeywords: ['Pricing', 'SQL'].map((term) => ({ term, synonyms: [] })),
    foundKeywords: ['Pricing'],
    missingKeywords: ['SQL'],
    pageCount: 1,
    extractedText: 'Amara Okafor\nEXPERIENCE',
    parsedCv: {
      ...buildCvContent({ experience: [buildJob()] }),
      sectionKinds: ['contact', 'experience'],
    },
    unassignedText: [{ id: 'unassigned-1', text: 'Colleague of the year' }],
    ...overrides,
  };
}

export function buildPickedPdf(overrides: Partial<PickedPdf> = {}): PickedPdf {
  return {
    fileName: 'résumé (1).pdf',
    fileSizeBytes: 48_000,
    readBase64: async () => FAKE_PDF_BASE64,
    ...overrides,
  };
}

/** Returns the id of the stored analysis. */
export async function insertScoredCvAnalysis(
  database: Database,
  {
    result = buildCvAnalysisResult(),
    ...overrides
  }: Partial<NewCvAnalysis> & { result?: CvAnalysisResult } = {},
): Promise<string> {
  const analysisId = await insertCvAnalysis(database, {
    fileName: 'Amara CV.pdf',
    fileSizeBytes: 48_000,
    fileBase64: FAKE_PDF_BASE64,
    cvId: null,
    targetRole: 'Product Manager',
    jobDescription: '',
    ...overrides,
  });
  await saveCvAnalysisResult(database, analysisId, result);
  return analysisId;
}
