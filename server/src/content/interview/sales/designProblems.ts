import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'sales.new_territory',
    title: 'New territory',
    juniorStatement:
      'Plan how you would win the first customers for a workplace catering service in a new city.',
    seniorStatement:
      'Design the sales organisation and plan for taking a workplace catering service into a new region.',
    constraints: [
      'There are 2,000 possible customers.',
      'A contract averages 20,000 pounds a year.',
      'A sale takes three months.',
      'One qualified opportunity in five closes.',
    ],
    stages: {
      requirements: [
        {
          name: 'Territory market',
          juniorQuestion: 'Which companies would you approach first, and why?',
          seniorQuestion: 'How would you size and segment the region?',
          expectedPoints: ['An ideal customer profile', 'Potential value', 'Likelihood of winning'],
        },
        {
          name: 'Territory target',
          juniorQuestion: 'How many opportunities would you need to win ten contracts?',
          seniorQuestion: 'Which first-year target would you commit to, and on what assumptions?',
          expectedPoints: ['Working back from win rate', 'Length of the cycle', 'Selling capacity'],
        },
      ],
      design: [
        {
          name: 'Sales process',
          juniorQuestion: 'Take me through your steps from first contact to contract.',
          seniorQuestion: 'Outline the sales motion and the roles you would hire.',
          expectedPoints: ['Defined stages', 'Criteria for moving on', 'Clear ownership'],
        },
        {
          name: 'Routes to market',
          juniorQuestion: 'How would you divide your week between ways of finding customers?',
          seniorQuestion: 'How would you balance direct sales, partners and inbound leads?',
          expectedPoints: ['Several sources', 'Cost and yield', 'Regular review'],
        },
      ],
      detail: [
        {
          name: 'Outreach',
          juniorQuestion: 'Describe your first three contacts with one prospect.',
          seniorQuestion: 'How would you win the first flagship customer without local references?',
          expectedPoints: ['A tailored message', 'Credible proof', 'A low-risk next step'],
        },
        {
          name: 'Pipeline review',
          juniorQuestion: 'Which numbers would you check each week?',
          seniorQuestion: 'How would you run the weekly pipeline review?',
          expectedPoints: ['Leading indicators', 'Stage conversion', 'Actions on stuck deals'],
        },
      ],
      scale: [
        {
          name: 'Territory growth',
          juniorQuestion: 'You have more leads than you can handle. What do you do?',
          seniorQuestion: 'How would you grow from two sellers to twelve?',
          expectedPoints: [
            'Prioritised accounts',
            'A repeatable playbook',
            'Capacity and ramp time',
          ],
        },
        {
          name: 'Referrals',
          juniorQuestion: 'How would you turn early customers into more customers?',
          seniorQuestion: 'How would you divide territories and quotas fairly as you grow?',
          expectedPoints: ['Evidence from early wins', 'Account potential', 'Clear incentives'],
        },
      ],
      failure: [
        {
          name: 'Behind plan',
          juniorQuestion: 'After three months you have closed nothing. What do you do?',
          seniorQuestion:
            'At the half year, the region is at forty per cent of plan. What do you change?',
          expectedPoints: ['Finding the weak stage', 'Buyer feedback', 'An honest new forecast'],
        },
        {
          name: 'Price war',
          juniorQuestion: 'A local rival undercuts you. How do you respond?',
          seniorQuestion:
            'The market leader offers your prospects six months free. What is your response?',
          expectedPoints: ['Value over price', 'Focus on best-fit buyers', 'Discount discipline'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'sales.renewals',
    title: 'Renewals',
    juniorStatement: 'Design a routine for keeping and renewing fifty customer accounts.',
    seniorStatement: 'Design the renewal and expansion process for two thousand business accounts.',
    constraints: [
      'Contracts last one year.',
      'One customer in five leaves each year.',
      'The largest tenth bring in half the revenue.',
    ],
    stages: {
      requirements: [
        {
          name: 'Reasons for leaving',
          juniorQuestion: 'How would you find out why customers leave?',
          seniorQuestion: 'How would you analyse churn before designing anything?',
          expectedPoints: [
            'Talking to lost customers',
            'Patterns by segment',
            'Preventable causes',
          ],
        },
        {
          name: 'Retention goals',
          juniorQuestion: 'What would you aim for, and how would you measure it?',
          seniorQuestion: 'Which retention targets would you set, and who would own them?',
          expectedPoints: ['Customer and revenue retention', 'A baseline', 'Clear ownership'],
        },
      ],
      design: [
        {
          name: 'Account year',
          juniorQuestion: 'Take me through a year of contact with one customer.',
          seniorQuestion: 'Outline the coverage model from signature to renewal.',
          expectedPoints: ['Good onboarding', 'Reviews of value', 'An early renewal conversation'],
        },
        {
          name: 'Account tiers',
          juniorQuestion: 'Would you treat all your accounts alike?',
          seniorQuestion: 'How would you divide responsibility between sales and customer success?',
          expectedPoints: ['Value and potential', 'Suitable service levels', 'Clean handovers'],
        },
      ],
      detail: [
        {
          name: 'Account health',
          juniorQuestion: 'Which signs would tell you that a customer might leave?',
          seniorQuestion: 'How would you build and validate an account health score?',
          expectedPoints: ['Usage and engagement', 'Changes of contact', 'Action on each signal'],
        },
        {
          name: 'Price rise',
          juniorQuestion: 'How would you tell a customer about a price rise?',
          seniorQuestion: 'How would you introduce an eight per cent rise across the base?',
          expectedPoints: ['Notice', 'Evidence of value', 'Limits on concessions'],
        },
      ],
      scale: [
        {
          name: 'More accounts',
          juniorQuestion: 'Your accounts double. How do you cope?',
          seniorQuestion: 'How do you renew the smallest thousand accounts profitably?',
          expectedPoints: ['Segmentation', 'Automated routine contact', 'Time spent on risk'],
        },
        {
          name: 'Expansion',
          juniorQuestion: 'How would you spot a chance to sell more?',
          seniorQuestion: 'How would you make expansion a predictable source of revenue?',
          expectedPoints: ['Customer outcomes first', 'Buying triggers', 'A tracked pipeline'],
        },
      ],
      failure: [
        {
          name: 'Notice given',
          juniorQuestion: 'Your biggest customer says they are leaving. What do you do?',
          seniorQuestion: 'Three top accounts go out to tender together. How do you respond?',
          expectedPoints: ['The real reason', 'Senior involvement', 'A credible recovery plan'],
        },
        {
          name: 'Broken promise',
          juniorQuestion:
            'A customer was promised something that we can’t deliver. What do you do?',
          seniorQuestion: 'Overselling is driving churn. How do you stop it?',
          expectedPoints: ['Honesty', 'A fair remedy', 'Fixing incentives and handover'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'sales.inbound_enquiries',
    title: 'Inbound enquiries',
    juniorStatement: 'Design how a solar panel installer turns enquiries into orders.',
    seniorStatement: 'Design the inbound sales operation for a national solar panel installer.',
    constraints: [
      'There are 600 enquiries a month.',
      'The first reply takes two days.',
      'One in twenty buys.',
      'Each site survey costs 150 pounds.',
    ],
    stages: {
      requirements: [
        {
          name: 'Buyer needs',
          juniorQuestion: 'What does someone need before they will buy solar panels?',
          seniorQuestion: 'How would you find where the current funnel loses the most revenue?',
          expectedPoints: ['Buyers’ concerns', 'Evidence by stage', 'Value of improvement'],
        },
        {
          name: 'Response goals',
          juniorQuestion: 'How quickly should you reply, and why?',
          seniorQuestion: 'Which service levels would you agree with marketing and installation?',
          expectedPoints: ['Speed of first contact', 'Capacity', 'Shared measures'],
        },
      ],
      design: [
        {
          name: 'Enquiry flow',
          juniorQuestion: 'Take me from a web enquiry to a signed order.',
          seniorQuestion: 'Outline the stages, roles and handovers for inbound sales.',
          expectedPoints: ['Prompt qualification', 'Survey and proposal', 'Scheduled follow-up'],
        },
        {
          name: 'Lead routing',
          juniorQuestion: 'How would you decide whom to call first?',
          seniorQuestion: 'How would you route leads fairly and profitably?',
          expectedPoints: ['Fit and intent', 'Availability', 'One owner'],
        },
      ],
      detail: [
        {
          name: 'Survey qualification',
          juniorQuestion: 'What would you ask before booking a survey?',
          seniorQuestion: 'How would you cut wasted surveys without losing good buyers?',
          expectedPoints: [
            'Property suitability',
            'Decision makers and budget',
            'Checking against outcomes',
          ],
        },
        {
          name: 'Proposal',
          juniorQuestion: 'What would go in your proposal?',
          seniorQuestion: 'Which rules would govern discounts and savings claims?',
          expectedPoints: [
            'Honest savings assumptions',
            'Clear price and terms',
            'Approval limits',
          ],
        },
      ],
      scale: [
        {
          name: 'Enquiry surge',
          juniorQuestion: 'Enquiries triple after an energy price rise. What do you do?',
          seniorQuestion: 'How do you scale for a surge that may not last?',
          expectedPoints: ['Triage', 'Flexible capacity', 'Honest lead times'],
        },
        {
          name: 'Consistent selling',
          juniorQuestion: 'How would you share what works with new colleagues?',
          seniorQuestion:
            'Your best seller converts three times the average. How do you spread that?',
          expectedPoints: ['Reviewing calls', 'A playbook', 'Coaching'],
        },
      ],
      failure: [
        {
          name: 'Cancellations',
          juniorQuestion: 'Many customers cancel soon after signing. What do you check?',
          seniorQuestion: 'Complaints suggest pressure selling. How do you respond?',
          expectedPoints: [
            'Listening to customers',
            'Cancellation rights',
            'Correcting behaviour and incentives',
          ],
        },
        {
          name: 'Lost enquiries',
          juniorQuestion: 'You find a week of enquiries that nobody answered. What do you do?',
          seniorQuestion: 'Installation is booked up for six months. What does sales do?',
          expectedPoints: ['Honest contact', 'Prioritised recovery', 'An early warning next time'],
        },
      ],
    },
  }),
];
