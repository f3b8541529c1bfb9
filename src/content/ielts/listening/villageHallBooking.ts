import type { ListeningSet } from '@/domain/ielts/questionSet';

export const VILLAGE_HALL_BOOKING: ListeningSet = {
  id: 'listening-village-hall-booking',
  part: 1,
  title: 'Booking a village hall',
  introduction:
    'A woman telephones the manager of a village hall to book a room for a family party.',
  speakers: [
    { name: 'Manager', voice: 'male_1' },
    { name: 'Fiona', voice: 'female_1' },
  ],
  script: [
    { speakerName: 'Manager', text: 'Good morning, Ashwick Village Hall. How can I help?' },
    {
      speakerName: 'Fiona',
      text: "Hello. I'm organising a party for my father, who's retiring this summer, and a neighbour told me that you hire out rooms.",
    },
    {
      speakerName: 'Manager',
      text: "We certainly do. Let me find a booking form, and we'll go through it together. Could I have your name first?",
    },
    { speakerName: 'Fiona', text: "Yes, it's Fiona Brayshaw. That's B, R, A, Y, S, H, A, W." },
    {
      speakerName: 'Manager',
      text: 'Thank you. And which date did you have in mind? I should warn you that our weekends fill up quickly once the wedding season begins.',
    },
    {
      speakerName: 'Fiona',
      text: "Well, his last day at work is the ninth of June, so we'd thought of the twelfth. But my brother can't get back from Canada by then, so it'll have to be the nineteenth of June.",
    },
    {
      speakerName: 'Manager',
      text: "You're in luck, we've just had a cancellation. Roughly how many guests are you expecting?",
    },
    {
      speakerName: 'Fiona',
      text: "We've invited eighty, but quite a few live too far away. I'd say sixty-five will actually come, so put that down.",
    },
    {
      speakerName: 'Manager',
      text: "Right. The Main Room holds two hundred, so you'd feel rather lost in there. The Oak Room is lovely, but it's upstairs and there's no lift.",
    },
    {
      speakerName: 'Fiona',
      text: "Oh, that wouldn't do. A couple of my aunts find stairs very difficult.",
    },
    {
      speakerName: 'Manager',
      text: "Then I'll put you in the Orchard Room. It's on the ground floor, and the doors open straight onto the lawn.",
    },
    { speakerName: 'Fiona', text: 'That sounds perfect. How much would it be for the evening?' },
    {
      speakerName: 'Manager',
      text: "It's normally a hundred and forty pounds, but people who live in the village pay a hundred and fifteen. Are you local?",
    },
    { speakerName: 'Fiona', text: "Yes, I've lived just behind the school for years." },
    {
      speakerName: 'Manager',
      text: "Then you get the lower price. There's also a deposit of fifty pounds, which we return afterwards, provided nothing's been damaged.",
    },
    {
      speakerName: 'Fiona',
      text: "That's fine. Now, we're planning to do the food ourselves. Is there a kitchen we could use?",
    },
    {
      speakerName: 'Manager',
      text: "There is, and it's included. You'll find two ovens, a large fridge and plenty of plates and cutlery. The one thing you'll have to bring is glasses. So many got broken that we stopped supplying them.",
    },
    {
      speakerName: 'Fiona',
      text: 'I expect I can borrow some. And are we allowed to decorate the room?',
    },
    {
      speakerName: 'Manager',
      text: "Within reason. Balloons and flowers are no problem, and you can hang banners from the hooks in the ceiling. But we can't allow candles, because they set off the smoke alarm.",
    },
    {
      speakerName: 'Fiona',
      text: "I understand. My nephew's band has offered to play for us. Would that be all right?",
    },
    {
      speakerName: 'Manager',
      text: 'Yes, we often have live music. You have the room until midnight, but there are houses close by, so the band must stop at ten forty-five. It used to be eleven, until we had some complaints.',
    },
    {
      speakerName: 'Fiona',
      text: "I'll make sure they know. What about clearing up? Do we need to wash the floor?",
    },
    {
      speakerName: 'Manager',
      text: "No, our cleaner does that in the morning, and she'll take the rubbish out too. All we ask is that you stack the chairs before you go. The tables can stay where they are.",
    },
    {
      speakerName: 'Fiona',
      text: "That's easy enough. And how do we get in on the day? Will you be there?",
    },
    {
      speakerName: 'Manager',
      text: "I'm afraid I don't work at weekends. We used to leave the key at the post office, but that closes at lunchtime now, so you'll need to pick it up from the bakery. It's directly opposite us.",
    },
    { speakerName: 'Fiona', text: "Oh yes, I know it well. Thank you, you've been very helpful." },
    {
      speakerName: 'Manager',
      text: "Not at all. I'll get the confirmation ready this afternoon. I hope your father enjoys his evening.",
    },
  ],
  questions: [
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Name: Fiona ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['Brayshaw'],
      explanation: 'Fiona spells her surname letter by letter. The spelling must be exact.',
      evidenceQuote: 'B, R, A, Y, S, H, A, W',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Date of party: ____',
      wordLimit: { maxWordCount: 1, allowsNumber: true },
      answerKey: ['19 June'],
      explanation:
        "The ninth is her father's last day at work, and the twelfth is too early for her brother.",
      evidenceQuote: "it'll have to be the nineteenth of June",
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Number of guests expected: ____',
      wordLimit: { maxWordCount: 1, allowsNumber: true },
      answerKey: ['65 (guests)', '65 people'],
      explanation: 'Eighty were invited, but the form asks how many are expected.',
      evidenceQuote: 'sixty-five will actually come',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Room: the ____ Room',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['Orchard'],
      explanation: 'The Main Room is too big and the Oak Room is upstairs.',
      evidenceQuote: "I'll put you in the Orchard Room",
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Hire charge for this booking, without deposit: £____',
      wordLimit: { maxWordCount: 1, allowsNumber: true },
      answerKey: ['115'],
      explanation: 'Fiona lives in the village, so she pays the lower price, not £140.',
      evidenceQuote: 'people who live in the village pay a hundred and fifteen',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Kitchen: customer must supply ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['glasses'],
      explanation: 'Plates and cutlery are provided. "Supply" paraphrases "bring".',
      evidenceQuote: "The one thing you'll have to bring is glasses",
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Decorations: no ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['candles'],
      explanation: 'Balloons, flowers and banners are allowed. "But" signals the exception.',
      evidenceQuote: "we can't allow candles",
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Music must end at ____ pm',
      wordLimit: { maxWordCount: 1, allowsNumber: true },
      answerKey: ['10.45'],
      explanation: 'Midnight is the end of the booking, and eleven was the old limit.',
      evidenceQuote: 'the band must stop at ten forty-five',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Before leaving, stack the ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['chairs'],
      explanation: 'The cleaner deals with the floor and rubbish, and the tables stay in place.',
      evidenceQuote: 'you stack the chairs before you go',
    },
    {
      format: 'text',
      type: 'form_completion',
      prompt: 'Collect the key from the ____',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['bakery'],
      explanation: '"Used to" shows that the post office is the old arrangement.',
      evidenceQuote: 'pick it up from the bakery',
    },
  ],
};
