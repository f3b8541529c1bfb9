import type { ChoiceOption, ReadingSet } from '@/domain/ielts/questionSet';

import { TWO_WORDS } from '../questionConstants';

const FEATURE_OPTIONS: ChoiceOption[] = [
  { key: 'A', text: 'Ilse Maravic' },
  { key: 'B', text: 'Tomas Okonjo-Reid' },
  { key: 'C', text: 'Hana Lindqvar' },
];

export const URBAN_HEAT: ReadingSet = {
  id: 'reading-academic-urban-heat',
  track: 'academic',
  title: 'Cooling the city',
  topic: 'Urban planning',
  paragraphs: [
    {
      text: 'On a still summer night, the centre of a large city can be several degrees warmer than the surrounding countryside. The phenomenon, known as the urban heat island, was documented in London in the early nineteenth century, and its causes are well understood. Brick and asphalt absorb sunshine during the day and release the stored energy after dark. Tall buildings obstruct the wind, while drains carry away rain that would otherwise cool the ground as it evaporated. Vehicles and air conditioners add heat of their own. The night-time effect is particularly dangerous, because it denies the human body the chance to recover from the day.',
    },
    {
      text: 'Knowing the causes is one thing; deciding how to spend a limited budget is another. The city of Port Averne, which suffered three severe heatwaves in five years, resolved to test the options before committing itself. It selected twelve districts of similar layout, divided them into four groups, gave three of these a different treatment each, and left the fourth unchanged for comparison. Official weather stations were of little help, since the only one was at the airport. Instead, the project team fixed several hundred sensors to lamp posts, and recruited volunteers to cycle along set routes with instruments that recorded humidity and radiant heat as well as air temperature.',
    },
    {
      text: 'The cheapest treatment was to coat surfaces with reflective paint. On roofs, this was an unqualified success: top-floor flats were up to three degrees cooler, and residents used their fans less. On roads, the outcome was more complicated. Dr Ilse Maravic, the physicist who supervised the measurements, found that although the painted asphalt was cooler to the touch, people walking on it at midday actually felt hotter, because sunlight was being thrown back at their bodies. She warns that a city which measures only the temperature of its surfaces may congratulate itself on a scheme that has made life worse for pedestrians.',
    },
    {
      text: 'The second group of districts received trees, which both provide shade and release water vapour from their leaves. These produced the greatest improvement in outdoor comfort, but only where semi-mature specimens were used. According to the ecologist Tomas Okonjo-Reid, politicians are too fond of announcing how many trees they have planted, when the figure that matters is how many are alive ten years later. A fifth of those in the trial died within two summers, mostly because the soil beneath the pavements was too compacted for their roots to spread. He also observed that in narrow streets a continuous canopy could trap exhaust fumes, and recommends leaving gaps where traffic is heavy.',
    },
    {
      text: 'Water features, the third treatment, proved the most popular with the public and the least effective. Fountains and shallow pools lowered the temperature noticeably within a few metres, but no change could be detected in the next street. They also required constant cleaning, and had to be switched off during a drought, precisely when they were most wanted. Even so, the economist Hana Lindqvar is reluctant to dismiss them. Her surveys showed that shops near the fountains gained customers on hot afternoons, and she argues that a measure can be worth paying for on account of benefits that have nothing to do with its original purpose.',
    },
    {
      text: 'The project also exposed differences within the city. The hottest districts were generally the poorest, with few gardens and a high proportion of elderly people living alone. Lindqvar points out that grants for home improvements tend to be claimed by owners who could have afforded the work anyway, whereas tenants, who have no right to alter their buildings, gain nothing. Maravic adds that a map of heat is not the same as a map of risk: an office quarter that is empty at night may be extremely hot without endangering anybody. The council has accordingly begun to combine its temperature data with health records when choosing where to act.',
    },
    {
      text: 'The final report declines to name a winner. It recommends white roofs almost everywhere, trees along the routes that people use to reach schools and public transport, and simple canvas awnings where underground pipes make planting impossible. Its most far-reaching proposal costs almost nothing at present: a ban on tall buildings along the river valley, down which cool air flows from the hills each evening. Such corridors are easy to protect, the authors note, but once they have been blocked they are practically impossible to restore.',
    },
  ],
  questions: [
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'Long-term survival is a better measure of success than initial numbers.',
      options: FEATURE_OPTIONS,
      answerKey: 'B',
      explanation: 'He says that what counts is how many trees are still alive after ten years.',
      evidenceQuote: 'the figure that matters is how many are alive ten years later',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'Financial support often fails to reach those who need it.',
      options: FEATURE_OPTIONS,
      answerKey: 'C',
      explanation: 'Grants go to owners who could pay anyway, while tenants get nothing.',
      evidenceQuote:
        'Lindqvar points out that grants for home improvements tend to be claimed by owners who could have afforded the work anyway',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'The hottest places are not necessarily the most dangerous.',
      options: FEATURE_OPTIONS,
      answerKey: 'A',
      explanation: 'Her example is a very hot office district where nobody is present at night.',
      evidenceQuote: 'Maravic adds that a map of heat is not the same as a map of risk',
    },
    {
      format: 'single_choice',
      type: 'matching_features',
      prompt: 'Unintended advantages can justify the cost of a scheme.',
      options: FEATURE_OPTIONS,
      answerKey: 'C',
      explanation:
        'The fountains cooled little but helped shops, and she thinks that may be worth the money.',
      evidenceQuote:
        'a measure can be worth paying for on account of benefits that have nothing to do with its original purpose',
    },
    {
      format: 'double_choice',
      type: 'multiple_choice',
      prompt: 'Which TWO problems with the water features are mentioned?',
      options: [
        { key: 'A', text: 'They were disliked by shopkeepers.' },
        { key: 'B', text: 'They attracted insects.' },
        { key: 'C', text: 'They cooled only a small area.' },
        { key: 'D', text: 'They were a danger to children.' },
        { key: 'E', text: 'They could not be used in very dry weather.' },
      ],
      answerKey: ['C', 'E'],
      explanations: [
        {
          explanation: 'The effect reached only a few metres, and not as far as the next street.',
          evidenceQuote: 'no change could be detected in the next street',
        },
        {
          explanation: 'A drought is a long period of very dry weather.',
          evidenceQuote: 'had to be switched off during a drought',
        },
      ],
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: "To what were the project's fixed sensors attached?",
      wordLimit: TWO_WORDS,
      answerKey: ['lamp posts', 'lampposts', 'lamp-posts'],
      explanation:
        "The airport had the official station. The project's own sensors were on lamp posts.",
      evidenceQuote: 'the project team fixed several hundred sensors to lamp posts',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'What may build up under an unbroken line of trees in a narrow street?',
      wordLimit: TWO_WORDS,
      answerKey: ['(exhaust) fumes', 'the fumes'],
      explanation: '"An unbroken line of trees" paraphrases "a continuous canopy".',
      evidenceQuote: 'a continuous canopy could trap exhaust fumes',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'What does the report suggest using in places where trees cannot be grown?',
      wordLimit: TWO_WORDS,
      answerKey: ['(canvas) awnings', 'simple awnings'],
      explanation: 'Awnings are recommended where pipes "make planting impossible".',
      evidenceQuote: 'simple canvas awnings where underground pipes make planting impossible',
    },
    {
      format: 'text',
      type: 'short_answer',
      prompt: 'Along which natural feature should high buildings be forbidden?',
      wordLimit: TWO_WORDS,
      answerKey: ['(river) valley', 'the valley', '(the) river'],
      explanation: 'A "ban" forbids something. The valley carries cool air into the city.',
      evidenceQuote: 'a ban on tall buildings along the river valley',
    },
  ],
};
