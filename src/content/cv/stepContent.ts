import type { CvStep } from '@/generated';

type StepContent = {
  title: string;
  tip: string;
  /** Replaces `tip` for a student. */
  studentTip?: string;
  /** What Suggest asks when the step is empty. */
  questions: string[];
};

export const STEP_CONTENT: Record<CvStep, StepContent> = {
  contact: {
    title: 'Contact',
    tip: 'Your town is enough. Leave out your photo, age and full address.',
    studentTip: 'Use an email address that you will keep after you graduate.',
    questions: ['What do you do or study now?', 'What are you best at?'],
  },
  summary: {
    title: 'Summary',
    tip: 'Two or three sentences: who you are, your best result and what you want next.',
    studentTip: 'Say what you study, one thing you have made or led, and the role you want.',
    questions: [
      'What do you do or study now?',
      'What have you done that you are proud of?',
      'What do you want to do next?',
    ],
  },
  experience: {
    title: 'Experience',
    tip: 'Newest first. Start each point with a verb, and say what changed.',
    studentTip: 'No jobs yet? Volunteering, societies and helping a family business all count.',
    questions: [
      'What was your role, and where?',
      'What did you do each day?',
      'What got better because of you?',
    ],
  },
  education: {
    title: 'Education',
    tip: 'Your highest qualification first. Add grades only when they help.',
    studentTip: 'This is your strongest section. Add your expected grade and best modules.',
    questions: ['What did you study, and where?', 'Which grades, modules or awards stand out?'],
  },
  skills: {
    title: 'Skills',
    tip: 'List 6 to 12 that you could be asked about, in the words the advert uses.',
    studentTip: 'Tools and methods from your course count. List the ones you could talk about.',
    questions: ['Which tools or software do you use?', 'What do people ask for your help with?'],
  },
  extras: {
    title: 'Projects and more',
    tip: 'All optional. Add anything that shows a skill you have not yet had a chance to use at work.',
    studentTip: 'Coursework and personal projects show what you can do before your first job.',
    questions: [
      'What have you made or organised?',
      'What was your part, and how did it go?',
      'Which certificates or languages do you have?',
    ],
  },
  template: {
    title: 'Template',
    tip: 'All three use one column and real text, so hiring software can read them.',
    studentTip: 'With little work experience, put Education and Projects near the top.',
    questions: [],
  },
  preview: { title: 'Preview', tip: 'Read it once more first.', questions: [] },
};
