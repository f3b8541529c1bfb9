import type { ListeningSet } from '@/domain/ielts/questionSet';

export const LIBRARY_REOPENING: ListeningSet = {
  id: 'listening-library-reopening',
  part: 2,
  title: 'A library reopens',
  introduction: 'A library manager speaks on local radio about a newly renovated building.',
  speakers: [{ name: 'Manager', voice: 'female_1' }],
  script: [
    {
      speakerName: 'Manager',
      text: "Thank you for having me on the programme. As many listeners will know, Denholt Central Library has been shut for eighteen months, and I'm delighted to say that we open our doors again this Saturday.",
    },
    {
      speakerName: 'Manager',
      text: "We had hoped to be back in the spring, and I'm sorry about the wait. There were rumours that we'd run out of money, which weren't true, and the mild winter actually helped the builders. The trouble was that they uncovered the remains of a medieval wall, and everything stopped while experts examined it.",
    },
    {
      speakerName: 'Manager',
      text: "So what will you find when you come in? People who've had a preview all admire the new furniture, and the children's area is twice the size it was. But for me, the best thing is the glass roof. The old building was so gloomy, and now the sun reaches every corner.",
    },
    {
      speakerName: 'Manager',
      text: "We've changed our hours, too. We'll still open at nine, and we'll still close at six on weekdays, as very few people came when we tried late evenings. But for the first time, you'll be able to visit on Sundays.",
    },
    {
      speakerName: 'Manager',
      text: "Your old card will work as before, and you can borrow up to fifteen books. If you bring them back late, there's no longer a fine, and we won't cancel your membership. You just won't be able to take out anything else until they're returned.",
    },
    {
      speakerName: 'Manager',
      text: 'Of course, a library today is about much more than books. We looked into lending bicycles, but we had nowhere to store them, and a collection of toys is something for next year, perhaps.',
    },
    {
      speakerName: 'Manager',
      text: 'What we do have from Saturday is a room full of tools, such as drills and ladders, which you can take home for a week. Laptops are available as well, although those have to stay in the building.',
    },
    {
      speakerName: 'Manager',
      text: 'And thanks to a generous gift from a retired teacher, you can also borrow a guitar, a violin or a keyboard, which is a wonderful way to try one before you buy.',
    },
    {
      speakerName: 'Manager',
      text: 'Let me take you quickly through the building. The basement used to be closed to the public. It now holds our local history collection, including more than two thousand maps. The old photographs that you may remember have gone to the town museum.',
    },
    {
      speakerName: 'Manager',
      text: "On the ground floor, where the newspapers used to be, there's a café. It's run by students from the catering college, who are getting their first experience of serving real customers, and I can recommend the soup.",
    },
    {
      speakerName: 'Manager',
      text: "The first floor is for anyone who needs to concentrate. There are sixty desks, each with its own lamp and socket. Most are available to whoever arrives first, but the four rooms for group work have to be booked online. They're free of charge, like nearly everything else.",
    },
    {
      speakerName: 'Manager',
      text: "And right at the top, we've made use of a flat area beside the new roof. The architect suggested a cinema screen, but the neighbours weren't keen, so we've created a garden, where you can sit and read on fine days. It has marvellous views over the town.",
    },
    {
      speakerName: 'Manager',
      text: "Finally, do join us for the opening. The mayor was due to cut the ribbon, but she's kindly handed the job to a nine-year-old, who won our poetry competition. The ceremony starts at ten, and there'll be storytelling and guided tours all day. The car park is small, so please walk or take the bus if you can.",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'Why was the reopening delayed?',
      options: [
        { key: 'A', text: 'A historical discovery was made.' },
        { key: 'B', text: 'The money ran out.' },
        { key: 'C', text: 'The weather was bad.' },
      ],
      answerKey: 'A',
      explanation: 'The money problem was only a rumour, and the weather helped.',
      evidenceQuote: 'they uncovered the remains of a medieval wall',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What does the manager like most about the new library?',
      options: [
        { key: 'A', text: 'The furniture' },
        { key: 'B', text: 'The space for children' },
        { key: 'C', text: 'The natural light' },
      ],
      answerKey: 'C',
      explanation:
        'She likes the roof because it lets the sun in. Other people admire the furniture.',
      evidenceQuote: 'the best thing is the glass roof',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'How have the opening hours changed?',
      options: [
        { key: 'A', text: 'The library opens earlier.' },
        { key: 'B', text: 'The library opens on an extra day.' },
        { key: 'C', text: 'The library closes later.' },
      ],
      answerKey: 'B',
      explanation: '"Still" shows that the opening and closing times are the same.',
      evidenceQuote: "for the first time, you'll be able to visit on Sundays",
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What happens when members keep books too long?',
      options: [
        { key: 'A', text: 'They cannot borrow more for the time being.' },
        { key: 'B', text: 'They pay a fine.' },
        { key: 'C', text: 'They lose their membership.' },
      ],
      answerKey: 'A',
      explanation: 'To "take out" is to borrow. She rules out both fines and cancelled membership.',
      evidenceQuote: "You just won't be able to take out anything else until they're returned",
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO things can members now take home?',
      options: [
        { key: 'A', text: 'Toys' },
        { key: 'B', text: 'Laptops' },
        { key: 'C', text: 'Equipment for household repairs' },
        { key: 'D', text: 'Musical instruments' },
        { key: 'E', text: 'Bicycles' },
      ],
      answerKey: ['C', 'D'],
      explanations: [
        {
          explanation:
            'Drills and ladders are equipment for repairs. Laptops must stay in the building.',
          evidenceQuote: 'a room full of tools, such as drills and ladders',
        },
        {
          explanation: 'You hear examples, while the option gives the general term.',
          evidenceQuote: 'you can also borrow a guitar, a violin or a keyboard',
        },
      ],
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Basement: local history collection, with many ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['maps'],
      explanation: 'The photographs have moved to the museum.',
      evidenceQuote: 'including more than two thousand maps',
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Ground floor: café staffed by ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['students'],
      explanation: '"Staffed by" paraphrases "run by".',
      evidenceQuote: "It's run by students from the catering college",
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'First floor: rooms for groups must be reserved ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['online'],
      explanation: '"Must be reserved" paraphrases "have to be booked".',
      evidenceQuote: 'have to be booked online',
    },
    {
      format: 'text',
      type: 'note_completion',
      prompt: 'Top of the building: a ____ for readers',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['garden'],
      explanation: 'The cinema screen was suggested but not built.',
      evidenceQuote: "we've created a garden",
    },
  ],
};
