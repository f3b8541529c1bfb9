import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'design.hr.portfolio',
    name: 'Portfolio',
    difficulty: 1,
    juniorQuestion: 'Which piece in your portfolio says most about you, and why?',
    seniorQuestion: 'Which project best shows the designer you are now?',
    expectedPoints: ['The problem', 'Their own contribution', 'The outcome'],
  },
  {
    id: 'design.hr.influences',
    name: 'Influences',
    difficulty: 2,
    juniorQuestion: 'Whose design work do you admire, and what have you taken from it?',
    seniorQuestion: 'How has your view of good design changed over your career?',
    expectedPoints: ['Specific examples', 'Reasons beyond taste', 'Effect on their work'],
  },
  {
    id: 'design.hr.design_environment',
    name: 'Design environment',
    difficulty: 3,
    juniorQuestion: 'How would you feel about being the only designer on a team?',
    seniorQuestion: 'What would you do in a company that treats design as decoration?',
    expectedPoints: ['Realistic expectations', 'Building allies', 'Showing value through results'],
  },
];
