import type { ListeningSet } from '@/domain/ielts/questionSet';

export const FESTIVAL_VOLUNTEER_BRIEFING: ListeningSet = {
  id: 'listening-festival-volunteer-briefing',
  part: 2,
  title: 'Volunteering at a festival',
  introduction: "An organiser talks to new volunteers at a town's arts festival.",
  speakers: [{ name: 'Organiser', voice: 'male_1' }],
  script: [
    {
      speakerName: 'Organiser',
      text: "Good evening, and thank you all for offering to help at this year's Harbury Quay Arts Festival. We simply couldn't run it without you. I'll start with some background, and then explain who'll be doing what.",
    },
    {
      speakerName: 'Organiser',
      text: "The festival is fifteen years old now. These days the council gives us a grant, and people often think it was the council's idea. Actually, it was started by a group of shopkeepers, who were worried about how quiet the town became in September. The local musicians only got involved a year later.",
    },
    {
      speakerName: 'Organiser',
      text: "Those of you who've been before will notice one big change. We did discuss adding a fourth day, and decided that we couldn't afford it, and tickets cost just what they did last year. But the main stage is moving from the market square to the park, where there's far more room.",
    },
    {
      speakerName: 'Organiser',
      text: "We're expecting about nine thousand visitors, and after last year's survey we know what matters to them. They loved the food, and hardly anyone mentioned the queues. What annoyed them was that they couldn't find their way from one event to another, so please be ready to give directions.",
    },
    {
      speakerName: 'Organiser',
      text: 'Now, what do you get in return for your hard work? I wish I could offer you free parking, but the spaces are all needed for performers. You will, however, be given a voucher for a hot lunch on each day that you work.',
    },
    {
      speakerName: 'Organiser',
      text: "You'll wear a festival jacket, which I'm afraid we need back at the end. And while we can't pay your bus fares, your badge will get you into any concert for nothing when you're off duty. Friends and family have to pay the full price, though.",
    },
    {
      speakerName: 'Organiser',
      text: "You've each been put in one of four teams, and you'll find the colour on your welcome letter. Some of the duties have changed since we wrote to you, so do listen carefully.",
    },
    {
      speakerName: 'Organiser',
      text: "The red team were originally going to check tickets, but we've hired a security firm for that. Instead, you'll be meeting the artists at the station, taking them to their hotels and making sure that they have everything they need.",
    },
    {
      speakerName: 'Organiser',
      text: "Blue team, you'll be based in the big tent by the river, where we run painting and puppet workshops for the under-tens. Professional teachers will lead the sessions, and you'll be giving the little ones a hand. Wear old clothes.",
    },
    {
      speakerName: 'Organiser',
      text: "If you're in the green team, you may be expecting to pick up litter, but the council is taking care of that. We want you to go round with a tablet, asking members of the audience what they think of the festival. It's how we plan for next year.",
    },
    {
      speakerName: 'Organiser',
      text: "And that leaves the yellow team. We have a photographer already, so you won't need your cameras, whatever the letter says. You'll be on the stall at the gate, persuading people to buy programmes and posters. That brings in nearly a tenth of our income.",
    },
    {
      speakerName: 'Organiser',
      text: "Most shifts last four hours, with a break in the middle, and there'll always be an experienced volunteer nearby if you're unsure about anything.",
    },
    {
      speakerName: 'Organiser',
      text: "One last thing. If you wake up ill and can't come, please don't try to find a replacement yourself, and don't ring the festival office, because there'll be nobody there to answer. Just send a message to your team leader, who has a list of reserves.",
    },
    {
      speakerName: 'Organiser',
      text: "Right, that's enough from me. There's tea at the back of the hall, so help yourselves, and get to know the rest of your team.",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'Who started the festival?',
      options: [
        { key: 'A', text: 'The town council' },
        { key: 'B', text: 'Local musicians' },
        { key: 'C', text: 'Local business owners' },
      ],
      answerKey: 'C',
      explanation:
        'Shopkeepers are business owners. The council and the musicians became involved later.',
      evidenceQuote: 'it was started by a group of shopkeepers',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: "What is different about this year's festival?",
      options: [
        { key: 'A', text: 'The location of a stage' },
        { key: 'B', text: 'The number of days' },
        { key: 'C', text: 'The price of tickets' },
      ],
      answerKey: 'A',
      explanation: 'A fourth day was rejected, and prices are unchanged.',
      evidenceQuote: 'the main stage is moving from the market square to the park',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What did visitors complain about last year?',
      options: [
        { key: 'A', text: 'Long queues' },
        { key: 'B', text: 'Getting lost' },
        { key: 'C', text: 'Poor food' },
      ],
      answerKey: 'B',
      explanation: 'Not finding your way means getting lost. Hardly anyone mentioned queues.',
      evidenceQuote: "they couldn't find their way from one event to another",
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO things do volunteers receive free?',
      options: [
        { key: 'A', text: 'Meals' },
        { key: 'B', text: 'Parking' },
        { key: 'C', text: 'A jacket to keep' },
        { key: 'D', text: 'Entry to performances' },
        { key: 'E', text: 'Bus travel' },
      ],
      answerKey: ['A', 'D'],
      explanations: [
        {
          explanation: 'The lunch voucher is a free meal. Parking is only for performers.',
          evidenceQuote: 'a voucher for a hot lunch on each day that you work',
        },
        {
          explanation: '"For nothing" means free. The jacket must be returned.',
          evidenceQuote: 'your badge will get you into any concert for nothing',
        },
      ],
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What will the red team do?',
      options: [
        { key: 'A', text: 'Checking tickets' },
        { key: 'B', text: 'Collecting opinions' },
        { key: 'C', text: 'Selling goods' },
        { key: 'D', text: 'Looking after performers' },
        { key: 'E', text: 'Taking photographs' },
        { key: 'F', text: "Helping with children's activities" },
        { key: 'G', text: 'Clearing rubbish' },
      ],
      answerKey: 'D',
      explanation: 'Checking tickets was the original plan. "Instead" introduces the real duty.',
      evidenceQuote: "you'll be meeting the artists at the station",
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What will the blue team do?',
      options: [
        { key: 'A', text: 'Checking tickets' },
        { key: 'B', text: 'Collecting opinions' },
        { key: 'C', text: 'Selling goods' },
        { key: 'D', text: 'Looking after performers' },
        { key: 'E', text: 'Taking photographs' },
        { key: 'F', text: "Helping with children's activities" },
        { key: 'G', text: 'Clearing rubbish' },
      ],
      answerKey: 'F',
      explanation: '"The little ones" are children, and to give a hand is to help.',
      evidenceQuote: "you'll be giving the little ones a hand",
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What will the green team do?',
      options: [
        { key: 'A', text: 'Checking tickets' },
        { key: 'B', text: 'Collecting opinions' },
        { key: 'C', text: 'Selling goods' },
        { key: 'D', text: 'Looking after performers' },
        { key: 'E', text: 'Taking photographs' },
        { key: 'F', text: "Helping with children's activities" },
        { key: 'G', text: 'Clearing rubbish' },
      ],
      answerKey: 'B',
      explanation:
        'Asking what people think is collecting opinions. The council clears the litter.',
      evidenceQuote: 'asking members of the audience what they think of the festival',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What will the yellow team do?',
      options: [
        { key: 'A', text: 'Checking tickets' },
        { key: 'B', text: 'Collecting opinions' },
        { key: 'C', text: 'Selling goods' },
        { key: 'D', text: 'Looking after performers' },
        { key: 'E', text: 'Taking photographs' },
        { key: 'F', text: "Helping with children's activities" },
        { key: 'G', text: 'Clearing rubbish' },
      ],
      answerKey: 'C',
      explanation: "They will work on a stall. The letter's mention of cameras is out of date.",
      evidenceQuote: 'persuading people to buy programmes and posters',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What should volunteers do if they are ill?',
      options: [
        { key: 'A', text: 'Telephone the office' },
        { key: 'B', text: 'Contact the head of their team' },
        { key: 'C', text: 'Arrange a replacement' },
      ],
      answerKey: 'B',
      explanation: 'The organiser tells them not to do either of the other two things.',
      evidenceQuote: 'Just send a message to your team leader',
    },
  ],
};
