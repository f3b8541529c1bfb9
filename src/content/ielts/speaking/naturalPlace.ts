import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const NATURAL_PLACE: SpeakingTest = {
  id: 'speaking-natural-place',
  title: 'A place in nature',
  part1Topics: [
    {
      subject: 'languages',
      questions: [
        'How long have you been learning English, and why did you start?',
        'What do you find hardest about learning a language?',
        'Which other language would you like to learn, and why?',
      ],
    },
    {
      subject: 'animals',
      questions: [
        'Which animals are common where you live?',
        'Have you ever looked after an animal? Tell me about it.',
        'Which wild animal would you most like to see, and why?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a place in the countryside or by the sea that impressed you.',
    points: ['where it is', 'when you went there', 'what you saw and did'],
    finalPoint: 'and explain why it made such an impression on you.',
  },
  part3Theme: 'people and the environment',
  part3Questions: [
    'Why do people who live in cities like to visit natural places?',
    'What effects can tourism have on areas of natural beauty?',
    'Who should take most responsibility for protecting the environment: individuals, companies or governments?',
    'Can a country grow richer without damaging nature? Why, or why not?',
  ],
};
