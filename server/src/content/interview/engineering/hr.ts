import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'engineering.hr.choice_of_discipline',
    name: 'Choice of discipline',
    difficulty: 1,
    juniorQuestion: 'Why did you choose your branch of engineering?',
    seniorQuestion: 'Which engineering project has most shaped your professional judgement?',
    expectedPoints: ['A specific interest', 'A real project', 'Fit with the role'],
  },
  {
    id: 'engineering.hr.professional_registration',
    name: 'Professional registration',
    difficulty: 2,
    juniorQuestion: 'What are your plans for becoming a chartered or licensed engineer?',
    seniorQuestion: 'How do you develop engineers towards professional registration?',
    expectedPoints: ['Knowledge of the route', 'Breadth of experience', 'Continuing development'],
  },
  {
    id: 'engineering.hr.site_and_office_work',
    name: 'Site and office work',
    difficulty: 3,
    juniorQuestion:
      'How do you feel about dividing your time between a desk and a site or factory?',
    seniorQuestion: 'How do you balance technical authority with commercial and management duties?',
    expectedPoints: [
      'Realistic expectations',
      'Respect for practical knowledge',
      'Professional responsibility',
    ],
  },
];
