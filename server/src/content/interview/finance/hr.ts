import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'finance.hr.interest_in_finance',
    name: 'Interest in finance',
    difficulty: 1,
    juniorQuestion: 'Why finance, and which area of it interests you most?',
    seniorQuestion: 'What part should finance play in running an organisation?',
    expectedPoints: [
      'Specific motivation',
      'Knowledge of the field',
      'A link to business decisions',
    ],
  },
  {
    id: 'finance.hr.professional_qualifications',
    name: 'Professional qualifications',
    difficulty: 2,
    juniorQuestion:
      'What are your plans for professional qualifications, and how would you fit in the study?',
    seniorQuestion: 'How do you keep yourself and your team current with standards and regulation?',
    expectedPoints: ['A relevant path', 'A realistic routine', 'Applying the learning'],
  },
  {
    id: 'finance.hr.reporting_deadlines',
    name: 'Reporting deadlines',
    difficulty: 3,
    juniorQuestion: 'Finance has intense periods, such as year end. How would you handle them?',
    seniorQuestion: 'How do you stay independent while being a close partner to the business?',
    expectedPoints: ['Planning ahead', 'Standards kept under pressure', 'Raising concerns early'],
  },
];
