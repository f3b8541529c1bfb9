import type { Competency } from '../../../domain/interview/catalog.js';

export const TECHNICAL_COMPETENCIES: Competency[] = [
  {
    id: 'data.technical.sql',
    name: 'SQL',
    difficulty: 1,
    juniorQuestion: 'How do an inner join and a left join differ, and when does it matter?',
    seniorQuestion:
      'Revenue doubles after someone adds a join to a report. How do you diagnose it and stop it recurring?',
    expectedPoints: ['Unmatched rows', 'Grain and duplicate keys', 'Checking row counts'],
  },
  {
    id: 'data.technical.exploring_data',
    name: 'Exploring data',
    difficulty: 1,
    juniorQuestion: 'You are handed a dataset you have never seen. What do you do first?',
    seniorQuestion: 'How do you judge whether a new data source is fit for an important decision?',
    expectedPoints: [
      'Origin and meaning of fields',
      'Distributions and gaps',
      'Comparison with a trusted source',
    ],
  },
  {
    id: 'data.technical.summary_statistics',
    name: 'Summary statistics',
    difficulty: 1,
    juniorQuestion: 'When would you report the median rather than the mean?',
    seniorQuestion:
      'A rate rises in every segment but falls overall. How do you explain that to a director?',
    expectedPoints: [
      'The shape or mix of the data',
      'How an aggregate can mislead',
      'A concrete example',
    ],
  },
  {
    id: 'data.technical.visualisation',
    name: 'Visualisation',
    difficulty: 1,
    juniorQuestion: 'How do you choose the right chart for a finding?',
    seniorQuestion: 'How do you design a dashboard that executives will act on?',
    expectedPoints: ['The audience’s question', 'Honest scales', 'One clear message'],
  },
  {
    id: 'data.technical.missing_values',
    name: 'Missing values',
    difficulty: 1,
    juniorQuestion: 'A fifth of the values in a column are missing. What do you do?',
    seniorQuestion: 'How do you handle data that is missing for reasons related to the outcome?',
    expectedPoints: [
      'Why values are missing',
      'Bias from dropping or imputing',
      'Sensitivity checks',
    ],
  },
  {
    id: 'data.technical.defining_metrics',
    name: 'Defining metrics',
    difficulty: 2,
    juniorQuestion: 'How would you define an active user?',
    seniorQuestion:
      'Three teams report different figures for the same metric. How do you settle it for good?',
    expectedPoints: ['A link to the business goal', 'A precise definition', 'One owned source'],
  },
  {
    id: 'data.technical.investigating_a_change',
    name: 'Investigating a change',
    difficulty: 2,
    juniorQuestion: 'Yesterday’s sign-ups fell by a third. How do you investigate?',
    seniorQuestion:
      'Retention has drifted down for six months with no obvious cause. How do you structure the investigation?',
    expectedPoints: ['Ruling out data faults', 'Segments and cohorts', 'Testing explanations'],
  },
  {
    id: 'data.technical.experiments',
    name: 'Experiments',
    difficulty: 2,
    juniorQuestion: 'How would you test whether a new checkout page is better?',
    seniorQuestion:
      'A team wants to stop an experiment early because it looks significant. What do you advise?',
    expectedPoints: [
      'Randomisation and a primary metric',
      'Sample size set in advance',
      'False positives and effect size',
    ],
  },
  {
    id: 'data.technical.data_modelling',
    name: 'Data modelling',
    difficulty: 2,
    juniorQuestion: 'How would you organise sales data so that it is easy to analyse?',
    seniorQuestion:
      'How would you model a warehouse in which customer attributes change over time?',
    expectedPoints: ['A declared grain', 'Facts and dimensions', 'Keys and history'],
  },
  {
    id: 'data.technical.pipelines',
    name: 'Pipelines',
    difficulty: 2,
    juniorQuestion: 'How would you automate a report that you now build by hand each day?',
    seniorQuestion: 'How do you design a pipeline for late data and safe backfills?',
    expectedPoints: [
      'Repeatable, idempotent steps',
      'Scheduling and dependencies',
      'Quality checks and alerts',
    ],
  },
  {
    id: 'data.technical.overfitting',
    name: 'Overfitting',
    difficulty: 2,
    juniorQuestion: 'What is overfitting, and how would you spot it?',
    seniorQuestion: 'A model is excellent offline and poor in production. What do you suspect?',
    expectedPoints: [
      'Held-out evaluation',
      'Leakage or unrepresentative data',
      'A simple baseline',
    ],
  },
  {
    id: 'data.technical.model_evaluation',
    name: 'Model evaluation',
    difficulty: 3,
    juniorQuestion: 'Why can accuracy mislead when the event you predict is rare?',
    seniorQuestion:
      'How do you choose a model’s threshold when its two kinds of error have very different costs?',
    expectedPoints: ['Class balance', 'Precision and recall', 'The cost of each error'],
  },
  {
    id: 'data.technical.causal_inference',
    name: 'Causal inference',
    difficulty: 3,
    juniorQuestion: 'People who use a feature spend more. Does the feature cause that?',
    seniorQuestion: 'How would you estimate the effect of a change that cannot be randomised?',
    expectedPoints: [
      'Confounding and selection',
      'A credible comparison group',
      'Stated assumptions',
    ],
  },
  {
    id: 'data.technical.large_datasets',
    name: 'Large datasets',
    difficulty: 3,
    juniorQuestion: 'Your query takes an hour to run. How would you speed it up?',
    seniorQuestion: 'Warehouse costs have tripled in a year. How do you bring them down?',
    expectedPoints: [
      'Profiling first',
      'Scanning less through partitions',
      'Incremental processing',
    ],
  },
  {
    id: 'data.technical.data_privacy',
    name: 'Data privacy',
    difficulty: 3,
    juniorQuestion: 'What precautions would you take with data that identifies people?',
    seniorQuestion: 'How do you give analysts broad access while protecting personal data?',
    expectedPoints: [
      'Collecting only what is needed',
      'Access controls and retention',
      'Re-identification risk',
    ],
  },
];
