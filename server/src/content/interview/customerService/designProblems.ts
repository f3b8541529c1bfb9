import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'customer_service.support_desk',
    title: 'Support desk',
    juniorStatement: 'Design how a small online shop answers its customers.',
    seniorStatement: 'Design a support operation for a retailer with a million customers.',
    constraints: [
      'There are 500 contacts a day.',
      'Two in five ask where an order is.',
      'The first reply takes two days.',
      'Mondays are twice as busy.',
    ],
    stages: {
      requirements: [
        {
          name: 'Contact reasons',
          juniorQuestion: 'What would you want to know about why customers get in touch?',
          seniorQuestion: 'How would you analyse demand before designing the support model?',
          expectedPoints: ['Reasons and volumes', 'Peaks', 'Customer expectations'],
        },
        {
          name: 'Service levels',
          juniorQuestion: 'What would you promise customers about replies?',
          seniorQuestion: 'How would you set service levels that the budget can sustain?',
          expectedPoints: ['Targets by urgency', 'Resolution as well as speed', 'Staffing needed'],
        },
      ],
      design: [
        {
          name: 'Contact flow',
          juniorQuestion: 'Follow one question from arrival to resolution.',
          seniorQuestion: 'Outline the channels, tiers and ownership of cases.',
          expectedPoints: ['One case record', 'Triage', 'Confirmed resolution'],
        },
        {
          name: 'Self-service',
          juniorQuestion: 'What could customers solve for themselves?',
          seniorQuestion: 'Where would self-service and automation fit in your model?',
          expectedPoints: ['Common simple requests', 'Proactive updates', 'Access to a person'],
        },
      ],
      detail: [
        {
          name: 'Reply quality',
          juniorQuestion: 'What would a good reply about a late order say?',
          seniorQuestion: 'How would you design quality reviews that improve behaviour?',
          expectedPoints: ['Accuracy and empathy', 'A clear next step', 'Consistent standards'],
        },
        {
          name: 'Staffing',
          juniorQuestion: 'How would you arrange cover through the week?',
          seniorQuestion: 'How would you forecast and schedule staff?',
          expectedPoints: ['Demand by hour', 'Handling time', 'Breaks and absence'],
        },
      ],
      scale: [
        {
          name: 'Contact surge',
          juniorQuestion: 'Contacts triple before Christmas. How do you prepare?',
          seniorQuestion: 'How would you move to round-the-clock service in four languages?',
          expectedPoints: ['Forecasting', 'Trained extra capacity', 'Reducing avoidable contact'],
        },
        {
          name: 'New agents',
          juniorQuestion: 'How would you get new colleagues ready quickly?',
          seniorQuestion: 'How would you keep quality if you outsourced half the work?',
          expectedPoints: ['A knowledge base', 'Supervised practice', 'Shared quality measures'],
        },
      ],
      failure: [
        {
          name: 'Mass incident',
          juniorQuestion: 'Hundreds of orders are delayed at once. What do you do?',
          seniorQuestion: 'Every customer has been charged twice. How do you run the response?',
          expectedPoints: [
            'Proactive communication',
            'One accurate message',
            'Priority for those worst affected',
          ],
        },
        {
          name: 'Falling satisfaction',
          juniorQuestion: 'Replies are quick but customers are unhappy. What do you check?',
          seniorQuestion: 'Satisfaction and staff retention are both falling. Where do you start?',
          expectedPoints: ['Reading real cases', 'Listening to staff', 'Correcting targets'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'customer_service.complaint_handling',
    title: 'Complaint handling',
    juniorStatement: 'Design how a hotel handles guests’ complaints.',
    seniorStatement: 'Design a complaints and service recovery process for thirty hotels.',
    constraints: [
      'Complaints come in person, by email and in reviews.',
      'Only managers can offer refunds.',
      'One in four complainants has to chase a reply.',
    ],
    stages: {
      requirements: [
        {
          name: 'Guest expectations',
          juniorQuestion: 'What does a guest want when they complain?',
          seniorQuestion: 'What must the complaints process achieve for guests and the business?',
          expectedPoints: ['Being heard', 'A prompt, fair remedy', 'Learning from causes'],
        },
        {
          name: 'Complaint types',
          juniorQuestion: 'Which complaints are the most serious?',
          seniorQuestion: 'How would you classify complaints by severity?',
          expectedPoints: ['Safety and legal issues', 'Effect on the guest', 'Response times'],
        },
      ],
      design: [
        {
          name: 'Complaint flow',
          juniorQuestion: 'Take me from a complaint at reception to its resolution.',
          seniorQuestion: 'Outline the stages, owners and escalation routes for complaints.',
          expectedPoints: ['Resolving on the spot', 'One owner', 'Follow-up'],
        },
        {
          name: 'Complaint records',
          juniorQuestion: 'How would the next shift know what had happened?',
          seniorQuestion: 'How would you bring every channel into one view?',
          expectedPoints: ['A shared log', 'Promises recorded', 'Privacy'],
        },
      ],
      detail: [
        {
          name: 'Remedies',
          juniorQuestion: 'How would you decide what to offer a guest?',
          seniorQuestion: 'How would you design compensation limits for front-line staff?',
          expectedPoints: ['In proportion to the harm', 'Consistency', 'Clear authority'],
        },
        {
          name: 'Public reviews',
          juniorQuestion: 'How would you answer a bad online review?',
          seniorQuestion: 'How would you govern public replies across all the hotels?',
          expectedPoints: [
            'A personal acknowledgement',
            'No private details',
            'Resolving it directly',
          ],
        },
      ],
      scale: [
        {
          name: 'Complaint volume',
          juniorQuestion: 'Ten guests complain at once. What do you do?',
          seniorQuestion: 'How do you keep outcomes consistent as the chain doubles?',
          expectedPoints: ['Triage', 'Common guidance', 'Shared responsibility'],
        },
        {
          name: 'Learning from complaints',
          juniorQuestion: 'How would you stop the same complaint from recurring?',
          seniorQuestion: 'How would you make other departments act on complaint trends?',
          expectedPoints: ['Trends by cause', 'Owned actions', 'Checking the effect'],
        },
      ],
      failure: [
        {
          name: 'Failed recovery',
          juniorQuestion: 'A guest rejects your solution. What next?',
          seniorQuestion: 'A mishandled complaint goes viral. What do you do?',
          expectedPoints: ['A fresh review', 'Senior ownership', 'An honest final response'],
        },
        {
          name: 'Hidden complaints',
          juniorQuestion: 'Colleagues aren’t recording complaints. What do you do?',
          seniorQuestion:
            'One hotel reports no complaints but has poor reviews. How do you respond?',
          expectedPoints: [
            'Understanding why',
            'Easy, blame-free recording',
            'Cross-checking sources',
          ],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'customer_service.returns_service',
    title: 'Returns service',
    juniorStatement: 'Design how customers return items to a clothing shop.',
    seniorStatement: 'Design a returns service across shops, web and post for a fashion retailer.',
    constraints: [
      'A quarter of online orders come back.',
      'Refunds take fourteen days.',
      'A third of contacts chase a refund.',
      'The policy allows thirty days.',
    ],
    stages: {
      requirements: [
        {
          name: 'Return needs',
          juniorQuestion: 'What matters to a customer who is returning something?',
          seniorQuestion: 'How would you balance ease, cost and legal duties in returns?',
          expectedPoints: ['Convenience', 'Refund speed', 'Consumer rights'],
        },
        {
          name: 'Return reasons',
          juniorQuestion: 'How would you find out why items come back?',
          seniorQuestion: 'Which measures would show the full cost of returns?',
          expectedPoints: ['Recorded reasons', 'Patterns by product', 'Effect on repeat custom'],
        },
      ],
      design: [
        {
          name: 'Return journey',
          juniorQuestion: 'Take me from deciding to return an item to getting the money.',
          seniorQuestion: 'Outline the returns journey across every channel and team.',
          expectedPoints: ['Simple steps', 'Tracking', 'A prompt refund'],
        },
        {
          name: 'Return updates',
          juniorQuestion: 'What would you tell the customer along the way?',
          seniorQuestion: 'How would you remove the need to chase a refund?',
          expectedPoints: ['Updates at each stage', 'Honest timescales', 'Visible status'],
        },
      ],
      detail: [
        {
          name: 'Return exceptions',
          juniorQuestion: 'An item comes back late and without a receipt. What do you do?',
          seniorQuestion: 'Which exceptions may staff decide, and which need review?',
          expectedPoints: [
            'Faulty versus unwanted',
            'Other proof of purchase',
            'Consistent discretion',
          ],
        },
        {
          name: 'Refund timing',
          juniorQuestion: 'What would you check before giving a refund?',
          seniorQuestion: 'When would you refund before inspecting the item?',
          expectedPoints: ['Order and condition', 'Risk and value', 'The original payment method'],
        },
      ],
      scale: [
        {
          name: 'January peak',
          juniorQuestion: 'Returns triple in January. How do you cope?',
          seniorQuestion: 'How would you scale returns for peaks and overseas customers?',
          expectedPoints: ['Planned capacity', 'Self-service', 'Clear expectations'],
        },
        {
          name: 'Fewer returns',
          juniorQuestion: 'How could the shop reduce returns?',
          seniorQuestion: 'How would you cut the return rate without cutting sales?',
          expectedPoints: ['Better product information', 'Feedback to buyers', 'Testing changes'],
        },
      ],
      failure: [
        {
          name: 'Lost return',
          juniorQuestion: 'A customer’s return is lost in the post. What do you do?',
          seniorQuestion: 'Thousands of refunds have silently failed. How do you put it right?',
          expectedPoints: ['Checking the evidence', 'Ownership', 'A prompt remedy'],
        },
        {
          name: 'Return abuse',
          juniorQuestion: 'You suspect that an item has been worn. How do you handle it?',
          seniorQuestion:
            'Return fraud is rising. How do you respond without punishing honest customers?',
          expectedPoints: ['Evidence without accusation', 'Targeted checks', 'A route to appeal'],
        },
      ],
    },
  }),
];
