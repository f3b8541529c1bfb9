import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'healthcare.patient_discharge',
    title: 'Patient discharge',
    juniorStatement: 'Design a safe discharge routine for a medical ward.',
    seniorStatement: 'Design a discharge pathway across a hospital and its community services.',
    constraints: [
      'A ward has 28 beds and six discharges a day.',
      'Most patients leave after five in the afternoon.',
      'Medicines and transport cause most delays.',
      'One in seven returns within thirty days.',
    ],
    stages: {
      requirements: [
        {
          name: 'Safe discharge',
          juniorQuestion: 'What does a patient need in order to go home safely?',
          seniorQuestion: 'How would you find out why discharges are delayed or fail?',
          expectedPoints: [
            'Clinical readiness',
            'Home circumstances',
            'Patients’ and carers’ views',
          ],
        },
        {
          name: 'Discharge partners',
          juniorQuestion: 'Who needs to be involved in a discharge?',
          seniorQuestion: 'Which outcomes would you agree with community and social care?',
          expectedPoints: ['The multidisciplinary team', 'Patient and carers', 'Shared goals'],
        },
      ],
      design: [
        {
          name: 'Discharge pathway',
          juniorQuestion: 'Take me through the steps from admission to going home.',
          seniorQuestion: 'Outline the pathways for simple and complex discharges.',
          expectedPoints: ['Planning from admission', 'Clear criteria', 'A named coordinator'],
        },
        {
          name: 'Daily coordination',
          juniorQuestion: 'How would the team know what each patient is waiting for?',
          seniorQuestion: 'How would you run daily coordination across the wards?',
          expectedPoints: ['A daily review', 'Visible actions', 'Escalation of delays'],
        },
      ],
      detail: [
        {
          name: 'Discharge medicines',
          juniorQuestion: 'How would you make sure that a patient understands their medicines?',
          seniorQuestion: 'How would you make medicines reconciliation reliable at discharge?',
          expectedPoints: [
            'Changes checked and explained',
            'Early pharmacy involvement',
            'Information to the next clinician',
          ],
        },
        {
          name: 'Discharge follow-up',
          juniorQuestion: 'What would you tell the patient and their family before they leave?',
          seniorQuestion: 'How would you target follow-up at those most likely to return?',
          expectedPoints: ['Warning signs', 'Whom to contact', 'Follow-up matched to risk'],
        },
      ],
      scale: [
        {
          name: 'Winter pressure',
          juniorQuestion: 'Twice as many patients are due to leave today. How do you keep it safe?',
          seniorQuestion: 'How does the pathway hold up when the hospital is full in winter?',
          expectedPoints: [
            'Prioritising and delegating',
            'Preparation in advance',
            'Unchanged safety criteria',
          ],
        },
        {
          name: 'Weekend discharge',
          juniorQuestion: 'How would your routine work at weekends?',
          seniorQuestion: 'How would you make discharge a seven-day service?',
          expectedPoints: [
            'Criteria-led discharge',
            'Available support services',
            'Clear handover',
          ],
        },
      ],
      failure: [
        {
          name: 'Readmission',
          juniorQuestion: 'A patient returns the next day, unwell. What do you review?',
          seniorQuestion: 'Stays are shorter but readmissions are rising. What do you do?',
          expectedPoints: ['Care of the patient first', 'Case review', 'Adjusting the pathway'],
        },
        {
          name: 'Missing support',
          juniorQuestion: 'Home care is cancelled just as the patient is leaving. What do you do?',
          seniorQuestion: 'Your main home care provider withdraws. How do you respond?',
          expectedPoints: [
            'Reassessing safety',
            'Alternative support',
            'Escalation and communication',
          ],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'healthcare.clinic_triage',
    title: 'Clinic triage',
    juniorStatement: 'Design how a walk-in clinic decides who is seen first.',
    seniorStatement: 'Design triage and patient flow for an urgent care service on three sites.',
    constraints: [
      'A site sees 120 patients a day.',
      'Four clinicians are on each shift.',
      'The average wait is three hours.',
      'The emergency department is twenty minutes away.',
    ],
    stages: {
      requirements: [
        {
          name: 'Clinic patients',
          juniorQuestion: 'What would you need to know about the patients who come in?',
          seniorQuestion: 'How would you assess demand, acuity and risk in this service?',
          expectedPoints: [
            'Types and severity of illness',
            'Arrival patterns',
            'Limits of the service',
          ],
        },
        {
          name: 'Triage goals',
          juniorQuestion: 'What must triage never miss?',
          seniorQuestion: 'Which safety and waiting standards would you set?',
          expectedPoints: [
            'Life-threatening conditions',
            'Time to first assessment',
            'Fair access',
          ],
        },
      ],
      design: [
        {
          name: 'Triage flow',
          juniorQuestion: 'Take me from a patient’s arrival to their treatment.',
          seniorQuestion: 'Outline the streams of care, and who staffs each.',
          expectedPoints: ['Rapid first assessment', 'A validated triage tool', 'Routing by need'],
        },
        {
          name: 'Triage roles',
          juniorQuestion: 'What should reception staff do, and what needs a clinician?',
          seniorQuestion: 'How would you decide the skill mix for each shift?',
          expectedPoints: ['Red flag prompts', 'Scope of practice', 'Senior support'],
        },
      ],
      detail: [
        {
          name: 'First assessment',
          juniorQuestion: 'What would you check in the first five minutes?',
          seniorQuestion: 'How would you make triage decisions consistent between clinicians?',
          expectedPoints: [
            'Complaint and vital signs',
            'Age-appropriate criteria',
            'Recorded, reviewable decisions',
          ],
        },
        {
          name: 'Communication needs',
          juniorQuestion: 'How would you assess someone who speaks little English?',
          seniorQuestion:
            'How would you stop triage from disadvantaging people who communicate differently?',
          expectedPoints: [
            'Professional interpreters',
            'Reasonable adjustments',
            'Awareness of bias',
          ],
        },
      ],
      scale: [
        {
          name: 'Patient surge',
          juniorQuestion: 'Twice the usual number arrive. What do you do?',
          seniorQuestion: 'What is your escalation plan for a severe flu season?',
          expectedPoints: [
            'The sickest first',
            'Triggers for extra help',
            'Separating infectious patients',
          ],
        },
        {
          name: 'Shorter waits',
          juniorQuestion: 'How could you shorten waits for minor problems?',
          seniorQuestion: 'How would you balance demand across the three sites?',
          expectedPoints: ['A separate minor stream', 'Staff matched to peaks', 'Safe redirection'],
        },
      ],
      failure: [
        {
          name: 'Waiting room collapse',
          juniorQuestion: 'A patient collapses in the waiting room. What happens?',
          seniorQuestion:
            'A patient triaged as low risk dies after a long wait. How do you respond?',
          expectedPoints: [
            'Immediate care and support',
            'Reassessment of those waiting',
            'Open review and learning',
          ],
        },
        {
          name: 'Leaving unseen',
          juniorQuestion: 'A patient leaves before being seen. What do you do?',
          seniorQuestion:
            'Patient records are unavailable for a day. How does the service stay safe?',
          expectedPoints: [
            'Assessing the risk',
            'An agreed fallback procedure',
            'Follow-up and documentation',
          ],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'healthcare.falls_prevention',
    title: 'Falls prevention',
    juniorStatement: 'Design a routine to reduce falls on a ward for older people.',
    seniorStatement: 'Design a falls prevention programme for a hospital and its care homes.',
    constraints: [
      'A ward has about ten falls a month.',
      'Most happen at night near toilets.',
      'A third of patients have dementia or delirium.',
      'Staffing cannot increase.',
    ],
    stages: {
      requirements: [
        {
          name: 'Falls causes',
          juniorQuestion: 'What would you want to know about the falls so far?',
          seniorQuestion: 'How would you establish the causes and true rate of falls?',
          expectedPoints: [
            'Time, location and activity',
            'Patient risk factors',
            'Reliable reporting',
          ],
        },
        {
          name: 'Falls goals',
          juniorQuestion: 'How do you keep people safe without keeping them in bed?',
          seniorQuestion: 'Which aim and balancing measures would you set for falls?',
          expectedPoints: ['Less harm', 'Mobility and independence', 'Avoiding restraint'],
        },
      ],
      design: [
        {
          name: 'Falls care plan',
          juniorQuestion: 'Take me through what happens for a newly admitted patient.',
          seniorQuestion: 'Outline the falls programme and each profession’s part in it.',
          expectedPoints: [
            'Multifactorial assessment',
            'An individual plan',
            'Review after any change',
          ],
        },
        {
          name: 'Ward environment',
          juniorQuestion: 'What would you change about the ward itself?',
          seniorQuestion: 'Which changes to environment and equipment would you fund first?',
          expectedPoints: [
            'Lighting and clear routes',
            'Footwear and aids within reach',
            'Evidence of benefit',
          ],
        },
      ],
      detail: [
        {
          name: 'Night care',
          juniorQuestion: 'A confused patient keeps getting up at night. What do you do?',
          seniorQuestion: 'How would you redesign night care with the same staff?',
          expectedPoints: [
            'Toileting, pain and delirium',
            'Closer observation',
            'The least restrictive option',
          ],
        },
        {
          name: 'Medicines and falls',
          juniorQuestion: 'Which medicines or conditions would make you more watchful?',
          seniorQuestion: 'How would you build medication review into the falls pathway?',
          expectedPoints: [
            'Sedatives and blood pressure medicines',
            'Lying and standing blood pressure',
            'Prescriber review',
          ],
        },
      ],
      scale: [
        {
          name: 'Spreading practice',
          juniorQuestion: 'How would you get every shift to follow the routine?',
          seniorQuestion: 'How would you spread the programme to twenty different settings?',
          expectedPoints: ['Small tests of change', 'Local champions', 'Feedback of results'],
        },
        {
          name: 'Many at risk',
          juniorQuestion: 'Half the ward is at high risk. How do you manage?',
          seniorQuestion: 'How do you sustain the gains with high staff turnover?',
          expectedPoints: [
            'Prioritising supervision',
            'Practice built into routine',
            'Briefings and induction',
          ],
        },
      ],
      failure: [
        {
          name: 'After a fall',
          juniorQuestion: 'You find a patient on the floor. What do you do?',
          seniorQuestion:
            'A patient fractures a hip despite the programme. How do you lead the response?',
          expectedPoints: [
            'Checking for injury before moving',
            'Medical review and observations',
            'Openness and learning',
          ],
        },
        {
          name: 'Falls persist',
          juniorQuestion: 'The forms are complete but falls continue. What do you check?',
          seniorQuestion: 'Reported falls drop while injuries do not. What do you suspect?',
          expectedPoints: [
            'Observing actual care',
            'Quality of reporting',
            'Revising the approach',
          ],
        },
      ],
    },
  }),
];
