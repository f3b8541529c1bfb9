import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { TWO_WORDS } from '../questionConstants';

const HEADING_OPTIONS: ChoiceOption[] = [
  { key: 'i', text: 'Keeping work areas tidy' },
  { key: 'ii', text: 'What to do if the building must be cleared' },
  { key: 'iii', text: 'Applying for first-aid training' },
  { key: 'iv', text: 'The correct way to lift' },
  { key: 'v', text: 'Telling us when things go wrong' },
  { key: 'vi', text: 'Sharing space with vehicles' },
  { key: 'vii', text: 'Taking regular breaks' },
  { key: 'viii', text: 'Clothing that protects you' },
];

export const WAREHOUSE_SAFETY: ReadingSet = {
  id: 'reading-general-warehouse-safety',
  track: 'general',
  title: 'Working safely in the warehouse',
  topic: 'Section 2: Workplace documents',
  paragraphs: [
    {
      text: 'This guide applies to everyone at the Brindlow Distribution Centre, including agency workers. Before you move any load by hand, ask yourself whether a trolley could do the job instead. If not, check the label for the weight and make sure that your route is clear. Stand with your feet apart, bend your knees and hold the load close to your waist. To change direction, move your feet rather than twisting your back. Boxes marked with an orange sticker are too heavy or awkward for one person and must always be carried by two.',
    },
    {
      text: 'Forklift trucks cause the most serious injuries in our industry. Their drivers have a restricted view, and a loaded truck cannot stop quickly. When you are on foot, stay on the green walkways and cross traffic lanes only at the marked points. Never assume that you have been seen: wait until the driver has stopped and given you a hand signal. Headphones are forbidden throughout the building, because you need to be able to hear warning horns. Only employees who have passed our own driving assessment may operate a truck, whatever qualifications they gained with a previous employer.',
    },
    {
      text: 'High-visibility vests and safety boots must be worn at all times on the warehouse floor. Gloves are required when you handle wooden pallets, and a thermal jacket when you enter the cold store. All of these are issued free by the stores office. Examine them at the start of each shift, and exchange anything that is torn or worn out straight away; you will not be charged. Do not attempt to mend items yourself, or to substitute ones brought from home, which may not meet the necessary standard.',
    },
    {
      text: 'Most of the accidents recorded here last year were simple slips and trips, and nearly all could have been avoided. Put plastic wrapping and straps in the cages provided as soon as you remove them, instead of leaving them until the end of the job. Empty pallets should be stacked flat, never leaned against a wall. If you spill a harmless liquid, mop it up at once. If you do not know what a substance is, do not touch it: place cones around the area and call your team leader.',
    },
    {
      text: "We want to hear about every accident, however minor, and also about near misses, in which something went wrong but nobody was hurt. Today's lucky escape may be tomorrow's injury. Fill in one of the cards kept beside the canteen door, leaving out your name if you prefer. Nobody will be disciplined for admitting an honest mistake. The safety committee reads all the cards every Friday, and the action it has taken is displayed on the noticeboard the following week.",
    },
    {
      text: "The fire alarm is tested every Tuesday at 10 am, when it rings for about ten seconds. If it sounds at any other time, or for longer, switch off your machinery and leave by the nearest exit, without stopping to collect belongings from your locker. Go directly to the visitors' car park, where a fire marshal will check your name against the attendance list. Do not go back inside when the bell stops; wait until the site manager announces that it is safe.",
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph A',
      options: HEADING_OPTIONS,
      answerKey: 'iv',
      explanation: 'The paragraph explains how to pick up and carry loads.',
      evidenceQuote:
        'Stand with your feet apart, bend your knees and hold the load close to your waist.',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph B',
      options: HEADING_OPTIONS,
      answerKey: 'vi',
      explanation:
        'The advice is about how people on foot and forklift trucks can move around safely together.',
      evidenceQuote: 'When you are on foot, stay on the green walkways',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph C',
      options: HEADING_OPTIONS,
      answerKey: 'viii',
      explanation: 'Vests, boots, gloves and jackets are all protective clothing.',
      evidenceQuote: 'High-visibility vests and safety boots must be worn at all times',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph D',
      options: HEADING_OPTIONS,
      answerKey: 'i',
      explanation: 'Wrapping, pallets and spills must all be cleared away to prevent falls.',
      evidenceQuote:
        'Put plastic wrapping and straps in the cages provided as soon as you remove them',
    },
    {
      format: 'single_choice',
      type: 'matching_headings',
      prompt: 'Paragraph E',
      options: HEADING_OPTIONS,
      answerKey: 'v',
      explanation: 'The paragraph asks workers to report accidents and near misses.',
      evidenceQuote: 'We want to hear about every accident, however minor',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'An ____ shows that a box must not be lifted by one worker alone.',
      wordLimit: TWO_WORDS,
      answerKey: ['orange sticker'],
      explanation:
        'The label gives the weight, but the orange sticker marks boxes that need two people.',
      evidenceQuote: 'Boxes marked with an orange sticker are too heavy or awkward for one person',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'Before crossing in front of a forklift truck, wait for a ____ from the driver.',
      wordLimit: TWO_WORDS,
      answerKey: ['(hand) signal'],
      explanation: 'The driver must stop and signal before you cross.',
      evidenceQuote: 'wait until the driver has stopped and given you a hand signal',
    },
    {
      format: 'text',
      type: 'sentence_completion',
      prompt: 'An unidentified liquid on the floor should be surrounded with ____.',
      wordLimit: TWO_WORDS,
      answerKey: ['cones'],
      explanation: '"Place cones around the area" is paraphrased as "surrounded with".',
      evidenceQuote: 'place cones around the area and call your team leader',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'What does the guide say about reporting a near miss?',
      options: [
        { key: 'A', text: 'It must be done on a Friday.' },
        { key: 'B', text: "It requires a team leader's signature." },
        { key: 'C', text: 'It is necessary only if equipment is damaged.' },
        { key: 'D', text: 'It can be done anonymously.' },
      ],
      answerKey: 'D',
      explanation:
        '"Leaving out your name" means reporting anonymously. Friday is when the cards are read.',
      evidenceQuote: 'leaving out your name if you prefer',
    },
    {
      format: 'single_choice',
      type: 'multiple_choice',
      prompt: 'After a fire alarm, workers may return to the building when',
      options: [
        { key: 'A', text: 'the bell has stopped ringing.' },
        { key: 'B', text: 'the site manager gives permission.' },
        { key: 'C', text: 'a marshal has checked their name.' },
        { key: 'D', text: 'ten minutes have passed.' },
      ],
      answerKey: 'B',
      explanation:
        'The end of the bell is not enough. Only the site manager can say that it is safe.',
      evidenceQuote: 'wait until the site manager announces that it is safe',
    },
  ],
};
