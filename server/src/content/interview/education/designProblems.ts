import type { DesignProblem } from '../../../domain/interview/catalog.js';
import { buildDesignProblem } from '../buildDesignProblem.js';

export const DESIGN_PROBLEMS: DesignProblem[] = [
  buildDesignProblem({
    id: 'education.new_course',
    title: 'New course',
    juniorStatement: 'Design a six-week unit in a subject of your choice.',
    seniorStatement: 'Design a year-long programme that several colleagues will teach.',
    constraints: [
      'Groups have thirty learners.',
      'There are three hours a week.',
      'Starting points vary widely.',
      'Five in each group have additional needs.',
    ],
    stages: {
      requirements: [
        {
          name: 'Learning outcomes',
          juniorQuestion: 'What should learners know or be able to do by the end?',
          seniorQuestion: 'How would you decide the programme’s outcomes, and what to leave out?',
          expectedPoints: ['Specific outcomes', 'Required standards', 'Links to later learning'],
        },
        {
          name: 'Prior knowledge',
          juniorQuestion: 'How would you find out what they already know?',
          seniorQuestion: 'What evidence about learners and staff would you gather first?',
          expectedPoints: ['A diagnostic task', 'Misconceptions', 'Individual needs'],
        },
      ],
      design: [
        {
          name: 'Teaching sequence',
          juniorQuestion: 'Take me through the unit, week by week.',
          seniorQuestion: 'Outline the programme’s sequence and the reasoning behind it.',
          expectedPoints: ['A logical progression', 'Practice', 'Planned review'],
        },
        {
          name: 'Assessment plan',
          juniorQuestion: 'How would you assess progress along the way?',
          seniorQuestion: 'How would you make assessment valid and comparable across groups?',
          expectedPoints: [
            'Alignment with outcomes',
            'Formative and summative checks',
            'Clear criteria',
          ],
        },
      ],
      detail: [
        {
          name: 'Key lesson',
          juniorQuestion: 'Describe the most important lesson in detail.',
          seniorQuestion: 'Take the hardest concept. How should every colleague teach it?',
          expectedPoints: [
            'Explanation and modelling',
            'Guided practice',
            'A check of understanding',
          ],
        },
        {
          name: 'Access',
          juniorQuestion: 'How would you adapt that lesson for those who struggle?',
          seniorQuestion: 'How would you build inclusion into the shared materials?',
          expectedPoints: ['Scaffolds', 'Accessible resources', 'High expectations'],
        },
      ],
      scale: [
        {
          name: 'More groups',
          juniorQuestion: 'Another teacher wants to use your unit. What do they need?',
          seniorQuestion: 'How would you take the programme to ten institutions?',
          expectedPoints: [
            'Materials with their rationale',
            'Training',
            'Room for local judgement',
          ],
        },
        {
          name: 'Remote learning',
          juniorQuestion: 'How would the unit work online?',
          seniorQuestion: 'How would you serve three times the learners with the same staff?',
          expectedPoints: ['Active participation', 'Manageable feedback', 'Equal access'],
        },
      ],
      failure: [
        {
          name: 'Falling behind',
          juniorQuestion:
            'Halfway through, most learners haven’t grasped the basics. What do you do?',
          seniorQuestion: 'Results differ sharply between teachers. How do you respond?',
          expectedPoints: ['Diagnosing the cause', 'Reteaching or coaching', 'Checking again'],
        },
        {
          name: 'Lost time',
          juniorQuestion: 'You lose two weeks of lessons. What do you cut?',
          seniorQuestion:
            'Your specialist teacher leaves mid-year. How do you protect the learners?',
          expectedPoints: ['Essential content first', 'A revised plan', 'Communication'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'education.catch_up_support',
    title: 'Catch-up support',
    juniorStatement: 'Design extra support for six learners who are behind in reading.',
    seniorStatement:
      'Design an institution-wide programme for learners who are behind in literacy.',
    constraints: [
      'One learner in five is behind.',
      'An assistant has five hours a week for each group.',
      'Learners should not miss core lessons.',
      'Results are reviewed each term.',
    ],
    stages: {
      requirements: [
        {
          name: 'Identifying learners',
          juniorQuestion: 'How would you find out what each learner is struggling with?',
          seniorQuestion: 'How would you identify who needs support, without bias?',
          expectedPoints: [
            'Diagnostic assessment',
            'Several sources of evidence',
            'Specific barriers',
          ],
        },
        {
          name: 'Support goals',
          juniorQuestion: 'What progress would you aim for in one term?',
          seniorQuestion: 'Which outcomes would justify the programme’s cost?',
          expectedPoints: ['A baseline', 'Measurable goals', 'Transfer to everyday learning'],
        },
      ],
      design: [
        {
          name: 'Support model',
          juniorQuestion: 'Take me through a week of the support you would offer.',
          seniorQuestion: 'Outline the tiers of support, from classroom to specialist.',
          expectedPoints: [
            'Short, regular sessions',
            'Evidence-based methods',
            'Links to class teaching',
          ],
        },
        {
          name: 'Support timetable',
          juniorQuestion: 'When would the sessions happen, and who would run them?',
          seniorQuestion: 'How would you staff and timetable it without narrowing the curriculum?',
          expectedPoints: ['Trained staff', 'Protected time', 'Little lost learning'],
        },
      ],
      detail: [
        {
          name: 'Support session',
          juniorQuestion: 'Describe one twenty-minute session.',
          seniorQuestion: 'How would you check that sessions are delivered as intended?',
          expectedPoints: [
            'Explicit teaching',
            'Practice with feedback',
            'Observation of progress',
          ],
        },
        {
          name: 'Confidence',
          juniorQuestion: 'How would you stop learners feeling singled out?',
          seniorQuestion: 'How would you involve learners and families in the programme?',
          expectedPoints: ['Dignity', 'Visible success', 'Support at home'],
        },
      ],
      scale: [
        {
          name: 'Greater need',
          juniorQuestion: 'Twenty learners now need help. What changes?',
          seniorQuestion: 'Need doubles while funding is flat. What do you do?',
          expectedPoints: ['Stronger classroom teaching', 'Grouping by need', 'Clear priorities'],
        },
        {
          name: 'Leaving support',
          juniorQuestion: 'How would you know that a learner no longer needs the sessions?',
          seniorQuestion: 'How would you evaluate the programme before expanding it?',
          expectedPoints: ['Agreed criteria', 'A fair comparison', 'Lasting gains'],
        },
      ],
      failure: [
        {
          name: 'No progress',
          juniorQuestion: 'One learner makes no progress. What do you do?',
          seniorQuestion: 'After a year, the gap has not narrowed. What do you do?',
          expectedPoints: [
            'Checking delivery and attendance',
            'Reassessing needs',
            'Specialist advice or a new approach',
          ],
        },
        {
          name: 'Missed sessions',
          juniorQuestion: 'Learners keep missing sessions. How do you respond?',
          seniorQuestion: 'Support staff are constantly taken for cover. How do you fix that?',
          expectedPoints: ['Finding the cause', 'Removing barriers', 'Leadership backing'],
        },
      ],
    },
  }),
  buildDesignProblem({
    id: 'education.educational_visit',
    title: 'Educational visit',
    juniorStatement: 'Plan a day trip to a museum for thirty learners.',
    seniorStatement:
      'Design how an institution plans, approves and runs all its educational visits.',
    constraints: [
      'The usual journey is an hour by coach.',
      'One learner uses a wheelchair and one has a severe allergy.',
      'Some families cannot pay.',
      'Four adults are available for each group.',
    ],
    stages: {
      requirements: [
        {
          name: 'Visit purpose',
          juniorQuestion: 'What should learners gain from the trip?',
          seniorQuestion: 'What must a visits policy achieve, educationally and legally?',
          expectedPoints: ['A link to the curriculum', 'Duty of care', 'Access for all'],
        },
        {
          name: 'Visit information',
          juniorQuestion: 'What would you need to find out before booking?',
          seniorQuestion: 'How would you classify visits by risk?',
          expectedPoints: ['Venue and travel', 'Medical and access needs', 'Consent and approval'],
        },
      ],
      design: [
        {
          name: 'Visit plan',
          juniorQuestion: 'Take me through the day from departure to return.',
          seniorQuestion: 'Outline the process from proposal to review, with responsibilities.',
          expectedPoints: ['Clear roles', 'Suitable supervision', 'Timings and checks'],
        },
        {
          name: 'Visit learning',
          juniorQuestion: 'What would learners do before, during and after the visit?',
          seniorQuestion: 'How would you make sure that visits improve learning?',
          expectedPoints: ['Preparation', 'Focused activity', 'Follow-up'],
        },
      ],
      detail: [
        {
          name: 'Risk assessment',
          juniorQuestion: 'What would go in your risk assessment?',
          seniorQuestion: 'How would you keep risk assessments useful and proportionate?',
          expectedPoints: ['Specific hazards', 'Practical controls', 'Briefed adults'],
        },
        {
          name: 'Visit inclusion',
          juniorQuestion: 'How would you make sure that everyone can take part?',
          seniorQuestion: 'How would you fund and monitor fair access to visits?',
          expectedPoints: ['Reasonable adjustments', 'Medical plans', 'Discreet financial help'],
        },
      ],
      scale: [
        {
          name: 'Larger visit',
          juniorQuestion: 'The whole year group is now coming. What changes?',
          seniorQuestion: 'How does the process extend to residential trips abroad?',
          expectedPoints: ['Supervision in groups', 'Additional risks', 'Communication'],
        },
        {
          name: 'Repeat visits',
          juniorQuestion: 'What would you pass on to next year’s organiser?',
          seniorQuestion: 'How would you support a hundred visits a year without exhausting staff?',
          expectedPoints: ['Reusable plans', 'Trained leaders', 'Lessons recorded'],
        },
      ],
      failure: [
        {
          name: 'Missing learner',
          juniorQuestion: 'A learner is missing at the head count. What do you do?',
          seniorQuestion: 'You get a call about a serious accident on a visit. What happens next?',
          expectedPoints: [
            'Keeping the others safe',
            'Immediate emergency procedure',
            'Informing leaders and families',
          ],
        },
        {
          name: 'Transport failure',
          juniorQuestion: 'The coach breaks down on the way home. What do you do?',
          seniorQuestion: 'A provider cancels a paid trip at a day’s notice. How do you respond?',
          expectedPoints: ['Learners’ welfare', 'A contingency', 'Prompt communication'],
        },
      ],
    },
  }),
];
