import type { Competency } from '../../../domain/interview/catalog.js';

export const TECHNICAL_COMPETENCIES: Competency[] = [
  {
    id: 'general.technical.core_skills',
    name: 'Core skills',
    difficulty: 1,
    juniorQuestion:
      'Which skills matter most in the {role} role, and how have you begun to build them?',
    seniorQuestion: 'What separates excellent {role} work from work that is merely competent?',
    expectedPoints: ['Skills specific to the role', 'Why they matter', 'Evidence from practice'],
  },
  {
    id: 'general.technical.tools_and_equipment',
    name: 'Tools and equipment',
    difficulty: 1,
    juniorQuestion:
      'Which tools or systems would you expect to use in the {role} role, and what for?',
    seniorQuestion:
      'How do you choose the tools or systems for your {role} work, and when do you replace them?',
    expectedPoints: ['The right tools named', 'Correct use', 'Their limits and costs'],
  },
  {
    id: 'general.technical.core_tasks',
    name: 'Core tasks',
    difficulty: 1,
    juniorQuestion: 'Take me through one routine task in the {role} job, step by step.',
    seniorQuestion: 'Take me through the most demanding piece of {role} work you have handled.',
    expectedPoints: ['Steps in a sensible order', 'The reason for each', 'Checks on the result'],
  },
  {
    id: 'general.technical.people_served',
    name: 'People served',
    difficulty: 1,
    juniorQuestion: 'Who relies on your work in the {role} role, and what do they need from you?',
    seniorQuestion:
      'How do you balance the competing demands of those who rely on your {role} work?',
    expectedPoints: ['Who is affected', 'Their different needs', 'Managing expectations'],
  },
  {
    id: 'general.technical.planning_work',
    name: 'Planning work',
    difficulty: 1,
    juniorQuestion: 'How would you plan a busy week in the {role} job?',
    seniorQuestion: 'How do you plan a year of {role} work, including its peaks?',
    expectedPoints: ['Priorities and dependencies', 'Realistic timing', 'Room for the unexpected'],
  },
  {
    id: 'general.technical.quality',
    name: 'Quality',
    difficulty: 2,
    juniorQuestion: 'How would you check that your {role} work had been done well?',
    seniorQuestion:
      'How do you keep {role} work to a consistent standard when others carry it out?',
    expectedPoints: ['A clear standard', 'Checks during the work', 'Acting on faults'],
  },
  {
    id: 'general.technical.rules_and_standards',
    name: 'Rules and standards',
    difficulty: 2,
    juniorQuestion: 'Which rules or standards apply to the {role} job, and why do they matter?',
    seniorQuestion: 'How do you keep your {role} work compliant as rules change?',
    expectedPoints: ['Relevant rules named', 'What they protect', 'Applying them day to day'],
  },
  {
    id: 'general.technical.risk',
    name: 'Risk',
    difficulty: 2,
    juniorQuestion: 'What are the main risks in the {role} job, and how would you reduce them?',
    seniorQuestion:
      'Which risk in {role} work is most often underestimated, and how do you control it?',
    expectedPoints: ['Specific risks', 'Likelihood and severity', 'Prevention and reporting'],
  },
  {
    id: 'general.technical.diagnosing_problems',
    name: 'Diagnosing problems',
    difficulty: 2,
    juniorQuestion: 'What commonly goes wrong in {role} work, and how would you find the cause?',
    seniorQuestion:
      'Describe a problem in {role} work whose obvious explanation was wrong. How did you diagnose it?',
    expectedPoints: ['Gathering facts', 'Ruling out causes', 'Confirming the fix'],
  },
  {
    id: 'general.technical.records',
    name: 'Records',
    difficulty: 2,
    juniorQuestion: 'What records would you keep in the {role} job, and why?',
    seniorQuestion: 'How do you use the records from your {role} work to make better decisions?',
    expectedPoints: [
      'Accurate, timely records',
      'Appropriate confidentiality',
      'Use in handover or review',
    ],
  },
  {
    id: 'general.technical.measuring_results',
    name: 'Measuring results',
    difficulty: 2,
    juniorQuestion: 'How would you know that you were succeeding in the {role} role?',
    seniorQuestion:
      'Which measures would you use to judge {role} performance, and how can they mislead?',
    expectedPoints: ['Outcomes as well as activity', 'A baseline', 'Acting on the findings'],
  },
  {
    id: 'general.technical.costs_and_resources',
    name: 'Costs and resources',
    difficulty: 3,
    juniorQuestion:
      'Where can time or money be wasted in {role} work, and what would you do about it?',
    seniorQuestion:
      'If the budget for your {role} work fell by a fifth, what would you change and what would you protect?',
    expectedPoints: ['The main costs', 'Protecting safety and quality', 'Reasoned trade-offs'],
  },
  {
    id: 'general.technical.professional_judgement',
    name: 'Professional judgement',
    difficulty: 3,
    juniorQuestion:
      'In the {role} role, which decisions would you make yourself, and which would you refer upwards?',
    seniorQuestion:
      'When is standard practice the wrong answer in {role} work, and how do you decide?',
    expectedPoints: ['Limits of authority', 'Weighing consequences', 'Recording the reasons'],
  },
  {
    id: 'general.technical.improving_practice',
    name: 'Improving practice',
    difficulty: 3,
    juniorQuestion:
      'If you could improve one thing about how {role} work is done, what would it be?',
    seniorQuestion: 'How would you introduce a better method to experienced {role} colleagues?',
    expectedPoints: ['A specific problem', 'A small trial', 'Measuring the benefit'],
  },
  {
    id: 'general.technical.future_of_the_field',
    name: 'Future of the field',
    difficulty: 3,
    juniorQuestion: 'What is changing in the {role} job, and how will you keep up?',
    seniorQuestion:
      'How will the {role} role change over five years, and how should an employer prepare?',
    expectedPoints: ['A real trend', 'Its practical effect', 'A considered response'],
  },
];
