import type { ListeningSet } from '@/domain/ielts/questionSet';

export const MEMORY_EXPERIMENT_PLAN: ListeningSet = {
  id: 'listening-memory-experiment-plan',
  part: 3,
  title: 'Planning a memory experiment',
  introduction:
    'Two psychology students, Hannah and Yusuf, discuss an experiment with their tutor.',
  speakers: [
    { name: 'Tutor', voice: 'male_1' },
    { name: 'Hannah', voice: 'female_2' },
    { name: 'Yusuf', voice: 'male_2' },
  ],
  script: [
    {
      speakerName: 'Tutor',
      text: "So, Hannah and Yusuf, I've read your proposal. You want to find out whether background sound affects memory. What gave you the idea?",
    },
    {
      speakerName: 'Hannah',
      text: "We did cover it briefly in a lecture, but that was afterwards. It started with an argument, really. Yusuf always revises with music on, and I can't see how anybody can learn that way.",
    },
    {
      speakerName: 'Yusuf',
      text: "So we thought we'd settle it properly. We've read about a dozen articles so far.",
    },
    { speakerName: 'Tutor', text: "And what's your impression of them?" },
    {
      speakerName: 'Yusuf',
      text: "They're clearly written, and most had plenty of participants. But they don't agree with each other. One says that music helps, the next says it does harm, and another finds no difference at all.",
    },
    {
      speakerName: 'Tutor',
      text: "That's often a sign of an interesting question. Now, you're proposing three conditions: silence, songs and traffic noise. Why traffic?",
    },
    {
      speakerName: 'Hannah',
      text: "We considered birdsong, because it's relaxing, and conversation would have been easier to record. But most student flats here are on the ring road, so traffic is what people really hear while they're studying.",
    },
    {
      speakerName: 'Tutor',
      text: "Good. My main worry is your plan to test each person three times. It isn't that they'll get tired, since the test is short, and I doubt they'll guess what you're expecting. But they'll improve with practice, so whichever condition comes last will look best.",
    },
    {
      speakerName: 'Yusuf',
      text: 'Could we give different people the conditions in a different order?',
    },
    { speakerName: 'Tutor', text: 'Exactly. That should solve it. And who are you going to test?' },
    {
      speakerName: 'Hannah',
      text: "We were just going to ask our friends on the course, but they know too much about psychology. So we'll put an advert in the sports centre, where we'll get people from every department.",
    },
    {
      speakerName: 'Tutor',
      text: "Much better. Now, let's think about what could distort the results. Are you going to control the time of day?",
    },
    {
      speakerName: 'Yusuf',
      text: "We'd like to, but we have to take the laboratory whenever it's free. What we can do is make sure that the sound is equally loud for everyone. We've borrowed a meter for that.",
    },
    {
      speakerName: 'Hannah',
      text: "And we wondered about asking people not to drink coffee beforehand, but we'd have no way of checking. We will only accept people who grew up speaking English, though, since it's a test of English words.",
    },
    {
      speakerName: 'Tutor',
      text: "That's reasonable. I wouldn't bother restricting their age, as they'll nearly all be about twenty anyway. Tell me about the words themselves.",
    },
    {
      speakerName: 'Yusuf',
      text: "Each list has twenty. At first we chose names of animals, but they were too easy to group together. So now they're all objects that you'd find around a house or a street, and each has two syllables.",
    },
    { speakerName: 'Tutor', text: 'And do participants recall them immediately?' },
    {
      speakerName: 'Hannah',
      text: "No, there's a gap of two minutes. We don't want them repeating the words to themselves, so we'll keep them busy. We thought of drawing, but we've settled on arithmetic, because it takes more concentration.",
    },
    {
      speakerName: 'Tutor',
      text: "Good. Before you begin, everybody has to sign a consent form, of course. You'll find a standard one on the department's website.",
    },
    {
      speakerName: 'Yusuf',
      text: "We've downloaded it already. Can we offer people anything for taking part? We were thinking of cinema tickets.",
    },
    {
      speakerName: 'Tutor',
      text: "There's no budget for that, I'm afraid, and you aren't allowed to give cash. Most students offer chocolate, and it works surprisingly well.",
    },
    { speakerName: 'Hannah', text: "We'll do that, then. So can we start booking people in?" },
    {
      speakerName: 'Tutor',
      text: "Not quite yet. Run a trial with two or three volunteers first, and come and tell me how it went. You always discover something that you hadn't thought of.",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What gave the students the idea for their experiment?',
      options: [
        { key: 'A', text: 'A lecture' },
        { key: 'B', text: 'An article' },
        { key: 'C', text: 'A disagreement' },
      ],
      answerKey: 'C',
      explanation: 'An argument is a disagreement. The lecture and the reading came later.',
      evidenceQuote: 'It started with an argument, really',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What does Yusuf say about earlier studies?',
      options: [
        { key: 'A', text: 'Their results conflict.' },
        { key: 'B', text: 'Their samples were small.' },
        { key: 'C', text: 'They are hard to understand.' },
      ],
      answerKey: 'A',
      explanation:
        'He says that they are clear and had plenty of participants, but their findings differ.',
      evidenceQuote: "they don't agree with each other",
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'Why did the students choose traffic noise?',
      options: [
        { key: 'A', text: 'It is easy to record.' },
        { key: 'B', text: 'It reflects everyday conditions.' },
        { key: 'C', text: 'It helps people to relax.' },
      ],
      answerKey: 'B',
      explanation: 'The other two reasons belong to conversation and birdsong.',
      evidenceQuote: "traffic is what people really hear while they're studying",
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'The tutor is concerned that participants will',
      options: [
        { key: 'A', text: 'become tired.' },
        { key: 'B', text: 'guess the expected result.' },
        { key: 'C', text: 'get better at the task.' },
      ],
      answerKey: 'C',
      explanation: 'He mentions tiredness and guessing only to dismiss them.',
      evidenceQuote: "they'll improve with practice",
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'How will the students find participants?',
      options: [
        { key: 'A', text: 'By displaying a notice' },
        { key: 'B', text: 'By asking their classmates' },
        { key: 'C', text: 'By emailing every department' },
      ],
      answerKey: 'A',
      explanation: 'They dropped the plan to ask friends on the course, and nobody mentions email.',
      evidenceQuote: "we'll put an advert in the sports centre",
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO factors will the students control?',
      options: [
        { key: 'A', text: 'The time of day' },
        { key: 'B', text: 'The age of participants' },
        { key: 'C', text: 'The volume of the sound' },
        { key: 'D', text: 'The amount of coffee drunk' },
        { key: 'E', text: 'The first language of participants' },
      ],
      answerKey: ['C', 'E'],
      explanations: [
        {
          explanation: '"Equally loud" means the same volume. They cannot choose the time of day.',
          evidenceQuote: 'the sound is equally loud for everyone',
        },
        {
          explanation: 'The language that you grow up speaking is your first language.',
          evidenceQuote: 'We will only accept people who grew up speaking English',
        },
      ],
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'How many syllables does each word in the test have?',
      wordLimit: { maxWordCount: 1, allowsNumber: true },
      answerKey: ['2 (syllables)'],
      explanation: 'Twenty is the number of words in each list.',
      evidenceQuote: 'each has two syllables',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'What will participants do between learning and recalling the words?',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['arithmetic'],
      explanation: '"Settled on" marks the final decision. Drawing was only considered.',
      evidenceQuote: "we've settled on arithmetic",
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'What will participants receive as a reward?',
      wordLimit: { maxWordCount: 1, allowsNumber: false },
      answerKey: ['chocolate', 'chocolates'],
      explanation:
        "Cinema tickets and cash are ruled out, and Hannah accepts the tutor's suggestion.",
      evidenceQuote: 'Most students offer chocolate',
    },
  ],
};
