import {
  type Check,
  type CheckInput,
  type CheckOutcome,
  NO_STATEMENTS_OUTCOME,
  rewardStatements,
} from './check.js';
import { hasFigure, hasResult } from '../statements.js';

// Not every duty has a result or a figure, so these shares earn full credit.
const TARGET_RESULT_SHARE = 0.5;
const TARGET_FIGURE_SHARE = 0.4;

function evaluateEntryAchievements({ content }: CheckInput): CheckOutcome {
  const entries = [...content.experience, ...content.projects].filter(
    (entry) => entry.bullets.length > 0,
  );
  if (entries.length === 0) return NO_STATEMENTS_OUTCOME;
  const achievingCount = entries.filter((entry) =>
    entry.bullets.some(({ text }) => hasResult(text) || hasFigure(text)),
  ).length;
  return {
    credit: achievingCount / entries.length,
    finding: `Jobs and projects with a result or a figure: ${achievingCount} of ${entries.length}.`,
  };
}

export const ACHIEVEMENT_CHECKS: Check[] = [
  {
    id: 'results',
    title: 'Results stated',
    fix: 'Say what changed because of your work: safer care, better grades, time saved, happier customers.',
    maxPoints: 45,
    evaluate: ({ statements }) =>
      rewardStatements(
        statements,
        hasResult,
        'Bullet points that state a result',
        TARGET_RESULT_SHARE,
      ),
  },
  {
    id: 'figures',
    title: 'Figures',
    fix: 'Add real numbers: how many people, how often, how much or how fast.',
    maxPoints: 35,
    evaluate: ({ statements }) =>
      rewardStatements(statements, hasFigure, 'Bullet points with a figure', TARGET_FIGURE_SHARE),
  },
  {
    id: 'achievement_per_entry',
    title: 'An achievement in each role',
    fix: 'Give every job and project at least one thing you achieved.',
    maxPoints: 20,
    evaluate: evaluateEntryAchievements,
  },
];
