import type { CvEditingStep } from '@/domain/cv/cvSteps';
import type { CvStep } from '@/generated';

type StepGuidance = {
  tip: string;
  /** Replaces `tip` for a student. */
  studentTip?: string;
  /** What Suggest asks when the step is empty. */
  questions: string[];
};

export const STEP_TITLES: Record<CvStep, string> = {
  contact: 'Contact',
  summary: 'Summary',
  experience: 'Experience',
  education: 'Education',
  skills: 'Skills',
  extras: 'Projects and more',
  template: 'Template',
  preview: 'Preview',
};

export const STEP_GUIDANCE: Record<CvEditingStep, StepGuidance> = {
  contact: {
    tip: 'Your town is enough. Leave out your photo, age and full address.',
    studentTip: 'Use an email address that you will keep after you graduate.',
    questions: ['What do you do or study now?', 'What are you best at?'],
  },
  summary: {
    tip: 'Two or three sentences: who you are, your best result and what you want next.',
    studentTip: 'Say what you study, one thing you have made or led, and the role you want.',
    questions: [
      'What do you do or study now?',
      'What have you done that you are proud of?',
      'What do you want to do next?',
    ],
  },
  experience: {
    tip: 'Newest first. Start each point with a verb, and say what changed.',
    studentTip: 'No jobs yet? Volunteering, societies and helping a family business all count.',
    questions: [
      'What was your role, and where?',
      'What did you do each day?',
      'What got better because of you?',
    ],
  },
  education: {
    tip: 'Your highest qualification first. Add grades only when they help.',
    studentTip: 'This is your strongest section. Add your expected grade and best modules.',
    questions: ['What did you study, and where?', 'Which grades, modules or awards stand out?'],
  },
  skills: {
    tip: 'List 6 to 12 that you could be asked about, in the words the advert uses.',
    studentTip: 'Tools and methods from your course count. List the ones you could talk about.',
    questions: ['Which tools or software do you use?', 'What do people ask for your help with?'],
  },
  extras: {
    tip: 'All optional. Add anything that shows a skill you have not yet used at work.',
    studentTip: 'Coursework and personal projects show what you can do before your first job.',
    questions: [
      'What have you made or organised?',
      'What was your part, and how did it go?',
      'Which certificates or languages do you have?',
    ],
  },
  template: {
    tip: 'All three use one column and real text, so hiring software can read them.',
    studentTip: 'With little work experience, put Education and Projects near the top.',
    questions: [],
  },
};
