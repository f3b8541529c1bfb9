import type { SpeakingTest } from '@/domain/ielts/speaking/speakingTest';

export const SELF_TAUGHT_SKILL: SpeakingTest = {
  id: 'speaking-self-taught-skill',
  title: 'A skill you taught yourself',
  part1Topics: [
    {
      subject: 'your home town',
      questions: [
        'Where did you grow up, and what is it like there?',
        'What do visitors enjoy most about your home town?',
        'How has it changed since you were a child?',
      ],
    },
    {
      subject: 'mornings',
      questions: [
        'What do you usually do first thing in the morning?',
        'Are your mornings different at the weekend? In what way?',
        'Would you like to change your morning routine? Why, or why not?',
      ],
    },
  ],
  cueCard: {
    task: 'Describe a skill you taught yourself.',
    points: ['what the skill is', 'why you wanted to learn it', 'how you practised'],
    finalPoint: 'and explain how it has helped you.',
  },
  part3Theme: 'how people learn',
  part3Questions: [
    'What kinds of skills do people in your country often learn outside school?',
    'What are the advantages and disadvantages of learning without a teacher?',
    'Some people say that adults learn more slowly than children. How far do you agree?',
    'How might technology change the skills that people need in the future?',
  ],
};
