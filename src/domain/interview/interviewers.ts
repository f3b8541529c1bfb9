import type { InterviewType, SpeechVoice } from '@/generated';

type Interviewer = { name: string; title: string; voice: SpeechVoice; tip: string };

export const INTERVIEW_TYPE_LABELS: Record<InterviewType, string> = {
  hr: 'HR',
  behavioral: 'Behavioural',
  technical: 'Technical',
  system_design: 'System design',
};

export const INTERVIEWERS: Record<InterviewType, Interviewer> = {
  hr: {
    name: 'Daniel',
    title: 'AI recruiter',
    voice: 'male_1',
    tip: 'Say why this role and why now, and back each claim with a short example.',
  },
  behavioral: {
    name: 'Maya',
    title: 'AI hiring manager',
    voice: 'female_1',
    tip: 'Pick one real example. Say what happened, what you did and how it turned out.',
  },
  technical: {
    name: 'Priya',
    title: 'AI senior specialist',
    voice: 'female_2',
    tip: "Give your answer first, then your reasoning. If you don't know, say how you'd find out.",
  },
  system_design: {
    name: 'Theo',
    title: 'AI design lead',
    voice: 'male_2',
    tip: 'Ask questions before you design. Say what you assume and what you trade off.',
  },
};
