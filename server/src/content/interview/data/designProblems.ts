import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'data.sales_reporting_platform',
    title: 'Sales reporting platform',
    juniorStatement: 'Design the data flow behind a retailer’s daily sales dashboard.',
    seniorStatement:
      'Design an analytics platform that a multinational retailer can trust for trading and finance.',
    constraints: [
      'There are 300 shops and a website.',
      'Five million sales lines arrive each day.',
      'Reports are due by seven each morning.',
      'Some shops send data two days late.',
    ],
    stages: {
      requirements: [
        {
          name: 'Reporting needs',
          juniorQuestion: 'Who will use the dashboard, and what would you ask them?',
          seniorQuestion: 'How do trading and finance differ in what they need from this data?',
          expectedPoints: ['Decisions supported', 'Freshness and accuracy', 'Agreed definitions'],
        },
        {
          name: 'Sources',
          juniorQuestion: 'Which data would you need, and where would it come from?',
          seniorQuestion: 'What would you agree with the owners of each source?',
          expectedPoints: ['Sales, returns and products', 'Formats and timing', 'Ownership'],
        },
      ],
      design: [
        {
          name: 'Data flow',
          juniorQuestion: 'Follow one sale from the till to the dashboard.',
          seniorQuestion: 'Outline the platform’s layers, and justify batch or streaming.',
          expectedPoints: ['Raw ingestion', 'Tested transformations', 'A reporting layer'],
        },
        {
          name: 'Sales model',
          juniorQuestion: 'Which tables would you build?',
          seniorQuestion:
            'How would you model returns, currencies and changing product categories?',
          expectedPoints: ['Grain of the sales table', 'Shared dimensions', 'Preserved history'],
        },
      ],
      detail: [
        {
          name: 'Late data',
          juniorQuestion: 'A shop sends Monday’s sales on Wednesday, twice. What happens?',
          seniorQuestion:
            'How do you absorb late corrections without silently changing closed periods?',
          expectedPoints: [
            'Event date versus load date',
            'Deduplication by key',
            'Controlled restatement',
          ],
        },
        {
          name: 'Validation',
          juniorQuestion: 'How would you check that the totals are right?',
          seniorQuestion: 'Which checks should block publication, and which should only warn?',
          expectedPoints: [
            'Reconciliation to source',
            'Completeness and uniqueness',
            'Thresholds by impact',
          ],
        },
      ],
      scale: [
        {
          name: 'Growing volume',
          juniorQuestion: 'The dashboard slows as history grows. What do you do?',
          seniorQuestion: 'Volume grows tenfold and trading wants hourly figures. What changes?',
          expectedPoints: ['Partitioning', 'Incremental loads', 'Pre-aggregation'],
        },
        {
          name: 'Self-service',
          juniorQuestion: 'Fifty people want their own reports. How do you help them?',
          seniorQuestion:
            'How do you open the platform to hundreds of analysts without conflicting numbers?',
          expectedPoints: ['Curated datasets', 'Shared metric definitions', 'Access control'],
        },
      ],
      failure: [
        {
          name: 'Failed load',
          juniorQuestion: 'The overnight load fails. What do you do?',
          seniorQuestion:
            'A source changed silently and a month of reports is wrong. How do you recover?',
          expectedPoints: ['Telling users', 'A safe rerun or backfill', 'Detection next time'],
        },
        {
          name: 'Disputed figures',
          juniorQuestion: 'Finance says your total is wrong. How do you respond?',
          seniorQuestion: 'How would you trace any published number back to its source?',
          expectedPoints: ['Comparing definitions', 'Lineage', 'A documented reconciliation'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'data.fraud_detection',
    title: 'Fraud detection',
    juniorStatement: 'Design a way to flag suspicious orders for an online shop.',
    seniorStatement: 'Design a real-time fraud detection system for a payments company.',
    constraints: [
      'There are two million payments a day.',
      'One in a thousand is fraudulent.',
      'Confirmation can take sixty days.',
      'Reviewers can check 500 cases a day.',
    ],
    stages: {
      requirements: [
        {
          name: 'Objective',
          juniorQuestion: 'What would success look like for fraud detection?',
          seniorQuestion: 'How would you express the fraud objective in money and customer harm?',
          expectedPoints: ['Losses prevented', 'Cost of false alarms', 'Decision time'],
        },
        {
          name: 'Labels',
          juniorQuestion: 'Which data would you ask for?',
          seniorQuestion: 'How do delayed and biased fraud labels shape your approach?',
          expectedPoints: [
            'Payment history',
            'Confirmed outcomes',
            'Unknown outcomes of blocked payments',
          ],
        },
      ],
      design: [
        {
          name: 'Scoring flow',
          juniorQuestion: 'Describe how an order gets approved, reviewed or blocked.',
          seniorQuestion: 'Outline the training and serving paths for fraud scoring.',
          expectedPoints: ['Features and a score', 'Decision thresholds', 'Feedback from outcomes'],
        },
        {
          name: 'Rules or model',
          juniorQuestion: 'Would you start with rules or a model, and why?',
          seniorQuestion: 'How would you combine rules, models and human review?',
          expectedPoints: ['A simple baseline', 'Explainability', 'Speed of adaptation'],
        },
      ],
      detail: [
        {
          name: 'Features',
          juniorQuestion: 'Which signals might suggest fraud?',
          seniorQuestion: 'How do you keep features identical in training and serving?',
          expectedPoints: [
            'Behaviour against history',
            'Only data known at the time',
            'Shared feature definitions',
          ],
        },
        {
          name: 'Evaluation',
          juniorQuestion: 'How would you test the system before using it?',
          seniorQuestion: 'How would you validate a new fraud model and roll it out?',
          expectedPoints: ['A split by time', 'Precision and recall', 'A shadow run'],
        },
      ],
      scale: [
        {
          name: 'Review capacity',
          juniorQuestion: 'You flag more orders than staff can review. What now?',
          seniorQuestion: 'Traffic rises tenfold for a day. How do scoring and review cope?',
          expectedPoints: ['Ranking by expected loss', 'Adjustable thresholds', 'Capacity limits'],
        },
        {
          name: 'New markets',
          juniorQuestion: 'The shop opens in a new country. Will your approach still work?',
          seniorQuestion: 'How do you cover a new market that has no labelled history?',
          expectedPoints: [
            'Different behaviour',
            'Cautious starting rules',
            'Monitoring by segment',
          ],
        },
      ],
      failure: [
        {
          name: 'Drift',
          juniorQuestion: 'Fraudsters change their methods. How would you notice?',
          seniorQuestion: 'How do you detect model decay before the labels arrive?',
          expectedPoints: ['Input and score monitoring', 'Early signals from review', 'Retraining'],
        },
        {
          name: 'Unfair blocking',
          juniorQuestion: 'Honest customers complain of being blocked. What do you do?',
          seniorQuestion:
            'False declines are concentrated in one customer group. How do you respond?',
          expectedPoints: ['Error rates by group', 'Finding the cause', 'A route to appeal'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'data.experiment_platform',
    title: 'Experiment platform',
    juniorStatement: 'Design a way for a website team to run A/B tests and trust the results.',
    seniorStatement: 'Design an experimentation platform shared by forty product teams.',
    constraints: [
      'There are two million weekly visitors.',
      'Four per cent buy something.',
      'People use several devices.',
      'Results are needed daily.',
    ],
    stages: {
      requirements: [
        {
          name: 'Experiment needs',
          juniorQuestion: 'What would you need to know before the first test?',
          seniorQuestion: 'Which guarantees must an experimentation platform give its teams?',
          expectedPoints: ['Hypothesis and metric', 'Valid comparisons', 'Decision rules'],
        },
        {
          name: 'Sample size',
          juniorQuestion: 'What decides how long a test must run?',
          seniorQuestion: 'How do you serve teams with too little traffic to detect small effects?',
          expectedPoints: ['Baseline and variance', 'Smallest useful effect', 'Statistical power'],
        },
      ],
      design: [
        {
          name: 'Platform outline',
          juniorQuestion: 'Follow a visitor from seeing a variant to appearing in the results.',
          seniorQuestion: 'Outline assignment, logging and analysis across the platform.',
          expectedPoints: ['Random assignment', 'Exposure logging', 'Joining to outcomes'],
        },
        {
          name: 'Event data',
          juniorQuestion: 'What would you record for each visitor?',
          seniorQuestion: 'How would you define metrics once for every experiment?',
          expectedPoints: ['Stable identifiers', 'Timestamps and variant', 'Versioned definitions'],
        },
      ],
      detail: [
        {
          name: 'Assignment',
          juniorQuestion: 'How do you make sure a visitor always sees the same version?',
          seniorQuestion:
            'How do you choose the unit of randomisation when users affect each other?',
          expectedPoints: [
            'Deterministic assignment',
            'The right unit',
            'Contamination between groups',
          ],
        },
        {
          name: 'Results',
          juniorQuestion: 'What would the results page show?',
          seniorQuestion: 'How do you guard against peeking and multiple comparisons?',
          expectedPoints: [
            'Effect size and interval',
            'Guardrail metrics',
            'Control of false positives',
          ],
        },
      ],
      scale: [
        {
          name: 'Concurrent tests',
          juniorQuestion: 'Two teams want to test the same page. What do you do?',
          seniorQuestion: 'How do you run three hundred experiments at once?',
          expectedPoints: [
            'Independent assignment',
            'Exclusion of conflicting tests',
            'Checking interactions',
          ],
        },
        {
          name: 'Automating analysis',
          juniorQuestion: 'You can no longer analyse each test by hand. What do you automate?',
          seniorQuestion: 'How do you keep daily computation affordable as experiments multiply?',
          expectedPoints: ['Standard analysis', 'Reused aggregates', 'Automatic validity checks'],
        },
      ],
      failure: [
        {
          name: 'Uneven groups',
          juniorQuestion: 'An even split comes out sixty to forty. What do you do?',
          seniorQuestion:
            'A sample ratio mismatch appears in many experiments. How do you respond?',
          expectedPoints: [
            'Withholding conclusions',
            'Checking assignment and logging',
            'Rerunning after the fix',
          ],
        },
        {
          name: 'Harmful variant',
          juniorQuestion: 'A variant is losing sales badly. What should happen?',
          seniorQuestion: 'Winning tests never add up to real growth. What do you investigate?',
          expectedPoints: [
            'Guardrails or holdouts',
            'Separating noise from effect',
            'A clear stop or review rule',
          ],
        },
      ],
    },
  }),
];
