import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'product.behavioral.user_insight',
    name: 'User insight',
    difficulty: 1,
    juniorQuestion: 'Tell me about a time talking to users changed your idea.',
    seniorQuestion: 'Tell me about a customer insight that changed your product’s direction.',
    expectedPoints: ['The original assumption', 'What was learnt', 'The resulting change'],
  },
  {
    id: 'product.behavioral.saying_no',
    name: 'Saying no',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time you had to turn down a good idea.',
    seniorQuestion:
      'Tell me about a time you refused a request from a major customer or executive.',
    expectedPoints: ['The underlying need', 'Clear reasoning', 'The relationship afterwards'],
  },
  {
    id: 'product.behavioral.stopping_work',
    name: 'Stopping work',
    difficulty: 3,
    juniorQuestion: 'Tell me about something you made that people did not use.',
    seniorQuestion: 'Tell me about a product or feature that you decided to shut down.',
    expectedPoints: ['Evidence over sunk cost', 'Handling those affected', 'Lessons applied'],
  },
];
