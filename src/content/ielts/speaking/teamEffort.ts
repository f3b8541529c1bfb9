import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const TEAM_EFFORT: SpeakingTest = {
  id: 'speaking-team-effort',
  title: 'A time you worked in a team',
  part1Topics: [
    {
      subject: 'friends',
      questions: [
        'How did you meet one of your closest friends?',
        'What do you and your friends like doing together?',
        'Is it easier or harder to make friends as you get older? Why?',
      ],
    },
    {
      subject: 'sport and exercise',
      questions: [
        'What do you do to stay active?',
        'Which sports did you play at school, and did you enjoy them?',
        'Do you prefer watching sport or taking part? Why?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a time when you worked with others to achieve something.',
    points: ['what you were trying to do', 'who you worked with', 'what your role was'],
    finalPoint: 'and explain what you learned from the experience.',
  },
  part3Theme: 'cooperation and competition',
  part3Questions: [
    'What qualities make someone a good member of a team?',
    'Should schools encourage children to compete or to cooperate? Why?',
    'Are good leaders born, or can anyone learn to lead?',
    'How does working from home affect the way that colleagues cooperate?',
  ],
};
