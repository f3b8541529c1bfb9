import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'finance.behavioral.finding_an_error',
    name: 'Finding an error',
    difficulty: 1,
    juniorQuestion: 'Tell me about a time you found a mistake in some figures.',
    seniorQuestion: 'Tell me about a significant error you found after figures had been reported.',
    expectedPoints: ['How it was found', 'Prompt disclosure', 'A stronger control'],
  },
  {
    id: 'finance.behavioral.explaining_figures',
    name: 'Explaining figures',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time you explained numbers to someone who disliked them.',
    seniorQuestion: 'Tell me about a time your analysis changed a commercial decision.',
    expectedPoints: ['Plain language', 'What the figures meant', 'The action taken'],
  },
  {
    id: 'finance.behavioral.professional_scepticism',
    name: 'Professional scepticism',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time you questioned something that didn’t add up.',
    seniorQuestion: 'Tell me about a time you were pressed to present results more favourably.',
    expectedPoints: ['Seeking evidence', 'Objectivity', 'Proper escalation'],
  },
];
