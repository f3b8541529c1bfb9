import type { Competency } from '../../../domain/interview/catalog.js';

export const TECHNICAL_COMPETENCIES: Competency[] = [
  {
    id: 'product.technical.product_sense',
    name: 'Product sense',
    difficulty: 1,
    juniorQuestion: 'Choose a product you use often. What would you improve, and for whom?',
    seniorQuestion:
      'Choose a successful product. Where is it vulnerable, and what would you do about it?',
    expectedPoints: ['A target user', 'A real unmet need', 'A justified solution'],
  },
  {
    id: 'product.technical.discovery',
    name: 'Discovery',
    difficulty: 1,
    juniorQuestion: 'How would you find out what users really need?',
    seniorQuestion: 'How do you make continuous discovery part of several teams’ routine?',
    expectedPoints: [
      'Questions about past behaviour',
      'Several kinds of evidence',
      'Testing assumptions',
    ],
  },
  {
    id: 'product.technical.requirements',
    name: 'Requirements',
    difficulty: 1,
    juniorQuestion: 'What goes into a good user story?',
    seniorQuestion:
      'How do you brief a team on an ambiguous problem without dictating the solution?',
    expectedPoints: ['User and outcome', 'Testable success criteria', 'Clear scope'],
  },
  {
    id: 'product.technical.success_metrics',
    name: 'Success metrics',
    difficulty: 1,
    juniorQuestion: 'How would you measure the success of a new search feature?',
    seniorQuestion: 'How would you choose one guiding metric for a marketplace?',
    expectedPoints: ['A link to user value', 'Leading indicators', 'Guardrail metrics'],
  },
  {
    id: 'product.technical.working_with_engineers',
    name: 'Working with engineers',
    difficulty: 1,
    juniorQuestion:
      'An engineer says your feature will take three times as long as you hoped. What do you do?',
    seniorQuestion: 'Engineering wants a quarter for technical debt. How do you evaluate that?',
    expectedPoints: ['Understanding the reasons', 'Options on scope', 'A joint decision on value'],
  },
  {
    id: 'product.technical.prioritisation',
    name: 'Prioritisation',
    difficulty: 2,
    juniorQuestion: 'You have ten requests and time for three. How do you choose?',
    seniorQuestion: 'How do you divide investment between the core product, growth and new bets?',
    expectedPoints: [
      'Alignment with goals',
      'Impact, confidence and effort',
      'Explaining trade-offs',
    ],
  },
  {
    id: 'product.technical.first_versions',
    name: 'First versions',
    difficulty: 2,
    juniorQuestion: 'How would you decide what belongs in a first version?',
    seniorQuestion: 'How would you test a costly new product idea before funding a team?',
    expectedPoints: [
      'The riskiest assumption',
      'The smallest useful test',
      'Criteria for continuing',
    ],
  },
  {
    id: 'product.technical.roadmaps',
    name: 'Roadmaps',
    difficulty: 2,
    juniorQuestion: 'What is a roadmap for, and what would you put on it?',
    seniorQuestion:
      'Sales wants dates and your teams want flexibility. How do you run the roadmap?',
    expectedPoints: ['Outcomes and themes', 'Honest levels of certainty', 'Regular review'],
  },
  {
    id: 'product.technical.metric_diagnosis',
    name: 'Metric diagnosis',
    difficulty: 2,
    juniorQuestion: 'Use of your main feature fell by a fifth this week. What do you do?',
    seniorQuestion: 'Sign-ups are growing but revenue is flat. How do you diagnose that?',
    expectedPoints: ['Checking the data', 'Segments and funnel', 'Internal and external causes'],
  },
  {
    id: 'product.technical.experiments',
    name: 'Experiments',
    difficulty: 2,
    juniorQuestion: 'When would you run an A/B test, and how would you set it up?',
    seniorQuestion: 'A test lifts conversion but lowers retention. Do you ship it?',
    expectedPoints: ['A hypothesis', 'Primary and guardrail metrics', 'Long-term value'],
  },
  {
    id: 'product.technical.launches',
    name: 'Launches',
    difficulty: 2,
    juniorQuestion: 'What needs to be ready before a feature launches?',
    seniorQuestion: 'How would you launch a change that many existing customers will dislike?',
    expectedPoints: ['Readiness across teams', 'A staged rollout', 'Feedback and rollback'],
  },
  {
    id: 'product.technical.market_sizing',
    name: 'Market sizing',
    difficulty: 3,
    juniorQuestion: 'How would you estimate the market for a dog-walking app in one city?',
    seniorQuestion: 'How would you decide whether a neighbouring market is worth entering?',
    expectedPoints: ['Explicit assumptions', 'The reachable segment', 'A sense check'],
  },
  {
    id: 'product.technical.pricing',
    name: 'Pricing',
    difficulty: 3,
    juniorQuestion: 'How would you decide which features are free and which are paid?',
    seniorQuestion: 'How would you change the pricing model of an established product?',
    expectedPoints: ['Value and willingness to pay', 'Customer segments', 'Testing and churn risk'],
  },
  {
    id: 'product.technical.strategy',
    name: 'Strategy',
    difficulty: 3,
    juniorQuestion: 'A competitor launches the feature you were planning. What do you do?',
    seniorQuestion:
      'A much larger rival starts giving your core product away. What is your strategy?',
    expectedPoints: ['Effect on target customers', 'A defensible advantage', 'A clear choice'],
  },
  {
    id: 'product.technical.build_or_buy',
    name: 'Build or buy',
    difficulty: 3,
    juniorQuestion: 'How would you decide whether to build a feature or use a supplier’s?',
    seniorQuestion:
      'When should a capability become an internal platform rather than be bought in?',
    expectedPoints: ['Strategic importance', 'Total cost and time', 'Dependency risk'],
  },
];
