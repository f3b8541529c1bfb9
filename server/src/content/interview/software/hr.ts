import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'software.hr.interest_in_software',
    name: 'Interest in software',
    difficulty: 1,
    juniorQuestion: 'What got you into building software, and what have you enjoyed making?',
    seniorQuestion: 'Which engineering problems do you most want to work on now, and why?',
    expectedPoints: ['Real projects', 'What they find rewarding', 'Fit with the role'],
  },
  {
    id: 'software.hr.engineering_culture',
    name: 'Engineering culture',
    difficulty: 2,
    juniorQuestion: 'What would you hope to learn from your next engineering team?',
    seniorQuestion:
      'What does a healthy engineering culture look like, and how have you shaped one?',
    expectedPoints: ['Review and collaboration', 'Care for quality', 'Learning from incidents'],
  },
  {
    id: 'software.hr.production_ownership',
    name: 'Production ownership',
    difficulty: 3,
    juniorQuestion:
      'How do you feel about supporting your own code in production, including being on call?',
    seniorQuestion:
      'How do you want to divide your time between coding, leading and running production?',
    expectedPoints: ['Ownership', 'Realistic expectations', 'Sustainable working'],
  },
];
