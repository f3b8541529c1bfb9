import { z } from 'zod';

import { jobDescriptionSchema, recordIdSchema, targetRoleSchema } from './common.js';
import { cvContentSchema, cvSectionKindSchema, cvTextItemSchema } from './cvContent.js';

export const MAX_CV_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_KEYWORD_COUNT = 20;
export const MAX_KEYWORD_LENGTH = 60;
export const MAX_SYNONYM_COUNT = 5;

const scoreSchema = z.int().min(0).max(100);
const keywordTextSchema = z.string().trim().min(1).max(MAX_KEYWORD_LENGTH);

const cvKeywordSchema = z
  .object({ term: keywordTextSchema, synonyms: z.array(keywordTextSchema).max(MAX_SYNONYM_COUNT) })
  .meta({ id: 'CvKeyword' });
export type CvKeyword = z.infer<typeof cvKeywordSchema>;

export const cvAnalysisRequestSchema = z
  .object({
    analysisId: recordIdSchema,
    fileName: z.string().max(1000),
    fileBase64: z.string(),
    targetRole: targetRoleSchema,
    jobDescription: jobDescriptionSchema.optional(),
    /** The `expectedKeywords` of an earlier analysis with the same role and job description. */
    expectedKeywords: z.array(cvKeywordSchema).min(1).max(MAX_KEYWORD_COUNT).optional(),
  })
  .meta({ id: 'CvAnalysisRequest' });
export type CvAnalysisRequest = z.infer<typeof cvAnalysisRequestSchema>;

const cvScoreCategorySchema = z
  .enum(['compatibility', 'keywords', 'formatting', 'achievements', 'impact'])
  .meta({ id: 'CvScoreCategory' });
export type CvScoreCategory = z.infer<typeof cvScoreCategorySchema>;

const cvCheckSchema = z
  .object({
    id: z.string(),
    category: cvScoreCategorySchema,
    title: z.string(),
    isPassed: z.boolean(),
    finding: z.string(),
    fix: z.string(),
    /** The points that the check earned and could earn. A category's `maxPoints` total 100. */
    points: scoreSchema,
    maxPoints: scoreSchema,
  })
  .meta({ id: 'CvCheck' });
export type CvCheck = z.infer<typeof cvCheckSchema>;

const cvWeaknessSchema = z
  .enum(['weak_opener', 'vague_claim', 'no_result', 'too_long'])
  .meta({ id: 'CvWeakness' });
export type CvWeakness = z.infer<typeof cvWeaknessSchema>;

const cvWeakStatementSchema = z
  .object({
    bulletId: z.string(),
    weakness: cvWeaknessSchema,
    original: z.string(),
    /** Null when the model gave no usable rewrite. */
    suggestion: z.string().nullable(),
  })
  .meta({ id: 'CvWeakStatement' });
export type CvWeakStatement = z.infer<typeof cvWeakStatementSchema>;

export const cvAnalysisResultSchema = z
  .object({
    atsScore: scoreSchema,
    compatibility: scoreSchema,
    keywords: scoreSchema,
    formatting: scoreSchema,
    achievements: scoreSchema,
    impact: scoreSchema,
    checks: z.array(cvCheckSchema),
    weakStatements: z.array(cvWeakStatementSchema),
    missingSections: z.array(cvSectionKindSchema),
    expectedKeywords: z.array(cvKeywordSchema),
    foundKeywords: z.array(z.string()),
    missingKeywords: z.array(z.string()),
    pageCount: z.int(),
    extractedText: z.string(),
    parsedCv: z.object({ ...cvContentSchema.shape, sectionKinds: z.array(cvSectionKindSchema) }),
    unassignedText: z.array(cvTextItemSchema),
  })
  .meta({ id: 'CvAnalysisResult' });
export type CvAnalysisResult = z.infer<typeof cvAnalysisResultSchema>;
