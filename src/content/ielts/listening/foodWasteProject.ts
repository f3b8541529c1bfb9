import type { ListeningSet } from '@/domain/ielts/questionSet';

export const FOOD_WASTE_PROJECT: ListeningSet = {
  id: 'listening-food-waste-project',
  part: 3,
  title: 'A project on food waste',
  introduction:
    'Two students, Priya and Tom, discuss their project on food waste in the university canteen.',
  speakers: [
    { name: 'Priya', voice: 'female_1' },
    { name: 'Tom', voice: 'male_1' },
  ],
  script: [
    {
      speakerName: 'Priya',
      text: "Right, Tom, the food waste report is due in ten days. Shall we go through what we've got? The introduction has to say why we picked the topic.",
    },
    {
      speakerName: 'Tom',
      text: "Well, I could mention that documentary we watched, although we'd already started by then. And it wasn't on the tutor's list of suggestions.",
    },
    {
      speakerName: 'Priya',
      text: "No, it really came from your weekend job in the canteen, when you saw how much was going in the bin. Let's just be honest and say that.",
    },
    {
      speakerName: 'Tom',
      text: 'Fine. Then the method. I thought weighing the leftovers would be the hard part, but it only took half an hour a day.',
    },
    {
      speakerName: 'Priya',
      text: "And the kitchen staff couldn't have been more helpful. The real struggle was getting students to stop and answer our questions. They were all rushing off to lectures.",
    },
    {
      speakerName: 'Tom',
      text: "True. Still, we got ninety in the end. What did you make of the results? I'd expected vegetables to be thrown away most, and they were.",
    },
    {
      speakerName: 'Priya',
      text: "Me too. And it's no shock that bigger plates meant more waste. What I hadn't predicted was that Monday would be so much worse than the rest of the week.",
    },
    {
      speakerName: 'Tom',
      text: "Neither had I. I still can't explain it. We should probably say that it needs more research.",
    },
    {
      speakerName: 'Priya',
      text: "Now, what about the posters that the canteen put up last term? The manager's convinced that they worked.",
    },
    {
      speakerName: 'Tom',
      text: 'They were nicely designed, and they were right by the till where everyone could see them. But if you look at her figures, waste dropped for a fortnight and then went straight back to where it had been.',
    },
    {
      speakerName: 'Priya',
      text: 'So we need to recommend something better. How about charging people for what they leave?',
    },
    {
      speakerName: 'Tom',
      text: "They'd just go and eat somewhere else. But offering half portions at a lower price would be popular. Lots of people asked for that.",
    },
    {
      speakerName: 'Priya',
      text: "Yes, let's put that in. I also wondered about getting rid of the trays, so people can't carry so much.",
    },
    {
      speakerName: 'Tom',
      text: "That would be hard on anyone with a disability. And there's no point in suggesting a shorter menu, as they only have three dishes as it is.",
    },
    {
      speakerName: 'Priya',
      text: "All right. But I do think people should be able to taste a dish before they choose it. A third of them said they'd left food because they didn't like it.",
    },
    {
      speakerName: 'Tom',
      text: "Good idea, and it would cost almost nothing. That's our second recommendation. Now, what still needs doing to the draft? I thought the literature review might be too long.",
    },
    {
      speakerName: 'Priya',
      text: "The length's fine. The problem is that everything we cite is at least ten years old. We need to find some newer studies.",
    },
    {
      speakerName: 'Tom',
      text: "I'll go to the library tomorrow. What about the method section? Should we add a diagram?",
    },
    {
      speakerName: 'Priya',
      text: "I don't think it needs one. But we've described every tiny step, and it goes on for four pages. I'd cut it by half.",
    },
    {
      speakerName: 'Tom',
      text: "Agreed. The results section reads well, I think, though it's a bit dense with all those numbers in the paragraphs.",
    },
    {
      speakerName: 'Priya',
      text: "I've been over the calculations twice, so I know they're right. But let's put them into a couple of bar charts, so the pattern's obvious at a glance.",
    },
    {
      speakerName: 'Tom',
      text: "And that leaves the conclusion. I'm not sure whether we're supposed to give our personal opinions there.",
    },
    {
      speakerName: 'Priya',
      text: "Nor am I, and the handbook doesn't say. Let's not touch it until we've checked with Doctor Ellery. She's in her office on Wednesday.",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'Why did the students choose their topic?',
      options: [
        { key: 'A', text: 'A tutor suggested it.' },
        { key: 'B', text: 'One of them noticed the problem at work.' },
        { key: 'C', text: 'They saw a film about it.' },
      ],
      answerKey: 'B',
      explanation:
        "They watched the documentary after starting, and the topic was not on the tutor's list.",
      evidenceQuote: 'it really came from your weekend job in the canteen',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What was the hardest part of collecting data?',
      options: [
        { key: 'A', text: 'Weighing the food' },
        { key: 'B', text: 'Working with kitchen staff' },
        { key: 'C', text: 'Finding people to question' },
      ],
      answerKey: 'C',
      explanation: 'Tom expected the weighing to be hard, but it was not.',
      evidenceQuote: 'The real struggle was getting students to stop and answer our questions',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'Which finding surprised both students?',
      options: [
        { key: 'A', text: 'Waste was highest on one particular day.' },
        { key: 'B', text: 'Vegetables were wasted most.' },
        { key: 'C', text: 'Plate size affected waste.' },
      ],
      answerKey: 'A',
      explanation: 'Priya had not predicted this, and Tom agrees with "Neither had I".',
      evidenceQuote: 'Monday would be so much worse than the rest of the week',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What does Tom say about the posters?',
      options: [
        { key: 'A', text: 'They were badly placed.' },
        { key: 'B', text: 'They looked unattractive.' },
        { key: 'C', text: 'Their effect did not last.' },
      ],
      answerKey: 'C',
      explanation: 'The improvement lasted only two weeks. He praises their design and position.',
      evidenceQuote: 'waste dropped for a fortnight and then went straight back',
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO changes will the students recommend?',
      options: [
        { key: 'A', text: 'Removing trays' },
        { key: 'B', text: 'Selling smaller servings' },
        { key: 'C', text: 'Charging for leftovers' },
        { key: 'D', text: 'Letting customers try dishes' },
        { key: 'E', text: 'Shortening the menu' },
      ],
      answerKey: ['B', 'D'],
      explanations: [
        {
          explanation: 'Half portions are smaller servings, and Priya agrees to include the idea.',
          evidenceQuote: 'offering half portions at a lower price would be popular',
        },
        {
          explanation: 'Tom calls this their second recommendation. He rejects the other ideas.',
          evidenceQuote: 'people should be able to taste a dish before they choose it',
        },
      ],
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What will the students do about the literature review?',
      options: [
        { key: 'A', text: 'Make it shorter' },
        { key: 'B', text: 'Check the figures' },
        { key: 'C', text: 'Ask for advice' },
        { key: 'D', text: 'Use more recent sources' },
        { key: 'E', text: 'Add personal opinions' },
        { key: 'F', text: 'Present information visually' },
      ],
      answerKey: 'D',
      explanation: 'Tom worries about its length, but the real problem is the age of the sources.',
      evidenceQuote: 'We need to find some newer studies',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What will the students do about the method section?',
      options: [
        { key: 'A', text: 'Make it shorter' },
        { key: 'B', text: 'Check the figures' },
        { key: 'C', text: 'Ask for advice' },
        { key: 'D', text: 'Use more recent sources' },
        { key: 'E', text: 'Add personal opinions' },
        { key: 'F', text: 'Present information visually' },
      ],
      answerKey: 'A',
      explanation: 'They decide against a diagram and agree to reduce the length.',
      evidenceQuote: "I'd cut it by half",
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What will the students do about the results section?',
      options: [
        { key: 'A', text: 'Make it shorter' },
        { key: 'B', text: 'Check the figures' },
        { key: 'C', text: 'Ask for advice' },
        { key: 'D', text: 'Use more recent sources' },
        { key: 'E', text: 'Add personal opinions' },
        { key: 'F', text: 'Present information visually' },
      ],
      answerKey: 'F',
      explanation: 'Charts are visual. The figures have already been checked.',
      evidenceQuote: "let's put them into a couple of bar charts",
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'What will the students do about the conclusion?',
      options: [
        { key: 'A', text: 'Make it shorter' },
        { key: 'B', text: 'Check the figures' },
        { key: 'C', text: 'Ask for advice' },
        { key: 'D', text: 'Use more recent sources' },
        { key: 'E', text: 'Add personal opinions' },
        { key: 'F', text: 'Present information visually' },
      ],
      answerKey: 'C',
      explanation: 'They do not know whether opinions are allowed, so they will ask first.',
      evidenceQuote: "until we've checked with Doctor Ellery",
    },
  ],
};
