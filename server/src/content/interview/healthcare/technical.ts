import type { Competency } from '../../../domain/interview/catalog.js';

export const TECHNICAL_COMPETENCIES: Competency[] = [
  {
    id: 'healthcare.technical.patient_assessment',
    name: 'Patient assessment',
    difficulty: 1,
    juniorQuestion: 'How do you assess a patient you are meeting for the first time?',
    seniorQuestion: 'How do you assess a patient with several conditions and vague symptoms?',
    expectedPoints: [
      'History and the patient’s concerns',
      'Systematic observation',
      'Red flags and a plan',
    ],
  },
  {
    id: 'healthcare.technical.infection_prevention',
    name: 'Infection prevention',
    difficulty: 1,
    juniorQuestion: 'How do you prevent infection spreading between patients?',
    seniorQuestion: 'Three patients in your area develop the same infection. What do you do?',
    expectedPoints: [
      'Hand hygiene and protective equipment',
      'Isolation and cleaning',
      'Involving infection control',
    ],
  },
  {
    id: 'healthcare.technical.clinical_handover',
    name: 'Clinical handover',
    difficulty: 1,
    juniorQuestion: 'How would you hand a patient over to a colleague?',
    seniorQuestion: 'How would you make handovers safer across a department?',
    expectedPoints: [
      'A structure such as SBAR',
      'Risks and outstanding tasks',
      'Confirmed understanding',
    ],
  },
  {
    id: 'healthcare.technical.clinical_records',
    name: 'Clinical records',
    difficulty: 1,
    juniorQuestion: 'What makes a good entry in a patient’s notes?',
    seniorQuestion: 'An audit finds poor clinical records in your team. What do you do?',
    expectedPoints: ['Accurate and timely', 'Decisions and reasons', 'Signed and traceable'],
  },
  {
    id: 'healthcare.technical.confidentiality',
    name: 'Confidentiality',
    difficulty: 1,
    juniorQuestion: 'A relative phones to ask about a patient. What can you tell them?',
    seniorQuestion: 'When would you share a patient’s information without their consent?',
    expectedPoints: [
      'Consent as the starting point',
      'Serious harm or legal duty as exceptions',
      'Minimum necessary disclosure',
    ],
  },
  {
    id: 'healthcare.technical.deteriorating_patient',
    name: 'Deteriorating patient',
    difficulty: 2,
    juniorQuestion: 'Your patient suddenly becomes breathless and confused. What do you do?',
    seniorQuestion:
      'A junior colleague calls you to a rapidly deteriorating patient. How do you lead the response?',
    expectedPoints: [
      'An ABCDE assessment',
      'Calling for help early',
      'Treatment within scope and reassessment',
    ],
  },
  {
    id: 'healthcare.technical.medicines_safety',
    name: 'Medicines safety',
    difficulty: 2,
    juniorQuestion: 'Which checks should be made before a patient is given a medicine?',
    seniorQuestion: 'How do you reduce the risk for a frail patient taking twelve medicines?',
    expectedPoints: [
      'Right patient, drug, dose, route and time',
      'Allergies and interactions',
      'Review with prescriber or pharmacist',
    ],
  },
  {
    id: 'healthcare.technical.consent_and_capacity',
    name: 'Consent and capacity',
    difficulty: 2,
    juniorQuestion: 'A patient refuses the care you are offering. What do you do?',
    seniorQuestion:
      'A patient with fluctuating capacity refuses essential treatment. How do you proceed?',
    expectedPoints: [
      'Informed, voluntary choice',
      'Capacity presumed and specific to the decision',
      'Best interests only if capacity is lacking',
    ],
  },
  {
    id: 'healthcare.technical.clinical_priorities',
    name: 'Clinical priorities',
    difficulty: 2,
    juniorQuestion: 'Three patients need you at once. How do you decide whom to see first?',
    seniorQuestion:
      'You are two staff short and every patient is complex. How do you keep care safe?',
    expectedPoints: ['Clinical urgency', 'Safe delegation', 'Escalation and reassessment'],
  },
  {
    id: 'healthcare.technical.patient_education',
    name: 'Patient education',
    difficulty: 2,
    juniorQuestion: 'How would you explain a treatment plan to an anxious patient?',
    seniorQuestion:
      'How do you reach a shared decision when the options carry very different risks?',
    expectedPoints: [
      'Plain language',
      'The patient’s priorities',
      'Checking understanding by teach-back',
    ],
  },
  {
    id: 'healthcare.technical.discharge_planning',
    name: 'Discharge planning',
    difficulty: 2,
    juniorQuestion: 'What needs to be in place before a patient leaves your care?',
    seniorQuestion:
      'You are pressed to discharge a patient who you believe is not safe at home. What do you do?',
    expectedPoints: [
      'Readiness and support at home',
      'Medicines and follow-up',
      'Advice on when to seek help',
    ],
  },
  {
    id: 'healthcare.technical.safeguarding',
    name: 'Safeguarding',
    difficulty: 3,
    juniorQuestion: 'You notice unexplained bruises on a vulnerable patient. What do you do?',
    seniorQuestion: 'An allegation of abuse is made against a member of your team. What do you do?',
    expectedPoints: [
      'Immediate safety',
      'Factual records',
      'Prompt referral to the safeguarding lead',
    ],
  },
  {
    id: 'healthcare.technical.clinical_errors',
    name: 'Clinical errors',
    difficulty: 3,
    juniorQuestion: 'You realise that you have made a mistake in a patient’s care. What do you do?',
    seniorQuestion: 'How do you lead the response to an incident that seriously harmed a patient?',
    expectedPoints: ['Making the patient safe', 'Openness and apology', 'Reporting and learning'],
  },
  {
    id: 'healthcare.technical.evidence_based_practice',
    name: 'Evidence-based practice',
    difficulty: 3,
    juniorQuestion: 'How would you check that the care you give reflects current evidence?',
    seniorQuestion:
      'How would you change an established practice that the evidence no longer supports?',
    expectedPoints: [
      'Guidelines and appraised research',
      'Fit with the patient',
      'Audit of practice',
    ],
  },
  {
    id: 'healthcare.technical.serious_conversations',
    name: 'Serious conversations',
    difficulty: 3,
    juniorQuestion: 'A seriously ill patient asks you whether they are dying. How do you respond?',
    seniorQuestion: 'How do you lead a conversation about moving from treatment to comfort care?',
    expectedPoints: [
      'Exploring what they know and want',
      'Honesty within their role',
      'Support and recorded wishes',
    ],
  },
];
