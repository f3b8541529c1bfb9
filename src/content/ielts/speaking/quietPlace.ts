import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const QUIET_PLACE: SpeakingTest = {
  id: 'speaking-quiet-place',
  title: 'A quiet place you like',
  part1Topics: [
    {
      subject: 'your neighbourhood',
      questions: [
        'What is the area around your home like?',
        'How well do you know your neighbours?',
        'What does your neighbourhood need most, and why?',
      ],
    },
    {
      subject: 'photographs',
      questions: [
        'What do you usually take photographs of?',
        'Do you prefer printed photographs or digital ones? Why?',
        'Tell me about a photograph that is special to you.',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a quiet place where you like to spend time.',
    points: ['where it is', 'how you found it', 'what you do there'],
    finalPoint: 'and explain why it is important to you.',
  },
  part3Theme: 'noise and public spaces',
  part3Questions: [
    'What are the main sources of noise in towns and cities?',
    'Why do some people find it easier to work in a busy place than in a silent one?',
    'When land is scarce, should cities build homes or protect parks? Why?',
    'How could planners make the cities of the future less stressful?',
  ],
};
