import {
  type Check,
  type CheckInput,
  type CheckOutcome,
  formatList,
  penalizeStatements,
} from './check.js';
import { findVagueClaims, hasWeakOpener } from '../statements.js';

const MAX_OPENER_USE_COUNT = 2;
const MAX_OPENER_SHARE = 0.2;
const CREDIT_PER_VAGUE_CLAIM = 0.25;

function evaluateVagueClaims({ content, statements }: CheckInput): CheckOutcome {
  const texts = [content.summary, ...statements].filter(Boolean);
  if (texts.length === 0) return { credit: 0, finding: 'We found no summary or bullet points.' };

  const claims = texts.flatMap(findVagueClaims).map((claim) => claim.toLowerCase());
  const quotedClaims = [...new Set(claims)].slice(0, 3).map((claim) => `“${claim}”`);
  return {
    credit: 1 - claims.length * CREDIT_PER_VAGUE_CLAIM,
    finding:
      claims.length === 0 ? 'We found no vague phrases.' : `We found ${formatList(quotedClaims)}.`,
  };
}

function evaluateRepetition({ statements }: CheckInput): CheckOutcome {
  const getOpener = (text: string): string => text.split(' ')[0]?.toLowerCase() ?? '';
  const countByOpener = new Map<string, number>();
  for (const opener of statements.map(getOpener))
    countByOpener.set(opener, (countByOpener.get(opener) ?? 0) + 1);

  const maxUseCount = Math.max(MAX_OPENER_USE_COUNT, statements.length * MAX_OPENER_SHARE);
  const isOverused = (text: string): boolean =>
    (countByOpener.get(getOpener(text)) ?? 0) > maxUseCount;
  const quotedOpeners = statements.filter(isOverused).map((text) => `“${getOpener(text)}”`);
  const description =
    quotedOpeners.length > 0 ? formatList([...new Set(quotedOpeners)]) : 'an overused word';
  return penalizeStatements(statements, isOverused, `Bullet points that start with ${description}`);
}

export const IMPACT_CHECKS: Check[] = [
  {
    id: 'strong_openers',
    title: 'Strong openings',
    fix: 'Replace “Responsible for” and “Helped” with what you did: led, taught, assessed, built.',
    maxPoints: 40,
    evaluate: ({ statements }) =>
      penalizeStatements(statements, hasWeakOpener, 'Bullet points with a weak opening'),
  },
  {
    id: 'specific_claims',
    title: 'Specific claims',
    fix: 'Swap each general phrase for an example that shows it.',
    maxPoints: 30,
    evaluate: evaluateVagueClaims,
  },
  {
    id: 'varied_openers',
    title: 'Varied wording',
    fix: 'Start your bullet points with different verbs.',
    maxPoints: 20,
    evaluate: evaluateRepetition,
  },
  {
    id: 'no_first_person',
    title: 'Straight to the action',
    fix: 'Drop “I” and “My”, and start with the verb.',
    maxPoints: 10,
    evaluate: ({ statements }) =>
      penalizeStatements(
        statements,
        (text) => /^(?:I|My|We)\b(?!\/)/.test(text),
        'Bullet points that start with “I”, “My” or “We”',
      ),
  },
];
