import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'design.behavioral.critique',
    name: 'Critique',
    difficulty: 1,
    juniorQuestion: 'Tell me about a critique that made your design better.',
    seniorQuestion: 'Tell me about a time you raised the quality of critique in a team.',
    expectedPoints: ['Openness', 'Feedback tied to goals', 'The resulting change'],
  },
  {
    id: 'design.behavioral.design_compromise',
    name: 'Design compromise',
    difficulty: 2,
    juniorQuestion: 'Tell me about a design you had to simplify to get it finished.',
    seniorQuestion:
      'Tell me about a time technical or budget limits forced you to rethink a design direction.',
    expectedPoints: ['The constraint', 'What was protected', 'Collaboration'],
  },
  {
    id: 'design.behavioral.user_advocacy',
    name: 'User advocacy',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time you argued for what the audience needed.',
    seniorQuestion:
      'Tell me about a time you opposed a design that helped a metric but harmed users.',
    expectedPoints: ['Evidence of the need', 'An alternative', 'The outcome'],
  },
];
