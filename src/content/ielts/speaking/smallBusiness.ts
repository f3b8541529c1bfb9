import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const SMALL_BUSINESS: SpeakingTest = {
  id: 'speaking-small-business',
  title: 'A small business you admire',
  part1Topics: [
    {
      subject: 'shopping',
      questions: [
        'Where do you usually do your shopping?',
        'Do you prefer shopping alone or with someone else? Why?',
        'Tell me about something that you bought recently.',
      ],
    },
    {
      subject: 'getting around',
      questions: [
        'How do you usually travel around your town or city?',
        'What do you do to pass the time on long journeys?',
        'Is your area a good place for walking or cycling? Why, or why not?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a small business that you admire.',
    points: ['what it sells or does', 'how you know about it', 'who its customers are'],
    finalPoint: 'and explain why you admire it.',
  },
  part3Theme: 'business and work',
  part3Questions: [
    'What kinds of small businesses are common in your country?',
    'Why do some people choose to work for themselves instead of for a company?',
    'How has online shopping affected town centres?',
    'Should companies have responsibilities other than making a profit? Why, or why not?',
  ],
};
