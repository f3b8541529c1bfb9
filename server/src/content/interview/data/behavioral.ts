import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'data.behavioral.messy_data',
    name: 'Messy data',
    difficulty: 1,
    juniorQuestion: 'Tell me about the messiest data you have worked with.',
    seniorQuestion: 'Tell me about a time you restored trust in an organisation’s data.',
    expectedPoints: ['How faults were found', 'Documented fixes', 'Effect on the result'],
  },
  {
    id: 'data.behavioral.insight_into_action',
    name: 'Insight into action',
    difficulty: 2,
    juniorQuestion: 'Tell me about an analysis whose result surprised you.',
    seniorQuestion: 'Tell me about an analysis that changed a major decision.',
    expectedPoints: ['The question', 'How the finding was checked', 'What happened as a result'],
  },
  {
    id: 'data.behavioral.unwelcome_findings',
    name: 'Unwelcome findings',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time the data did not show what someone hoped it would.',
    seniorQuestion:
      'Tell me about a time you were pressed to make the numbers tell a better story.',
    expectedPoints: [
      'Standing by the evidence',
      'Honesty about uncertainty',
      'A constructive next step',
    ],
  },
];
