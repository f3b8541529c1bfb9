import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'sales.behavioral.winning_a_customer',
    name: 'Winning a customer',
    difficulty: 1,
    juniorQuestion: 'Tell me about a time you sold something or won someone’s support.',
    seniorQuestion: 'Take me through the most complex deal you have closed.',
    expectedPoints: ['The buyer’s need', 'Their own actions', 'The result in numbers'],
  },
  {
    id: 'sales.behavioral.rejection',
    name: 'Rejection',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time you kept going after being turned down repeatedly.',
    seniorQuestion: 'Tell me about a time you recovered from a quarter far behind target.',
    expectedPoints: ['Resilience', 'A changed approach', 'The outcome'],
  },
  {
    id: 'sales.behavioral.lost_deal',
    name: 'Lost deal',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time you expected a yes and got a no.',
    seniorQuestion: 'Tell me about a deal you forecast with confidence and then lost.',
    expectedPoints: ['Missed warning signs', 'Personal responsibility', 'A change in practice'],
  },
];
