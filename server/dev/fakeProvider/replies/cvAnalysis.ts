import type { ReplyBuilders } from './replyBuilder.js';
import type {
  CvKeywordsInput,
  CvKeywordsReply,
  CvRewritesInput,
  CvRewritesReply,
} from '../../../src/prompts/cvAnalysis.js';

const TERMS_BY_ROLE_PATTERN: [RegExp, string[]][] = [
  [
    /nurs|clinic|care/i,
    ['Patient care', 'Care plans', 'Medication', 'Triage', 'Safeguarding', 'Infection control'],
  ],
  [
    /teach|tutor/i,
    [
      'Lesson planning',
      'Assessment',
      'Safeguarding',
      'Curriculum',
      'Behaviour management',
      'Phonics',
    ],
  ],
  [/engineer|develop/i, ['TypeScript', 'Python', 'SQL', 'AWS', 'Testing', 'CI/CD', 'Code review']],
  [
    /product/i,
    [
      'Roadmap',
      'A/B testing',
      'SQL',
      'User research',
      'Stakeholder management',
      'Onboarding',
      'Pricing',
    ],
  ],
];
const GENERAL_TERMS = [
  'Communication',
  'Planning',
  'Reporting',
  'Customer service',
  'Excel',
  'Training',
];

const WEAK_OPENER_PATTERN =
  /^(?:responsible for|helped(?: with)?|assisted(?: with)?|worked on|involved in) /i;

function buildKeywords({ targetRole, jobDescription }: CvKeywordsInput): CvKeywordsReply {
  const roleTerms = TERMS_BY_ROLE_PATTERN.find(([pattern]) => pattern.test(targetRole))?.[1];
  const capitalisedWords = jobDescription.match(/(?<=[a-z,] )[A-Z][\w+#]+/g) ?? [];
  const terms = [...capitalisedWords, ...(roleTerms ?? GENERAL_TERMS)];
  return { keywords: terms.map((term) => ({ term, synonyms: [] })) };
}

function buildRewrites({ statements }: CvRewritesInput): CvRewritesReply {
  return {
    rewrites: statements.map(({ bulletId, original }) => {
      const action = original.replace(WEAK_OPENER_PATTERN, 'Owned ').replace(/\.$/, '');
      return { bulletId, text: `${action}, improving [what changed] by [your figure].`, facts: [] };
    }),
  };
}

export const CV_ANALYSIS_REPLY_BUILDERS: ReplyBuilders = {
  cv_keywords: buildKeywords,
  cv_rewrites: buildRewrites,
};
