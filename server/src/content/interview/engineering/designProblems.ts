import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'engineering.prototype_to_production',
    title: 'Prototype to production',
    juniorStatement:
      'Design the process for taking a working prototype from your discipline to its first hundred units.',
    seniorStatement:
      'Design the process for taking a safety-related product from prototype to volume production.',
    constraints: [
      'The first delivery is in nine months.',
      'The design life is ten years.',
      'Unit cost must fall by a third.',
      'One key part has a sixteen-week lead time.',
    ],
    stages: {
      requirements: [
        {
          name: 'Product requirements',
          juniorQuestion: 'What would you need to know before changing the prototype?',
          seniorQuestion: 'Which requirements and approvals would you fix first?',
          expectedPoints: ['Performance and environment', 'Cost and volume', 'Regulations'],
        },
        {
          name: 'Prototype gaps',
          juniorQuestion: 'How might a prototype differ from something ready to sell?',
          seniorQuestion: 'How would you assess the design’s maturity and main risks?',
          expectedPoints: ['Untested conditions', 'Variation in manufacture', 'Ranked risks'],
        },
      ],
      design: [
        {
          name: 'Development stages',
          juniorQuestion: 'Take me through your stages up to the first delivery.',
          seniorQuestion: 'Outline the stage gates, and the evidence that each one needs.',
          expectedPoints: ['Design review', 'Verification', 'A pilot build'],
        },
        {
          name: 'Make or buy',
          juniorQuestion: 'Which parts would you make, and which would you buy?',
          seniorQuestion: 'How would you select and qualify the suppliers?',
          expectedPoints: ['Capability', 'Cost and lead time', 'Quality assurance'],
        },
      ],
      detail: [
        {
          name: 'Life testing',
          juniorQuestion: 'How would you test that it will last?',
          seniorQuestion: 'How would you demonstrate a ten-year life in nine months?',
          expectedPoints: [
            'Likely failure modes',
            'Representative accelerated tests',
            'Sample size',
          ],
        },
        {
          name: 'Production checks',
          juniorQuestion: 'What would you check on each unit?',
          seniorQuestion: 'How would you control the critical characteristics in production?',
          expectedPoints: ['Critical features', 'Capable measurement', 'Traceability'],
        },
      ],
      scale: [
        {
          name: 'Higher volume',
          juniorQuestion: 'Orders rise tenfold. What changes?',
          seniorQuestion: 'How would you ramp up production without losing yield?',
          expectedPoints: ['Bottlenecks', 'Tooling investment', 'Process control'],
        },
        {
          name: 'Product variants',
          juniorQuestion: 'A customer wants a different version. How do you handle it?',
          seniorQuestion: 'How would you manage variants across two factories?',
          expectedPoints: ['Common parts', 'Configuration control', 'Renewed verification'],
        },
      ],
      failure: [
        {
          name: 'Pilot failure',
          juniorQuestion: 'One pilot unit in ten fails its test. What do you do?',
          seniorQuestion:
            'A safety defect appears after a thousand units have shipped. What do you do?',
          expectedPoints: ['Containment', 'Root cause', 'Verified correction'],
        },
        {
          name: 'Unavailable part',
          juniorQuestion: 'A key part is discontinued. What do you do?',
          seniorQuestion:
            'A supplier has changed a material without telling you. How do you respond?',
          expectedPoints: [
            'Assessing the effect',
            'Qualifying the alternative',
            'Supplier change control',
          ],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'engineering.maintenance_programme',
    title: 'Maintenance programme',
    juniorStatement: 'Design a maintenance routine for a water pumping station.',
    seniorStatement: 'Design an asset management programme for sixty ageing pumping stations.',
    constraints: [
      'Each station has two duty pumps and one standby.',
      'Supply can stop for four hours at most.',
      'Most work today follows a breakdown.',
      'The budget is fixed.',
    ],
    stages: {
      requirements: [
        {
          name: 'Critical assets',
          juniorQuestion: 'What would you need to know about the equipment and structures?',
          seniorQuestion: 'How would you rank the assets by criticality?',
          expectedPoints: [
            'An asset register',
            'Condition and failure history',
            'Consequences of failure',
          ],
        },
        {
          name: 'Reliability goals',
          juniorQuestion: 'How would you measure whether maintenance is working?',
          seniorQuestion: 'Which reliability targets would you agree, and at what cost?',
          expectedPoints: ['Availability', 'Failure and repair times', 'Safety and cost'],
        },
      ],
      design: [
        {
          name: 'Maintenance strategy',
          juniorQuestion: 'What would you inspect or service, and how often?',
          seniorQuestion:
            'How would you choose between preventive, condition-based and run-to-failure maintenance?',
          expectedPoints: ['Failure modes', 'Evidence for intervals', 'Effort matched to risk'],
        },
        {
          name: 'Work planning',
          juniorQuestion: 'How would you plan and record each job?',
          seniorQuestion: 'How would you organise people, spares and shutdowns?',
          expectedPoints: ['Prioritised work orders', 'Parts and skills ready', 'Useful history'],
        },
      ],
      detail: [
        {
          name: 'Condition monitoring',
          juniorQuestion: 'Which signs would warn you that a pump is failing?',
          seniorQuestion: 'How would you set and validate condition alarms?',
          expectedPoints: [
            'Vibration, temperature and flow',
            'Trends against a baseline',
            'Time to act',
          ],
        },
        {
          name: 'Safe isolation',
          juniorQuestion: 'How would you make a pump safe to work on?',
          seniorQuestion: 'How would you assure safe working by contractors on remote sites?',
          expectedPoints: [
            'Isolating every energy source',
            'Locking off and proving',
            'Permits and competence',
          ],
        },
      ],
      scale: [
        {
          name: 'More stations',
          juniorQuestion: 'You now look after ten stations. What changes?',
          seniorQuestion: 'How would you prioritise ten years of renewals on a fixed budget?',
          expectedPoints: ['Risk-based priorities', 'Standardisation', 'Whole-life cost'],
        },
        {
          name: 'Spares',
          juniorQuestion: 'Which spare parts would you keep?',
          seniorQuestion: 'How would you manage spares and obsolescence across the estate?',
          expectedPoints: ['Criticality', 'Lead times', 'Shared stock'],
        },
      ],
      failure: [
        {
          name: 'Pump failure',
          juniorQuestion: 'A pump fails while the standby is being repaired. What do you do?',
          seniorQuestion: 'A flood disables five stations at once. How do you respond?',
          expectedPoints: ['Safety first', 'Temporary supply', 'Prioritised restoration'],
        },
        {
          name: 'Repeat failure',
          juniorQuestion: 'The same bearing fails three times. What do you do?',
          seniorQuestion:
            'You learn that inspections were signed off but never done. What do you do?',
          expectedPoints: [
            'Establishing the facts',
            'The underlying cause',
            'Checking similar assets',
          ],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'engineering.energy_reduction',
    title: 'Energy reduction',
    juniorStatement: 'Plan how to cut a small factory’s energy use by a fifth.',
    seniorStatement: 'Design a programme to halve the carbon emissions of five factories.',
    constraints: [
      'Heating, motors and compressed air use most of the energy.',
      'Each site has only one meter per fuel.',
      'Production stops for two weeks a year.',
      'Projects should pay back within five years.',
    ],
    stages: {
      requirements: [
        {
          name: 'Energy baseline',
          juniorQuestion: 'How would you find out where the energy goes?',
          seniorQuestion: 'How would you set a baseline that allows for output and weather?',
          expectedPoints: ['A survey and sub-metering', 'Load profiles', 'Normalised figures'],
        },
        {
          name: 'Energy constraints',
          juniorQuestion: 'What could limit the changes you can make?',
          seniorQuestion: 'Which technical and commercial constraints would shape the programme?',
          expectedPoints: ['Production needs', 'Budget and payback', 'Safety and supply capacity'],
        },
      ],
      design: [
        {
          name: 'Energy options',
          juniorQuestion: 'Which improvements would you consider, and in what order?',
          seniorQuestion: 'Outline the roadmap across efficiency, electrification and supply.',
          expectedPoints: [
            'Removing waste first',
            'Efficient equipment and controls',
            'Ranking by cost and benefit',
          ],
        },
        {
          name: 'Installation plan',
          juniorQuestion: 'How would you fit the work around production?',
          seniorQuestion: 'How would you phase the investment and the shutdowns?',
          expectedPoints: ['Shutdown windows', 'Lead times', 'Commissioning'],
        },
      ],
      detail: [
        {
          name: 'Savings estimate',
          juniorQuestion: 'Choose one improvement. How would you estimate its saving?',
          seniorQuestion: 'How would you assess replacing a gas boiler with heat pumps?',
          expectedPoints: [
            'Load and running hours',
            'Efficiency in real conditions',
            'Cost and sensitivity',
          ],
        },
        {
          name: 'Verifying savings',
          juniorQuestion: 'How would you prove that the saving is real?',
          seniorQuestion: 'How would you hold a contractor to guaranteed savings?',
          expectedPoints: [
            'Measurement before and after',
            'Adjusting for other changes',
            'An agreed method',
          ],
        },
      ],
      scale: [
        {
          name: 'Other sites',
          juniorQuestion: 'Would your plan work in a second factory?',
          seniorQuestion: 'How would you replicate projects across very different sites?',
          expectedPoints: ['Site surveys', 'Standard solutions', 'Learning from a pilot'],
        },
        {
          name: 'Production growth',
          juniorQuestion: 'Output is going to double. How does that affect your plan?',
          seniorQuestion:
            'Electrification would exceed a site’s grid connection. What are the options?',
          expectedPoints: ['Future load', 'Managing peaks', 'Staged capacity'],
        },
      ],
      failure: [
        {
          name: 'Missed savings',
          juniorQuestion: 'The savings are half what you predicted. What do you check?',
          seniorQuestion: 'Energy prices shift and the business case collapses. What do you do?',
          expectedPoints: [
            'Assumptions against actuals',
            'Operation and controls',
            'Revised priorities',
          ],
        },
        {
          name: 'Production impact',
          juniorQuestion: 'Your change causes a production fault. What do you do?',
          seniorQuestion:
            'New plant fails commissioning on the last day of shutdown. What do you decide?',
          expectedPoints: ['Safety first', 'A way to revert', 'Root cause before retrying'],
        },
      ],
    },
  }),
];
