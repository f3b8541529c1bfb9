import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const MEMORABLE_JOURNEY: SpeakingTest = {
  id: 'speaking-memorable-journey',
  title: 'A journey that went wrong',
  part1Topics: [
    {
      subject: 'your work or studies',
      questions: [
        'Do you work, or are you a student? Tell me a little about it.',
        'Why did you choose that kind of work or subject?',
        'Which part of it do you find most difficult?',
      ],
    },
    {
      subject: 'the weather',
      questions: [
        'What kind of weather do you like best, and why?',
        'How does the weather affect your plans?',
        'Would you like to live somewhere with a different climate? Why, or why not?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a journey that did not go as planned.',
    points: ['where you were going', 'what went wrong', 'what you did about it'],
    finalPoint: 'and explain how you feel about the journey now.',
  },
  part3Theme: 'travel and transport',
  part3Questions: [
    'What problems do people face when they travel to work in large cities?',
    'Why do some people prefer to drive even when public transport is cheaper?',
    'Should governments spend more on roads or on railways? Why?',
    "Do you think people will travel more or less in fifty years' time? Why?",
  ],
};
