import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const LOCAL_CELEBRATION: SpeakingTest = {
  id: 'speaking-local-celebration',
  title: 'A celebration you enjoyed',
  part1Topics: [
    {
      subject: 'your family',
      questions: [
        'Who in your family do you spend most time with?',
        'What do you like doing together as a family?',
        'In what ways are you similar to your relatives?',
      ],
    },
    {
      subject: 'clothes',
      questions: [
        'What kind of clothes do you feel most comfortable in?',
        'How do you decide which clothes to buy?',
        'How has your style changed in the last few years?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a celebration that you enjoyed taking part in.',
    points: ['what was being celebrated', 'who was there', 'what people did'],
    finalPoint: 'and explain what made it so enjoyable.',
  },
  part3Theme: 'festivals and traditions',
  part3Questions: [
    'Which occasions do people in your country celebrate most?',
    'Why do some people spend so much money on weddings and parties?',
    'In what ways have traditional festivals changed in recent decades?',
    'Does it matter if local traditions disappear? Why, or why not?',
  ],
};
