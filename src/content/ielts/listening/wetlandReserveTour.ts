import type { ListeningSet } from '@/domain/ielts/questionSet';

export const WETLAND_RESERVE_TOUR: ListeningSet = {
  id: 'listening-wetland-reserve-tour',
  part: 2,
  title: 'Welcome to a wetland reserve',
  introduction: 'A warden talks to visitors who have just arrived at a nature reserve.',
  speakers: [{ name: 'Warden', voice: 'female_2' }],
  script: [
    {
      speakerName: 'Warden',
      text: "Good morning, everyone, and welcome to Fenlow Marsh. I'm one of the wardens here, and before you set off I'd like to tell you a little about the reserve and how to get the most out of your day.",
    },
    {
      speakerName: 'Warden',
      text: "Looking at all these lakes, you might think they'd been here for ever. Many visitors assume that the land was a farm, like the fields around us. In fact, until thirty years ago, it was a quarry, supplying gravel for the building trade.",
    },
    {
      speakerName: 'Warden',
      text: 'When the digging stopped, there was a proposal to build an airfield, but local people raised the money to buy the site, and the pits were allowed to fill with rainwater.',
    },
    {
      speakerName: 'Warden',
      text: "Since then we've faced all sorts of difficulties. Litter was a real nuisance at first, though it's rare now, and we've been lucky enough to avoid the dry summers that have troubled other reserves.",
    },
    {
      speakerName: 'Warden',
      text: "What takes up most of our time these days is a foreign weed that's spreading across the lakes and blocking out the light. You may see our teams pulling it out by hand.",
    },
    {
      speakerName: 'Warden',
      text: "Now, if you've come for the otters, you'll need a bit of luck. People often wait until dusk, but by then the paths have been busy all day, and the animals keep their distance. Midday is hopeless. Your best chance is just after we open, so I'd head down to the river straight away.",
    },
    {
      speakerName: 'Warden',
      text: "A word about the rules. You're welcome to picnic anywhere you like, and you can take as many photographs as you want. Dogs may come too, on a lead.",
    },
    {
      speakerName: 'Warden',
      text: 'We do ask you not to feed the ducks, however hungry they look, because bread is bad for them and it pollutes the water.',
    },
    {
      speakerName: 'Warden',
      text: "And although we used to permit cycling on the main track, it's become so crowded that bikes must now be left at the entrance. Fishing is still allowed on the east bank, if you buy a day ticket.",
    },
    {
      speakerName: 'Warden',
      text: 'Let me tell you about our hides, the wooden huts from which you can watch the birds without being seen. There are four, and each has something different to offer.',
    },
    {
      speakerName: 'Warden',
      text: "The nearest is Willow Hide. It's the oldest, and we're hoping to rebuild it one day. It isn't the place for rare species, but it has low windows, picture books and quiz sheets, so it's ideal for anyone with youngsters.",
    },
    {
      speakerName: 'Warden',
      text: "Ten minutes further on you'll come to Heron Hide. It was shut all winter while the roof was mended, but it's open again. One of our volunteers is always on duty there, and will gladly tell you what you're looking at.",
    },
    {
      speakerName: 'Warden',
      text: "Then there's Reed Hide, at the end of the boardwalk. It's a favourite with photographers, since the birds come so close. But it only has space for six people, so be prepared to queue, especially in the afternoon.",
    },
    {
      speakerName: 'Warden',
      text: "Finally, Tower Hide. Despite the name, it's only a few steps above the ground, and the trees have grown so tall that you can't see very far from it any more. But the kingfishers nest just opposite. The path there floods regularly, so don't attempt it unless you've got waterproof boots.",
    },
    {
      speakerName: 'Warden',
      text: 'Before you leave, do call in at the visitor centre. The café serves hot meals until three, and the shop has a sale of bird books next week.',
    },
    {
      speakerName: 'Warden',
      text: "And for today only, there's a talk on owls at two o'clock. It's normally just for members, but this one is open to everybody, and there's no need to reserve a seat. We do charge two pounds, which goes towards new nest boxes. Enjoy your visit.",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What was the site used for before it became a reserve?',
      options: [
        { key: 'A', text: 'Growing crops' },
        { key: 'B', text: 'Digging out building material' },
        { key: 'C', text: 'Landing aircraft' },
      ],
      answerKey: 'B',
      explanation: 'The farm is a mistaken assumption, and the airfield was only proposed.',
      evidenceQuote: 'it was a quarry, supplying gravel for the building trade',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What is the main problem at the reserve now?',
      options: [
        { key: 'A', text: 'Rubbish left by visitors' },
        { key: 'B', text: 'A shortage of water' },
        { key: 'C', text: 'An unwanted plant' },
      ],
      answerKey: 'C',
      explanation:
        'A weed is an unwanted plant. Litter is now rare, and the reserve has avoided dry summers.',
      evidenceQuote: "a foreign weed that's spreading across the lakes",
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'When are visitors most likely to see otters?',
      options: [
        { key: 'A', text: 'Early in the day' },
        { key: 'B', text: 'Around noon' },
        { key: 'C', text: 'In the evening' },
      ],
      answerKey: 'A',
      explanation: 'People often wait until dusk, but the warden advises against it.',
      evidenceQuote: 'Your best chance is just after we open',
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO activities are forbidden at the reserve?',
      options: [
        { key: 'A', text: 'Walking dogs' },
        { key: 'B', text: 'Giving food to birds' },
        { key: 'C', text: 'Fishing' },
        { key: 'D', text: 'Having picnics' },
        { key: 'E', text: 'Riding bicycles' },
      ],
      answerKey: ['B', 'E'],
      explanations: [
        {
          explanation: '"We do ask you not to" is a polite way to forbid something.',
          evidenceQuote: 'We do ask you not to feed the ducks',
        },
        {
          explanation: 'Cycling used to be permitted, but the rule has changed.',
          evidenceQuote: 'bikes must now be left at the entrance',
        },
      ],
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What does the warden say about Willow Hide?',
      options: [
        { key: 'A', text: 'It has the widest view.' },
        { key: 'B', text: 'It needs suitable footwear.' },
        { key: 'C', text: 'It is good for children.' },
        { key: 'D', text: 'It is closed for repairs.' },
        { key: 'E', text: 'It may involve a wait.' },
        { key: 'F', text: 'It has someone to help visitors.' },
      ],
      answerKey: 'C',
      explanation: '"Youngsters" means children.',
      evidenceQuote: "it's ideal for anyone with youngsters",
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What does the warden say about Heron Hide?',
      options: [
        { key: 'A', text: 'It has the widest view.' },
        { key: 'B', text: 'It needs suitable footwear.' },
        { key: 'C', text: 'It is good for children.' },
        { key: 'D', text: 'It is closed for repairs.' },
        { key: 'E', text: 'It may involve a wait.' },
        { key: 'F', text: 'It has someone to help visitors.' },
      ],
      answerKey: 'F',
      explanation: 'The repairs are finished. A volunteer helps visitors to identify birds.',
      evidenceQuote: 'One of our volunteers is always on duty there',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What does the warden say about Reed Hide?',
      options: [
        { key: 'A', text: 'It has the widest view.' },
        { key: 'B', text: 'It needs suitable footwear.' },
        { key: 'C', text: 'It is good for children.' },
        { key: 'D', text: 'It is closed for repairs.' },
        { key: 'E', text: 'It may involve a wait.' },
        { key: 'F', text: 'It has someone to help visitors.' },
      ],
      answerKey: 'E',
      explanation: 'To queue is to wait, because only six people fit inside.',
      evidenceQuote: 'be prepared to queue',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What does the warden say about Tower Hide?',
      options: [
        { key: 'A', text: 'It has the widest view.' },
        { key: 'B', text: 'It needs suitable footwear.' },
        { key: 'C', text: 'It is good for children.' },
        { key: 'D', text: 'It is closed for repairs.' },
        { key: 'E', text: 'It may involve a wait.' },
        { key: 'F', text: 'It has someone to help visitors.' },
      ],
      answerKey: 'B',
      explanation:
        'The name suggests a wide view, but trees block it. The flooded path calls for boots.',
      evidenceQuote: "don't attempt it unless you've got waterproof boots",
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: "What does the warden say about today's talk?",
      options: [
        { key: 'A', text: 'It is for members only.' },
        { key: 'B', text: 'It must be booked.' },
        { key: 'C', text: 'It has an entry fee.' },
      ],
      answerKey: 'C',
      explanation: 'Anyone can attend without booking, but it costs two pounds.',
      evidenceQuote: 'We do charge two pounds',
    },
  ],
};
