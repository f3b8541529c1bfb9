import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'operations.behavioral.organising_delivery',
    name: 'Organising delivery',
    difficulty: 1,
    juniorQuestion: 'Tell me about an event or project that you organised.',
    seniorQuestion: 'Tell me about the most complex programme or operation you have delivered.',
    expectedPoints: ['A plan', 'Coordination of people', 'Results on time and cost'],
  },
  {
    id: 'operations.behavioral.process_improvement',
    name: 'Process improvement',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time you made a task quicker or simpler.',
    seniorQuestion: 'Tell me about a lasting cost saving that did not harm service.',
    expectedPoints: ['A baseline', 'The change', 'A measured benefit'],
  },
  {
    id: 'operations.behavioral.disruption',
    name: 'Disruption',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time someone let you down just before a deadline.',
    seniorQuestion: 'Tell me about the worst operational disruption you have managed.',
    expectedPoints: ['Immediate priorities', 'Communication', 'Prevention afterwards'],
  },
];
