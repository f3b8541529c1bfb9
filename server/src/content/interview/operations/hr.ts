import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'operations.hr.interest_in_operations',
    name: 'Interest in operations',
    difficulty: 1,
    juniorQuestion: 'What appeals to you about organising how work gets done?',
    seniorQuestion: 'Which kind of operation or programme do you run best?',
    expectedPoints: ['Interest in practical results', 'A real example', 'Fit with the role'],
  },
  {
    id: 'operations.hr.operational_pace',
    name: 'Operational pace',
    difficulty: 2,
    juniorQuestion: 'How do you feel about days when the plan changes by the hour?',
    seniorQuestion:
      'How do you divide your time between today’s problems and long-term improvement?',
    expectedPoints: ['Calm prioritising', 'Routines', 'Time for prevention'],
  },
  {
    id: 'operations.hr.front_line_credibility',
    name: 'Front-line credibility',
    difficulty: 3,
    juniorQuestion:
      'How would you earn the respect of colleagues who have done the job for twenty years?',
    seniorQuestion: 'How do you know what is really happening on the front line?',
    expectedPoints: ['Listening', 'Seeing the work first-hand', 'Following through'],
  },
];
