import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'customer_service.hr.good_service',
    name: 'Good service',
    difficulty: 1,
    juniorQuestion: 'What is the best service you have ever received, and what made it so good?',
    seniorQuestion: 'What is your philosophy of service, and how does it show in your teams?',
    expectedPoints: ['A specific example', 'The customer’s view', 'Behaviour they would repeat'],
  },
  {
    id: 'customer_service.hr.emotional_resilience',
    name: 'Emotional resilience',
    difficulty: 2,
    juniorQuestion: 'How would you stay friendly at the end of a long day of complaints?',
    seniorQuestion: 'How do you prevent burnout in a team that hears complaints all day?',
    expectedPoints: ['Ways to reset', 'Support from colleagues', 'Consistent service'],
  },
  {
    id: 'customer_service.hr.shifts_and_targets',
    name: 'Shifts and targets',
    difficulty: 3,
    juniorQuestion: 'How do you feel about shift work and having your conversations reviewed?',
    seniorQuestion: 'How do you argue for service when the business sees it only as a cost?',
    expectedPoints: [
      'Realistic expectations',
      'Use of feedback and data',
      'The value of keeping customers',
    ],
  },
];
