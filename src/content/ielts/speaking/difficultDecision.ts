import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const DIFFICULT_DECISION: SpeakingTest = {
  id: 'speaking-difficult-decision',
  title: 'A difficult decision',
  part1Topics: [
    {
      subject: 'your school days',
      questions: [
        'What was your first school like?',
        'Which subject did you enjoy most, and why?',
        'Tell me about a teacher you remember well.',
      ],
    },
    {
      subject: 'sleep',
      questions: [
        'How do you usually relax before you go to bed?',
        'What do you think about sleeping during the day?',
        'How do you feel when you have not slept enough?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a difficult decision that you had to make.',
    points: ['what the decision was', 'what choices you had', 'how you made up your mind'],
    finalPoint: 'and explain whether you think it was the right decision.',
  },
  part3Theme: 'choices and responsibility',
  part3Questions: [
    'What are the most important decisions that young adults have to make?',
    'At what age should children start making decisions for themselves, and why?',
    'Does having more choice make people happier? Why, or why not?',
    'How far should governments involve the public in major decisions?',
  ],
};
