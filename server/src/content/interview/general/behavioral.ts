import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'general.behavioral.reliability',
    name: 'Reliability',
    difficulty: 1,
    juniorQuestion:
      'Tell me about a time someone depended on you, in a way that matters in the {role} role.',
    seniorQuestion: 'Tell me about a commitment in your {role} work that was very hard to keep.',
    expectedPoints: ['What was at stake', 'Planning and follow-through', 'The result'],
  },
  {
    id: 'general.behavioral.attention_to_detail',
    name: 'Attention to detail',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time you spotted something that others had missed.',
    seniorQuestion: 'Tell me about a time you raised the standard of other people’s {role} work.',
    expectedPoints: ['How it was noticed', 'Action taken', 'Preventing a repeat'],
  },
  {
    id: 'general.behavioral.resourcefulness',
    name: 'Resourcefulness',
    difficulty: 3,
    juniorQuestion: 'Describe a time you finished a job without the tools or help you expected.',
    seniorQuestion:
      'Describe a time you had to deliver your {role} work with far fewer resources than it needed.',
    expectedPoints: ['The constraint', 'A safe, inventive approach', 'The trade-offs and outcome'],
  },
];
