import type { Competency } from '../../../domain/interview/catalog.js';

export const SHARED_BEHAVIORAL_COMPETENCIES: Competency[] = [
  {
    id: 'shared.behavioral.teamwork',
    name: 'Teamwork',
    difficulty: 1,
    juniorQuestion:
      'Tell me about a time you worked in a team, at work or in your studies. What was your part?',
    seniorQuestion: 'Tell me about a time you got several teams working towards one goal.',
    expectedPoints: ['The shared goal', 'Their own contribution', 'The result'],
  },
  {
    id: 'shared.behavioral.achievement',
    name: 'Achievement',
    difficulty: 1,
    juniorQuestion: 'Tell me about something you achieved that you are proud of.',
    seniorQuestion: 'Tell me about the most significant result you have been accountable for.',
    expectedPoints: ['Why it was hard', 'What they did personally', 'A measurable outcome'],
  },
  {
    id: 'shared.behavioral.learning_quickly',
    name: 'Learning quickly',
    difficulty: 1,
    juniorQuestion: 'Tell me about a time you had to learn something new quickly.',
    seniorQuestion: 'Tell me about a time you took charge of an area that you knew little about.',
    expectedPoints: [
      'A deliberate approach',
      'Use of other people’s knowledge',
      'How it was applied',
    ],
  },
  {
    id: 'shared.behavioral.initiative',
    name: 'Initiative',
    difficulty: 1,
    juniorQuestion: 'Describe a time you did something useful without being asked.',
    seniorQuestion:
      'Describe an opportunity that nobody owned, and how you turned it into a result.',
    expectedPoints: ['Noticing the need', 'Action they took', 'The benefit to others'],
  },
  {
    id: 'shared.behavioral.explaining_clearly',
    name: 'Explaining clearly',
    difficulty: 1,
    juniorQuestion: 'Tell me about a time you explained something difficult to someone new to it.',
    seniorQuestion:
      'Tell me about a time you had to make a complex issue clear to senior decision makers.',
    expectedPoints: ['Knowing the audience', 'A simple structure', 'Checking understanding'],
  },
  {
    id: 'shared.behavioral.prioritising',
    name: 'Prioritising',
    difficulty: 2,
    juniorQuestion:
      'Tell me about a time you had several deadlines at once. How did you decide what came first?',
    seniorQuestion:
      'Tell me about a time you stopped or delayed important work to protect something more important.',
    expectedPoints: ['Criteria for the choice', 'Telling those affected', 'The outcome'],
  },
  {
    id: 'shared.behavioral.conflict',
    name: 'Conflict',
    difficulty: 2,
    juniorQuestion:
      'Tell me about a disagreement with someone you worked or studied with. How did you handle it?',
    seniorQuestion: 'Tell me about a serious conflict between colleagues that you had to resolve.',
    expectedPoints: [
      'Understanding the other view',
      'A direct, respectful conversation',
      'The resolution and relationship afterwards',
    ],
  },
  {
    id: 'shared.behavioral.receiving_feedback',
    name: 'Receiving feedback',
    difficulty: 2,
    juniorQuestion: 'Tell me about some criticism you received, and what you did with it.',
    seniorQuestion: 'Tell me about feedback that changed the way you lead.',
    expectedPoints: [
      'The specific feedback',
      'A response without defensiveness',
      'A lasting change',
    ],
  },
  {
    id: 'shared.behavioral.adapting_to_change',
    name: 'Adapting to change',
    difficulty: 2,
    juniorQuestion: 'Describe a time your plans changed at short notice. What did you do?',
    seniorQuestion: 'Describe a time you led people through a change that they did not want.',
    expectedPoints: [
      'What changed and why',
      'Practical adjustments',
      'The effect on people and results',
    ],
  },
  {
    id: 'shared.behavioral.problem_solving',
    name: 'Problem solving',
    difficulty: 2,
    juniorQuestion: 'Tell me about a tricky problem you solved. How did you go about it?',
    seniorQuestion:
      'Tell me about a recurring problem that others had failed to fix, and how you got to its cause.',
    expectedPoints: [
      'Finding the root cause',
      'Options considered',
      'Evidence that the fix worked',
    ],
  },
  {
    id: 'shared.behavioral.developing_others',
    name: 'Developing others',
    difficulty: 2,
    juniorQuestion: 'Tell me about a time you helped someone who was struggling.',
    seniorQuestion: 'Tell me about someone whose performance you helped to turn around.',
    expectedPoints: [
      'Understanding the cause',
      'Support suited to the person',
      'What changed for them',
    ],
  },
  {
    id: 'shared.behavioral.failure',
    name: 'Failure',
    difficulty: 3,
    juniorQuestion: 'Tell me about a mistake you made. What happened next?',
    seniorQuestion: 'Tell me about a major decision of yours that turned out to be wrong.',
    expectedPoints: ['Taking responsibility', 'Putting it right', 'What they now do differently'],
  },
  {
    id: 'shared.behavioral.influencing',
    name: 'Influencing',
    difficulty: 3,
    juniorQuestion: 'Tell me about a time you persuaded someone to change their mind.',
    seniorQuestion:
      'Tell me about a time you won support from senior people over whom you had no authority.',
    expectedPoints: [
      'Understanding their interests',
      'Evidence and a tailored case',
      'The decision reached',
    ],
  },
  {
    id: 'shared.behavioral.deciding_under_uncertainty',
    name: 'Deciding under uncertainty',
    difficulty: 3,
    juniorQuestion:
      'Describe a time you had to make a decision without all the information you wanted.',
    seniorQuestion:
      'Describe a high-stakes decision you made when the evidence was incomplete and advice was divided.',
    expectedPoints: ['What was known and unknown', 'Weighing the risks', 'Reviewing the decision'],
  },
  {
    id: 'shared.behavioral.integrity',
    name: 'Integrity',
    difficulty: 3,
    juniorQuestion:
      'Tell me about a time you spoke up when it would have been easier to stay quiet.',
    seniorQuestion:
      'Tell me about a time you held to a principle at a real cost to your targets or standing.',
    expectedPoints: [
      'The principle at stake',
      'Raising it in the right way',
      'Accepting the consequences',
    ],
  },
];
