import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { ONE_WORD, TRUE_FALSE_NOT_GIVEN_OPTIONS } from '../questionConstants';

const HEADING_OPTIONS: ChoiceOption[] = [
  { key: 'i', text: 'Reasons not to overstate an achievement' },
  { key: 'ii', text: 'The cost of transporting raw materials' },
  { key: 'iii', text: 'An apparent fault that may be an advantage' },
  { key: 'iv', text: 'The ingredient that made the difference' },
  { key: 'v', text: 'How a skill was forgotten' },
  { key: 'vi', text: 'Gaining from contact with a usual enemy' },
  { key: 'vii', text: 'Varying the materials to save weight' },
];

export const ROMAN_CONCRETE: ReadingSet = {
  id: 'reading-academic-roman-concrete',
  track: 'academic',
  title: 'The concrete that outlived an empire',
  topic: 'Engineering',
  paragraphs: [
    {
      text: 'Visitors to the Pantheon in Rome tend to look up. Above them is a dome some forty-three metres across, completed in the second century and still the largest in the world to be made of unreinforced concrete. Around the Mediterranean, meanwhile, Roman piers and breakwaters have withstood two thousand years of waves. The contrast with the present is uncomfortable. Many motorway bridges and car parks put up within living memory already need extensive repairs, and some have had to be demolished. It is hardly surprising that engineers, who once regarded ancient building materials as a matter for archaeologists, have begun to examine them with professional interest.',
    },
    {
      text: 'All concrete consists of pieces of stone, known as aggregate, held together by a binder. Roman builders began by heating limestone in kilns to produce lime. Mixed with ordinary sand and water, this gives a mortar that hardens slowly, and only when exposed to air. The decisive step was to replace the sand with volcanic ash, the most prized variety of which came from the area around the Bay of Naples. The ash reacts chemically with the lime, creating a far stronger binder which will set even under water. Unlike its modern equivalent, the mixture was not usually poured. Labourers laid fist-sized lumps of rubble by hand and packed the stiff mortar around them.',
    },
    {
      text: 'The builders also understood that different parts of a structure have different requirements. In the Pantheon, the foundations contain dense, heavy stone, capable of bearing an enormous load. Higher up, this gives way to broken brick, and near the top of the dome the aggregate includes pumice, a rock so full of holes that it can float. The shell itself becomes thinner as it rises, and its inner surface is hollowed out into rows of sunken panels. Each of these measures reduces the burden on the walls below. All of this was achieved without any mathematical theory of structures, by people who relied on accumulated experience and on rules of proportion.',
    },
    {
      text: 'The performance of the harbours is more puzzling, since the sea is among the most hostile environments for modern concrete. Salt penetrates the surface and attacks the steel bars inside; as these rust they expand, splitting the material from within. Roman harbour works contain no such bars, but that is only part of the explanation. Samples drilled from them show that seawater, seeping through the concrete over centuries, has dissolved components of the ash and allowed new minerals to grow in the spaces. These form interlocking crystals that appear to make the material more resistant to fracture. The very agent that destroys a modern pier seems to have benefited the ancient ones.',
    },
    {
      text: 'Another clue was overlooked for generations. Roman mortar is often speckled with small white lumps of lime, which were traditionally put down to careless mixing. Some researchers now argue that they serve a useful purpose. When a crack forms, it tends to run through one of these brittle lumps. Rainwater entering the crack dissolves calcium from the lump, and this is then deposited as a solid that seals the gap before it can widen. In laboratory trials, deliberately broken samples made in this way have stopped leaking within weeks, whereas samples without the lumps continued to let water through. Whether the builders intended the effect is much harder to establish.',
    },
    {
      text: 'It would be a mistake, however, to conclude that the Romans had a better product in every respect. Their concrete took months to develop its strength, a delay that no contractor today could afford, and even then it could bear only a fraction of the load that modern mixes can. Without reinforcement it was of little use for beams or thin floors, and so could never have produced a skyscraper. Suitable ash is found only in certain regions. We should remember, too, that we see only the successes: the badly built apartment blocks that ancient writers complained about collapsed long ago.',
    },
    {
      text: 'The real attraction of the old recipe is environmental. The manufacture of cement is responsible for roughly eight per cent of global carbon dioxide emissions, partly because of the fuel needed for the kilns and partly because limestone releases the gas when heated. Replacing some of that cement with ash or baked clay lowers the total immediately, and a sea wall that lasts twice as long needs to be built only half as often. The aim is not to copy the Romans, but to borrow their chemistry where durability matters more than speed.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph B',
      options: HEADING_OPTIONS,
      answerKey: 'iv',
      explanation:
        'The paragraph describes the recipe and calls the use of volcanic ash "the decisive step".',
      evidenceQuote: 'The decisive step was to replace the sand with volcanic ash',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph C',
      options: HEADING_OPTIONS,
      answerKey: 'vii',
      explanation:
        'Heavy stone is used at the bottom and light pumice at the top, so that the walls carry less.',
      evidenceQuote: 'Each of these measures reduces the burden on the walls below.',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph D',
      options: HEADING_OPTIONS,
      answerKey: 'vi',
      explanation:
        'Seawater is the "usual enemy": it ruins modern concrete but seems to have strengthened Roman harbours.',
      evidenceQuote:
        'The very agent that destroys a modern pier seems to have benefited the ancient ones.',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph E',
      options: HEADING_OPTIONS,
      answerKey: 'iii',
      explanation: 'The white lumps looked like careless work, but they may repair cracks.',
      evidenceQuote:
        'traditionally put down to careless mixing. Some researchers now argue that they serve a useful purpose.',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Roman workers normally poured their concrete into position.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'F',
      explanation:
        'The passage says the opposite: the rubble was laid by hand and the mortar packed around it.',
      evidenceQuote: 'the mixture was not usually poured',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'The Pantheon took longer to build than its designers had planned.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'NG',
      explanation:
        'We learn when the dome was completed, but nothing about how long the work was expected to take.',
      evidenceQuote: 'completed in the second century',
    },
    {
      format: 'single_choice',
      type: 'true_false_not_given',
      prompt: 'Modern concrete can support more weight than Roman concrete could.',
      options: TRUE_FALSE_NOT_GIVEN_OPTIONS,
      answerKey: 'T',
      explanation:
        '"Only a fraction of the load" means that Roman concrete supported much less weight.',
      evidenceQuote: 'it could bear only a fraction of the load that modern mixes can',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt:
        'An extremely light material called ____ was used in the highest part of the Pantheon.',
      wordLimit: ONE_WORD,
      answerKey: ['pumice'],
      explanation:
        '"Near the top" matches "the highest part", and a rock that can float is extremely light.',
      evidenceQuote: 'near the top of the dome the aggregate includes pumice',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt:
        'Cracks may close when water carries ____ out of the white lumps and leaves it behind in solid form.',
      wordLimit: ONE_WORD,
      answerKey: ['calcium'],
      explanation:
        'The lumps are made of lime, but the substance that water dissolves from them is calcium.',
      evidenceQuote: 'Rainwater entering the crack dissolves calcium from the lump',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt:
        'Roman methods could be useful today in projects where ____ is a higher priority than building quickly.',
      wordLimit: ONE_WORD,
      answerKey: ['durability'],
      explanation:
        '"Matters more than speed" is paraphrased as "a higher priority than building quickly".',
      evidenceQuote: 'borrow their chemistry where durability matters more than speed',
    },
  ],
};
