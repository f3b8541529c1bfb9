import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'marketing.behavioral.growing_an_audience',
    name: 'Growing an audience',
    difficulty: 1,
    juniorQuestion:
      'Tell me about a time you promoted something, such as an event, a society or a product.',
    seniorQuestion: 'Tell me about a time you grew a brand in a new audience.',
    expectedPoints: ['The audience', 'Choice of message and channel', 'Measured results'],
  },
  {
    id: 'marketing.behavioral.creative_disagreement',
    name: 'Creative disagreement',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time someone rejected your creative idea.',
    seniorQuestion: 'Tell me about a time you had to turn around an agency’s poor work.',
    expectedPoints: ['Returning to the brief', 'Specific feedback', 'The final result'],
  },
  {
    id: 'marketing.behavioral.failed_campaign',
    name: 'Failed campaign',
    difficulty: 3,
    juniorQuestion: 'Tell me about a post or campaign that fell flat.',
    seniorQuestion:
      'Tell me about a large campaign that missed its target, and how you reported it.',
    expectedPoints: ['Honest results', 'Diagnosis', 'What changed next time'],
  },
];
