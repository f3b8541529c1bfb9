import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'general.training_a_new_starter',
    title: 'Training a new starter',
    juniorStatement: 'Design the first month for a new colleague in the {role} role.',
    seniorStatement:
      'Design a training programme for the {role} role across an organisation with several sites.',
    constraints: [
      'New starters have mixed experience.',
      'A mentor can spare five hours a week.',
      'Normal work must continue.',
    ],
    stages: {
      requirements: [
        {
          name: 'Training goals',
          juniorQuestion: 'What should someone in the {role} role be able to do after one month?',
          seniorQuestion: 'How would you define competence in the {role} role, and who must agree?',
          expectedPoints: [
            'Essential tasks',
            'An observable standard',
            'Input from those doing the job',
          ],
        },
        {
          name: 'Starting point',
          juniorQuestion: 'What would you want to know about the new colleague first?',
          seniorQuestion: 'How would you find out why new starters struggle today?',
          expectedPoints: ['Existing skills', 'Evidence from conversations', 'Individual needs'],
        },
      ],
      design: [
        {
          name: 'Programme outline',
          juniorQuestion: 'Take me through your plan for learning the {role} job, week by week.',
          seniorQuestion: 'Outline the {role} programme, and who owns each part.',
          expectedPoints: [
            'Safety and basics first',
            'Supervised practice',
            'Growing independence',
          ],
        },
        {
          name: 'Training methods',
          juniorQuestion: 'What would you teach by showing, and what by reading?',
          seniorQuestion: 'What would you teach centrally, and what on the job?',
          expectedPoints: [
            'Method suited to the task',
            'Practice with feedback',
            'Use of mentors’ time',
          ],
        },
      ],
      detail: [
        {
          name: 'Assessing competence',
          juniorQuestion: 'Choose one {role} task. How would you check they can do it alone?',
          seniorQuestion: 'How would you make {role} assessments consistent between assessors?',
          expectedPoints: ['Clear criteria', 'Observation of real work', 'A recorded sign-off'],
        },
        {
          name: 'Progress reviews',
          juniorQuestion: 'How would you run their weekly review?',
          seniorQuestion: 'How would you select and prepare the mentors?',
          expectedPoints: ['Specific feedback', 'Two-way conversation', 'Agreed next steps'],
        },
      ],
      scale: [
        {
          name: 'Larger intake',
          juniorQuestion: 'Five people start the {role} job together. What changes?',
          seniorQuestion: 'Hiring for the {role} role triples. How do you keep the standard?',
          expectedPoints: ['Group sessions', 'Mentor capacity', 'Reusable materials'],
        },
        {
          name: 'Training value',
          juniorQuestion: 'How would you tell whether the plan is worth using again?',
          seniorQuestion: 'How would you show that the programme repays its cost?',
          expectedPoints: ['Time to competence', 'Errors and retention', 'Learner feedback'],
        },
      ],
      failure: [
        {
          name: 'Slow progress',
          juniorQuestion:
            'After three weeks they still struggle with a basic {role} task. What do you do?',
          seniorQuestion: 'One site loses half its new {role} recruits. How do you respond?',
          expectedPoints: ['Finding the cause', 'Targeted support', 'A review date'],
        },
        {
          name: 'Mentor absence',
          juniorQuestion: 'Their mentor is away for a fortnight. What happens?',
          seniorQuestion:
            'Managers keep cancelling training when work is busy. What do you change?',
          expectedPoints: ['Named cover', 'Protected essentials', 'Clear accountability'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'general.managing_incoming_work',
    title: 'Managing incoming work',
    juniorStatement:
      'Design a way to take in, schedule and finish the work that comes to you in the {role} role.',
    seniorStatement:
      'Design how a department of {role} staff takes in, prioritises and delivers its work.',
    constraints: [
      'Requests come by phone, email and in person.',
      'One in ten is urgent.',
      'No extra staff are available this year.',
    ],
    stages: {
      requirements: [
        {
          name: 'Understanding demand',
          juniorQuestion:
            'What kinds of work come with the {role} job, and what would you need to know about each?',
          seniorQuestion: 'How would you establish the real demand on your {role} team?',
          expectedPoints: ['Types and volumes', 'Urgency', 'Who is asking and why'],
        },
        {
          name: 'Service goals',
          juniorQuestion: 'What would a good service look like to the people asking?',
          seniorQuestion: 'Which service levels would you commit to, and with whom?',
          expectedPoints: ['Timeliness', 'Quality', 'Realistic commitments'],
        },
      ],
      design: [
        {
          name: 'Workflow',
          juniorQuestion: 'Take one piece of {role} work from request to completion.',
          seniorQuestion:
            'Outline the flow of {role} work through the department, with its decision points.',
          expectedPoints: ['One point of entry', 'Clear ownership', 'A completion check'],
        },
        {
          name: 'Tracking work',
          juniorQuestion: 'How would you keep track of everything?',
          seniorQuestion: 'How would you make the workload visible across teams?',
          expectedPoints: ['One shared record', 'Status and due dates', 'Regular review'],
        },
      ],
      detail: [
        {
          name: 'Priority rules',
          juniorQuestion: 'Two urgent {role} tasks arrive together. How do you choose?',
          seniorQuestion: 'Which rules would let your {role} team set priorities without you?',
          expectedPoints: ['Impact and urgency', 'Consistent criteria', 'Telling those who wait'],
        },
        {
          name: 'Handover',
          juniorQuestion: 'How would you hand over a half-finished job?',
          seniorQuestion: 'How would you stop work being lost between teams?',
          expectedPoints: ['Written status', 'A named owner', 'Confirmed acceptance'],
        },
      ],
      scale: [
        {
          name: 'Rising demand',
          juniorQuestion: 'Your {role} workload doubles for a month. What do you do?',
          seniorQuestion: 'Demand for {role} work doubles for good. What do you redesign?',
          expectedPoints: [
            'Finding the bottleneck',
            'Simplifying or deferring',
            'An evidenced case for help',
          ],
        },
        {
          name: 'Saving time',
          juniorQuestion: 'Which steps could you make quicker?',
          seniorQuestion: 'What would you standardise, automate or stop?',
          expectedPoints: ['Repeated tasks', 'Removing waste', 'Protecting quality'],
        },
      ],
      failure: [
        {
          name: 'Missed commitment',
          juniorQuestion: 'An important {role} task was forgotten. What do you do?',
          seniorQuestion: 'A backlog of {role} work has been hidden from you. How do you recover?',
          expectedPoints: [
            'Prompt, honest communication',
            'Recovery by priority',
            'Fixing the cause',
          ],
        },
        {
          name: 'Continuity',
          juniorQuestion: 'Your tracking system is unavailable for a day. How do you carry on?',
          seniorQuestion: 'You lose a third of the team overnight. What is the plan?',
          expectedPoints: ['A simple fallback', 'Essential work first', 'Catching up afterwards'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'general.preventing_mistakes',
    title: 'Preventing mistakes',
    juniorStatement:
      'Design a routine that catches mistakes in {role} work before they affect anyone.',
    seniorStatement: 'Design a quality and safety system for {role} work across several teams.',
    constraints: [
      'About one job in twenty needs redoing.',
      'Mistakes are not recorded today.',
      'Checks may add at most a tenth to working time.',
    ],
    stages: {
      requirements: [
        {
          name: 'Critical mistakes',
          juniorQuestion: 'Which mistakes matter most in the {role} job, and why?',
          seniorQuestion: 'How would you identify and rank the ways that {role} work can fail?',
          expectedPoints: ['Role-specific mistakes', 'Severity and frequency', 'Who is affected'],
        },
        {
          name: 'Quality standard',
          juniorQuestion: 'How would you define a job done properly?',
          seniorQuestion: 'How would you set an acceptable level of risk?',
          expectedPoints: [
            'A clear standard',
            'Legal or professional duties',
            'Agreement with those affected',
          ],
        },
      ],
      design: [
        {
          name: 'Checking process',
          juniorQuestion: 'Where in your {role} work would you put checks?',
          seniorQuestion: 'Outline your layers of control over {role} work.',
          expectedPoints: ['Prevention first', 'Checks at critical steps', 'Named responsibility'],
        },
        {
          name: 'Reporting mistakes',
          juniorQuestion: 'How should someone report a mistake?',
          seniorQuestion: 'How would you get people to report near misses?',
          expectedPoints: ['An easy route', 'A fair response', 'Visible follow-up'],
        },
      ],
      detail: [
        {
          name: 'Checklist',
          juniorQuestion: 'What would go on the checklist for one important {role} task?',
          seniorQuestion: 'How would you audit one high-risk {role} task?',
          expectedPoints: [
            'A few critical items',
            'Objective evidence',
            'Action on a failed check',
          ],
        },
        {
          name: 'Root causes',
          juniorQuestion: 'The same mistake happens twice. How do you find out why?',
          seniorQuestion: 'How would you tell individual error from a faulty process?',
          expectedPoints: ['Facts before blame', 'Underlying conditions', 'Testing the fix'],
        },
      ],
      scale: [
        {
          name: 'Wider adoption',
          juniorQuestion: 'How would you get other {role} colleagues to use your routine?',
          seniorQuestion: 'How would you extend the system to {role} teams at ten sites?',
          expectedPoints: ['Involving colleagues', 'Training', 'Monitoring use'],
        },
        {
          name: 'Cost of checks',
          juniorQuestion: 'The checks are slowing you down. Which would you keep?',
          seniorQuestion: 'When would you move from checking everything to sampling?',
          expectedPoints: ['Checks in proportion to risk', 'Error data', 'Keeping critical checks'],
        },
      ],
      failure: [
        {
          name: 'Serious mistake',
          juniorQuestion:
            'A serious mistake in your {role} work gets through. What do you do first?',
          seniorQuestion:
            'A serious failure in {role} work becomes public. How do you lead the response?',
          expectedPoints: ['Limiting harm', 'Telling the right people', 'Review and correction'],
        },
        {
          name: 'Skipped checks',
          juniorQuestion: 'A colleague ticks the boxes without checking. What do you do?',
          seniorQuestion: 'Audits pass, yet complaints rise. What do you investigate?',
          expectedPoints: [
            'Looking at actual practice',
            'Understanding why',
            'Restoring meaningful checks',
          ],
        },
      ],
    },
  }),
];
