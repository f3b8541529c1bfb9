import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'product.customer_onboarding',
    title: 'Customer onboarding',
    juniorStatement: 'Design the first week for new users of a budgeting app.',
    seniorStatement: 'Design the activation strategy for a budgeting app with free and paid plans.',
    constraints: [
      'There are 50,000 sign-ups a month.',
      'Four in ten link a bank account.',
      'One in five returns after a week.',
      'You have one team for a quarter.',
    ],
    stages: {
      requirements: [
        {
          name: 'Target users',
          juniorQuestion: 'Who are the new users, and what do they hope to achieve?',
          seniorQuestion: 'Which segment would you activate first, and why?',
          expectedPoints: ['Distinct segments', 'Their goals', 'A reasoned focus'],
        },
        {
          name: 'Activation goal',
          juniorQuestion: 'How would you define a successful first week?',
          seniorQuestion: 'How would you prove that your activation metric leads to retention?',
          expectedPoints: [
            'A moment of real value',
            'A measurable definition',
            'A link to retention',
          ],
        },
      ],
      design: [
        {
          name: 'First experience',
          juniorQuestion: 'Take me from sign-up to the first useful moment.',
          seniorQuestion: 'Compare two approaches to activation, and choose one.',
          expectedPoints: ['A short path to value', 'Removing friction', 'Building trust'],
        },
        {
          name: 'Release scope',
          juniorQuestion: 'What would you build first?',
          seniorQuestion: 'How would you sequence the quarter’s bets?',
          expectedPoints: ['The largest drop-off', 'Impact against effort', 'Early learning'],
        },
      ],
      detail: [
        {
          name: 'Bank linking',
          juniorQuestion: 'Many people stop at linking their bank. What would you try?',
          seniorQuestion: 'How would you trade bank linking against showing value without it?',
          expectedPoints: [
            'Research into the cause',
            'Alternatives and reassurance',
            'A measured test',
          ],
        },
        {
          name: 'Upgrade timing',
          juniorQuestion: 'When would you mention the paid plan?',
          seniorQuestion: 'How would you test where the paywall belongs?',
          expectedPoints: ['Value before payment', 'Conversion and retention', 'Honest terms'],
        },
      ],
      scale: [
        {
          name: 'Wider audience',
          juniorQuestion: 'A campaign brings very different users. What changes?',
          seniorQuestion: 'How do you adapt onboarding for five countries with one team?',
          expectedPoints: ['Needs by segment', 'A common core', 'Cohort measurement'],
        },
        {
          name: 'Support load',
          juniorQuestion: 'Support questions grow with sign-ups. What do you do?',
          seniorQuestion:
            'How do you stop other teams from crowding onboarding with their features?',
          expectedPoints: [
            'Evidence of friction',
            'Clear ownership',
            'Protecting the core journey',
          ],
        },
      ],
      failure: [
        {
          name: 'No improvement',
          juniorQuestion: 'Your new flow changes nothing. What next?',
          seniorQuestion: 'Activation rises but paid retention falls. What do you do?',
          expectedPoints: ['Checking the data', 'Revisiting assumptions', 'Iterating or reverting'],
        },
        {
          name: 'Partner outage',
          juniorQuestion: 'Bank linking is down for a day. What do new users see?',
          seniorQuestion: 'Your bank data provider withdraws. What is the plan?',
          expectedPoints: ['An honest message', 'A fallback', 'Bringing users back'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'product.tutoring_marketplace',
    title: 'Tutoring marketplace',
    juniorStatement: 'Design a service that helps parents find and book a tutor.',
    seniorStatement: 'Design a tutoring marketplace and its route to profitability.',
    constraints: [
      'You launch in one city.',
      'Most learners are under eighteen.',
      'Lessons cost about thirty pounds.',
      'A team of six has four months.',
    ],
    stages: {
      requirements: [
        {
          name: 'Marketplace needs',
          juniorQuestion: 'What do parents, learners and tutors each need?',
          seniorQuestion: 'Which side of this market is harder to win, and what follows from that?',
          expectedPoints: [
            'Needs of each side',
            'Existing alternatives',
            'A focused starting segment',
          ],
        },
        {
          name: 'Marketplace goals',
          juniorQuestion: 'How would you know the service was working?',
          seniorQuestion: 'Which measures would show a healthy marketplace?',
          expectedPoints: ['Successful matches', 'Repeat lessons', 'Unit economics'],
        },
      ],
      design: [
        {
          name: 'Booking journey',
          juniorQuestion: 'Take me from a parent’s search to the first lesson.',
          seniorQuestion: 'Outline the product and business model for launch.',
          expectedPoints: ['Matching', 'Booking and payment', 'A minimal scope'],
        },
        {
          name: 'First tutors',
          juniorQuestion: 'How would you attract the first tutors?',
          seniorQuestion: 'How would you solve the cold start on both sides?',
          expectedPoints: ['A narrow niche', 'Seeding supply', 'A reason to join'],
        },
      ],
      detail: [
        {
          name: 'Trust',
          juniorQuestion: 'How would a parent know that a tutor is safe and good?',
          seniorQuestion: 'How would you design vetting and safeguarding without choking supply?',
          expectedPoints: [
            'Identity and background checks',
            'Verified reviews',
            'A reporting route',
          ],
        },
        {
          name: 'Ranking',
          juniorQuestion: 'In what order would you show tutors?',
          seniorQuestion: 'How do you rank fairly between proven and new tutors?',
          expectedPoints: ['Fit and availability', 'Quality signals', 'Exposure for newcomers'],
        },
      ],
      scale: [
        {
          name: 'Expansion',
          juniorQuestion: 'How would you choose the second city?',
          seniorQuestion: 'What must be true before you expand nationally?',
          expectedPoints: ['Evidence of demand', 'A repeatable launch', 'Sustainable costs'],
        },
        {
          name: 'Seasonal demand',
          juniorQuestion: 'Demand triples before exams. What do you do?',
          seniorQuestion: 'How do you balance supply and demand through the year?',
          expectedPoints: ['Forecasting', 'Incentives for supply', 'Alternative lesson formats'],
        },
      ],
      failure: [
        {
          name: 'Leakage',
          juniorQuestion: 'Parents start paying tutors directly. What do you do?',
          seniorQuestion: 'Half of repeat lessons leave the platform. How do you change the model?',
          expectedPoints: ['Understanding why', 'Continuing value', 'Fee structure'],
        },
        {
          name: 'Safety incident',
          juniorQuestion: 'A parent reports a tutor’s behaviour. What should happen?',
          seniorQuestion:
            'A safeguarding incident reaches the press. How does the product respond?',
          expectedPoints: ['Protecting the child', 'Suspension and referral', 'Closing the gap'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'product.feedback_to_roadmap',
    title: 'Feedback to roadmap',
    juniorStatement:
      'Design a way for a product team to collect feedback and decide what to build.',
    seniorStatement: 'Design how eight product teams turn customer evidence into one roadmap.',
    constraints: [
      'A thousand comments arrive each month.',
      'They come from sales, support and reviews.',
      'Ten customers bring in two fifths of revenue.',
    ],
    stages: {
      requirements: [
        {
          name: 'Decisions served',
          juniorQuestion: 'Who gives feedback, and who needs to use it?',
          seniorQuestion: 'Which decisions should this process improve, and what is broken today?',
          expectedPoints: ['Sources and users', 'Current gaps', 'A clear goal'],
        },
        {
          name: 'Missing voices',
          juniorQuestion: 'Whose views might you never hear?',
          seniorQuestion: 'How would you correct for the loudest customers?',
          expectedPoints: ['Silent and lost users', 'Sampling bias', 'Proactive research'],
        },
      ],
      design: [
        {
          name: 'Feedback flow',
          juniorQuestion: 'Follow one comment from arrival to a decision.',
          seniorQuestion: 'Outline the planning cycle and who decides what.',
          expectedPoints: ['One intake', 'Grouping by problem', 'A named decision maker'],
        },
        {
          name: 'Evidence record',
          juniorQuestion: 'What would you record about each request?',
          seniorQuestion: 'How would you join feedback to usage and revenue?',
          expectedPoints: ['The underlying need', 'Customer segment', 'Frequency and severity'],
        },
      ],
      detail: [
        {
          name: 'Comparing requests',
          juniorQuestion: 'How would you compare two popular requests?',
          seniorQuestion: 'How do you weigh one large contract against many small customers?',
          expectedPoints: ['Strategic fit', 'Reach and value', 'Opportunity cost'],
        },
        {
          name: 'Closing the loop',
          juniorQuestion: 'What would you tell someone whose idea you declined?',
          seniorQuestion: 'What may sales promise customers about the roadmap?',
          expectedPoints: ['Honest status', 'Reasons', 'No unfunded commitments'],
        },
      ],
      scale: [
        {
          name: 'Feedback volume',
          juniorQuestion: 'Feedback grows tenfold. How do you keep up?',
          seniorQuestion: 'What would you automate, and where must people still read the feedback?',
          expectedPoints: ['Tagging and sampling', 'Checking accuracy', 'Keeping direct contact'],
        },
        {
          name: 'Shared priorities',
          juniorQuestion: 'A request needs three teams. How does it get done?',
          seniorQuestion: 'How do you settle priorities that cut across teams?',
          expectedPoints: ['Shared goals', 'Visible dependencies', 'One owner'],
        },
      ],
      failure: [
        {
          name: 'Unused feature',
          juniorQuestion: 'You build the top request and nobody uses it. Why might that be?',
          seniorQuestion: 'A year of roadmap delivery has moved no metric. What do you change?',
          expectedPoints: ['Request versus need', 'Earlier validation', 'Reviewing outcomes'],
        },
        {
          name: 'Bypassed process',
          juniorQuestion: 'Colleagues take requests straight to engineers. What do you do?',
          seniorQuestion: 'Executives keep overriding the process. How do you respond?',
          expectedPoints: ['Understanding why', 'Showing the trade-off', 'A route for urgent work'],
        },
      ],
    },
  }),
];
