import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'general.hr.understanding_the_role',
    name: 'Understanding the role',
    difficulty: 1,
    juniorQuestion: 'What do you expect a typical day in the {role} role to involve?',
    seniorQuestion: 'What do people outside the field most misunderstand about the {role} role?',
    expectedPoints: [
      'A realistic picture',
      'The less glamorous parts',
      'First-hand knowledge or research',
    ],
  },
  {
    id: 'general.hr.preparation_for_the_role',
    name: 'Preparation for the role',
    difficulty: 2,
    juniorQuestion: 'What have you done so far to prepare for the {role} role?',
    seniorQuestion: 'Which parts of your background best equip you for a senior {role} post?',
    expectedPoints: ['Relevant training or experience', 'Transferable skills', 'Awareness of gaps'],
  },
  {
    id: 'general.hr.demands_of_the_role',
    name: 'Demands of the role',
    difficulty: 3,
    juniorQuestion: 'Which part of the {role} job do you think you would find hardest?',
    seniorQuestion: 'Why do good people leave {role} jobs, and what has kept you in the field?',
    expectedPoints: ['An honest view of the demands', 'Ways of coping', 'Lasting motivation'],
  },
];
