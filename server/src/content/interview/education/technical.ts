import type { Competency } from '../../../domain/interview/catalog.js';

export const TECHNICAL_COMPETENCIES: Competency[] = [
  {
    id: 'education.technical.lesson_planning',
    name: 'Lesson planning',
    difficulty: 1,
    juniorQuestion: 'Take me through how you would plan a lesson.',
    seniorQuestion: 'What do you look for when you review a colleague’s planning?',
    expectedPoints: ['A clear learning goal', 'Building on prior knowledge', 'Practice and checks'],
  },
  {
    id: 'education.technical.explaining_concepts',
    name: 'Explaining concepts',
    difficulty: 1,
    juniorQuestion: 'Choose something that learners find hard. How would you teach it?',
    seniorQuestion: 'How do you help a team to anticipate and tackle common misconceptions?',
    expectedPoints: ['Small steps', 'Examples and modelling', 'Likely misconceptions'],
  },
  {
    id: 'education.technical.checking_understanding',
    name: 'Checking understanding',
    difficulty: 1,
    juniorQuestion: 'How do you know during a lesson that everyone has understood?',
    seniorQuestion: 'How would you make formative assessment effective in every classroom?',
    expectedPoints: [
      'Responses from all learners',
      'Diagnostic questions',
      'Adapting the teaching',
    ],
  },
  {
    id: 'education.technical.learning_environment',
    name: 'Learning environment',
    difficulty: 1,
    juniorQuestion: 'How would you set expectations with a new group?',
    seniorQuestion: 'How do you establish consistent routines across a department?',
    expectedPoints: ['Clear, taught routines', 'Positive relationships', 'Consistency'],
  },
  {
    id: 'education.technical.motivation',
    name: 'Motivation',
    difficulty: 1,
    juniorQuestion: 'How would you involve a learner who has switched off?',
    seniorQuestion: 'Attendance and engagement are falling across a year group. What do you do?',
    expectedPoints: ['Finding the cause', 'Achievable success', 'Working with others'],
  },
  {
    id: 'education.technical.behaviour',
    name: 'Behaviour',
    difficulty: 2,
    juniorQuestion: 'A learner keeps disrupting your lesson. What do you do?',
    seniorQuestion: 'A colleague has lost control of a class. How do you support them?',
    expectedPoints: [
      'A calm, graduated response',
      'Following policy',
      'Underlying causes and repair',
    ],
  },
  {
    id: 'education.technical.adaptive_teaching',
    name: 'Adaptive teaching',
    difficulty: 2,
    juniorQuestion: 'How do you teach a group with very different starting points?',
    seniorQuestion:
      'How do you keep the curriculum ambitious for everyone without multiplying workload?',
    expectedPoints: ['The same high goals', 'Temporary scaffolds', 'Greater depth for those ready'],
  },
  {
    id: 'education.technical.additional_needs',
    name: 'Additional needs',
    difficulty: 2,
    juniorQuestion: 'How would you support a learner with additional needs?',
    seniorQuestion: 'How do you judge whether support for additional needs is working?',
    expectedPoints: [
      'Knowing the individual',
      'Reasonable adjustments',
      'Review with specialists and family',
    ],
  },
  {
    id: 'education.technical.feedback',
    name: 'Feedback',
    difficulty: 2,
    juniorQuestion: 'What makes feedback useful to a learner?',
    seniorQuestion:
      'How would you design a feedback policy that improves learning and cuts marking?',
    expectedPoints: ['Specific and timely', 'A step to act on', 'Time to respond'],
  },
  {
    id: 'education.technical.long_term_learning',
    name: 'Long-term learning',
    difficulty: 2,
    juniorQuestion: 'How do you help learners to remember what you taught last term?',
    seniorQuestion: 'How has research on learning changed your practice, and where are its limits?',
    expectedPoints: ['Retrieval practice', 'Spacing', 'Managing cognitive load'],
  },
  {
    id: 'education.technical.working_with_families',
    name: 'Working with families',
    difficulty: 2,
    juniorQuestion:
      'How would you build a good relationship with learners’ families or supporters?',
    seniorQuestion: 'How do you reach families who have little trust in education?',
    expectedPoints: ['Early, positive contact', 'Removing barriers', 'Shared goals'],
  },
  {
    id: 'education.technical.safeguarding',
    name: 'Safeguarding',
    difficulty: 3,
    juniorQuestion:
      'A learner tells you something worrying and asks you to keep it secret. What do you do?',
    seniorQuestion:
      'A safeguarding concern that you reported seems to have been ignored. What do you do?',
    expectedPoints: [
      'No promise of secrecy',
      'A factual record',
      'Immediate reporting and escalation',
    ],
  },
  {
    id: 'education.technical.using_assessment_data',
    name: 'Using assessment data',
    difficulty: 3,
    juniorQuestion: 'Half your group does badly in an assessment. What do you do next?',
    seniorQuestion:
      'Disadvantaged learners are falling further behind. How do you find out why and respond?',
    expectedPoints: ['Analysis of specific gaps', 'Targeted teaching', 'Checking the effect'],
  },
  {
    id: 'education.technical.curriculum_design',
    name: 'Curriculum design',
    difficulty: 3,
    juniorQuestion: 'How would you decide the order of topics over a term?',
    seniorQuestion: 'How would you judge whether a curriculum is coherent across several years?',
    expectedPoints: ['Clear end points', 'Prerequisites first', 'Revisiting key ideas'],
  },
  {
    id: 'education.technical.technology_and_integrity',
    name: 'Technology and integrity',
    difficulty: 3,
    juniorQuestion: 'When does technology help learning, and when does it get in the way?',
    seniorQuestion: 'How should teaching and assessment respond to learners’ use of AI?',
    expectedPoints: [
      'Learning purpose first',
      'Safety and equal access',
      'Valid evidence of learning',
    ],
  },
];
