import type { LetterTask } from '@/domain/ielts/writing/writingTask';

export const LETTER_TASKS: LetterTask[] = [
  {
    id: 'letter-faulty-laptop',
    title: 'A faulty laptop',
    tone: 'formal',
    situation:
      'You bought a laptop online last month. It has stopped working, and the shop has not answered your calls.',
    recipient: 'the manager of the shop',
    bulletPoints: [
      'give details of what you bought',
      'describe the problem and how it has affected you',
      'say what you would like the manager to do',
    ],
  },
  {
    id: 'letter-friend-visit',
    title: "A friend's visit",
    tone: 'informal',
    situation:
      'A friend who lives abroad is coming to your town for the first time, but you will be away for part of the visit.',
    recipient: 'your friend',
    bulletPoints: [
      'explain why you will be away',
      'suggest what your friend could do without you',
      'say what you have planned for when you return',
    ],
  },
  {
    id: 'letter-working-hours',
    title: 'Changing your hours',
    tone: 'semi_formal',
    situation:
      'You have been accepted on a part-time course, and you need to change your working hours to attend it.',
    recipient: 'your manager',
    bulletPoints: [
      'describe the course',
      'explain how it will help you in your job',
      'suggest how your hours could change',
    ],
  },
  {
    id: 'letter-bus-route',
    title: 'A cancelled bus route',
    tone: 'formal',
    situation: 'The local council plans to close a bus route that you often use.',
    recipient: 'the council',
    bulletPoints: [
      'explain how you use the route',
      'describe how the closure would affect local people',
      'suggest another way to save money',
    ],
  },
  {
    id: 'letter-borrowed-camera',
    title: 'A borrowed camera',
    tone: 'informal',
    situation:
      "You borrowed a friend's camera for a holiday, and it was damaged while you were away.",
    recipient: 'your friend',
    bulletPoints: [
      'apologise and explain what happened',
      'describe the damage',
      'say how you will put things right',
    ],
  },
  {
    id: 'letter-building-work',
    title: 'Building work at home',
    tone: 'semi_formal',
    situation:
      'Builders will soon start work on your home, and this may disturb a neighbour whom you do not know well.',
    recipient: 'your neighbour',
    bulletPoints: [
      'explain what work is needed',
      'say how it may affect your neighbour',
      'describe what you will do to limit the trouble',
    ],
  },
  {
    id: 'letter-festival-volunteer',
    title: 'Helping at a festival',
    tone: 'formal',
    situation: 'An international food festival in your city is looking for volunteers.',
    recipient: 'the organiser',
    bulletPoints: [
      'say why you would like to take part',
      'describe your relevant skills or experience',
      'explain when you are available',
    ],
  },
  {
    id: 'letter-career-advice',
    title: 'Advice for a cousin',
    tone: 'informal',
    situation:
      'Your cousin has been offered both a job and a university place, and has asked for your advice.',
    recipient: 'your cousin',
    bulletPoints: [
      'say which you would choose, and why',
      'describe a similar decision that you made',
      'suggest how to find out more before deciding',
    ],
  },
  {
    id: 'letter-leaving-flat',
    title: 'Leaving your flat early',
    tone: 'semi_formal',
    situation: 'You need to move out of your rented flat three months before your contract ends.',
    recipient: 'your landlord',
    bulletPoints: [
      'explain why you have to leave',
      'recommend someone who could take the flat',
      'ask about the return of your deposit',
    ],
  },
  {
    id: 'letter-hotel-thanks',
    title: 'Thanking hotel staff',
    tone: 'formal',
    situation: 'During a recent hotel stay, a member of staff helped you with a serious problem.',
    recipient: 'the hotel manager',
    bulletPoints: [
      'give details of your stay',
      'describe the problem and how the person helped',
      'suggest how the hotel could reward this person',
    ],
  },
  {
    id: 'letter-new-city',
    title: 'News from a new city',
    tone: 'informal',
    situation:
      'You recently moved to a new city, and an old friend has asked how you are getting on.',
    recipient: 'your friend',
    bulletPoints: [
      'describe your new home',
      'say what you have found difficult',
      'invite your friend to stay',
    ],
  },
  {
    id: 'letter-reference',
    title: 'Asking for a reference',
    tone: 'semi_formal',
    situation:
      'You are applying for a job abroad, and you need a reference from a teacher who taught you several years ago.',
    recipient: 'the teacher',
    bulletPoints: [
      'remind the teacher who you are',
      'describe the job and why you want it',
      'say what the reference should mention',
    ],
  },
];
