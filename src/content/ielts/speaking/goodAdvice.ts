import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const GOOD_ADVICE: SpeakingTest = {
  id: 'speaking-good-advice',
  title: 'A person who gave good advice',
  part1Topics: [
    {
      subject: 'your home',
      questions: [
        'Can you describe the place where you live?',
        'Which room do you spend most time in, and why?',
        'What would you change about your home if you could?',
      ],
    },
    {
      subject: 'music',
      questions: [
        'When do you usually listen to music?',
        'How has your taste in music changed over the years?',
        'Which instrument would you like to be able to play, and why?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a person who gave you good advice.',
    points: ['who the person is', 'what problem you had', 'what they advised you to do'],
    finalPoint: 'and explain why the advice was so useful.',
  },
  part3Theme: 'giving and taking advice',
  part3Questions: [
    'Who do young people in your country usually ask for advice?',
    'Why do people sometimes ignore advice that they know is good?',
    'How does advice from a professional differ from advice from a friend?',
    'What are the risks of relying on the internet for important decisions?',
  ],
};
