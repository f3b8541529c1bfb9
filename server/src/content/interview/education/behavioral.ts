import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'education.behavioral.learner_progress',
    name: 'Learner progress',
    difficulty: 1,
    juniorQuestion: 'Tell me about someone you helped to understand something they found hard.',
    seniorQuestion: 'Tell me about a time you raised the results of a whole group that was behind.',
    expectedPoints: ['Diagnosing the difficulty', 'Adapted teaching', 'Evidence of progress'],
  },
  {
    id: 'education.behavioral.unsuccessful_lesson',
    name: 'Unsuccessful lesson',
    difficulty: 2,
    juniorQuestion: 'Tell me about a lesson or activity that didn’t go to plan.',
    seniorQuestion: 'Tell me about a teaching initiative of yours that did not work.',
    expectedPoints: ['Honest reflection', 'Adjusting at the time', 'What changed afterwards'],
  },
  {
    id: 'education.behavioral.difficult_conversation',
    name: 'Difficult conversation',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time you gave unwelcome news to a learner or their family.',
    seniorQuestion: 'Tell me about a serious complaint from a parent or student that you resolved.',
    expectedPoints: ['Preparation and evidence', 'Listening', 'An agreed plan'],
  },
];
