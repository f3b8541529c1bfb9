import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'operations.order_fulfilment',
    title: 'Order fulfilment',
    juniorStatement: 'Design how a small online shop picks, packs and sends its orders.',
    seniorStatement: 'Design the fulfilment operation for a fast-growing national online retailer.',
    constraints: [
      'There are 2,000 orders a day and 5,000 products.',
      'Orders by three o’clock are promised next day.',
      'Volume triples in December.',
      'Two per cent of orders are wrong.',
    ],
    stages: {
      requirements: [
        {
          name: 'Order profile',
          juniorQuestion: 'What would you need to know about the orders?',
          seniorQuestion:
            'Which service promise and cost targets would you design fulfilment around?',
          expectedPoints: ['Volume and pattern', 'Product characteristics', 'Delivery promise'],
        },
        {
          name: 'Fulfilment measures',
          juniorQuestion: 'How would you measure good fulfilment?',
          seniorQuestion: 'How would you decide between your own warehouse and outsourcing?',
          expectedPoints: ['On time and in full', 'Cost per order', 'Control and flexibility'],
        },
      ],
      design: [
        {
          name: 'Order flow',
          juniorQuestion: 'Take me from goods arriving to a parcel leaving.',
          seniorQuestion: 'Outline the network and the flow through each site.',
          expectedPoints: ['Receiving and storage', 'Picking and packing', 'Carrier cut-offs'],
        },
        {
          name: 'Warehouse layout',
          juniorQuestion: 'How would you arrange the stock?',
          seniorQuestion: 'Which layout and picking method would you choose, and why?',
          expectedPoints: ['Fast sellers close by', 'Less travel', 'Safe movement'],
        },
      ],
      detail: [
        {
          name: 'Picking accuracy',
          juniorQuestion: 'How would you stop the wrong item being sent?',
          seniorQuestion: 'How would you cut errors tenfold without slowing the line?',
          expectedPoints: ['Scanning or checks', 'Error-proofing', 'Analysis of causes'],
        },
        {
          name: 'Stock accuracy',
          juniorQuestion: 'How would you keep stock records right?',
          seniorQuestion: 'How would you handle returns without corrupting stock records?',
          expectedPoints: ['Recording each movement', 'Cycle counts', 'Investigating differences'],
        },
      ],
      scale: [
        {
          name: 'Peak season',
          juniorQuestion: 'How would you prepare for December?',
          seniorQuestion: 'How would you plan labour, space and carriers for triple volume?',
          expectedPoints: ['A forecast', 'Early training', 'Reserved capacity'],
        },
        {
          name: 'Fulfilment growth',
          juniorQuestion: 'You are running out of space. What are the options?',
          seniorQuestion: 'When would you automate, and when open a second site?',
          expectedPoints: ['Better use of existing space', 'Cost and payback', 'Transition risk'],
        },
      ],
      failure: [
        {
          name: 'Carrier failure',
          juniorQuestion: 'The courier doesn’t turn up. What do you do?',
          seniorQuestion: 'Your main carrier fails in peak week. How do you respond?',
          expectedPoints: ['A backup carrier', 'Prioritised orders', 'Telling customers'],
        },
        {
          name: 'System outage',
          juniorQuestion: 'The scanners stop working. How do you carry on?',
          seniorQuestion: 'Your main warehouse is closed for a month. What is the plan?',
          expectedPoints: ['A safe fallback', 'Essential orders first', 'Reconciling afterwards'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'operations.office_relocation',
    title: 'Office relocation',
    juniorStatement: 'Plan the move of a sixty-person office to a new building.',
    seniorStatement: 'Design the programme to merge three sites and nine hundred people into one.',
    constraints: [
      'The lease ends in six months.',
      'Customer service cannot close on weekdays.',
      'The budget has ten per cent contingency.',
      'Network lines take three months to install.',
    ],
    stages: {
      requirements: [
        {
          name: 'Move scope',
          juniorQuestion: 'Who would you talk to first about the move, and what would you ask?',
          seniorQuestion: 'How would you agree the programme’s scope and success criteria?',
          expectedPoints: ['Stakeholders', 'Fixed constraints', 'A definition of success'],
        },
        {
          name: 'Move priorities',
          juniorQuestion: 'What must keep running during the move?',
          seniorQuestion: 'How would you rank time, cost and disruption with the sponsor?',
          expectedPoints: ['Critical services', 'Tolerable downtime', 'Agreed trade-offs'],
        },
      ],
      design: [
        {
          name: 'Move plan',
          juniorQuestion: 'Take me through the main phases of the move.',
          seniorQuestion: 'Outline the workstreams and governance for the relocation.',
          expectedPoints: ['Phases and milestones', 'Owners', 'Dependencies'],
        },
        {
          name: 'Staff communication',
          juniorQuestion: 'How would you keep colleagues informed?',
          seniorQuestion: 'How would you handle consultation and resistance to the move?',
          expectedPoints: ['Early, regular updates', 'Individual needs', 'A feedback route'],
        },
      ],
      detail: [
        {
          name: 'Critical path',
          juniorQuestion: 'Which tasks could delay the whole move?',
          seniorQuestion: 'How would you manage the critical path across several contractors?',
          expectedPoints: ['Long lead times', 'Float', 'Early warning'],
        },
        {
          name: 'Moving weekend',
          juniorQuestion: 'Describe the plan for the moving weekend.',
          seniorQuestion: 'What would your criteria be for going ahead with the move?',
          expectedPoints: ['A detailed schedule', 'Tested services', 'A fallback'],
        },
      ],
      scale: [
        {
          name: 'Larger move',
          juniorQuestion: 'Another forty people must now move too. What changes?',
          seniorQuestion: 'An acquisition adds a fourth site midway. How do you replan?',
          expectedPoints: ['Impact assessment', 'Phasing', 'Approved changes'],
        },
        {
          name: 'Repeatable moves',
          juniorQuestion: 'What would you record to make the next move easier?',
          seniorQuestion: 'How would you turn this into a repeatable model for ten more sites?',
          expectedPoints: ['Lessons learnt', 'Templates', 'Actual costs and timings'],
        },
      ],
      failure: [
        {
          name: 'Building delay',
          juniorQuestion: 'The new building will be three weeks late. What do you do?',
          seniorQuestion:
            'The main contractor goes bust two months before the move. What do you do?',
          expectedPoints: ['Prompt escalation', 'Temporary options', 'Cost and contract position'],
        },
        {
          name: 'First-day failure',
          juniorQuestion: 'Nothing connects on Monday morning. What do you do?',
          seniorQuestion: 'Service levels collapse after the move. How do you recover?',
          expectedPoints: ['Critical teams first', 'Using the fallback', 'Frequent updates'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'operations.food_supply',
    title: 'Food supply',
    juniorStatement: 'Design how a group of five cafés orders and receives fresh food.',
    seniorStatement: 'Design the supply chain for two hundred cafés selling fresh food.',
    constraints: [
      'Most products last three days.',
      'Twelve per cent is thrown away.',
      'Popular items sell out by one o’clock.',
      'Suppliers need two days’ notice.',
    ],
    stages: {
      requirements: [
        {
          name: 'Supply goals',
          juniorQuestion: 'What would you want to know about sales and waste?',
          seniorQuestion: 'How would you set the balance between availability and waste?',
          expectedPoints: ['Demand by item and day', 'Cost of waste and lost sales', 'Shelf life'],
        },
        {
          name: 'Supply constraints',
          juniorQuestion: 'Which food safety needs affect your plan?',
          seniorQuestion: 'What would you require of every supplier?',
          expectedPoints: [
            'Temperature control',
            'Traceability and allergens',
            'Reliable lead times',
          ],
        },
      ],
      design: [
        {
          name: 'Replenishment',
          juniorQuestion: 'Take me from deciding an order to stocking the shelf.',
          seniorQuestion: 'Compare direct delivery with a central depot, and choose.',
          expectedPoints: ['Forecast-based orders', 'Delivery frequency', 'Checks on receipt'],
        },
        {
          name: 'Ordering ownership',
          juniorQuestion: 'Who should decide what each café orders?',
          seniorQuestion:
            'How would you divide control between central planning and café managers?',
          expectedPoints: ['Local knowledge', 'Consistent rules', 'Review of overrides'],
        },
      ],
      detail: [
        {
          name: 'Order quantity',
          juniorQuestion: 'How would you work out Friday’s sandwich order?',
          seniorQuestion: 'How would you forecast when sell-outs hide the true demand?',
          expectedPoints: [
            'Comparable sales history',
            'Weather and events',
            'Allowing for lost sales',
          ],
        },
        {
          name: 'Food waste',
          juniorQuestion: 'What would you do with food near its date?',
          seniorQuestion: 'How would you halve waste without emptying the shelves?',
          expectedPoints: ['Stock rotation', 'Markdowns or donation', 'Feedback into orders'],
        },
      ],
      scale: [
        {
          name: 'More cafés',
          juniorQuestion: 'The group grows to twenty cafés. What changes?',
          seniorQuestion: 'How would you extend supply to a distant region?',
          expectedPoints: ['Supplier capacity', 'Delivery routes', 'Standard systems'],
        },
        {
          name: 'Menu growth',
          juniorQuestion: 'The menu doubles. What does that do to your process?',
          seniorQuestion: 'How would you show the true cost of a wider range?',
          expectedPoints: ['More variable demand', 'Shared ingredients', 'Range review'],
        },
      ],
      failure: [
        {
          name: 'Missed delivery',
          juniorQuestion: 'The morning delivery doesn’t arrive. What do you do?',
          seniorQuestion: 'Your largest supplier is shut down overnight. How do you respond?',
          expectedPoints: ['Approved alternatives', 'Allocating stock', 'Communication'],
        },
        {
          name: 'Product recall',
          juniorQuestion: 'A product has the wrong allergen label. What do you do?',
          seniorQuestion: 'How would you run a recall across every café within hours?',
          expectedPoints: [
            'Stopping sales',
            'Tracing batches',
            'Notifying customers and authorities',
          ],
        },
      ],
    },
  }),
];
