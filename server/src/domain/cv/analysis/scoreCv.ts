import { ACHIEVEMENT_CHECKS } from './checks/achievements.js';
import type { Check, CheckInput } from './checks/check.js';
import { COMPATIBILITY_CHECKS } from './checks/compatibility.js';
import { findMissingSections, FORMATTING_CHECKS } from './checks/formatting.js';
import { IMPACT_CHECKS } from './checks/impact.js';
import { KEYWORD_CHECKS } from './checks/keywords.js';
import { createKeywordMatcher } from './matchKeywords.js';
import type { ParsedCv } from './parser/parseCv.js';
import { listStatements } from './statements.js';
import type {
  CvAnalysisResult,
  CvCheck,
  CvKeyword,
  CvScoreCategory,
} from '../../../schemas/cvAnalysis.js';
import { calculateMean } from '../../calculateMean.js';

export type CvScores = Pick<
  CvAnalysisResult,
  CvScoreCategory | 'atsScore' | 'checks' | 'missingSections' | 'foundKeywords' | 'missingKeywords'
>;

function runChecks(category: CvScoreCategory, checks: Check[], input: CheckInput): CvCheck[] {
  return checks.map(({ evaluate, ...check }) => {
    const { credit, finding } = evaluate(input);
    const isPassed = credit >= 1;
    // A failed check always leaves a point to gain.
    const partialPoints = Math.min(
      Math.round(Math.max(credit, 0) * check.maxPoints),
      check.maxPoints - 1,
    );
    return {
      ...check,
      category,
      finding,
      isPassed,
      points: isPassed ? check.maxPoints : partialPoints,
    };
  });
}

/** A pure function of the CV, the role and the keyword list, so equal inputs give equal scores. */
export function scoreCv(
  parsedCv: ParsedCv,
  targetRole: string,
  expectedKeywords: CvKeyword[],
): CvScores {
  const foundKeywords = expectedKeywords.filter(createKeywordMatcher(parsedCv.extractedText));
  const missingKeywords = expectedKeywords.filter((keyword) => !foundKeywords.includes(keyword));
  const statements = listStatements(parsedCv.content).map((statement) => statement.text);
  const input = { ...parsedCv, targetRole, statements, foundKeywords, missingKeywords };

  const checks = [
    ...runChecks('compatibility', COMPATIBILITY_CHECKS, input),
    ...runChecks('keywords', KEYWORD_CHECKS, input),
    ...runChecks('formatting', FORMATTING_CHECKS, input),
    ...runChecks('achievements', ACHIEVEMENT_CHECKS, input),
    ...runChecks('impact', IMPACT_CHECKS, input),
  ];
  const sumPoints = (category: CvScoreCategory): number =>
    checks.reduce((sum, check) => sum + (check.category === category ? check.points : 0), 0);
  const subScores = {
    compatibility: sumPoints('compatibility'),
    keywords: sumPoints('keywords'),
    formatting: sumPoints('formatting'),
    achievements: sumPoints('achievements'),
    impact: sumPoints('impact'),
  };

  return {
    ...subScores,
    atsScore: Math.round(calculateMean(Object.values(subScores))),
    checks,
    missingSections: findMissingSections(parsedCv.sectionKinds),
    foundKeywords: foundKeywords.map((keyword) => keyword.term),
    missingKeywords: missingKeywords.map((keyword) => keyword.term),
  };
}
