import type { Competency } from '../../../domain/interview/catalog.js';

export const HR_COMPETENCIES: Competency[] = [
  {
    id: 'healthcare.hr.motivation_to_care',
    name: 'Motivation to care',
    difficulty: 1,
    juniorQuestion: 'Why did you choose to work in patient care?',
    seniorQuestion:
      'What has kept you in clinical practice, and what do you want to improve for patients next?',
    expectedPoints: ['Personal motivation', 'A realistic view of care', 'Focus on patients'],
  },
  {
    id: 'healthcare.hr.compassion_and_dignity',
    name: 'Compassion and dignity',
    difficulty: 2,
    juniorQuestion: 'What does treating a patient with dignity look like in practice?',
    seniorQuestion: 'How do you sustain compassionate care in a team under constant pressure?',
    expectedPoints: ['Specific behaviour', 'Respect for individual wishes', 'Leading by example'],
  },
  {
    id: 'healthcare.hr.emotional_demands',
    name: 'Emotional demands',
    difficulty: 3,
    juniorQuestion: 'How would you look after yourself after a distressing shift?',
    seniorQuestion: 'How do you support staff after a death or a traumatic event?',
    expectedPoints: [
      'Recognising the effect',
      'Debriefing and supervision',
      'Seeking further support',
    ],
  },
];
