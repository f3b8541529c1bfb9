import type { ListeningSet } from '@/domain/ielts/questionSet';

export const LOST_PROPERTY_REPORT: ListeningSet = {
  id: 'listening-lost-property-report',
  part: 1,
  title: 'Reporting lost property',
  introduction: 'A man telephones a coach company about a bag that he has lost.',
  speakers: [
    { name: 'Assistant', voice: 'female_2' },
    { name: 'Daniel', voice: 'male_2' },
  ],
  script: [
    {
      speakerName: 'Assistant',
      text: 'Westmoor Coaches, lost property office. What can I do for you?',
    },
    {
      speakerName: 'Daniel',
      text: "Hello. I left a bag on one of your coaches yesterday, and I'm hoping that somebody's handed it in.",
    },
    {
      speakerName: 'Assistant',
      text: "Well, most things do turn up, though it can take a day or two for them to reach us. I'll fill in a report. What's your name, please?",
    },
    {
      speakerName: 'Daniel',
      text: "Daniel Kerridge. I'll spell that for you. K, E, R, R, I, D, G, E.",
    },
    { speakerName: 'Assistant', text: 'Thanks. And where were you travelling to, Mr Kerridge?' },
    {
      speakerName: 'Daniel',
      text: "I got on in the city centre. The coach goes all the way to the airport, but I got off at the hospital, because I've just started a job there.",
    },
    {
      speakerName: 'Assistant',
      text: 'I see. Do you remember what time the coach left? We have several on that route in the morning.',
    },
    {
      speakerName: 'Daniel',
      text: 'I usually catch the seven fifteen, but I overslept and missed it, so I was on the seven fifty. It was about half past eight when I got off.',
    },
    {
      speakerName: 'Assistant',
      text: "That'll help us find the driver. And whereabouts did you leave the bag? Was it in the luggage rack?",
    },
    {
      speakerName: 'Daniel',
      text: 'I tried to put it there, but the rack was full, so I pushed it under my seat. Then I fell asleep, and woke up just in time to jump off.',
    },
    {
      speakerName: 'Assistant',
      text: 'It happens all the time, believe me. Can you describe it for me?',
    },
    {
      speakerName: 'Daniel',
      text: "It's a rucksack, medium-sized, and dark green. It looks like leather from a distance, but it's actually made of canvas. Only the straps are leather.",
    },
    {
      speakerName: 'Assistant',
      text: 'We get an awful lot of rucksacks. Is there anything that would make it stand out? A name label, perhaps?',
    },
    {
      speakerName: 'Daniel',
      text: "No, that came off ages ago. But there's a badge on the front pocket in the shape of a dolphin. My daughter gave it to me. She wanted to get a penguin, but the shop had sold out.",
    },
    {
      speakerName: 'Assistant',
      text: "That's just the sort of detail we need. Now, what was inside? Anything valuable, like a laptop or a wallet?",
    },
    {
      speakerName: 'Daniel',
      text: "Luckily my wallet was in my coat, and I'd left the laptop at home. There's a jumper and a lunch box, which don't matter much. The only expensive thing is a camera. It's nearly new, so I'm really quite worried.",
    },
    {
      speakerName: 'Assistant',
      text: "Of course. Well, I've looked through this morning's list and I can't see it yet, but the van from the depot comes at four. If it's on that, we'll let you know. Is email all right?",
    },
    {
      speakerName: 'Daniel',
      text: "I hardly ever check it, to be honest, and I can't take calls while I'm working. Could you send me a text? This is my mobile that I'm ringing from.",
    },
    {
      speakerName: 'Assistant',
      text: "Certainly, I can see the number on my screen. Now, we can post things, but it's expensive, so most people come in person. We're no longer in Station Road, by the way. We moved to Castle Street last month.",
    },
    { speakerName: 'Daniel', text: 'I know where that is. Is there anything to pay?' },
    {
      speakerName: 'Assistant',
      text: "There's a small handling charge. It's two pounds for things like umbrellas, and four pounds fifty for any kind of bag, whatever's in it. And please bring something with your photograph on.",
    },
    {
      speakerName: 'Daniel',
      text: "No problem. I'm away for a fortnight from Saturday, though. How long do you hold on to things?",
    },
    {
      speakerName: 'Assistant',
      text: "Don't worry. Food is thrown away at once, but everything else is kept for three months, and then it goes to charity.",
    },
    { speakerName: 'Daniel', text: "That's a relief. Thanks very much for your help." },
  ],
  questions: [
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Name: Daniel ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['Kerridge'],
      explanation: 'He spells the surname. Notice the double R.',
      evidenceQuote: 'K, E, R, R, I, D, G, E',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Passenger got off at the ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['hospital'],
      explanation: 'The airport is the end of the route, not his stop.',
      evidenceQuote: 'I got off at the hospital',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Coach departed at ____ am',
      wordLimit: { maxWordCount: 1, allowsNumber: true },
      answerKey: ['7.50'],
      explanation:
        'He missed his usual 7.15. Listen for the difference between "fifteen" and "fifty".',
      evidenceQuote: 'I was on the seven fifty',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: "Bag was left under the passenger's ____",
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['seat'],
      explanation: 'The assistant suggests the luggage rack, but it was full.',
      evidenceQuote: 'I pushed it under my seat',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Description: green rucksack, mainly made of ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['canvas'],
      explanation: 'Only the straps are leather. "Actually" introduces the correction.',
      evidenceQuote: "it's actually made of canvas",
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Has a badge shaped like a ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['dolphin'],
      explanation: 'The penguin was sold out, so his daughter never bought it.',
      evidenceQuote: 'in the shape of a dolphin',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Most valuable item inside: a ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['camera'],
      explanation: 'The wallet and the laptop were not in the bag.',
      evidenceQuote: 'The only expensive thing is a camera',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'What will the company send Daniel if it finds the bag?',
      wordLimit: { maxWordCount: 2, allowsNumber: false },
      answerKey: ['(a) text', 'text message', '(an) SMS'],
      explanation: 'He rejects both email and phone calls before asking for a text.',
      evidenceQuote: 'Could you send me a text?',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'In which street is the lost property office now?',
      wordLimit: { maxWordCount: 2, allowsNumber: false },
      answerKey: ['Castle (Street)', 'Castle St'],
      explanation: '"No longer" tells you that Station Road is the old address.',
      evidenceQuote: 'We moved to Castle Street last month',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'How much will Daniel pay to collect his bag?',
      wordLimit: { maxWordCount: 1, allowsNumber: true },
      answerKey: ['(£)4.50', '4.5'],
      explanation: 'The two-pound charge is for things such as umbrellas.',
      evidenceQuote: 'four pounds fifty for any kind of bag',
    },
  ],
};
