import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'education.hr.motivation_to_teach',
    name: 'Motivation to teach',
    difficulty: 1,
    juniorQuestion: 'Why do you want to teach, and why this age group or subject?',
    seniorQuestion:
      'What is your vision of an excellent education, and where have you realised it?',
    expectedPoints: [
      'Commitment to learners',
      'Relevant experience',
      'Enthusiasm for the subject or stage',
    ],
  },
  {
    id: 'education.hr.wider_contribution',
    name: 'Wider contribution',
    difficulty: 2,
    juniorQuestion: 'What would you bring to our community beyond your own classes?',
    seniorQuestion: 'How have you shaped the culture of a place where you taught?',
    expectedPoints: ['A specific contribution', 'Benefit to learners', 'Working with colleagues'],
  },
  {
    id: 'education.hr.suitability_to_work_with_learners',
    name: 'Suitability to work with learners',
    difficulty: 3,
    juniorQuestion: 'How would you keep professional boundaries with your learners?',
    seniorQuestion: 'How do you build a culture in which staff report concerns about each other?',
    expectedPoints: [
      'Clear boundaries, including online',
      'Following policy',
      'Learners’ welfare first',
    ],
  },
];
