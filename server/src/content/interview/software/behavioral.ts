import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'software.behavioral.code_review',
    name: 'Code review',
    difficulty: 1,
    juniorQuestion: 'Tell me about a time someone’s comments changed your code.',
    seniorQuestion: 'Tell me about a time you improved how a team reviews code.',
    expectedPoints: ['The specific issue', 'Constructive discussion', 'Better code or practice'],
  },
  {
    id: 'software.behavioral.missed_estimate',
    name: 'Missed estimate',
    difficulty: 2,
    juniorQuestion: 'Tell me about a coding task that took much longer than you expected.',
    seniorQuestion: 'Tell me about a release that was slipping, and how you renegotiated it.',
    expectedPoints: ['Raising it early', 'Adjusting scope', 'Better estimates afterwards'],
  },
  {
    id: 'software.behavioral.incidents',
    name: 'Incidents',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time your change broke something.',
    seniorQuestion: 'Tell me about the worst production incident whose response you led.',
    expectedPoints: [
      'Restoring service first',
      'Clear communication',
      'Blameless review and prevention',
    ],
  },
];
