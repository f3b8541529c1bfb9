import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'customer_service.behavioral.extra_effort',
    name: 'Extra effort',
    difficulty: 1,
    juniorQuestion: 'Tell me about a time you went out of your way to help someone.',
    seniorQuestion:
      'Tell me about a time you turned a one-off fix into better service for everyone.',
    expectedPoints: ['The real need', 'Ownership', 'The result'],
  },
  {
    id: 'customer_service.behavioral.upset_customer',
    name: 'Upset customer',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time you dealt with someone who was upset.',
    seniorQuestion: 'Tell me about an important customer relationship that you rescued.',
    expectedPoints: ['Listening', 'A practical resolution', 'Follow-up'],
  },
  {
    id: 'customer_service.behavioral.policy_conflict',
    name: 'Policy conflict',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time you had to apply a rule that someone thought unfair.',
    seniorQuestion:
      'Tell me about a time you got a policy changed because it was failing customers.',
    expectedPoints: [
      'The reason for the rule',
      'Empathy and options',
      'Feedback through the right route',
    ],
  },
];
