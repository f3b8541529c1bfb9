import { insertCvAnalysis, saveCvAnalysisResult } from '@/db/cv/analysis/analysisRepository';
import { cvAnalyses } from '@/db/cv/analysis/schema';
import type { Database } from '@/db/database';
import { getCvText } from '@/domain/cv/cvText';
import { getDefaultSectionOrder } from '@/domain/cv/cvVersion';
import type { CvAnalysisResult, CvCheck, CvContent } from '@/generated';
import { subDays } from 'date-fns/subDays';

const FOUND_KEYWORDS = ['Roadmapping', 'User research', 'A/B testing', 'SQL'];
const MISSING_KEYWORDS = ['Stakeholder management', 'Prioritisation', 'Analytics'];

const CHECKS: CvCheck[] = [
  {
    id: 'single_column',
    category: 'compatibility',
    title: 'One column',
    isPassed: true,
    finding: 'The text reads from top to bottom.',
    fix: '',
    points: 25,
    maxPoints: 25,
  },
  {
    id: 'keyword_coverage',
    category: 'keywords',
    title: 'Keywords for the role',
    isPassed: false,
    finding: 'The CV has 4 of 7 keywords.',
    fix: 'Add the missing keywords that are true of you.',
    points: 40,
    maxPoints: 70,
  },
  {
    id: 'length',
    category: 'formatting',
    title: 'Length',
    isPassed: false,
    finding: 'The CV fills about half a page.',
    fix: 'Add a project, or a third result under each job.',
    points: 0,
    maxPoints: 20,
  },
  {
    id: 'results',
    category: 'achievements',
    title: 'Results stated',
    isPassed: false,
    finding: '2 of 5 statements say what changed.',
    fix: 'Say what changed because of your work.',
    points: 15,
    maxPoints: 45,
  },
  {
    id: 'strong_openers',
    category: 'impact',
    title: 'Strong openings',
    isPassed: false,
    finding: '1 of 5 statements opens weakly.',
    fix: 'Start with what you did.',
    points: 20,
    maxPoints: 40,
  },
];

function buildResult(content: CvContent): CvAnalysisResult {
  const weakBullets = content.experience
    .flatMap((job) => job.bullets)
    .filter((bullet) => bullet.text.startsWith('Responsible for'));

  return {
    atsScore: 80,
    compatibility: 100,
    keywords: 70,
    formatting: 80,
    achievements: 70,
    impact: 80,
    checks: CHECKS,
    weakStatements: weakBullets.map(({ id, text }) => ({
      bulletId: id,
      weakness: 'weak_opener',
      original: text,
      suggestion: 'Redesigned the onboarding flow, improving [what changed].',
    })),
    missingSections: [],
    expectedKeywords: [...FOUND_KEYWORDS, ...MISSING_KEYWORDS].map((term) => ({
      term,
      synonyms: [],
    })),
    foundKeywords: FOUND_KEYWORDS,
    missingKeywords: MISSING_KEYWORDS,
    pageCount: 1,
    extractedText: getCvText({ content, sectionOrder: getDefaultSectionOrder(false) }),
    parsedCv: {
      ...content,
      sectionKinds: ['contact', 'summary', 'experience', 'education', 'skills'],
    },
    unassignedText: [],
  };
}

export async function seedCvAnalysis(database: Database, content: CvContent): Promise<void> {
  const analysisId = await insertCvAnalysis(database, {
    fileName: 'amara-cv.pdf',
    fileSizeBytes: 48_000,
    fileBase64: '',
    cvId: null,
    targetRole: 'Product Manager',
    jobDescription: '',
  });
  await saveCvAnalysisResult(database, analysisId, buildResult(content));
  await database.update(cvAnalyses).set({ createdAt: subDays(new Date(), 2) });
}
