import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const TREASURED_OBJECT: SpeakingTest = {
  id: 'speaking-treasured-object',
  title: 'Something old that you keep',
  part1Topics: [
    {
      subject: 'food',
      questions: [
        'What did you most enjoy eating as a child?',
        'How often do you cook, and what do you make?',
        'Do you prefer eating at home or eating out? Why?',
      ],
    },
    {
      subject: 'weekends',
      questions: [
        'How do you usually spend your weekends?',
        'Do you plan your weekends in advance? Why, or why not?',
        'What would your perfect weekend be like?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe something old that you or your family have kept.',
    points: ['what it is', 'where it came from', 'how it has been used'],
    finalPoint: 'and explain why it has been kept for so long.',
  },
  part3Theme: 'possessions and the past',
  part3Questions: [
    'What sorts of things do families pass from one generation to the next?',
    'Why do people today often replace things instead of repairing them?',
    'What can people learn in a museum that they cannot learn online?',
    'Is it worth spending public money to preserve old buildings? Why, or why not?',
  ],
};
