import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'data.hr.interest_in_data',
    name: 'Interest in data',
    difficulty: 1,
    juniorQuestion:
      'What drew you to working with data, and which dataset have you most enjoyed exploring?',
    seniorQuestion: 'Which kinds of decisions do you most want your data work to influence?',
    expectedPoints: [
      'A real example',
      'Curiosity about the subject',
      'Interest in how results are used',
    ],
  },
  {
    id: 'data.hr.specialism',
    name: 'Specialism',
    difficulty: 2,
    juniorQuestion: 'Do you lean towards analysis, modelling or data engineering, and why?',
    seniorQuestion: 'Do you prefer a central data team or one embedded in the business, and why?',
    expectedPoints: [
      'Understanding the options',
      'A reasoned preference',
      'Working with other specialists',
    ],
  },
  {
    id: 'data.hr.data_ethics',
    name: 'Data ethics',
    difficulty: 3,
    juniorQuestion: 'Is there a use of personal data that you would be uncomfortable working on?',
    seniorQuestion: 'Where do you draw the line on uses of data that are legal but questionable?',
    expectedPoints: [
      'Effect on the people concerned',
      'Privacy and fairness',
      'How they would raise concerns',
    ],
  },
];
