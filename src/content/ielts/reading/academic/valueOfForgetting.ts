import type { ReadingSet } from '@/domain/ielts/questionSet';

import { ONE_WORD, YES_NO_NOT_GIVEN_OPTIONS } from '../questionConstants';

export const VALUE_OF_FORGETTING: ReadingSet = {
  id: 'reading-academic-value-of-forgetting',
  track: 'academic',
  title: 'In defence of forgetting',
  topic: 'Psychology',
  paragraphs: [
    {
      text: 'Few people boast about their ability to forget. We apologise for it, buy products that promise to prevent it, and worry that each mislaid name is a sign of decline. Behind this anxiety lies an assumption that memory is a kind of recording device, and that a perfect one would retain everything. I believe this assumption is mistaken. Serious memory loss caused by disease is, of course, a tragedy. But the ordinary forgetting experienced by healthy people is better understood as a service that the brain performs on our behalf, and we would be considerably worse off without it.',
    },
    {
      text: "The scientific study of the subject began in the late nineteenth century, when the German psychologist Hermann Ebbinghaus set about memorising long lists of meaningless syllables. He chose them because real words carry associations that make some easier to learn than others. By testing himself after various intervals, he found that loss is rapid at first and then slows, so that whatever survives the first few days has a reasonable chance of lasting much longer. His method, with its single participant, would not satisfy a modern journal. Nevertheless, his 'forgetting curve' has been reproduced many times, and its general shape is not in doubt.",
    },
    {
      text: 'Why should memory fade in this particular way? One persuasive answer is that the curve mirrors the world. A person you met yesterday is quite likely to cross your path again tomorrow; someone you last saw ten years ago is not. The same holds for words in newspaper headlines and for the senders of messages. A system that keeps recent and frequently used information close to hand, while letting the rest sink out of reach, is therefore making a sensible prediction about what will be needed. Consider a driver who uses the same large car park every day. If she recalled every space she had ever occupied with equal clarity, she would have great trouble finding her car.',
    },
    {
      text: "Forgetting also helps us to think. To form a concept such as 'dog', a child must disregard the countless features that distinguish one animal from another and keep what they have in common. Engineers who design learning software face a comparable problem. A program that stores its training examples too faithfully performs superbly on those examples and badly on anything new, so designers deliberately limit the detail it can retain. Such comparisons between brains and machines are often pushed too far, but this one seems to me illuminating. In both cases, losing the particulars is the price of grasping the pattern.",
    },
    {
      text: 'There are emotional benefits as well. For most people, the feelings attached to unpleasant events weaken more quickly than those attached to happy ones, which is one reason why a disastrous holiday can become a favourite story. Some critics regard this as self-deception and suggest that we would be wiser if we saw the past exactly as it was. I doubt it. Friendships and marriages could hardly survive if every quarrel remained as painful as on the day it took place, and few people would attempt anything difficult a second time if the embarrassment of the first failure never wore off.',
    },
    {
      text: 'Most surprisingly, forgetting can assist learning. Students commonly prepare for examinations by reading their notes repeatedly in a single evening. The material soon feels familiar, and they mistake this feeling for knowledge. A large body of research shows that the same amount of study produces more durable results when it is divided into sessions separated by days or weeks. The gap allows some of the material to slip away, and the effort of retrieving it appears to strengthen the memory. Schools, in my view, make too little use of this finding. Most courses still deal with a topic once, test it immediately and move on.',
    },
    {
      text: 'Today we are conducting an unplanned experiment in the opposite direction. Photographs, messages and casual remarks that would once have vanished are now stored indefinitely, and our devices present them to us again without being asked. Keeping information has become cheaper than deciding what to discard. I would not wish to give up these archives, which are invaluable to families and historians alike. But their designers could learn something from the brain, perhaps by letting trivial material expire unless its owner chooses to save it. A good memory has never been one that holds everything; it is one that holds the right things.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'Why did Ebbinghaus use meaningless syllables?',
      options: [
        { key: 'A', text: 'They could be read aloud more quickly.' },
        { key: 'B', text: 'They were unfamiliar to his students.' },
        { key: 'C', text: 'They avoided the effect of existing mental links.' },
        { key: 'D', text: 'They had been used in earlier research.' },
      ],
      answerKey: 'C',
      explanation:
        'Real words have "associations", or mental links, which would have made some easier to learn.',
      evidenceQuote: 'real words carry associations that make some easier to learn than others',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'The writer mentions a driver in order to show that',
      options: [
        { key: 'A', text: 'old memories could get in the way of current ones.' },
        { key: 'B', text: 'routine actions need little attention.' },
        { key: 'C', text: 'places are easier to recall than faces.' },
        { key: 'D', text: 'memory becomes less reliable with age.' },
      ],
      answerKey: 'A',
      explanation:
        "If all her earlier parking spaces stayed clear in her mind, she could not pick out today's.",
      evidenceQuote:
        'If she recalled every space she had ever occupied with equal clarity, she would have great trouble finding her car.',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What does the writer suggest about digital archives?',
      options: [
        { key: 'A', text: 'They are too expensive to maintain.' },
        { key: 'B', text: 'They should be managed by historians.' },
        { key: 'C', text: 'They have weakened our natural memory.' },
        { key: 'D', text: 'They could remove unimportant items automatically.' },
      ],
      answerKey: 'D',
      explanation:
        'Letting "trivial material expire" means deleting unimportant items without the owner having to act.',
      evidenceQuote: 'letting trivial material expire unless its owner chooses to save it',
    },
    {
      format: 'single_choice',
      type: 'yes_no_not_given',
      prompt: "The limitations of Ebbinghaus's method make his main finding unreliable.",
      options: YES_NO_NOT_GIVEN_OPTIONS,
      answerKey: 'N',
      explanation:
        'The writer admits the method was weak, but says the finding has been confirmed many times.',
      evidenceQuote: 'has been reproduced many times, and its general shape is not in doubt',
    },
    {
      format: 'single_choice',
      type: 'yes_no_not_given',
      prompt: 'It is helpful to compare human forgetting with the design of learning software.',
      options: YES_NO_NOT_GIVEN_OPTIONS,
      answerKey: 'Y',
      explanation: 'The writer distrusts many such comparisons, but calls this one "illuminating".',
      evidenceQuote: 'this one seems to me illuminating',
    },
    {
      format: 'single_choice',
      type: 'yes_no_not_given',
      prompt: 'Children recover from unpleasant experiences faster than adults do.',
      options: YES_NO_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation: 'The writer compares unpleasant and happy events, not children and adults.',
      evidenceQuote:
        'the feelings attached to unpleasant events weaken more quickly than those attached to happy ones',
    },
    {
      format: 'single_choice',
      type: 'yes_no_not_given',
      prompt: 'Schools should do more to spread the study of a topic over time.',
      options: YES_NO_NOT_GIVEN_OPTIONS,
      answerKey: 'Y',
      explanation:
        '"In my view" signals the writer\'s opinion that schools make "too little use" of spaced study.',
      evidenceQuote: 'Schools, in my view, make too little use of this finding.',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'Children develop a ____ by ignoring differences and noticing shared features.',
      wordLimit: ONE_WORD,
      answerKey: ['concept'],
      explanation:
        '"Disregard" becomes "ignoring", and "what they have in common" becomes "shared features".',
      evidenceQuote:
        "To form a concept such as 'dog', a child must disregard the countless features",
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'People are willing to try again after failing because their ____ fades.',
      wordLimit: ONE_WORD,
      answerKey: ['embarrassment'],
      explanation: 'To "wear off" is to fade. The thing that fades is the embarrassment.',
      evidenceQuote: 'if the embarrassment of the first failure never wore off',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'Students who reread their notes often confuse a sense of familiarity with ____.',
      wordLimit: ONE_WORD,
      answerKey: ['knowledge'],
      explanation: 'To "mistake one thing for another" is to confuse them.',
      evidenceQuote:
        'The material soon feels familiar, and they mistake this feeling for knowledge.',
    },
  ],
};
