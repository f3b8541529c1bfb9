import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'product.hr.interest_in_product',
    name: 'Interest in product',
    difficulty: 1,
    juniorQuestion: 'Why product work, rather than design, engineering or marketing?',
    seniorQuestion: 'What kind of product and company stage brings out your best?',
    expectedPoints: ['Understanding the role', 'Interest in users’ problems', 'Evidence of fit'],
  },
  {
    id: 'product.hr.product_philosophy',
    name: 'Product philosophy',
    difficulty: 2,
    juniorQuestion: 'What do you think makes someone good at product work?',
    seniorQuestion: 'Which product principle do you hold that others often dispute?',
    expectedPoints: ['Outcomes over output', 'A personal view', 'An example'],
  },
  {
    id: 'product.hr.accountability',
    name: 'Accountability',
    difficulty: 3,
    juniorQuestion: 'How do you feel about answering for results when nobody reports to you?',
    seniorQuestion:
      'How much authority over the roadmap do you need, and what if a founder overrules you?',
    expectedPoints: ['Influence through evidence', 'Shared credit', 'Committing after a decision'],
  },
];
