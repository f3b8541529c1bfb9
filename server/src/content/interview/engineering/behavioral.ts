import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'engineering.behavioral.engineering_project',
    name: 'Engineering project',
    difficulty: 1,
    juniorQuestion: 'Tell me about something you designed or built, and your part in it.',
    seniorQuestion:
      'Tell me about a multidisciplinary project for which you were technically responsible.',
    expectedPoints: ['Requirements', 'Their own decisions', 'Performance in practice'],
  },
  {
    id: 'engineering.behavioral.failed_test',
    name: 'Failed test',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time a test or experiment didn’t match your prediction.',
    seniorQuestion: 'Tell me about a design fault that was found late, and how you recovered.',
    expectedPoints: ['Systematic investigation', 'The cause', 'A verified correction'],
  },
  {
    id: 'engineering.behavioral.safety_under_pressure',
    name: 'Safety under pressure',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time you noticed something unsafe in a lab, workshop or site.',
    seniorQuestion: 'Tell me about a time you refused to approve work despite schedule pressure.',
    expectedPoints: ['The hazard', 'Stopping and escalating', 'A safe resolution'],
  },
];
