import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'design.appointment_booking',
    title: 'Appointment booking',
    juniorStatement: 'Design how patients book an appointment at a local clinic.',
    seniorStatement: 'Design a booking service for forty clinics, across web, phone and reception.',
    constraints: [
      'A third of patients are over sixty-five.',
      'Most book by phone at eight in the morning.',
      'One appointment in ten is missed.',
    ],
    stages: {
      requirements: [
        {
          name: 'Patient needs',
          juniorQuestion: 'Who books appointments, and what makes it hard for them?',
          seniorQuestion:
            'How would you research the needs of patients and staff across the service?',
          expectedPoints: ['Varied users and carers', 'Observation and interviews', 'Access needs'],
        },
        {
          name: 'Booking goals',
          juniorQuestion: 'What would a better booking experience achieve?',
          seniorQuestion: 'How would you reconcile patient, clinical and operational goals?',
          expectedPoints: ['Task success', 'Fair access', 'Fewer missed appointments'],
        },
      ],
      design: [
        {
          name: 'Patient journey',
          juniorQuestion: 'Take me through the booking journey you would design.',
          seniorQuestion:
            'Describe the service blueprint, including what staff do behind the scenes.',
          expectedPoints: ['Clear steps', 'Routing by need', 'Confirmation and changes'],
        },
        {
          name: 'Early concepts',
          juniorQuestion: 'How would you try out your idea cheaply?',
          seniorQuestion: 'Which assumptions in the service would you prototype first?',
          expectedPoints: ['Riskiest assumptions', 'Suitable fidelity', 'Real patients'],
        },
      ],
      detail: [
        {
          name: 'Choosing a time',
          juniorQuestion: 'Describe the screen where someone chooses a time.',
          seniorQuestion:
            'How would you convey urgency, clinician and availability without overwhelming people?',
          expectedPoints: ['Clear hierarchy', 'Plain language', 'Accessible controls'],
        },
        {
          name: 'Booking for others',
          juniorQuestion: 'How would someone book for an elderly parent?',
          seniorQuestion: 'How would you design proxy access with consent and privacy?',
          expectedPoints: ['Clarity on who the patient is', 'Consent', 'Appropriate notifications'],
        },
      ],
      scale: [
        {
          name: 'More clinics',
          juniorQuestion: 'How would the design work in other languages and clinics?',
          seniorQuestion: 'Which parts may each clinic vary, and which must stay fixed?',
          expectedPoints: ['Reusable patterns', 'Localisation', 'Consistency'],
        },
        {
          name: 'Morning rush',
          juniorQuestion: 'Everyone arrives at eight. How can design help?',
          seniorQuestion: 'How would you shift demand online without excluding anyone?',
          expectedPoints: ['Spreading demand', 'Honest waiting information', 'Assisted routes'],
        },
      ],
      failure: [
        {
          name: 'No availability',
          juniorQuestion: 'There are no appointments left. What does the patient see?',
          seniorQuestion:
            'How do you stop a seriously ill patient from being stranded in the flow?',
          expectedPoints: ['A clear next step', 'Urgent care guidance', 'Human help'],
        },
        {
          name: 'Abandonment',
          juniorQuestion: 'Older patients give up halfway. What do you do?',
          seniorQuestion: 'After launch, reception’s workload rises. How do you investigate?',
          expectedPoints: [
            'Finding the failing step',
            'Watching real use',
            'Iterating and measuring',
          ],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'design.brand_and_design_system',
    title: 'Brand and design system',
    juniorStatement:
      'Design a consistent look and a reusable kit for a charity’s website and leaflets.',
    seniorStatement: 'Design a brand and design system for a company with six products.',
    constraints: [
      'Materials have grown separately for ten years.',
      'Non-designers make much of the content.',
      'There is no budget to replace everything at once.',
    ],
    stages: {
      requirements: [
        {
          name: 'System audit',
          juniorQuestion: 'How would you find out what is inconsistent today?',
          seniorQuestion: 'How would you establish what the system must solve, and for whom?',
          expectedPoints: ['An inventory', 'Talking to its users', 'Ranked problems'],
        },
        {
          name: 'Principles',
          juniorQuestion: 'What should the look say to its audience?',
          seniorQuestion: 'How would you agree principles that settle real design disputes?',
          expectedPoints: ['Audience and values', 'Specific principles', 'Stakeholder agreement'],
        },
      ],
      design: [
        {
          name: 'Foundations',
          juniorQuestion: 'What would go into the first version of the kit?',
          seniorQuestion: 'Describe the system’s layers, from tokens to patterns.',
          expectedPoints: ['Type, colour and spacing', 'Common components', 'Usage guidance'],
        },
        {
          name: 'Templates',
          juniorQuestion: 'How would you help a non-designer make something good?',
          seniorQuestion: 'How would you keep design files and finished products in step?',
          expectedPoints: ['One source of truth', 'Sensible defaults', 'Clear examples'],
        },
      ],
      detail: [
        {
          name: 'Colour system',
          juniorQuestion: 'Take me through how you would define the colours.',
          seniorQuestion: 'How would you structure colour for several brands and dark mode?',
          expectedPoints: ['Colours named by role', 'Contrast checks', 'Testing in context'],
        },
        {
          name: 'One component',
          juniorQuestion: 'Choose one reusable element. What would you specify?',
          seniorQuestion: 'How do you decide how flexible a component should be?',
          expectedPoints: ['Variants and states', 'Content limits', 'Accessibility'],
        },
      ],
      scale: [
        {
          name: 'Adoption',
          juniorQuestion: 'How would you get everyone to use the kit?',
          seniorQuestion: 'How would you migrate six products without stopping their roadmaps?',
          expectedPoints: ['Phased adoption', 'Training and support', 'Measuring use'],
        },
        {
          name: 'Contribution',
          juniorQuestion: 'Someone needs something that the kit lacks. What happens?',
          seniorQuestion: 'Which governance model would suit fifty designers?',
          expectedPoints: ['A request route', 'Review criteria', 'Ownership'],
        },
      ],
      failure: [
        {
          name: 'Poor reception',
          juniorQuestion: 'People dislike the new look. What do you do?',
          seniorQuestion: 'A major team abandons the system. How do you respond?',
          expectedPoints: [
            'Listening for the cause',
            'Evidence over taste',
            'A proportionate change',
          ],
        },
        {
          name: 'Flawed foundation',
          juniorQuestion: 'Your main colour proves hard to read. How do you fix it?',
          seniorQuestion: 'How would you release a breaking change to a core component?',
          expectedPoints: ['Assessing the impact', 'A central fix', 'Clear migration guidance'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'design.station_wayfinding',
    title: 'Station wayfinding',
    juniorStatement:
      'Design how first-time visitors find their platform in a busy railway station.',
    seniorStatement:
      'Design the passenger information experience for a rail network, across signs, screens and phones.',
    constraints: [
      'The main station has 80,000 passengers a day.',
      'It has three levels and four entrances.',
      'Many visitors read little English.',
    ],
    stages: {
      requirements: [
        {
          name: 'Passenger needs',
          juniorQuestion: 'Who gets lost in a station, and how would you learn why?',
          seniorQuestion: 'Which passengers and journeys would you design for first?',
          expectedPoints: [
            'Observation on site',
            'Stress and time pressure',
            'Disabled and unfamiliar travellers',
          ],
        },
        {
          name: 'Wayfinding goals',
          juniorQuestion: 'How would you tell whether finding the way had become easier?',
          seniorQuestion: 'Which outcomes and constraints would you agree with the operators?',
          expectedPoints: ['Time and wrong turns', 'Safety and crowd flow', 'A baseline'],
        },
      ],
      design: [
        {
          name: 'Route',
          juniorQuestion: 'Take me from the entrance to the train. What does a visitor see?',
          seniorQuestion: 'How do signs, screens, staff and phones work as one system?',
          expectedPoints: [
            'Information at decision points',
            'Consistent naming',
            'Reassurance on the way',
          ],
        },
        {
          name: 'Information priority',
          juniorQuestion: 'What would you show first, and what would you leave out?',
          seniorQuestion: 'How would you set an information hierarchy that retail cannot erode?',
          expectedPoints: [
            'Essential information first',
            'Progressive disclosure',
            'Control of clutter',
          ],
        },
      ],
      detail: [
        {
          name: 'Departure board',
          juniorQuestion: 'Describe your design for the departure board.',
          seniorQuestion: 'How would you specify and validate displays for distance and glare?',
          expectedPoints: ['Legible type and contrast', 'Scannable order', 'Testing on site'],
        },
        {
          name: 'Step-free travel',
          juniorQuestion: 'How would a wheelchair user find their route?',
          seniorQuestion: 'How would a blind passenger make the same journey independently?',
          expectedPoints: [
            'Continuous accessible routes',
            'More than one sense',
            'Design with disabled people',
          ],
        },
      ],
      scale: [
        {
          name: 'More stations',
          juniorQuestion: 'How would your design work in a much smaller station?',
          seniorQuestion: 'How would you roll the system out to two hundred stations?',
          expectedPoints: ['A modular kit', 'Placement rules', 'Phasing and upkeep'],
        },
        {
          name: 'Crowds',
          juniorQuestion: 'What changes on the day of a big match?',
          seniorQuestion: 'How would the system adapt to crowds and temporary routes?',
          expectedPoints: ['Visibility in crowds', 'Temporary signs', 'Coordination with staff'],
        },
      ],
      failure: [
        {
          name: 'Disruption',
          juniorQuestion: 'The platform changes with three minutes to go. How do people find out?',
          seniorQuestion: 'How do you keep every channel consistent during major disruption?',
          expectedPoints: [
            'One source of information',
            'Visual and audible alerts',
            'A clear action',
          ],
        },
        {
          name: 'Screen failure',
          juniorQuestion: 'The screens go blank. What do passengers rely on?',
          seniorQuestion: 'People still miss trains after the redesign. How do you find out why?',
          expectedPoints: ['Fallback information', 'Staff knowledge', 'Observing actual behaviour'],
        },
      ],
    },
  }),
];
