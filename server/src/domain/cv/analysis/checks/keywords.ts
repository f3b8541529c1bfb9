import { buildBinaryOutcome, type Check, type CheckInput, type CheckOutcome } from './check.js';
import { createKeywordMatcher } from '../matchKeywords.js';

/** Few truthful CVs hold every keyword, so this share earns full credit. */
const TARGET_COVERAGE = 0.8;
const TARGET_SHARE_IN_STATEMENTS = 0.4;
const SENIORITY_PATTERN =
  /\b(?:senior|junior|graduate|trainee|principal|entry[- ]level|mid[- ]level)\b/gi;

function evaluateCoverage({ foundKeywords, missingKeywords }: CheckInput): CheckOutcome {
  const keywordCount = foundKeywords.length + missingKeywords.length;
  return {
    credit: foundKeywords.length / keywordCount / TARGET_COVERAGE,
    finding: `Keywords found: ${foundKeywords.length} of ${keywordCount}.`,
  };
}

function evaluateContext({ foundKeywords, missingKeywords, statements }: CheckInput): CheckOutcome {
  const keywordCount = foundKeywords.length + missingKeywords.length;
  const usedCount = foundKeywords.filter(createKeywordMatcher(statements.join(';'))).length;
  return {
    credit: usedCount / keywordCount / TARGET_SHARE_IN_STATEMENTS,
    finding: `Keywords in your bullet points: ${usedCount} of ${keywordCount}.`,
  };
}

function evaluateRole({ extractedText, targetRole }: CheckInput): CheckOutcome {
  const keyword = { term: targetRole, synonyms: [targetRole.replace(SENIORITY_PATTERN, '')] };
  return buildBinaryOutcome(
    createKeywordMatcher(extractedText)(keyword),
    'Your CV names the role you want.',
    'Your CV never names the role you want.',
  );
}

export const KEYWORD_CHECKS: Check[] = [
  {
    id: 'keyword_coverage',
    title: 'Keywords for the role',
    fix: 'Add the missing keywords that are true of you, in the employer’s own words.',
    maxPoints: 70,
    evaluate: evaluateCoverage,
  },
  {
    id: 'keywords_in_context',
    title: 'Keywords backed by examples',
    fix: 'Show where you used each key skill in a bullet point, as well as listing it.',
    maxPoints: 15,
    evaluate: evaluateContext,
  },
  {
    id: 'role_named',
    title: 'Target role named',
    fix: 'Name the role in your headline or summary.',
    maxPoints: 15,
    evaluate: evaluateRole,
  },
];
