import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const USEFUL_TECHNOLOGY: SpeakingTest = {
  id: 'speaking-useful-technology',
  title: 'Technology you rely on',
  part1Topics: [
    {
      subject: 'your daily routine',
      questions: [
        'What is a typical weekday like for you?',
        'At what time of day do you work or study best, and why?',
        'How do you remember the things that you need to do?',
      ],
    },
    {
      subject: 'reading',
      questions: [
        'What kinds of things do you read in your free time?',
        'Did you enjoy reading when you were a child? Why, or why not?',
        'Do you prefer reading on paper or on a screen? Why?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a piece of technology, other than a phone, that you rely on.',
    points: ['what it is', 'when you started using it', 'what you use it for'],
    finalPoint: 'and explain how your life would be different without it.',
  },
  part3Theme: 'technology in everyday life',
  part3Questions: [
    'Which inventions have made the biggest difference to life at home?',
    'Why do some older people find new technology difficult to accept?',
    'Has technology given people more free time, or less? Why?',
    'Which jobs should never be handed over to machines, and why?',
  ],
};
