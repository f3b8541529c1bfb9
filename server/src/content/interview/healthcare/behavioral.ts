import type { Competency } from '../../../domain/interview/catalog.js';

export const BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'healthcare.behavioral.person_centred_care',
    name: 'Person-centred care',
    difficulty: 1,
    juniorQuestion:
      'Tell me about a time, on placement or elsewhere, when you adapted care to suit the person.',
    seniorQuestion: 'Tell me about a time you changed a service because of what patients told you.',
    expectedPoints: ['Listening to the person', 'The adaptation', 'The effect on their care'],
  },
  {
    id: 'healthcare.behavioral.distressed_relatives',
    name: 'Distressed relatives',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time you supported someone who was frightened or angry.',
    seniorQuestion: 'Tell me about a serious disagreement with a family over a patient’s care.',
    expectedPoints: ['Empathy', 'Honest information', 'Keeping the patient’s wishes central'],
  },
  {
    id: 'healthcare.behavioral.raising_a_safety_concern',
    name: 'Raising a safety concern',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time you were worried about someone’s safety and spoke up.',
    seniorQuestion: 'Tell me about a time you challenged a senior colleague’s clinical decision.',
    expectedPoints: ['The specific risk', 'Clear, timely escalation', 'Documentation and outcome'],
  },
];
