import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'marketing.hr.interest_in_marketing',
    name: 'Interest in marketing',
    difficulty: 1,
    juniorQuestion: 'Which recent campaign do you wish you had worked on, and why?',
    seniorQuestion: 'Which campaign best represents your approach to marketing?',
    expectedPoints: ['A specific campaign', 'Audience and insight', 'Why it worked'],
  },
  {
    id: 'marketing.hr.creative_and_analytical_balance',
    name: 'Creative and analytical balance',
    difficulty: 2,
    juniorQuestion: 'Are you more drawn to the creative or the analytical side of marketing?',
    seniorQuestion: 'How do you build a team that is strong in both creativity and analysis?',
    expectedPoints: ['Self-awareness', 'Value of both', 'An example'],
  },
  {
    id: 'marketing.hr.commercial_accountability',
    name: 'Commercial accountability',
    difficulty: 3,
    juniorQuestion: 'How do you feel about being judged on numbers such as leads or sales?',
    seniorQuestion: 'What should a chief executive hold marketing accountable for?',
    expectedPoints: [
      'Comfort with targets',
      'Short and long-term effects',
      'Shared responsibility with sales',
    ],
  },
];
