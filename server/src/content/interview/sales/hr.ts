import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'sales.hr.interest_in_sales',
    name: 'Interest in sales',
    difficulty: 1,
    juniorQuestion: 'Why do you want to work in sales?',
    seniorQuestion: 'What kind of sale are you best at, in deal size, buyer and length of cycle?',
    expectedPoints: ['Real motivation', 'Understanding of the work', 'Evidence of fit'],
  },
  {
    id: 'sales.hr.targets',
    name: 'Targets',
    difficulty: 2,
    juniorQuestion: 'How do you feel about having a target that everyone can see?',
    seniorQuestion: 'Take me through your results against target over the last three years.',
    expectedPoints: ['Ownership of numbers', 'Specific results', 'Habits behind them'],
  },
  {
    id: 'sales.hr.commission',
    name: 'Commission',
    difficulty: 3,
    juniorQuestion: 'How do you feel about part of your pay depending on results?',
    seniorQuestion: 'What does a good commission plan reward, and what can it distort?',
    expectedPoints: [
      'Realistic expectations',
      'Motivation beyond pay',
      'Customers’ long-term interests',
    ],
  },
];
