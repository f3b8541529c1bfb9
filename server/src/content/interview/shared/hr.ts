import type { Competency } from '../../../domain/interview/catalog.js';

export const SHARED_HR_COMPETENCIES: Competency[] = [
  {
    id: 'shared.hr.introduction',
    name: 'Introduction',
    difficulty: 1,
    isOpening: true,
    juniorQuestion: 'Tell me a little about yourself and what has brought you to this point.',
    seniorQuestion: 'Take me through your career so far, and the decisions that shaped it.',
    expectedPoints: [
      'A short, ordered story',
      'Experience relevant to the role',
      'Why this is the next step',
    ],
  },
  {
    id: 'shared.hr.motivation',
    name: 'Motivation',
    difficulty: 1,
    juniorQuestion: 'What attracts you to this {role} position?',
    seniorQuestion: 'At this stage of your career, why is this {role} position the right move?',
    expectedPoints: [
      'Specific reasons',
      'Knowledge of what the job involves',
      'A link to their own experience',
    ],
  },
  {
    id: 'shared.hr.strengths',
    name: 'Strengths',
    difficulty: 1,
    juniorQuestion: 'What is your greatest strength, and where have you shown it?',
    seniorQuestion: 'What do you bring that an equally experienced candidate might not?',
    expectedPoints: [
      'A strength that the role needs',
      'A concrete example',
      'The difference it made',
    ],
  },
  {
    id: 'shared.hr.choosing_an_employer',
    name: 'Choosing an employer',
    difficulty: 1,
    juniorQuestion:
      'What are you looking for in an employer, and how do you find out whether they offer it?',
    seniorQuestion: 'How do you judge whether an organisation is one where you can succeed?',
    expectedPoints: ['Clear priorities', 'Research beyond the advert', 'What they offer in return'],
  },
  {
    id: 'shared.hr.working_style',
    name: 'Working style',
    difficulty: 1,
    juniorQuestion: 'In what kind of environment do you do your best work?',
    seniorQuestion: 'How would the people who work with you describe your style?',
    expectedPoints: ['Self-awareness', 'An example', 'Adapting to other people'],
  },
  {
    id: 'shared.hr.development_areas',
    name: 'Development areas',
    difficulty: 2,
    juniorQuestion: 'What is one thing you need to get better at, and what are you doing about it?',
    seniorQuestion:
      'Which weakness has mattered most as your responsibilities have grown, and how do you manage it?',
    expectedPoints: ['A real weakness', 'Steps already taken', 'Evidence of progress'],
  },
  {
    id: 'shared.hr.career_goals',
    name: 'Career goals',
    difficulty: 2,
    juniorQuestion: 'Where would you like to be in three years, and how does this job help?',
    seniorQuestion: 'What do you want to have built or changed in the next five years?',
    expectedPoints: ['A realistic direction', 'Fit with this role', 'A plan for getting there'],
  },
  {
    id: 'shared.hr.reason_for_moving',
    name: 'Reason for moving',
    difficulty: 2,
    juniorQuestion: 'Why are you looking for a new opportunity now?',
    seniorQuestion: 'What would this move give you that your most recent role could not?',
    expectedPoints: [
      'An honest, positive reason',
      'No blame for others',
      'What they are moving towards',
    ],
  },
  {
    id: 'shared.hr.values_at_work',
    name: 'Values at work',
    difficulty: 2,
    juniorQuestion: 'What matters most to you in the way people treat each other at work?',
    seniorQuestion: 'What culture do you create around you, and what will you not tolerate?',
    expectedPoints: ['Specific values', 'Behaviour that shows them', 'Respect for difference'],
  },
  {
    id: 'shared.hr.working_with_a_manager',
    name: 'Working with a manager',
    difficulty: 2,
    juniorQuestion: 'What do you need from a manager to do well?',
    seniorQuestion:
      'How do you build trust with the person you report to, especially when you have a lot of autonomy?',
    expectedPoints: ['Clear expectations', 'Proactive updates', 'Openness to feedback'],
  },
  {
    id: 'shared.hr.sustaining_performance',
    name: 'Sustaining performance',
    difficulty: 2,
    juniorQuestion: 'How do you look after the quality of your work when things get busy?',
    seniorQuestion:
      'How do you keep yourself and your colleagues effective through a long, demanding period?',
    expectedPoints: ['Practical habits', 'Noticing overload early', 'Asking for or giving support'],
  },
  {
    id: 'shared.hr.professional_development',
    name: 'Professional development',
    difficulty: 2,
    juniorQuestion: 'What have you chosen to learn recently, and why?',
    seniorQuestion:
      'How do you keep developing now that you are often the most experienced person in the room?',
    expectedPoints: ['A recent example', 'Self-directed learning', 'How it was applied'],
  },
  {
    id: 'shared.hr.salary_expectations',
    name: 'Salary expectations',
    difficulty: 3,
    juniorQuestion: 'What are your salary expectations, and how did you arrive at them?',
    seniorQuestion: 'What package are you looking for, and how would you justify it?',
    expectedPoints: [
      'A researched range',
      'The value they bring',
      'Flexibility on the whole package',
    ],
  },
  {
    id: 'shared.hr.first_months',
    name: 'First months',
    difficulty: 3,
    juniorQuestion: 'If you joined us, how would you spend your first month?',
    seniorQuestion:
      'What would you aim to achieve in your first ninety days, and what would you leave alone?',
    expectedPoints: [
      'Listening and learning first',
      'Building relationships',
      'A realistic early contribution',
    ],
  },
  {
    id: 'shared.hr.case_for_hiring',
    name: 'Case for hiring',
    difficulty: 3,
    juniorQuestion: 'Other candidates may have more experience. Why should we choose you?',
    seniorQuestion:
      'What is the biggest risk in hiring you for this role, and why should we take it?',
    expectedPoints: [
      'Fit with the main requirements',
      'Evidence for each claim',
      'Honesty about gaps',
    ],
  },
];
