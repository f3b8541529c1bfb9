import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'marketing.product_launch',
    title: 'Product launch',
    juniorStatement: 'Plan the launch of a new alcohol-free drink in one city.',
    seniorStatement:
      'Design the national launch of an alcohol-free drink against established brands.',
    constraints: [
      'The launch is in twelve weeks.',
      'The first city has a budget of 50,000 pounds.',
      'It sells online and in one supermarket chain.',
      'It costs a fifth more than rivals.',
    ],
    stages: {
      requirements: [
        {
          name: 'Launch audience',
          juniorQuestion: 'Who would you aim the drink at, and what would you want to know?',
          seniorQuestion: 'Which commercial objective and audience would you commit the launch to?',
          expectedPoints: ['A specific audience', 'Buying occasions', 'A measurable objective'],
        },
        {
          name: 'Competitors',
          juniorQuestion: 'How would you study the competition?',
          seniorQuestion: 'Where is the gap in this category, and how would you validate it?',
          expectedPoints: ['Rivals’ positions', 'Customer research', 'A credible difference'],
        },
      ],
      design: [
        {
          name: 'Launch plan',
          juniorQuestion: 'Take me through your plan before, during and after launch.',
          seniorQuestion: 'Outline the launch strategy across brand, retail and digital.',
          expectedPoints: ['One core message', 'Channels with clear roles', 'Phasing'],
        },
        {
          name: 'Launch budget',
          juniorQuestion: 'How would you divide the money?',
          seniorQuestion: 'How would you allocate the budget, and what would you hold back?',
          expectedPoints: [
            'Spend tied to goals',
            'Production and media',
            'A reserve for what works',
          ],
        },
      ],
      detail: [
        {
          name: 'Driving trial',
          juniorQuestion: 'How would you get someone to try it for the first time?',
          seniorQuestion: 'How would you drive trial without undermining the premium price?',
          expectedPoints: ['Sampling in context', 'A reason to buy', 'A route to repeat purchase'],
        },
        {
          name: 'Launch measurement',
          juniorQuestion: 'How would you track which activity works?',
          seniorQuestion: 'How would you measure the effect on sales in shops you don’t own?',
          expectedPoints: ['A baseline', 'Trackable activity', 'Comparison regions'],
        },
      ],
      scale: [
        {
          name: 'Wider launch',
          juniorQuestion: 'It works in one city. How do you take it to five?',
          seniorQuestion: 'How would you adapt the launch for three other countries?',
          expectedPoints: ['What transfers', 'Local insight', 'Supply and distribution'],
        },
        {
          name: 'Sustaining demand',
          juniorQuestion: 'How do you keep interest after the first month?',
          seniorQuestion: 'How do you move from launch spending to profitable growth?',
          expectedPoints: ['Repeat purchase', 'Fresh creative', 'Efficient channels'],
        },
      ],
      failure: [
        {
          name: 'Weak sales',
          juniorQuestion: 'After two weeks, sales are half the target. What do you do?',
          seniorQuestion:
            'Awareness is high, but the retailer threatens to drop you. What do you do?',
          expectedPoints: [
            'Locating the funnel problem',
            'Price and availability',
            'Reallocating quickly',
          ],
        },
        {
          name: 'Launch backlash',
          juniorQuestion: 'One of your adverts offends people. How do you respond?',
          seniorQuestion:
            'Your lead ambassador is caught in a scandal on launch day. What happens?',
          expectedPoints: ['Pausing activity', 'An honest response', 'A contingency plan'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'marketing.lead_generation',
    title: 'Lead generation',
    juniorStatement: 'Design a way to attract enquiries for a small-business accounting service.',
    seniorStatement: 'Design the demand generation system for a business services company.',
    constraints: [
      'The site has 20,000 visits a month.',
      'One per cent enquire.',
      'A customer pays 1,200 pounds a year.',
      'Sales can handle 400 leads a month.',
    ],
    stages: {
      requirements: [
        {
          name: 'Ideal customer',
          juniorQuestion: 'Who is the ideal customer, and how do they choose?',
          seniorQuestion: 'How would you work back from the revenue goal to a pipeline target?',
          expectedPoints: ['Customer profile', 'Buying journey', 'Conversion assumptions'],
        },
        {
          name: 'Lead quality',
          juniorQuestion: 'What makes an enquiry a good one?',
          seniorQuestion: 'What would you agree with sales about a qualified lead?',
          expectedPoints: ['Fit and intent', 'A shared definition', 'Follow-up commitments'],
        },
      ],
      design: [
        {
          name: 'Lead funnel',
          juniorQuestion: 'Take me from a stranger’s first visit to a sales call.',
          seniorQuestion: 'Outline how you would both create and capture demand.',
          expectedPoints: ['Suitable channels', 'A useful offer', 'Nurture and handover'],
        },
        {
          name: 'Lead content',
          juniorQuestion: 'Which content would you make first?',
          seniorQuestion:
            'Which content would you put behind a form, and which would you give away?',
          expectedPoints: ['Buyers’ questions', 'Stage of the journey', 'Reach against capture'],
        },
      ],
      detail: [
        {
          name: 'Conversion',
          juniorQuestion: 'Describe the landing page you would build.',
          seniorQuestion: 'How would you score and route leads?',
          expectedPoints: [
            'Evidence of buyer intent',
            'Little friction',
            'Testing against sales results',
          ],
        },
        {
          name: 'Nurture',
          juniorQuestion: 'What would you send someone who isn’t ready to buy?',
          seniorQuestion: 'How would you nurture several decision makers over six months?',
          expectedPoints: ['Consent', 'Relevant, timed content', 'Signals of readiness'],
        },
      ],
      scale: [
        {
          name: 'More leads',
          juniorQuestion: 'You need twice the leads. Where do you look?',
          seniorQuestion: 'Your best channel is saturated. Where does growth come from?',
          expectedPoints: ['Improving conversion', 'Testing new channels', 'Marginal cost'],
        },
        {
          name: 'Automation',
          juniorQuestion: 'What would you automate as enquiries grow?',
          seniorQuestion: 'How do you keep data and reporting reliable across regions?',
          expectedPoints: ['Routing and follow-up', 'Clean records', 'Common definitions'],
        },
      ],
      failure: [
        {
          name: 'Poor leads',
          juniorQuestion: 'Sales says your leads are no good. What do you do?',
          seniorQuestion: 'Leads are at a record high and revenue is down. How do you respond?',
          expectedPoints: [
            'Joint review of leads',
            'Conversion by source',
            'Changing targeting or incentives',
          ],
        },
        {
          name: 'Lost channel',
          juniorQuestion: 'Your emails start going to spam. What do you do?',
          seniorQuestion: 'Your main channel stops delivering overnight. What is the plan?',
          expectedPoints: ['Diagnosing the cause', 'Short-term alternatives', 'Less dependence'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'marketing.loyalty_programme',
    title: 'Loyalty programme',
    juniorStatement: 'Design a loyalty scheme for a small chain of coffee shops.',
    seniorStatement: 'Design a loyalty and retention programme for a national coffee chain.',
    constraints: [
      'The average spend is five pounds.',
      'Most customers visit less than twice a month.',
      'Rewards may cost three per cent of sales.',
    ],
    stages: {
      requirements: [
        {
          name: 'Loyalty goal',
          juniorQuestion: 'What should the scheme get customers to do?',
          seniorQuestion: 'Which customers’ behaviour is worth paying to change?',
          expectedPoints: ['A target behaviour', 'Customer segments', 'Additional profit'],
        },
        {
          name: 'Loyalty research',
          juniorQuestion: 'How would you find out what customers would value?',
          seniorQuestion: 'What evidence would you need before funding the programme?',
          expectedPoints: ['Purchase data', 'Customer research', 'A pilot'],
        },
      ],
      design: [
        {
          name: 'Reward design',
          juniorQuestion: 'How would customers join, earn and claim rewards?',
          seniorQuestion: 'Compare points, tiers and subscription, and choose one.',
          expectedPoints: ['Simple rules', 'An attainable reward', 'Affordable cost'],
        },
        {
          name: 'Recruiting members',
          juniorQuestion: 'How would you promote the scheme?',
          seniorQuestion: 'How would you launch it through shop staff and your own channels?',
          expectedPoints: ['Easy sign-up', 'Staff involvement', 'A clear benefit'],
        },
      ],
      detail: [
        {
          name: 'Member messages',
          juniorQuestion: 'What would you send a new member in their first month?',
          seniorQuestion: 'How would you personalise offers without being intrusive?',
          expectedPoints: ['Relevant triggers', 'Consent', 'Limits on frequency'],
        },
        {
          name: 'Loyalty return',
          juniorQuestion: 'How would you tell whether it pays for itself?',
          seniorQuestion:
            'How do you separate the programme’s effect from loyal customers choosing to join?',
          expectedPoints: ['A control group', 'Extra visits and margin', 'Full reward costs'],
        },
      ],
      scale: [
        {
          name: 'More members',
          juniorQuestion: 'Membership grows tenfold. What needs to change?',
          seniorQuestion: 'How would you extend the programme to franchises and partners?',
          expectedPoints: ['Automation', 'Who funds rewards', 'A consistent experience'],
        },
        {
          name: 'Lapsed members',
          juniorQuestion: 'Many members stop coming. How do you win them back?',
          seniorQuestion: 'How do you keep a mature programme fresh without raising its cost?',
          expectedPoints: ['Reasons for lapsing', 'Targeted offers', 'Testing'],
        },
      ],
      failure: [
        {
          name: 'Costly rewards',
          juniorQuestion: 'Rewards cost twice what you planned. What do you do?',
          seniorQuestion: 'You must make the rewards less generous. How do you manage it?',
          expectedPoints: ['Finding the cause', 'Fair notice', 'Honouring earned rewards'],
        },
        {
          name: 'Wrong offer',
          juniorQuestion: 'An offer goes to everyone by mistake. What do you do?',
          seniorQuestion: 'Members’ details are exposed. What is marketing’s part in the response?',
          expectedPoints: ['Containment', 'Honest communication', 'Stronger checks'],
        },
      ],
    },
  }),
];
