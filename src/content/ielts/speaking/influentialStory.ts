import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const INFLUENTIAL_STORY: SpeakingTest = {
  id: 'speaking-influential-story',
  title: 'A story that changed your mind',
  part1Topics: [
    {
      subject: 'your free time',
      questions: [
        'What do you most enjoy doing in your free time?',
        'Do you have more or less free time than you used to? Why?',
        'Which new hobby would you like to try, and why?',
      ],
    },
    {
      subject: 'keeping in touch',
      questions: [
        'How do you keep in touch with people who live far away?',
        'Do you prefer calling people or sending messages? Why?',
        'When did you last write something by hand for another person?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a film or book that changed the way you think about something.',
    points: ['what it was about', 'when you saw or read it', 'what you thought before'],
    finalPoint: 'and explain how it changed your opinion.',
  },
  part3Theme: 'stories and the media',
  part3Questions: [
    'What kinds of stories are most popular with people of your age?',
    'Why do people often remember a story better than a list of facts?',
    'How can people decide which sources of news to trust?',
    'Should films and books aim to educate people, or only to entertain them?',
  ],
};
